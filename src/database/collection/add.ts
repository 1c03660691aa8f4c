import type {Copies, Entry, EntryKind} from '../../domain/collection';
import {ENTRY_COPY_LIMIT, newId, tagKey} from '../../domain/records';
import {copiesByTag, copiesIn, withTagsReplaced} from '../../domain/tagGroups';
import {draftTag, TAG_COLORS, type Tag} from '../../domain/tags';
import type {Transaction} from '../connection';
import {
  kindKey,
  putEntries,
  readEntriesOf,
  refuseOverLimit,
  refuseUnlessCopies,
  roomiestByKind,
} from './entries';
import {ensureTags, noteTagsUsed, readTags} from './tags';

export interface NewCopies extends EntryKind {
  quantity: number;
  tagNames: string[];
}

// Field by field: with a spread, this takes about a quarter of a large import's time.
const emptyEntry = ({cardId, condition, foil}: EntryKind): Entry => ({
  id: newId(),
  cardId,
  condition,
  foil,
  groups: [],
});

/**
 * Puts each lot in the entry of its card, condition and foil, or in a new one. `tags` are those
 * that the groups name, saved or not. Gives the entries as they now are.
 */
export const addGroups = async (
  tx: Transaction,
  lots: readonly Copies[],
  tags: readonly Tag[],
): Promise<Entry[]> => {
  const tagIds = await ensureTags(tx, tags);
  const cardIds = lots.map(lot => lot.cardId);
  const owned = roomiestByKind(await readEntriesOf(tx, cardIds));
  const changed = new Map<string, Entry>();
  for (const lot of lots) {
    refuseUnlessCopies(lot.groups);
    const key = kindKey(lot);
    const entry = changed.get(key) ?? owned.get(key) ?? emptyEntry(lot);
    entry.groups.push(...lot.groups);
    changed.set(key, entry);
  }
  const entries = [...changed.values()];
  for (const entry of entries) {
    entry.groups = withTagsReplaced(entry.groups, tagIds);
  }
  const overfull = entries.find(entry => copiesIn(entry.groups) > ENTRY_COPY_LIMIT);
  if (overfull) {
    await refuseOverLimit(tx, overfull);
  }
  await putEntries(tx, entries);
  // The tag on the most copies is noted last, so that it is offered first after an import.
  const copies = copiesByTag(lots.flatMap(lot => lot.groups));
  const byUse = [...tagIds].sort(([a], [b]) => (copies.get(a) ?? 0) - (copies.get(b) ?? 0));
  await noteTagsUsed(
    tx,
    byUse.map(([, liveId]) => liveId),
  );
  return entries;
};

/** Adds copies in bulk, with their tags by name. Refuses the whole if an entry would pass 999. */
export const addCopies = async (tx: Transaction, items: readonly NewCopies[]): Promise<void> => {
  const known = await readTags(tx);
  const knownByKey = new Map(known.map(tag => [tagKey(tag.name), tag]));
  const used = new Map<string, Tag>();
  const idOf = (name: string): string => {
    const key = tagKey(name);
    const color = TAG_COLORS[knownByKey.size % TAG_COLORS.length]!;
    const tag = knownByKey.get(key) ?? draftTag(name, color);
    knownByKey.set(key, tag);
    used.set(key, tag);
    return tag.id;
  };
  const lots = items.map(({cardId, condition, foil, quantity, tagNames}) => ({
    cardId,
    condition,
    foil,
    groups: [{tagIds: tagNames.map(idOf), copies: quantity}],
  }));
  await addGroups(tx, lots, [...used.values()]);
};
