import fc from 'fast-check';
import {openTestDatabase} from '../../../test/support/catalogues';
import {
  byTags,
  own,
  pageOf,
  printingsWhere,
  tagOf,
  type PricedPrinting,
} from '../../../test/support/collection';
import {TAG_MODES, type EntryKind, type TagMode} from '../../domain/collection';
import {Refusal} from '../../domain/errors';
import type {TagGroup} from '../../domain/records';
import {copiesIn, mergeGroups} from '../../domain/tagGroups';
import {draftTag} from '../../domain/tags';
import type {Database} from '../connection';
import {deleteShown, retagShown} from './bulk';
import {editEntry} from './edit';
import {retireTag} from './manageTags';
import type {Rewrite} from './rewrite';
import {readBreakdown} from './stats';
import {readTags} from './tags';
import {readTagTotals} from './tagTotals';
import {undoRewrite} from './undo';

/** The model: a plain list with one item for each physical card. */
interface Copy extends EntryKind {
  tags: string[];
}

type Lens = {mode: TagMode; names: string[]} | 'untagged' | 'all';

const NAMES = ['Binder', 'Trade', 'Deck'];
const UNKNOWN = {id: 'not-in-the-catalogue', name: '', plain: null, foil: null};

const name = fc.constantFrom(...NAMES);
const kind = fc.record({
  card: fc.nat(2),
  condition: fc.constantFrom('NM' as const, 'LP' as const),
  foil: fc.constantFrom(false, false, true),
});
const lot = fc.record({
  names: fc.subarray(NAMES),
  copies: fc.oneof(
    {weight: 6, arbitrary: fc.integer({min: 1, max: 4})},
    {weight: 1, arbitrary: fc.constantFrom(500, 998)},
  ),
});
const lens: fc.Arbitrary<Lens> = fc.oneof(
  fc.constantFrom('all' as const, 'untagged' as const),
  fc.record({mode: fc.constantFrom(...TAG_MODES), names: fc.subarray(NAMES, {minLength: 1})}),
);
const picked = {lens, allBut: fc.boolean(), picks: fc.array(fc.nat(), {maxLength: 3})};
const step = fc.oneof(
  {weight: 4, arbitrary: fc.record({do: fc.constant('add' as const), kind, lot})},
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constant('edit' as const),
      lens,
      pick: fc.nat(),
      kind,
      lots: fc.array(lot, {minLength: 1, maxLength: 2}),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constantFrom('tag' as const, 'untag' as const, 'move' as const, 'delete' as const),
      ...picked,
      from: name,
      to: name,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({do: fc.constant('retire' as const), from: name, to: fc.option(name)}),
  },
  {weight: 2, arbitrary: fc.record({do: fc.constant('undo' as const), afterSync: fc.boolean()})},
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const filterOf = (through: Lens) =>
  typeof through === 'string'
    ? {untagged: through === 'untagged'}
    : byTags(through.mode, ...through.names);

const shows = (through: Lens, {tags}: Copy) => {
  if (typeof through === 'string') {
    return through === 'all' || tags.length === 0;
  }
  const shared = through.names.filter(each => tags.includes(each)).length;
  const hasAll = shared === through.names.length;
  return {
    exact: hasAll && tags.length === shared,
    atLeast: hasAll,
    exclude: shared === 0,
    anyOf: shared > 0,
  }[through.mode];
};

const keyOf = ({cardId, condition, foil}: EntryKind) => `${cardId} ${condition} ${foil}`;

const tally = (copies: Copy[]) => {
  const counts: Record<string, number> = {};
  for (const copy of copies) {
    const key = `${keyOf(copy)} ${[...copy.tags].sort()}`;
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
};

const swap = (copy: Copy, from: string | null, to: string | null): Copy =>
  from !== null && !copy.tags.includes(from)
    ? copy
    : {
        ...copy,
        tags: [...new Set([...copy.tags.filter(tag => tag !== from), ...(to ? [to] : [])])],
      };

class Trial {
  copies: Copy[] = [];
  undoable: {rewrite: Rewrite; before: Copy[]} | null = null;

  constructor(
    readonly db: Database,
    readonly cards: PricedPrinting[],
  ) {}

  kindOf = ({card, condition, foil}: {card: number} & Omit<EntryKind, 'cardId'>) => ({
    cardId: this.cards[card]!.id,
    condition,
    foil,
  });

  centsOf = (copies: Copy[]) =>
    copies.reduce((sum, {cardId, foil}) => {
      const card = this.cards.find(({id}) => id === cardId)!;
      return sum + ((foil ? card.foil : card.plain) ?? 0);
    }, 0);

  tag = async (called: string) => (await tagOf(this.db, called)) ?? draftTag(called, 'blue');

  /** Past 999 the write must be refused, and then the model stays as it is. */
  async grow(
    kept: Copy[],
    to: EntryKind,
    lots: {names: string[]; copies: number}[],
    write: () => Promise<unknown>,
  ) {
    const added = lots.flatMap(({names, copies}) => Array(copies).fill({...to, tags: names}));
    const next: Copy[] = [...kept, ...added];
    if (next.filter(copy => keyOf(copy) === keyOf(to)).length > 999) {
      await expect(write()).rejects.toThrow(Refusal);
    } else {
      await write();
      this.copies = next;
      this.undoable = null;
    }
  }

  rewritten(rewrite: Rewrite, copies: Copy[]) {
    this.undoable = {rewrite, before: this.copies};
    this.copies = copies;
  }

  async take(next: Step) {
    const {db} = this;
    if (next.do === 'add') {
      const to = this.kindOf(next.kind);
      const item = {...to, quantity: next.lot.copies, tagNames: next.lot.names};
      await this.grow(this.copies, to, [next.lot], () => own(db, item));
    } else if (next.do === 'edit') {
      const {entries} = await pageOf(db, filterOf(next.lens));
      const seen = entries[next.pick % entries.length];
      if (seen) {
        const to = this.kindOf(next.kind);
        const tags = await Promise.all([...new Set(next.lots.flatMap(l => l.names))].map(this.tag));
        const groups = next.lots.map(({names, copies}) => ({
          tagIds: tags.filter(tag => names.includes(tag.name)).map(tag => tag.id),
          copies,
        }));
        const kept = this.copies.filter(c => keyOf(c) !== keyOf(seen) || !shows(next.lens, c));
        await this.grow(kept, to, next.lots, () =>
          db.write(tx => editEntry(tx, seen, {...to, groups}, tags)),
        );
      }
    } else if (next.do === 'retire') {
      const [tag, heir] = [await tagOf(db, next.from), await tagOf(db, next.to ?? '')];
      if (tag && tag.id !== heir?.id) {
        this.rewritten(
          await db.write(tx => retireTag(tx, tag, heir)),
          this.copies.map(copy => swap(copy, tag.name, heir?.name ?? null)),
        );
      }
    } else if (next.do === 'undo') {
      if (this.undoable) {
        const {rewrite, before} = this.undoable;
        if (next.afterSync) {
          await db.run('DELETE FROM entries WHERE deleted');
          await db.run('DELETE FROM tags WHERE deleted');
        }
        expect(await db.write(tx => undoRewrite(tx, rewrite))).toBe(0);
        this.copies = before;
        this.undoable = null;
      }
    } else {
      const filter = filterOf(next.lens);
      const {entries} = await pageOf(db, filter);
      const chosen = next.picks.flatMap(pick => entries[pick % entries.length] ?? []);
      const selection = {allBut: next.allBut, ids: chosen.map(entry => entry.id)};
      const covers = (copy: Copy) =>
        shows(next.lens, copy) && chosen.map(keyOf).includes(keyOf(copy)) !== next.allBut;
      if (next.do === 'delete') {
        const rewrite = await db.write(tx => deleteShown(tx, filter, selection));
        expect(rewrite.copies).toBe(this.copies.filter(covers).length);
        this.rewritten(
          rewrite,
          this.copies.filter(copy => !covers(copy)),
        );
      } else {
        const from = next.do === 'tag' ? null : next.from;
        const to = next.do === 'untag' ? null : next.to;
        const remove = from === null ? undefined : await this.tag(from);
        const add = to === null ? undefined : await this.tag(to);
        this.rewritten(
          await db.write(tx => retagShown(tx, filter, selection, {remove, add})),
          this.copies.map(copy => (covers(copy) ? swap(copy, from, to) : copy)),
        );
      }
    }
  }

  async check(through: Lens) {
    const {db} = this;
    const expected = this.copies.filter(copy => shows(through, copy));
    const tags = await readTags(db);
    const nameOf = (id: string) => tags.find(tag => tag.id === id)!.name;
    const {entries, totals} = await pageOf(db, filterOf(through));
    const found = entries.flatMap(entry =>
      entry.groups.flatMap(({tagIds, copies}) =>
        Array<Copy>(copies).fill({...entry, tags: tagIds.map(nameOf)}),
      ),
    );
    expect(tally(found)).toEqual(tally(expected));
    expect(totals).toMatchObject({
      entries: new Set(expected.map(keyOf)).size,
      copies: expected.length,
      cents: this.centsOf(expected),
    });
    expect(new Set(tags.map(tag => tag.name)).size).toBe(tags.length);
    for (const tag of await db.read(sql => readTagTotals(sql, filterOf(through)))) {
      const tagged = expected.filter(copy => copy.tags.includes(tag.name));
      expect(tag).toMatchObject({
        entries: new Set(tagged.map(keyOf)).size,
        copies: tagged.length,
        cents: this.centsOf(tagged),
      });
    }
    const {unknown} = await db.read(sql => readBreakdown(sql, filterOf(through)));
    expect(unknown).toBe(expected.filter(copy => copy.cardId === UNKNOWN.id).length);
  }
}

interface Stored {
  id: string;
  quantity: number;
  tag_groups: string;
  updated_at: number;
  pending: number;
}

/** What sync needs of the rows: canonical groups, and a later, queued stamp on each change. */
const checkStored = (before: Stored[], after: Stored[]) => {
  for (const row of after) {
    const groups: TagGroup[] = JSON.parse(row.tag_groups);
    expect(groups).toEqual(mergeGroups(groups));
    expect(row.quantity).toBe(copiesIn(groups));
    const old = before.find(({id}) => id === row.id);
    if (JSON.stringify(old) !== JSON.stringify(row)) {
      expect(row.pending).toBe(1);
      expect(row.updated_at).toBeGreaterThan(old?.updated_at ?? 0);
    }
  }
};

it('loses and invents no copy, tag or cent over random edits', async () => {
  // A clock that stands still, so that only the stamping rule can order the edits.
  const db = await openTestDatabase('sample', {clock: () => 1000});
  const cards = [...(await printingsWhere(db, 'price_cents < foil_price_cents', 2)), UNKNOWN];
  const stored = () => db.all<Stored>('SELECT * FROM entries');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(step, lens), {minLength: 8, maxLength: 30}), async steps => {
      await db.run('DELETE FROM entries');
      await db.run('DELETE FROM tags');
      const trial = new Trial(db, cards);
      for (const [next, through] of steps) {
        await db.run('UPDATE entries SET pending = 0');
        const before = await stored();
        await trial.take(next);
        checkStored(before, await stored());
        await trial.check('all');
        await trial.check(through);
      }
    }),
    {seed: 5, numRuns: 60},
  );
  await db.close();
});
