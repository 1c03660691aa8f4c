import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {catalogueOf, openTestDatabase} from '../../../test/support/catalogues';
import {
  byTags,
  linesOf,
  own,
  pageOf,
  printingsWhere,
  tagOf,
  type PricedPrinting,
} from '../../../test/support/collection';
import {manaCurve, typeCounts} from '../../domain/analysis';
import {ALL_SHOWN, COLLECTION_SORTS, type CollectionSort} from '../../domain/collection';
import {draftTag} from '../../domain/tags';
import type {Database} from '../connection';
import {deleteShown, retagShown} from './bulk';
import {deleteEntry, editEntry} from './edit';
import {readCollectionPage} from './list';
import {changeTag, createTag, retireTag} from './manageTags';
import {readOwnedCopies, readOwnedOracles} from './owned';
import {readBreakdown} from './stats';
import {putTags, readTags} from './tags';
import {undoRewrite} from './undo';

let db: Database;
let first: PricedPrinting;
let second: PricedPrinting;
let cardId: string;

beforeEach(async () => {
  db = await openTestDatabase('sample');
  [first, second] = (await printingsWhere(db, 'price_cents < foil_price_cents', 2)) as [
    PricedPrinting,
    PricedPrinting,
  ];
  cardId = first.id;
});
afterEach(() => db.close());

const ownSplit = () =>
  own(db, {cardId, quantity: 2, tagNames: ['Binder']}, {cardId, tagNames: ['Trade']});

/** Writes an entry as sync does: only its own columns, with no merging. */
const pull = (id: string, groups: {tagIds: string[]; copies: number}[]) =>
  db.run(
    `INSERT INTO entries (id, card_id, condition, foil, quantity, tag_groups, updated_at, pending)
     VALUES (?, ?, 'NM', 0, ?, ?, 9e12, 0)
     ON CONFLICT (id) DO UPDATE SET quantity = excluded.quantity, tag_groups = excluded.tag_groups,
       updated_at = excluded.updated_at, deleted = 0, pending = 0`,
    [id, cardId, groups.reduce((sum, group) => sum + group.copies, 0), JSON.stringify(groups)],
  );

const onlyEntry = async () => (await pageOf(db)).entries[0]!;
const tagNames = async () => (await readTags(db)).map(tag => tag.name);

describe('adding', () => {
  it('merges equal copies and remembers where each is', async () => {
    await ownSplit();
    await own(db, {cardId, condition: 'LP'});
    expect(await linesOf(db)).toEqual(['1 LP', '3 NM: Binder 2, Trade 1']);
  });

  it('refuses to pass 999, and then changes nothing', async () => {
    await own(db, {cardId, quantity: 999});
    await expect(own(db, {cardId: second.id}, {cardId, tagNames: ['New']})).rejects.toThrow(
      `That would make 1,000 copies of ${first.name} (NM), and an entry holds at most 999.`,
    );
    expect(await linesOf(db)).toEqual(['999 NM']);
    expect(await tagNames()).toEqual([]);
  });

  it.each([0, -1, 1.5, NaN])('refuses a quantity of %d', async quantity => {
    await expect(own(db, {cardId, quantity})).rejects.toThrow('whole number');
  });

  it('joins the entry with room when sync has left two', async () => {
    await pull('a', [{tagIds: [], copies: 999}]);
    await pull('b', [{tagIds: [], copies: 5}]);
    await own(db, {cardId});
    expect(await linesOf(db)).toEqual(['999 NM', '6 NM']);
  });
});

describe('tags', () => {
  it('offers the biggest tag of an import first', async () => {
    const lots = Object.entries({Deck: 4, Bin: 90, Signed: 1});
    await own(db, ...lots.map(([name, quantity]) => ({cardId, quantity, tagNames: [name]})));
    expect(await tagNames()).toEqual(['Bin', 'Deck', 'Signed']);
  });

  it.each([
    ['New', 'new'],
    ['Ящик', 'ЯЩИК'],
    ['Straße', 'STRASSE'],
    ['caf\u00e9', 'cafe\u0301'],
    [`"a'b" %_ 箱🃏`, `"A'B" %_ 箱🃏`],
  ])('treats %s and %s as one tag', async (name, variant) => {
    await own(db, {cardId, tagNames: [name]});
    await own(db, {cardId, tagNames: [variant]});
    expect(await linesOf(db, byTags('exact', variant))).toEqual([`2 NM: ${name} 2`]);
    await expect(db.write(tx => createTag(tx, draftTag(variant, 'red')))).rejects.toThrow(
      `You already have a tag named “${name}”.`,
    );
  });

  it('takes 30 characters of any script, and no more', async () => {
    await own(db, {cardId, tagNames: ['🃏'.repeat(30)]});
    await expect(own(db, {cardId, tagNames: ['a'.repeat(31)]})).rejects.toThrow('at most 30');
  });

  it('lists the most recently used first', async () => {
    for (const name of ['A', 'B', 'C', 'A']) {
      await own(db, {cardId, tagNames: [name]});
    }
    expect(await tagNames()).toEqual(['A', 'C', 'B']);
  });

  it('renames to another letter case, but not to the name of another tag', async () => {
    await ownSplit();
    const trade = await tagOf(db, 'Trade');
    const rename = (name: string) => db.write(tx => changeTag(tx, trade, {name, color: 'red'}));
    await expect(rename('binder')).rejects.toThrow('already have');
    await rename('TRADE');
    expect(await tagOf(db, 'trade')).toEqual({id: trade.id, name: 'TRADE', color: 'red'});
  });

  it('acts on the copies shown when typed as a term', async () => {
    await ownSplit();
    await own(db, {cardId: second.id, tagNames: ['Trade']});
    expect(await linesOf(db, {text: `tag:trade "${first.name}"`})).toEqual(['1 NM: Trade 1']);
    expect(await linesOf(db, {text: '-tag:trade'})).toEqual(['2 NM: Binder 2']);
    expect(await linesOf(db, {text: 'tag:trade mv>=99'})).toEqual([]);
  });

  it('ignores the id of a tag that is deleted or yet to arrive', async () => {
    await own(db, {cardId: second.id, tagNames: ['Box']});
    const box = await tagOf(db, 'Box');
    await pull('a', [{tagIds: ['0-gone'], copies: 2}]);
    await pull('b', [{tagIds: ['0-gone', box.id], copies: 3}]);
    expect(await linesOf(db, {untagged: true})).toEqual(['2 NM']);
    expect(await linesOf(db, byTags('exact', 'Box'))).toEqual(['3 NM: Box 3', '1 NM: Box 1']);
  });

  it('finds both tags of one name until the server has merged them', async () => {
    await own(db, {cardId: second.id, tagNames: ['Box']});
    await db.write(tx => putTags(tx, [{id: 'twin', name: 'BOX', color: '#123456'}]));
    await pull('a', [{tagIds: ['twin'], copies: 2}]);
    expect((await pageOf(db, byTags('exact', 'box'))).totals.copies).toBe(3);
  });
});

describe('editing while sync runs', () => {
  const edit = (seen: Awaited<ReturnType<typeof onlyEntry>>, copies: number) =>
    db.write(tx => editEntry(tx, seen, {...seen, groups: [{tagIds: [], copies}]}, []));

  it('refuses to write over or delete a change that arrived meanwhile', async () => {
    await own(db, {cardId});
    const seen = await onlyEntry();
    await pull(seen.id, [{tagIds: [], copies: 7}]);
    await expect(edit(seen, 2)).rejects.toThrow('has just changed this entry');
    await expect(db.write(tx => deleteEntry(tx, {}, seen))).rejects.toThrow('has just changed');
    expect(await linesOf(db)).toEqual(['7 NM']);
  });

  it('does not bring back an entry that was deleted meanwhile', async () => {
    await own(db, {cardId});
    const seen = await onlyEntry();
    await db.run('DELETE FROM entries');
    await expect(edit(seen, 2)).rejects.toThrow('has just changed this entry');
    expect(await linesOf(db)).toEqual([]);
  });

  it('saves over a pulled version that differs only in its stamp', async () => {
    await own(db, {cardId});
    const seen = await onlyEntry();
    await pull(seen.id, seen.groups);
    await edit(seen, 2);
    expect(await linesOf(db)).toEqual(['2 NM']);
  });

  it.each(['NM', 'LP'] as const)(
    'saves as %s when a tag only gave way to its namesake',
    async condition => {
      await ownSplit();
      const [trade, binder] = [await tagOf(db, 'Trade'), await tagOf(db, 'Binder')];
      const seen = (await pageOf(db, byTags('anyOf', 'Trade'))).entries[0]!;
      await db.run('UPDATE tags SET deleted = 1');
      await db.write(tx =>
        putTags(tx, [
          {...trade, id: 'trade'},
          {...binder, id: 'binder'},
        ]),
      );
      await pull(seen.id, [
        {tagIds: ['binder'], copies: 2},
        {tagIds: ['trade'], copies: 1},
      ]);
      const groups = [{tagIds: [trade.id], copies: 5}];
      await db.write(tx => editEntry(tx, seen, {...seen, condition, groups}, []));
      expect(await linesOf(db)).toEqual(
        condition === 'NM' ? ['7 NM: Binder 2, Trade 5'] : ['5 LP: Trade 5', '2 NM: Binder 2'],
      );
    },
  );

  it('queues nothing when nothing changed', async () => {
    await pull('a', [{tagIds: [], copies: 2}]);
    await edit(await onlyEntry(), 2);
    expect(await db.all('SELECT pending FROM entries')).toEqual([{pending: 0}]);
  });
});

describe('Undo', () => {
  const deleteAll = () => db.write(tx => deleteShown(tx, {}, ALL_SHOWN));

  it('joins restored copies to those added since', async () => {
    await ownSplit();
    const rewrite = await deleteAll();
    await own(db, {cardId});
    expect(await db.write(tx => undoRewrite(tx, rewrite))).toBe(0);
    expect(await linesOf(db)).toEqual(['4 NM: Binder 2, Trade 1']);
  });

  it('keeps two entries where the sum would pass 999', async () => {
    await own(db, {cardId, quantity: 600});
    const rewrite = await deleteAll();
    await own(db, {cardId, quantity: 600});
    await db.write(tx => undoRewrite(tx, rewrite));
    expect(await linesOf(db)).toEqual(['600 NM', '600 NM']);
  });

  it('adds nothing to an entry that another device has brought back', async () => {
    await pull('a', [{tagIds: [], copies: 2}]);
    const rewrite = await deleteAll();
    await pull('a', [{tagIds: [], copies: 3}]);
    expect(await db.write(tx => undoRewrite(tx, rewrite))).toBe(1);
    expect(await linesOf(db)).toEqual(['3 NM']);
  });

  it('outdates the deletion, even after sync has removed the row', async () => {
    await pull('a', [{tagIds: [], copies: 2}]);
    const rewrite = await deleteAll();
    await db.run('DELETE FROM entries');
    await db.write(tx => undoRewrite(tx, rewrite));
    expect(await db.all('SELECT id, updated_at, pending FROM entries')).toEqual([
      {id: 'a', updated_at: 9e12 + 2, pending: 1},
    ]);
  });

  it('leaves an entry that was edited since, and the tag that it needs', async () => {
    await own(db, {cardId}, {cardId: second.id});
    const add = draftTag('Box', 'red');
    const rewrite = await db.write(tx => retagShown(tx, {}, ALL_SHOWN, {add}));
    await own(db, {cardId});
    expect(await db.write(tx => undoRewrite(tx, rewrite))).toBe(1);
    expect(await linesOf(db)).toEqual(['2 NM: Box 1', '1 NM']);
  });

  it('removes a tag that the action created', async () => {
    await own(db, {cardId});
    const rewrite = await db.write(tx =>
      retagShown(tx, {}, ALL_SHOWN, {add: draftTag('Box', 'red')}),
    );
    await db.write(tx => undoRewrite(tx, rewrite));
    expect(await tagNames()).toEqual([]);
  });

  it('follows a tag that the server has merged into its namesake', async () => {
    await own(db, {cardId, tagNames: ['Box']});
    const rewrite = await deleteAll();
    await db.run('DELETE FROM tags');
    await db.write(tx => putTags(tx, [{id: 'heir', name: 'box', color: 'red'}]));
    await db.write(tx => undoRewrite(tx, rewrite));
    expect(await linesOf(db)).toEqual(['1 NM: box 1']);
  });

  it('parts two merged tags again', async () => {
    await ownSplit();
    const [trade, binder] = [await tagOf(db, 'Trade'), await tagOf(db, 'Binder')];
    const rewrite = await db.write(tx => retireTag(tx, trade, binder));
    expect(await linesOf(db)).toEqual(['3 NM: Binder 3']);
    await db.write(tx => undoRewrite(tx, rewrite));
    expect(await linesOf(db)).toEqual(['3 NM: Binder 2, Trade 1']);
  });
});

describe('value', () => {
  it('prices foils apart, and counts a missing price as nothing', async () => {
    await own(db, {cardId, quantity: 2}, {cardId, quantity: 3, foil: true}, {cardId: 'unknown'});
    const {totals, entries} = await pageOf(db);
    expect(totals).toMatchObject({
      copies: 6,
      cents: 2 * first.plain! + 3 * first.foil!,
      unpriced: 1,
    });
    expect(entries[2]).toMatchObject({card: {name: 'Unknown card'}, unitCents: null});
  });

  it('follows a fresh quote, and gives the dates of the prices', async () => {
    await own(db, {cardId}, {cardId: second.id});
    const {oldestPrice} = (await pageOf(db)).totals;
    await db.run("INSERT INTO price_quotes VALUES (?, 100000, NULL, '2999-01-01', 0)", [cardId]);
    expect((await pageOf(db)).totals).toMatchObject({
      cents: 100000 + second.plain!,
      oldestPrice,
      newestPrice: '2999-01-01',
    });
  });

  it('follows a new catalogue, which may drop a card', async () => {
    await own(db, {cardId}, {cardId: second.id});
    await pageOf(db);
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'collection-'));
    const file = path.join(folder, 'next.sqlite');
    fs.copyFileSync(catalogueOf('sample'), file);
    new Sqlite(file)
      .exec(
        `UPDATE meta SET version = 'next'; UPDATE printings SET price_cents = 7;
         DELETE FROM printings WHERE id = '${second.id}'`,
      )
      .close();
    await db.attachCatalogue(file);
    expect((await pageOf(db)).totals).toMatchObject({entries: 2, cents: 7, unpriced: 1});
    fs.rmSync(folder, {recursive: true});
  });
});

it('sorts in each order, with an unknown card last where its facts decide', async () => {
  await own(db, {cardId}, {cardId: second.id, quantity: 900}, {cardId: 'unknown', quantity: 2});
  const ids = async (sort: CollectionSort) =>
    (await db.read(sql => readCollectionPage(sql, {}, sort, 9))).entries.map(e => e.cardId);
  expect(await ids('name')).toEqual([cardId, second.id, 'unknown']);
  expect(await ids('value')).toEqual([second.id, cardId, 'unknown']);
  expect(await ids('quantity')).toEqual([second.id, 'unknown', cardId]);
  for (const sort of Object.keys(COLLECTION_SORTS) as CollectionSort[]) {
    expect((await ids(sort)).indexOf('unknown')).toBe(sort === 'quantity' ? 1 : 2);
  }
});

it('keeps an unknown card out of every card filter, even one that excludes', async () => {
  await own(db, {cardId}, {cardId: 'unknown'});
  expect((await pageOf(db, {text: '-t:nosuchtype'})).entries.map(e => e.cardId)).toEqual([cardId]);
});

it('knows the copies of a card across its printings', async () => {
  const rows = await db.all<{id: string; oracleId: string}>(
    `SELECT id, oracle_id AS oracleId FROM cat.printings JOIN cat.cards USING (card_key)
     WHERE printing_count > 1 ORDER BY printing_key LIMIT 2`,
  );
  await own(db, ...rows.map(({id}, at) => ({cardId: id, quantity: at + 1})));
  const {oracleId} = rows[0]!;
  expect(await db.read(readOwnedOracles)).toEqual(new Set([oracleId]));
  expect((await db.read(sql => readOwnedCopies(sql, oracleId))).byPrinting).toEqual({
    [rows[0]!.id]: 1,
    [rows[1]!.id]: 2,
  });
});

it('gives the stats that counting every sample printing by itself gives', async () => {
  const all = await db.all<
    Record<'id' | 'typeLine' | 'rarity' | 'legality', string> &
      Record<'manaValue' | 'colors' | 'quantity', number>
  >(
    `SELECT id, type_line AS typeLine, mana_value AS manaValue, colors, rarity, legality,
            printing_key % 4 + 1 AS quantity
     FROM cat.printings JOIN cat.cards USING (card_key)`,
  );
  await own(db, ...all.map(({id, quantity}) => ({cardId: id, quantity})));
  const count = (test: (row: (typeof all)[number]) => boolean) =>
    all.filter(test).reduce((sum, row) => sum + row.quantity, 0);
  const {position} = (await db.first<{position: number}>(
    "SELECT position FROM cat.formats WHERE format = 'vintage'",
  ))!;
  const stats = await db.read(sql => readBreakdown(sql, {}));
  expect(stats.curve).toEqual(manaCurve(all));
  expect(new Set(stats.types)).toEqual(new Set(typeCounts(all)));
  expect(stats.colors).toEqual(
    expect.arrayContaining([
      {color: 'U', count: count(row => row.colors === 2)},
      {color: 'C', count: count(row => row.colors === 0)},
      {color: 'multicolor', count: count(row => (row.colors & (row.colors - 1)) > 0)},
    ]),
  );
  expect(stats.rarities).toContainEqual({
    rarity: 'rare',
    count: count(row => row.rarity === 'rare'),
  });
  expect(stats.formats).toContainEqual({
    format: 'vintage',
    count: count(row => 'LR'.includes(row.legality[position - 1]!)),
  });
});
