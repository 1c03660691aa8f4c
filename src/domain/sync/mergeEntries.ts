// The server never changes the number of copies under an id that a device knows. A sum gets a new
// id, and the ids it replaces keep the version that their device last wrote. So a write to a
// replaced id can only come from a device that has not heard of the merge, and its difference from
// that version is exactly what the user did.
import {ENTRY_COPY_LIMIT, type TagGroup} from '../records';
import {copiesIn, mergeGroups} from '../tagGroups';
import {isShown, keyOf, type Held, type Ledger} from './ledger';
import {entryHolding, type Version} from './wire';

type Entry = Held<'collectionEntry'>;

const tagSetOf = (group: TagGroup): string => group.tagIds.join(' ');

/**
 * `current` with the copies `before` exchanged for the copies `after`. Copies that have been
 * retagged meanwhile are taken from other groups, so that the total is right.
 */
export const exchangeCopies = (
  current: readonly TagGroup[],
  before: readonly TagGroup[],
  after: readonly TagGroup[],
): TagGroup[] => {
  const pool = mergeGroups([...current, ...after]);
  const take = (group: TagGroup | undefined, wanted: number): number => {
    const taken = Math.min(group?.copies ?? 0, wanted);
    if (group) {
      group.copies -= taken;
    }
    return taken;
  };
  const byTagSet = new Map(pool.map(group => [tagSetOf(group), group]));
  let owed = copiesIn(before);
  for (const group of before) {
    owed -= take(byTagSet.get(tagSetOf(group)), group.copies);
  }
  const justChosen = new Set(after.map(tagSetOf));
  for (const group of [...pool.filter(other => !justChosen.has(tagSetOf(other))), ...pool]) {
    owed -= take(group, owed);
  }
  return pool.filter(group => group.copies > 0);
};

const anyCopies = (copies: number): TagGroup[] => [{tagIds: [], copies}];

/** Replaces these entries with a new one that holds `groups`, or is deleted if there are none. */
const succeed = (
  ledger: Ledger,
  entries: readonly Entry[],
  groups: readonly TagGroup[],
  id: string,
): Entry => {
  const like = entries[0]!.data!;
  const base = groups.length === 0 ? null : entryHolding(like, groups);
  const updatedAt = Math.max(...entries.map(entry => entry.shownAt));
  // First, so that devices keep sums, and send them back, in the order in which they were made.
  entries.forEach(entry => ledger.amend(entry, {mergedInto: id}));
  const heir = ledger.add(
    {kind: 'collectionEntry', id, updatedAt, deleted: !base, data: base ?? like},
    base,
  );
  heir.forfeited = heir.deleted ? like.quantity : 0;
  return heir;
};

/** Copies that `entry` gave up were gone already, so a second Undo must not bring them back too. */
const forfeit = (ledger: Ledger, entry: Entry, heir: Entry, copies: number): void => {
  const inHeir = heir.deleted ? Math.max(0, heir.data!.quantity - heir.forfeited) : 0;
  const fromHeir = Math.min(copies, inHeir);
  entry.forfeited += copies - fromHeir;
  if (fromHeir > 0) {
    heir.forfeited += fromHeir;
    ledger.resend(heir);
  }
};

/** Takes its forfeited copies from an entry that has come back, or has left a sum. */
export const dropForfeited = (ledger: Ledger, entry: Entry, newId: () => string): Entry => {
  if (entry.forfeited > 0 && isShown(entry)) {
    const {groups, quantity} = entry.data!;
    const dropped = Math.min(entry.forfeited, quantity);
    entry.forfeited -= dropped;
    return succeed(ledger, [entry], exchangeCopies(groups, anyCopies(dropped), []), newId());
  }
  return entry;
};

/** Takes a newer version of an entry that has been merged, and carries its change to the sum. */
export const editMergedEntry = async (
  ledger: Ledger,
  entry: Entry,
  version: Version<'collectionEntry'>,
  newId: () => string,
): Promise<void> => {
  const before = entry.data!.groups;
  const heir = await ledger.heirOf(entry);
  const current = heir.deleted ? [] : heir.data!.groups;
  const after = !version.deleted && keyOf(version) === keyOf(entry) ? version.data!.groups : [];
  const growth = copiesIn(after) - copiesIn(before);
  const dropped = Math.min(entry.forfeited, Math.max(0, growth));
  const edited = exchangeCopies(current, [...before, ...anyCopies(dropped)], after);
  // A deletion, another condition, or more than fits: the entry takes its copies and leaves the sum.
  const stays = after.length > 0 && copiesIn(edited) <= ENTRY_COPY_LIMIT;
  const groups = stays ? edited : exchangeCopies(current, before, []);

  ledger.replace(entry, version);
  if (stays) {
    entry.forfeited -= dropped;
  } else {
    entry.mergedInto = null;
  }
  const due = copiesIn(current) + (stays ? growth - dropped : -copiesIn(before));
  forfeit(ledger, entry, heir, copiesIn(groups) - due);
  if (JSON.stringify(groups) === JSON.stringify(current)) {
    return;
  }
  if (heir.deleted) {
    // The sum was deleted without these further copies. It is left as it is, for Undo.
    const rest = {...version, id: newId(), data: entryHolding(version.data!, groups)};
    entry.mergedInto = ledger.add(rest, rest.data).id;
  } else {
    succeed(ledger, [heir], groups, newId());
  }
};

/** Makes one entry of those with the same card, condition and foil, as far as they fit in one. */
export const joinEqualEntries = (
  ledger: Ledger,
  equal: readonly Entry[],
  newId: () => string,
): Entry[] => {
  const piles: {entries: Entry[]; copies: number}[] = [];
  for (const entry of equal) {
    const {quantity} = entry.data!;
    const pile = piles.find(({copies}) => copies + quantity <= ENTRY_COPY_LIMIT);
    if (pile) {
      pile.entries.push(entry);
      pile.copies += quantity;
    } else {
      piles.push({entries: [entry], copies: quantity});
    }
  }
  return piles.map(({entries}) => {
    const groups = entries.flatMap(entry => entry.data!.groups);
    return entries.length > 1 ? succeed(ledger, entries, groups, newId()) : entries[0]!;
  });
};

/**
 * Takes back a sum that was lost in a restore, as it was made. Devices send back its parts too, so
 * it adds nothing: it counts as merged into them, and only its edits are carried over.
 */
export const recallSum = async (
  ledger: Ledger,
  made: Version<'collectionEntry'>,
  newId: () => string,
): Promise<Entry> => {
  const key = keyOf(made)!;
  const equal = (await ledger.byKey('collectionEntry', [key])).get(key)!;
  const parts = equal.map(entry => dropForfeited(ledger, entry, newId)).filter(isShown);
  const [fullest] = joinEqualEntries(ledger, parts, newId).sort(
    (a, b) => b.data!.quantity - a.data!.quantity,
  );
  const sum = ledger.add(made, made.data);
  if (fullest) {
    ledger.amend(sum, {mergedInto: fullest.id});
  } else {
    succeed(ledger, [sum], [], newId());
  }
  return sum;
};
