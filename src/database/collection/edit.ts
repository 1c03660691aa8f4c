import type {CollectionFilter, Copies, Entry} from '../../domain/collection';
import {Refusal} from '../../domain/errors';
import type {TagGroup} from '../../domain/records';
import {mergeGroups, withTagsReplaced} from '../../domain/tagGroups';
import type {Tag} from '../../domain/tags';
import type {Transaction} from '../connection';
import {addGroups} from './add';
import {deleteShown} from './bulk';
import {
  dropEntry,
  kindKey,
  putEntries,
  readEntriesOf,
  refuseOverLimit,
  refuseUnlessCopies,
} from './entries';
import type {Rewrite} from './rewrite';
import {ensureTags, noteTagsUsed, readTagHeirs} from './tags';

const sameGroups = (a: readonly TagGroup[], b: readonly TagGroup[]): boolean =>
  JSON.stringify(mergeGroups(a)) === JSON.stringify(mergeGroups(b));

type SeenEntry = Entry & {hidden: TagGroup[]};

/**
 * Acting on what another device has changed would lose its copies, or bring back removed ones.
 * A tag that gave way to its namesake is no change that the user could see.
 */
const stillAsSeen = (
  owned: readonly Entry[],
  seen: SeenEntry,
  heirs: ReadonlyMap<string, string>,
): Entry => {
  const current = owned.find(entry => entry.id === seen.id);
  if (
    !current ||
    kindKey(current) !== kindKey(seen) ||
    !sameGroups(
      withTagsReplaced(current.groups, heirs),
      withTagsReplaced([...seen.groups, ...seen.hidden], heirs),
    )
  ) {
    throw new Refusal(
      'Another device has just changed this entry, so it was left as it is. ' +
        'Open it again to see the change.',
    );
  }
  return current;
};

/** Deletes the copies of one entry that the filter shows, if it is still as the user saw it. */
export const deleteEntry = async (
  tx: Transaction,
  filter: CollectionFilter,
  seen: SeenEntry,
): Promise<Rewrite> => {
  stillAsSeen(await readEntriesOf(tx, [seen.cardId]), seen, await readTagHeirs(tx));
  return deleteShown(tx, filter, {allBut: false, ids: [seen.id]});
};

/**
 * Replaces the shown copies of an entry, as the user saw it, with `typed`; its `hidden` copies
 * stay as they are. Copies that now equal another entry's join it. Gives the entry that holds them.
 */
export const editEntry = async (
  tx: Transaction,
  seen: SeenEntry,
  typed: Copies,
  tags: readonly Tag[],
): Promise<Entry> => {
  refuseUnlessCopies(typed.groups);
  const heirs = await readTagHeirs(tx);
  const edited = {...typed, groups: withTagsReplaced(typed.groups, heirs)};
  const hidden = withTagsReplaced(seen.hidden, heirs);
  const owned = await readEntriesOf(tx, [seen.cardId, edited.cardId]);
  const current = stillAsSeen(owned, seen, heirs);

  const movesOut =
    kindKey(edited) !== kindKey(current) &&
    (hidden.length > 0 || owned.some(entry => kindKey(entry) === kindKey(edited)));
  if (movesOut) {
    await (hidden.length > 0
      ? putEntries(tx, [{...current, groups: hidden}])
      : dropEntry(tx, current.id));
    return (await addGroups(tx, [edited], tags))[0]!;
  }

  const tagIds = await ensureTags(tx, tags);
  const groups = withTagsReplaced([...edited.groups, ...hidden], tagIds);
  const entry = {...edited, id: current.id, groups};
  await refuseOverLimit(tx, entry);
  // Saving with no change must not outdate an edit that another device has yet to send.
  if (kindKey(entry) !== kindKey(current) || !sameGroups(groups, current.groups)) {
    await putEntries(tx, [entry]);
    const before = new Set(seen.groups.flatMap(group => group.tagIds));
    await noteTagsUsed(
      tx,
      [...tagIds.values()].filter(id => !before.has(id)),
    );
  }
  return entry;
};
