import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {addGroups} from '../database/collection/add';
import {deleteShown, retagShown, type Retagging} from '../database/collection/bulk';
import {deleteEntry, editEntry} from '../database/collection/edit';
import {
  readCollectionPage,
  readOwnedCardIds,
  readPrintingOffer,
  readTotals,
  type CollectionPage,
  type PrintingOffer,
} from '../database/collection/list';
import {changeTag, createTag, retireTag} from '../database/collection/manageTags';
import type {Rewrite} from '../database/collection/rewrite';
import {readBreakdown, type CollectionBreakdown} from '../database/collection/stats';
import {readTagTotals, type TagTotals} from '../database/collection/tagTotals';
import {undoRewrite} from '../database/collection/undo';
import type {Transaction} from '../database/connection';
import type {
  CollectionFilter,
  CollectionSort,
  Copies,
  Entry,
  Selection,
  ShownEntry,
  Totals,
} from '../domain/collection';
import type {Tag} from '../domain/tags';
import {countOf} from '../domain/wording';
import {appDatabase} from '../services/startup';
import {followTag} from '../stores/collectionView';
import {offerUndo, showToast} from '../stores/toast';
import {useUserQuery} from './queries';
import {useLiveRead} from './useLiveRead';

const KEEP = {keepPrevious: true};

const FIRST_PAGE = 50;

/** Names a list, however much of it has been read. */
export const listingOf = ({filter, sort}: Pick<CollectionPage, 'filter' | 'sort'>): string =>
  JSON.stringify([filter, sort]);

/**
 * The list is one read that grows as it is scrolled, not a chain of pages: after a write it is
 * sorted once, and no row can fall between two pages.
 */
export const useCollectionPage = (
  filter: CollectionFilter,
  sort: CollectionSort,
): {query: UseQueryResult<CollectionPage>; loadMore: () => void} => {
  const listing = listingOf({filter, sort});
  const [grown, setGrown] = useState({listing, limit: FIRST_PAGE});
  const limit = grown.listing === listing ? grown.limit : FIRST_PAGE;
  const query = useLiveRead(['user', 'collection', listing, limit], db =>
    db.read(sql => readCollectionPage(sql, filter, sort, limit)),
  );
  // Of the page on show, so that a keystroke does not redraw the list before its rows are read.
  const page = query.data;
  const loadMore = useCallback((): void => {
    if (page && page.entries.length < page.totals.entries) {
      setGrown({listing: listingOf(page), limit: page.entries.length * 2});
    }
  }, [page]);
  return {query, loadMore};
};

export const useTotals = (filter: CollectionFilter, selection?: Selection): Totals | undefined =>
  useUserQuery(
    ['collectionTotals', filter, selection],
    db => db.read(sql => readTotals(sql, filter, selection)),
    KEEP,
  ).data;

export const useBreakdown = (filter: CollectionFilter): UseQueryResult<CollectionBreakdown> =>
  useUserQuery(['breakdown', filter], db => db.read(sql => readBreakdown(sql, filter)), KEEP);

export const useTagTotals = (
  filter?: CollectionFilter,
  selection?: Selection,
): UseQueryResult<TagTotals[]> =>
  useUserQuery(['tagTotals', filter, selection], db =>
    db.read(sql => readTagTotals(sql, filter, selection)),
  );

export const usePrintingOffer = (cardId: string): PrintingOffer | undefined =>
  useUserQuery(['offer', cardId], db => readPrintingOffer(db, cardId), KEEP).data;

export const useOwnedCardIds = (enabled: boolean): string[] | undefined =>
  useUserQuery(['ownedCardIds'], readOwnedCardIds, {enabled}).data;

const write = <Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> =>
  appDatabase().write(work);

const undo = async (rewrite: Rewrite): Promise<void> => {
  const left = await write(tx => undoRewrite(tx, rewrite));
  if (left > 0) {
    showToast({
      message: `Not undone for ${countOf(left, 'entry', 'entries')} that changed in the meantime.`,
      isError: true,
    });
  }
};

const writeWithUndo = async (
  work: (tx: Transaction) => Promise<Rewrite>,
  describe: (copies: string) => string,
): Promise<void> => {
  const rewrite = await write(work);
  if (rewrite.copies === 0 && !rewrite.deletedTag) {
    showToast({message: 'No copy needed changing'});
  } else {
    offerUndo(describe(countOf(rewrite.copies, 'copy', 'copies')), () => undo(rewrite));
  }
};

const retagWords = ({remove, add}: Retagging, copies: string): string => {
  if (remove && add) {
    return `Moved ${copies} from ${remove.name} to ${add.name}`;
  }
  return remove ? `Removed ${remove.name} from ${copies}` : `Added ${add?.name} to ${copies}`;
};

export const collectionEdits = {
  add: async (copies: Copies, tags: Tag[]): Promise<Entry> =>
    (await write(tx => addGroups(tx, [copies], tags)))[0]!,
  edit: (seen: ShownEntry, edited: Copies, tags: Tag[]): Promise<Entry> =>
    write(tx => editEntry(tx, seen, edited, tags)),
  retag: (filter: CollectionFilter, selection: Selection, change: Retagging): Promise<void> =>
    writeWithUndo(
      tx => retagShown(tx, filter, selection, change),
      copies => retagWords(change, copies),
    ),
  removeEntry: (filter: CollectionFilter, seen: ShownEntry): Promise<void> =>
    writeWithUndo(
      tx => deleteEntry(tx, filter, seen),
      copies => `Deleted ${copies} of ${seen.card.name}`,
    ),
  removeSelected: (filter: CollectionFilter, selection: Selection): Promise<void> =>
    writeWithUndo(
      tx => deleteShown(tx, filter, selection),
      copies => `Deleted ${copies}`,
    ),
};

export const tagEdits = {
  create: (tag: Tag): Promise<void> => write(tx => createTag(tx, tag)),
  change: async (tag: Tag, change: Omit<Tag, 'id'>): Promise<void> => {
    await write(tx => changeTag(tx, tag, change));
    followTag(tag.name, change.name);
  },
  /** Deletes a tag, or merges it into `heir`. */
  retire: async (tag: Tag, heir?: Tag): Promise<void> => {
    await writeWithUndo(
      tx => retireTag(tx, tag, heir),
      () => (heir ? `Merged ${tag.name} into ${heir.name}` : `Deleted the tag ${tag.name}`),
    );
    followTag(tag.name, heir?.name ?? null);
  },
};
