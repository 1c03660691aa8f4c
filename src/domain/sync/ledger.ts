import {tagKey} from '../records';
import type {EntryData, Kind, Origin, PullQuery, PullReply, Version, WireRecord} from './wire';

/**
 * What the server keeps for an id: the newest version that a device wrote, and how other devices
 * are shown it. Keeping the two apart is what lets a late edit be compared with its own past.
 */
export interface Held<K extends Kind = Kind> extends Version<K> {
  /** The `updatedAt` that is pulled. It rises when the server itself changes what is shown. */
  shownAt: number;
  /** The record that now stands for this one, which is shown as deleted. */
  mergedInto: string | null;
  /** A line of a deleted deck or wishlist: shown as deleted until that comes back. */
  orphaned: boolean;
  /** Stamps too far ahead to keep, remembered so that a repeat of one is known as a repeat. */
  wildStamps: number[];
  /** Copies of an entry that were also removed under another id, and so do not come back with it. */
  forfeited: number;
  /** What the server put in an entry that it made. Those copies came from other entries. */
  base: EntryData | null;
}

/** `position` rises with each write to an account. Devices know it as `lastPulledAt`. */
export interface Write {
  record: Held;
  position: number;
}

/** One account's records, locked against other pushes while it is in use. */
export interface RecordSource {
  withIds(kind: Kind, ids: readonly string[]): Promise<Held[]>;
  withKeys(kind: Kind, keys: readonly string[]): Promise<Held[]>;
  /** At least the entries that carry this tag. */
  entriesTagged(tagId: string): Promise<Held[]>;
}

export const isKind = <K extends Kind>(record: Version, kind: K): record is Version<K> =>
  record.kind === kind;

export const isShown = (record: Held): boolean =>
  !record.deleted && !record.orphaned && record.mergedInto === null;

/** Equal entries share a key, as do equal tags, and the lines of one deck or wishlist. */
export const keyOf = (record: Version): string | null => {
  if (!record.data) {
    return null;
  }
  if (isKind(record, 'collectionEntry')) {
    const {cardId, condition, foil} = record.data;
    return `${cardId} ${condition} ${foil}`;
  }
  if (isKind(record, 'tag')) {
    // As JSON, so that any name comes back from the database as it went in.
    return JSON.stringify(tagKey(record.data.name));
  }
  if (isKind(record, 'deckCard')) {
    return record.data.deckId;
  }
  return isKind(record, 'wishlistItem') ? record.data.wishlistId : null;
};

/** The key that `withKeys` finds a record by. Deleted and merged records have none. */
export const lookupKeyOf = (record: Held): string | null =>
  record.deleted || record.mergedInto !== null ? null : keyOf(record);

// Field by field: adding keys after a spread is slow enough in V8 to show in a first sync.
const heldFrom = <K extends Kind>(
  {kind, id, updatedAt, deleted, data}: Version<K>,
  base: Held['base'],
): Held<K> => ({
  kind,
  id,
  updatedAt,
  deleted,
  data,
  shownAt: updatedAt,
  mergedInto: null,
  orphaned: false,
  wildStamps: [],
  forfeited: 0,
  base,
});

export const asPulled = (record: Held): WireRecord => ({
  kind: record.kind,
  id: record.id,
  updatedAt: new Date(record.shownAt).toISOString(),
  deleted: !isShown(record),
  data: record.data ?? {},
});

/** None for a record that a device wrote, and that is shown as it was written. */
export const originOf = (record: Held): Origin | undefined => {
  const {shownAt, updatedAt, deleted, mergedInto, base} = record;
  if (shownAt === updatedAt && isShown(record) !== deleted && !base) {
    return undefined;
  }
  return {
    shownAt: new Date(shownAt).toISOString(),
    updatedAt: new Date(updatedAt).toISOString(),
    deleted,
    mergedInto,
    base,
  };
};

const withOrigin = (record: Held): WireRecord =>
  Object.assign(asPulled(record), {origin: originOf(record)});

/** A pull's reply, from the writes after `since`, in order: at least one more than a page of them. */
export const pageOf = (
  writes: readonly Write[],
  {since, origins}: PullQuery,
  size: number,
): PullReply => {
  const page = writes.slice(0, size);
  return {
    records: page.map(({record}) => (origins ? withOrigin(record) : asPulled(record))),
    lastPulledAt: new Date(page[page.length - 1]?.position ?? since).toISOString(),
    more: writes.length > page.length,
  };
};

/** How many records it counts as against the account's limit: one for each 1,000 characters. */
export const weightOf = (data: Version['data']): number =>
  Math.ceil(JSON.stringify(data).length / 1000);

const slotOf = (kind: Kind, id: string): string => `${kind} ${id}`;

/** The working copy of one push: it reads each record once, and collects those to write back. */
export class Ledger {
  private readonly known = new Map<string, Held | null>();
  /** In the order in which they were last changed. */
  readonly changed = new Set<Held>();
  /** What the changes add to the account's weight. */
  growth = 0;

  constructor(private readonly source: RecordSource) {}

  async load(kind: Kind, ids: readonly string[]): Promise<void> {
    const missing = [...new Set(ids)].filter(id => !this.known.has(slotOf(kind, id)));
    if (missing.length > 0) {
      missing.forEach(id => this.known.set(slotOf(kind, id), null));
      this.remember(await this.source.withIds(kind, missing));
    }
  }

  async get<K extends Kind>(kind: K, id: string): Promise<Held<K> | null> {
    if (!this.known.has(slotOf(kind, id))) {
      await this.load(kind, [id]);
    }
    return this.known.get(slotOf(kind, id)) as Held<K> | null;
  }

  /** The record that stands for this one after any number of merges. */
  async heirOf<K extends Kind>(record: Held<K>): Promise<Held<K>> {
    let heir = record;
    while (heir.mergedInto !== null) {
      heir = (await this.get(heir.kind, heir.mergedInto))!;
    }
    return heir;
  }

  /** The records under each of these keys, this push's changes included, stored ones first. */
  async byKey<K extends Kind>(kind: K, keys: readonly string[]): Promise<Map<string, Held<K>[]>> {
    const found = new Map(keys.map(key => [key, [] as Held<K>[]]));
    if (found.size > 0) {
      for (const record of this.withChanges(
        kind,
        await this.source.withKeys(kind, [...found.keys()]),
      )) {
        found.get(lookupKeyOf(record) ?? '')?.push(record);
      }
    }
    return found;
  }

  async entriesTagged(tagId: string): Promise<Held<'collectionEntry'>[]> {
    return this.withChanges('collectionEntry', await this.source.entriesTagged(tagId)).filter(
      entry => entry.data?.tagIds.includes(tagId),
    );
  }

  add<K extends Kind>(version: Version<K>, base: Held['base'] = null): Held<K> {
    const record = heldFrom(version, base);
    this.known.set(slotOf(record.kind, record.id), record);
    this.growth += weightOf(record.data) + (base ? weightOf(base) - 1 : 0);
    this.resend(record);
    return record;
  }

  /** Takes a device's newer version. */
  replace<K extends Kind>(record: Held<K>, {updatedAt, deleted, data}: Version<K>): void {
    const shownAt = Math.max(updatedAt, record.shownAt);
    this.growth += data ? weightOf(data) - weightOf(record.data) : 0;
    Object.assign(record, {updatedAt, shownAt, deleted, data: data ?? record.data});
    this.resend(record);
  }

  /**
   * A change of the server's own. A device's next edit still counts as newer than the record. A
   * slow clock stamps that edit 1 ms later, so 2 ms keep it apart from the record sent back.
   */
  amend<K extends Kind>(record: Held<K>, change: Partial<Held<K>>): void {
    Object.assign(record, change, {shownAt: record.shownAt + 2});
    this.resend(record);
  }

  /** Puts the record in every device's next pull. */
  resend(record: Held): void {
    this.changed.delete(record);
    this.changed.add(record);
  }

  private remember(stored: readonly Held[]): Held[] {
    return stored.map(record => {
      const slot = slotOf(record.kind, record.id);
      const current = this.known.get(slot) ?? record;
      this.known.set(slot, current);
      return current;
    });
  }

  private withChanges<K extends Kind>(kind: K, stored: readonly Held[]): Held<K>[] {
    const records = new Set([...this.remember(stored), ...this.changed]);
    return [...records].filter(record => record.kind === kind) as Held<K>[];
  }
}
