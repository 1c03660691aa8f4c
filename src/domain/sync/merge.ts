import {groupDigits} from '../wording';
import {
  isKind,
  isShown,
  Ledger,
  lookupKeyOf,
  originOf,
  weightOf,
  type Held,
  type RecordSource,
  type Write,
} from './ledger';
import {dropForfeited, editMergedEntry, joinEqualEntries, recallSum} from './mergeEntries';
import {editMergedTag, joinEqualTags, rejoinTag, withCurrentTags} from './mergeTags';
import {KINDS, readPushed, type Kind, type Pushed, type Rejection, type Version} from './wire';

/** A clock set to the wrong day keeps its stamps. One further ahead gets the server's time. */
const STAMP_LEAD_LIMIT_MS = 48 * 3_600_000;
const WILD_STAMPS_KEPT = 16;

export interface Account {
  /** The position of its last accepted write. */
  position: number;
  recordCount: number;
}

export interface PushContext {
  now: number;
  newId: () => string;
  /** The most records that an account may hold, deleted ones included. */
  recordLimit: number;
}

export interface PushOutcome {
  rejected: Rejection[];
  /** To store together with `account`, all or nothing. */
  writes: Write[];
  account: Account;
}

/** Positive if `a` wins. At equal stamps a deletion wins, then the greater contents as JSON. */
const compareVersions = (a: Version, b: Version): number => {
  if (a.updatedAt !== b.updatedAt || a.deleted || b.deleted) {
    return a.updatedAt - b.updatedAt || Number(a.deleted) - Number(b.deleted);
  }
  const [first, second] = [JSON.stringify(a.data), JSON.stringify(b.data)];
  return Number(first > second) - Number(first < second);
};

const isShownAs = (held: Held, {updatedAt, deleted, data, origin}: Pushed): boolean =>
  held.shownAt === updatedAt &&
  isShown(held) !== deleted &&
  JSON.stringify(held.data) === JSON.stringify(data) &&
  (origin === undefined || JSON.stringify(originOf(held) ?? null) === JSON.stringify(origin));

const takeNewer = async (
  ledger: Ledger,
  held: Held,
  version: Version,
  newId: () => string,
): Promise<void> => {
  if (held.mergedInto === null) {
    ledger.replace(held, version);
  } else if (isKind(version, 'tag')) {
    await editMergedTag(ledger, held as Held<'tag'>, version);
  } else if (isKind(version, 'collectionEntry')) {
    await editMergedEntry(ledger, held as Held<'collectionEntry'>, version, newId);
  }
};

const isUnedited = ({origin, updatedAt}: Pushed): boolean =>
  Date.parse(origin?.shownAt ?? '') === updatedAt;

/** A record that comes back as it was pulled stands for the version that a device last wrote. */
const asWritten = (sent: Pushed): Version =>
  sent.origin && isUnedited(sent)
    ? {...sent, updatedAt: Date.parse(sent.origin.updatedAt), deleted: sent.origin.deleted}
    : sent;

const takeVersion = async (
  ledger: Ledger,
  sent: Pushed,
  {now, newId}: PushContext,
): Promise<void> => {
  const version = {...asWritten(sent)};
  const stamp = version.updatedAt;
  let held = await ledger.get(sent.kind, sent.id);
  if (held && sent.origin === undefined && isShownAs(held, sent)) {
    // Sent back as it was pulled. Taken for a deletion, a joined entry would leave its sum.
    return;
  }
  if (held?.wildStamps.includes(stamp)) {
    return ledger.resend(held);
  }
  const isWild = stamp > now + STAMP_LEAD_LIMIT_MS;
  if (isWild) {
    version.updatedAt = Math.max(now, (held?.shownAt ?? 0) + 1);
  }
  if (isKind(version, 'collectionEntry') && version.data) {
    version.data = await withCurrentTags(ledger, version.data);
    if (!held && sent.origin?.base) {
      const data = await withCurrentTags(ledger, sent.origin.base);
      const made = {...version, updatedAt: version.updatedAt - 1, deleted: false, data};
      held = await recallSum(ledger, made, newId);
    }
  }
  if (held && compareVersions(version, held) > 0) {
    await takeNewer(ledger, held, version, newId);
  } else if (held && !isShownAs(held, sent)) {
    // The device passes over what it pulls for a pending record, so it may have missed the winner.
    ledger.resend(held);
  }
  const record = held ?? ledger.add(version);
  if (isWild) {
    record.wildStamps = [stamp, ...record.wildStamps].slice(0, WILD_STAMPS_KEPT);
  }
};

const changedOf = <K extends Kind>(ledger: Ledger, kind: K): Held<K>[] =>
  [...ledger.changed].filter(record => record.kind === kind) as Held<K>[];

/** For each changed record of a kind, all those that share its key. */
const equalSets = async <K extends Kind>(ledger: Ledger, kind: K): Promise<Held<K>[][]> => {
  const keys = changedOf(ledger, kind).flatMap(record => lookupKeyOf(record) ?? []);
  return [...(await ledger.byKey(kind, keys)).values()].filter(equal => equal.length > 1);
};

/** Deleting a list deletes its lines, even those that another device is adding. Undo is kept. */
const followLists = async (ledger: Ledger, listKind: Kind, lineKind: Kind): Promise<void> => {
  const listIds = changedOf(ledger, listKind).map(list => list.id);
  const ofChangedLists = [...(await ledger.byKey(lineKind, listIds)).values()].flat();
  const lines = [...changedOf(ledger, lineKind), ...ofChangedLists];
  await ledger.load(
    listKind,
    lines.flatMap(line => lookupKeyOf(line) ?? []),
  );
  for (const line of lines) {
    const listId = lookupKeyOf(line);
    if (listId !== null) {
      const list = await ledger.get(listKind, listId);
      const orphaned = list !== null && !isShown(list);
      if (line.orphaned !== orphaned) {
        ledger.amend(line, {orphaned});
      }
    }
  }
};

/** The whole merge rule: what a push does to an account. The caller stores the outcome. */
export const mergePush = async (
  pushed: readonly unknown[],
  source: RecordSource,
  account: Account,
  context: PushContext,
): Promise<PushOutcome> => {
  const ledger = new Ledger(source);
  const read = pushed.map(readPushed);
  const rejected = read.filter(item => 'reason' in item);
  const versions = read.filter(item => 'kind' in item);

  for (const kind of KINDS) {
    const ofKind = versions.filter(version => version.kind === kind);
    await ledger.load(
      kind,
      ofKind.map(version => version.id),
    );
    await ledger.load(
      'tag',
      ofKind.flatMap(version =>
        isKind(version, 'collectionEntry') ? (version.data?.tagIds ?? []) : [],
      ),
    );
    for (const version of ofKind) {
      const held = await ledger.get(kind, version.id);
      const growth = weightOf(version.data) - (held ? weightOf(held.data) : 0);
      if (growth > 0 && account.recordCount + ledger.growth + growth > context.recordLimit) {
        const limit = groupDigits(context.recordLimit);
        rejected.push({id: version.id, reason: `An account holds at most ${limit} records.`});
      } else {
        await takeVersion(ledger, version, context);
      }
    }
  }

  for (const tag of versions.filter(sent => sent.kind === 'tag' && isUnedited(sent))) {
    await rejoinTag(ledger, tag.id, tag.origin!);
  }
  // Only now, or two tags that exchange names in one push would be joined on the way.
  for (const equal of await equalSets(ledger, 'tag')) {
    await joinEqualTags(ledger, equal);
  }
  for (const entry of changedOf(ledger, 'collectionEntry')) {
    dropForfeited(ledger, entry, context.newId);
  }
  for (const equal of await equalSets(ledger, 'collectionEntry')) {
    joinEqualEntries(ledger, equal, context.newId);
  }
  await followLists(ledger, 'deck', 'deckCard');
  await followLists(ledger, 'wishlist', 'wishlistItem');

  // Positions keep up with the clock, so they still rise after the server is restored from a backup.
  const first = Math.max(account.position + 1, context.now);
  const writes = [...ledger.changed].map((record, index) => ({record, position: first + index}));
  return {
    rejected,
    writes,
    account: {
      position: writes[writes.length - 1]?.position ?? account.position,
      recordCount: account.recordCount + ledger.growth,
    },
  };
};
