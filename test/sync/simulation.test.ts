import {tagKey, type TagGroup} from '../../src/domain/records';
import type {Sent} from './apiClient';
import {BULK_CARD, BULK_TAG, LOOSE_CARDS} from './simulation/edits';
import {simulate, type Outcome} from './simulation/run';

// Ids decide the order of rows, so a seed repeats only if they do.
let mockLastId = 0;
jest.mock('uuid', () => ({
  v4: () => `id${(Math.imul(++mockLastId, 0x9e3779b1) >>> 0).toString(36)}`,
}));

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
const SEEDS = Number(process.env.SEEDS ?? 200);
const SEEDS_PER_TEST = 20;

const live = ({cloud}: Outcome, kind: string) =>
  cloud.filter(record => record.kind === kind && !record.deleted);

/** Oldest first. At equal stamps, a deletion is the later. */
const historyOf = ({written}: Outcome, id: string) =>
  written
    .filter(version => version.id === id)
    .sort((a, b) => a.updatedAt.localeCompare(b.updatedAt) || +a.deleted - +b.deleted);

const copiesOf = (entry: Sent) => (entry.deleted ? 0 : (entry.data.quantity as number));
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const expectConvergence = ({rows, pending, cloud}: Outcome) => {
  expect(pending).toEqual([0, 0, 0]);
  expect(rows[1]).toEqual(rows[0]);
  expect(rows[2]).toEqual(rows[0]);
  const onDevice = (rows[0]!.flat() as {id: string; deleted: number}[]).filter(row => !row.deleted);
  expect(onDevice.map(row => row.id).sort()).toEqual(
    cloud.flatMap(record => (record.deleted ? [] : record.id)).sort(),
  );
};

/** Decks, wishlists and their lines end as the newest version that any device wrote. */
const expectNewestKept = (outcome: Outcome) => {
  const ids = outcome.written.flatMap(({kind, id}) => (/^(deck|wish)/.test(kind) ? id : []));
  for (const id of new Set(ids)) {
    const history = historyOf(outcome, id);
    const {updatedAt, deleted, data} = history.at(-1)!;
    const final = outcome.cloud.find(record => record.id === id)!;
    const list = outcome.cloud.find(record => record.id === (data.deckId ?? data.wishlistId));
    expect([id, final.deleted]).toEqual([id, deleted || (list?.deleted ?? false)]);
    if (!final.deleted) {
      const newest = history.filter(version => version.updatedAt === updatedAt);
      expect(newest.map(version => version.data)).toContainEqual(final.data);
    }
  }
};

/** A tag ends as its newest version, unless it met another of its name: then as one of theirs. */
const expectTagEditsKept = (outcome: Outcome) => {
  const versions = outcome.written.filter(({kind}) => kind === 'tag');
  const keyOf = ({data}: Sent) => tagKey(data.name as string);
  for (const id of new Set(versions.map(version => version.id))) {
    const history = historyOf(outcome, id);
    const newest = history.at(-1)!;
    const final = outcome.cloud.find(record => record.id === id)!;
    const hasTwin = versions.some(
      other => other.id !== id && history.some(own => keyOf(own) === keyOf(other)),
    );
    if (!hasTwin) {
      expect([id, final.deleted]).toEqual([id, newest.deleted]);
    }
    if (!final.deleted) {
      const newer = (hasTwin ? versions : history).filter(
        ({updatedAt, deleted}) => !deleted && updatedAt >= newest.updatedAt,
      );
      expect(newer.map(version => version.data)).toContainEqual(final.data);
    }
  }
};

/** An entry that is still there holds its newest version, but for tags that have been joined. */
const expectEntryEditsKept = (outcome: Outcome) => {
  const contentsOf = ({deleted, data}: Sent) => {
    const untagged = (data.groups as TagGroup[]).find(group => group.tagIds.length === 0);
    return [deleted, data.condition, data.quantity, untagged?.copies];
  };
  for (const entry of live(outcome, 'collectionEntry')) {
    const history = historyOf(outcome, entry.id);
    if (history.length > 0) {
      const newest = history.filter(({updatedAt}) => updatedAt === history.at(-1)!.updatedAt);
      expect(newest.map(contentsOf)).toContainEqual(contentsOf(entry));
    }
  }
};

/**
 * Each entry that a user edited adds what its newest version holds, less what it held when it
 * came from the server. Only where two entries gave up the same copies may more be left.
 */
const expectCopiesCountedOnce = (outcome: Outcome, cardId: string) => {
  const isOfCard = ({kind, data}: Sent) => kind === 'collectionEntry' && data.cardId === cardId;
  let [least, most, lowered] = [0, 0, 0];
  for (const id of new Set(outcome.written.filter(isOfCard).map(version => version.id))) {
    const history = historyOf(outcome, id);
    const arrival = outcome.madeByServer.get(id);
    const start = arrival ? copiesOf(arrival) : 0;
    const tied = history.filter(
      ({updatedAt, deleted}) =>
        updatedAt === history.at(-1)!.updatedAt && deleted === history.at(-1)!.deleted,
    );
    least += Math.min(...tied.map(copiesOf)) - start;
    most += Math.max(...tied.map(copiesOf)) - start;
    const steps = [...(arrival ? [arrival] : []), ...history];
    lowered += Number(
      steps.some((version, index) => {
        const before = steps[index - 1];
        return (
          before &&
          (copiesOf(version) < copiesOf(before) || version.data.condition !== before.data.condition)
        );
      }),
    );
  }
  const held = sum(live(outcome, 'collectionEntry').filter(isOfCard).map(copiesOf));
  expect(held).toBeGreaterThanOrEqual(least);
  if (cardId === BULK_CARD || lowered < 2) {
    expect(held).toBeLessThanOrEqual(most);
  }
};

const expectNoTwins = (outcome: Outcome) => {
  const tags = live(outcome, 'tag');
  expect(new Set(tags.map(tag => tagKey(tag.data.name as string))).size).toBe(tags.length);
  const entries = live(outcome, 'collectionEntry');
  for (const entry of entries) {
    const {cardId, condition, tagIds} = entry.data;
    const twins = entries.filter(
      other =>
        other !== entry && other.data.cardId === cardId && other.data.condition === condition,
    );
    expect(twins.filter(twin => copiesOf(twin) + copiesOf(entry) <= 999)).toEqual([]);
    if (cardId === BULK_CARD) {
      expect(tagIds).toEqual([tags.find(tag => tag.data.name === BULK_TAG)!.id]);
    }
  }
};

const batches = Array.from(
  {length: Math.ceil(SEEDS / SEEDS_PER_TEST)},
  (_, index) => FIRST_SEED + index * SEEDS_PER_TEST,
);

it.each(batches)(
  'three devices converge and lose no edit, from seed %i',
  async first => {
    for (let seed = first; seed < Math.min(first + SEEDS_PER_TEST, FIRST_SEED + SEEDS); seed++) {
      mockLastId = 0;
      try {
        const outcome = await simulate(seed);
        expectConvergence(outcome);
        expectNewestKept(outcome);
        expectTagEditsKept(outcome);
        expectEntryEditsKept(outcome);
        [BULK_CARD, ...LOOSE_CARDS].forEach(cardId => expectCopiesCountedOnce(outcome, cardId));
        expectNoTwins(outcome);
      } catch (error) {
        (error as Error).stack = `FIRST_SEED=${seed} SEEDS=1\n${(error as Error).stack}`;
        throw error;
      }
    }
  },
  300_000,
);
