import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import Papa from 'papaparse';
import {catalogueFileIn} from '../../../server/locations';
import {openNodeDatabase} from '../../../server/nodeDriver';
import {CLI} from '../../../test/support/catalogues';
import {byTags, own} from '../../../test/support/collection';
import type {CollectionFilter} from '../../domain/collection';
import {corrected} from '../../domain/lists/corrections';
import {reviewLines} from '../../domain/lists/review';
import {SKIP_REASONS, type ImportTarget} from '../../domain/lists/rows';
import {listAsFile, writeList} from '../../domain/lists/writeList';
import {CONDITIONS, problemWith, tagKey, tagNameSchema} from '../../domain/records';
import {addCopies} from '../collection/add';
import type {Database} from '../connection';
import {insertDeck} from '../decks';
import {readExportList} from './exportLists';
import {readHeldCopies} from './lookUps';
import {matchChosenCard, previewImport} from './preview';
import {saveAsDeck, saveToCollection} from './saveImport';

const SETS = [
  {code: 'one', name: 'First Light', set_type: 'core', arena_code: 'fst', mtgo_code: 'fl'},
  {code: 'two', name: 'Second Dawn', set_type: 'expansion'},
  {code: 'tone', name: 'First Light Tokens', set_type: 'token', parent_set_code: 'one'},
  {code: 'aone', name: 'First Light Art Series', set_type: 'memorabilia'},
];

/** Invented cards whose names collide as real ones do: card, name, set, number, layout. */
const PRINTINGS = [
  [1, 'Ember Bolt', 'one', '1'],
  [1, 'Ember Bolt', 'two', '7'],
  [1, 'Ember Bolt', 'two', '301★'],
  [2, 'Tutor of Sparks // Ember Bolt', 'two', '8', 'adventure'],
  [3, 'Pride Cub', 'one', '2'],
  [4, 'Pride Cub', 'tone', '2', 'token'],
  [5, 'Pride Cub // Pride Cub', 'aone', '2', 'art_series'],
  [6, 'Spirit', 'tone', '3', 'token'],
  [7, 'Spirit', 'tone', '4', 'token'],
  [8, 'Ebb // Flow', 'one', '3', 'split'],
  [9, 'Dûn Scout // Night Terror', 'one', '4', 'transform'],
  [10, 'Ember, Bolt', 'two', '9'],
  [11, '_____ Imp', 'two', '10'],
  [12, 'A-Ember Bolt', 'two', 'A-7'],
  [13, '+2 Pike', 'one', '5'],
  [14, 'Lost Queen // Lost Queen', 'aone', '3', 'art_series'],
] as const;

const idOf = (number: number) => `${String(number).padStart(8, '0')}-0000-4000-8000-000000000000`;
const UNKNOWN_ID = idOf(999);

let folder: string;
let db: Database;
const openDatabase = () => openNodeDatabase(catalogueFileIn(folder));

beforeAll(() => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'card-companion-'));
  const cards = PRINTINGS.map(([card, name, set, number, layout = 'normal'], place) => ({
    id: idOf(place),
    oracle_id: idOf(100 + card),
    name,
    layout,
    set,
    collector_number: number,
    card_faces: name.includes('//') ? name.split(' // ').map(face => ({name: face})) : undefined,
    type_line: layout === 'token' ? 'Token Creature' : 'Creature',
    released_at: set === 'two' ? '2021-01-01' : '2020-01-01',
    cmc: 1,
    color_identity: [],
    rarity: 'common',
  }));
  fs.writeFileSync(path.join(folder, 'cards.json'), JSON.stringify(cards));
  fs.writeFileSync(path.join(folder, 'sets.json'), JSON.stringify(SETS));
  execFileSync(process.execPath, [...CLI, 'catalogue'], {
    env: {...process.env, DATA_DIR: folder, CARD_DATA_DIR: folder},
    stdio: 'pipe',
  });
});
afterAll(() => fs.rmSync(folder, {recursive: true}));
beforeEach(async () => {
  db = await openDatabase();
});
afterEach(() => db.close());

const linesOf = async (text: string, target: ImportTarget = 'collection') =>
  (await previewImport(db, text, target)).lines;

const found = async (text: string) => {
  const {card, note} = (await linesOf(text))[0]!.match;
  return card && `${card.name}, ${card.setCode} ${card.collectorNumber}${note ? ', guessed' : ''}`;
};

describe('finding the card', () => {
  test.each([
    ['Ember Bolt (TWO) 301*', 'Ember Bolt, two 301★'],
    ['Ember Bolt (FST) 001', 'Ember Bolt, one 1'],
    ['Ember Bolt (FL) 1/250', 'Ember Bolt, one 1'],
    ['Ember Bolt (First Light)', 'Ember Bolt, one 1'],
    ['Ember Bolt (TWO)', 'Ember Bolt, two 7, guessed'],
    ['Ember Bolt (ZZZ) 1', 'Ember Bolt, two 7, guessed'],
    ['Ember Bolt (Showcase) (ONE) 1', 'Ember Bolt, one 1'],
    ['Ember Bolt // Ember Bolt (ONE) 1', 'Ember Bolt, one 1'],
    ['A-Ember Bolt (TWO) 7', 'A-Ember Bolt, two A-7'],
    ['ebb/flow', 'Ebb // Flow, one 3'],
    ['dun scout', 'Dûn Scout // Night Terror, one 4'],
    ['Pride Cub (TONE) 2', 'Pride Cub, tone 2'],
    ['Pride Cub Token (ONE)', 'Pride Cub, tone 2'],
    ['Pride Cub Art Card', 'Pride Cub // Pride Cub, aone 2'],
    ['Spirit (ONE) 4', 'Spirit, tone 4'],
  ])('%s is %s', async (text, expected) => {
    expect(await found(text)).toBe(expected);
  });

  test.each([
    ["another card's face", 'Ember Bolt', 'Ember Bolt, two 7, guessed'],
    ["that face's set and number", 'Ember Bolt (TWO) 8', 'Ember Bolt, two 7, guessed'],
    ['a token of its name', 'Pride Cub (ONE) 2', 'Pride Cub, one 2'],
    ["another card's set and number", 'Pride Cub (ONE) 1', 'Pride Cub, one 2, guessed'],
    ['a name that differs by a comma', 'Ember, Bolt', 'Ember, Bolt, two 9'],
    ['a number alone', 'Nonsense (ONE) 1', null],
    ['the real card, for a missing token', 'Ember Bolt (TTWO) 1', null],
    ['the real card, for a missing art card', 'Ember Bolt // Ember Bolt (ATWO) 1', null],
    ['an art card, for a missing real card', 'Lost Queen', null],
    ['the paper card, for a missing rebalanced one', 'A-Pride Cub (ONE) 2', null],
    ['a split card with another half', 'Ebb // Tide', null],
    ['one of several tokens', 'Spirit (TONE)', null],
    ['a card with a blank in its name', 'Imp', null],
  ])('is not misled by %s', async (_, text, expected) => {
    expect(await found(text)).toBe(expected);
  });

  test("an id comes first, and another app's unknown id falls back to the name", async () => {
    const table = (id: string) => `Qty,Name,Set,Scryfall ID\n1,Ember Bolt,ONE,${id}`;
    expect(await found(table(idOf(2)))).toBe('Ember Bolt, two 301★');
    expect(await found(table(UNKNOWN_ID))).toBe('Ember Bolt, one 1, guessed');
  });

  test('a row for each face counts once', async () => {
    const rows = ['Night Terror', 'Dûn Scout', 'Night Terror'].map(name => `1,${name},ONE,4`);
    const lines = await linesOf(['Qty,Name,Set,Number', ...rows].join('\n'));
    expect(lines.map(line => line.row.skipReason)).toEqual([SKIP_REASONS.secondFace, null, null]);
  });

  test('a card found by the user keeps the printing that its line gave', async () => {
    const [typo, known] = await linesOf('1 Embr Bolt (ONE) 1\n1 Ember Bolt');
    expect(await matchChosenCard(db, typo!.row, known!.match.card!)).toMatchObject({
      card: {id: idOf(0)},
      note: null,
    });
  });

  test.each(['', ' \n', 'Name,Quantity\n', 'Deck\n\nSideboard'])('%j has no cards', async text => {
    await expect(linesOf(text)).rejects.toThrow('no cards');
  });
});

describe('the review', () => {
  test('holds back the line that takes a merged line over its limit', async () => {
    const lines = await linesOf('60 Pride Cub\n60 Pride Cub\nSideboard\n99 Pride Cub', 'deck');
    expect(reviewLines(lines, 'deck').unmatched).toMatchObject([
      {index: 1, problem: {about: 'quantity', room: 39}},
    ]);
    const mended = corrected(lines, {kind: 'quantity', index: 1, quantity: 39});
    expect(reviewLines(mended, 'deck')).toMatchObject({unmatched: [], copies: 198});
  });

  test('counts the copies already owned, and a write past the limit changes nothing', async () => {
    await saveToCollection(db, await linesOf('998 Pride Cub'));
    const lines = await linesOf('1 +2 Pike #new\n2 Pride Cub\n2 Pride Cub *F*');
    expect(reviewLines(lines, 'collection', await readHeldCopies(db)).unmatched).toMatchObject([
      {index: 1, problem: {room: 1}},
    ]);
    await expect(saveToCollection(db, lines)).rejects.toThrow('999');
    expect(await db.all('SELECT quantity FROM entries')).toEqual([{quantity: 998}]);
    expect(await db.all('SELECT name FROM tags')).toEqual([]);
  });

  test('an unknown value is mended once for every line, and matters only to a collection', async () => {
    const long = 'x'.repeat(31);
    let lines = await linesOf(
      `Qty,Name,Condition,Foil,Tags\n${`1,Pride Cub,Scuffed,Shiny,"a,${long}"\n`.repeat(2)}`,
    );
    const problems = () => reviewLines(lines, 'collection').unmatched.map(l => l.problem?.about);
    expect(reviewLines(lines, 'deck').matched).toHaveLength(2);
    expect(problems()).toEqual(['condition', 'condition']);
    lines = corrected(lines, {kind: 'condition', value: 'Scuffed', condition: 'HP'});
    expect(problems()).toEqual(['foil', 'foil']);
    lines = corrected(lines, {kind: 'foil', value: 'Shiny', foil: true});
    expect(problems()).toEqual(['tag', 'tag']);
    lines = corrected(lines, {kind: 'tag', value: long, renamed: 'b'});
    expect(problems()).toEqual([]);
    expect(lines[1]!.row).toMatchObject({condition: 'HP', foil: true, tags: ['a', 'b']});
  });

  test('a line of no copies that is put back asks for a quantity', async () => {
    const lines = corrected(await linesOf('0 Pride Cub'), {kind: 'putBack', indexes: [0]});
    expect(reviewLines(lines, 'deck').unmatched[0]?.problem?.about).toBe('quantity');
  });
});

describe('export, then import', () => {
  const SEEDED = {seed: 6, numRuns: 60};
  const knownId = fc.nat(PRINTINGS.length - 1).map(idOf);
  const cardId = fc.oneof(
    {arbitrary: knownId, weight: 4},
    {arbitrary: fc.constant(UNKNOWN_ID), weight: 1},
  );
  const tagName = fc
    .oneof(
      fc.string({unit: fc.constantFrom(...`=+-@',";|# aé`), minLength: 1, maxLength: 8}),
      fc.string({unit: 'grapheme', minLength: 1, maxLength: 5}),
    )
    .map(name => name.trim())
    .filter(name => problemWith(tagNameSchema, name) === null);

  /** Read from the tables themselves, so that it does not share a fault with the export. */
  const collectionIn = async (source: Database) => {
    const tags = await source.all<{id: string; name: string}>('SELECT id, name FROM tags');
    const names = new Map(tags.map(tag => [tag.id, tag.name]));
    const entries = await source.all<{tag_groups: string}>(
      'SELECT card_id, condition, foil, quantity, tag_groups FROM entries ORDER BY 1, 2, 3',
    );
    return entries.map(entry => ({
      ...entry,
      tag_groups: JSON.parse(entry.tag_groups)
        .map((group: {tagIds: string[]; copies: number}) =>
          JSON.stringify([group.tagIds.map(id => names.get(id)).sort(), group.copies]),
        )
        .sort(),
    }));
  };

  test('CSV gives the same collection, and no cell is a formula', async () => {
    const item = fc.record({
      cardId,
      quantity: fc.integer({min: 1, max: 50}),
      condition: fc.constantFrom(...CONDITIONS.slice(0, 2), 'DMG'),
      foil: fc.boolean(),
      tagNames: fc.uniqueArray(tagName, {maxLength: 3, selector: tagKey}),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(item, {minLength: 1, maxLength: 19, size: 'max'}), async items => {
        const [from, to] = [await openDatabase(), await openDatabase()];
        await from.write(tx => addCopies(tx, items));
        const {text} = listAsFile(await readExportList(from, {kind: 'collection'}), 'csv');
        const {lines, unusedColumns} = await previewImport(to, text, 'collection');
        await saveToCollection(to, reviewLines(lines, 'collection').matched);

        expect(await collectionIn(to)).toEqual(await collectionIn(from));
        expect(unusedColumns).toEqual([]);
        expect(
          Papa.parse<string[]>(text, {delimiter: ','})
            .data.flat()
            .filter(cell => /^[=+\-@]/.test(cell)),
        ).toEqual([]);
        await Promise.all([from.close(), to.close()]);
      }),
      SEEDED,
    );
  });

  test.each(['text', 'arena', 'csv'] as const)('%s gives the same deck', async format => {
    const line = fc.record({
      cardId: format === 'csv' ? cardId : knownId,
      quantity: fc.integer({min: 1, max: 9}),
      board: fc.constantFrom('main', 'side'),
    });
    const linesIn = (deckId: string) =>
      db.all('SELECT card_id, board, quantity FROM deck_lines WHERE deck_id = ? ORDER BY 1, 2', [
        deckId,
      ]);
    await fc.assert(
      fc.asyncProperty(fc.array(line, {minLength: 1, maxLength: 11}), async lines => {
        const deck = {name: 'Deck, 2 | name', format: 'casual'};
        const deckId = await db.write(tx => insertDeck(tx, deck, lines));
        const text = writeList(await readExportList(db, {kind: 'deck', deckId}), format);
        const {matched} = reviewLines(await linesOf(text, 'deck'), 'deck');
        expect(await linesIn(await saveAsDeck(db, deck, matched))).toEqual(await linesIn(deckId));
      }),
      SEEDED,
    );
  });

  test("Arena gets its own codes, front faces and a split card's whole name", async () => {
    const lines = await linesOf('4 Dun Scout\n1 Ebb\nSideboard\n2 A-Ember Bolt', 'deck');
    const deckId = await saveAsDeck(db, {name: 'Tides/2', format: 'casual'}, lines);
    expect(listAsFile(await readExportList(db, {kind: 'deck', deckId}), 'arena')).toEqual({
      name: 'tides-2-arena.txt',
      mimeType: 'text/plain',
      text:
        'About\nName Tides/2\n\nDeck\n4 Dûn Scout (FST) 4\n1 Ebb // Flow (FST) 3\n\n' +
        'Sideboard\n2 A-Ember Bolt (TWO) 7\n',
    });
  });

  test('a filter exports only the copies that it shows', async () => {
    await own(
      db,
      {cardId: idOf(0), quantity: 2, tagNames: ['Binder']},
      {cardId: idOf(0), quantity: 3, tagNames: ['Trade', 'Signed']},
      {cardId: idOf(4), tagNames: ['Trade']},
      {cardId: UNKNOWN_ID},
    );
    const exported = async (filter: CollectionFilter) =>
      (await readExportList(db, {kind: 'collection', filter})).rows.map(
        row => `${row.quantity} ${row.name} ${row.tags}`,
      );
    expect(await exported(byTags('anyOf', 'Trade'))).toEqual([
      '3 Ember Bolt Signed,Trade',
      '1 Pride Cub Trade',
    ]);
    expect(await exported({text: 'bolt -tag:trade'})).toEqual(['2 Ember Bolt Binder']);
    expect(await exported({untagged: true})).toEqual(['1 null ']);
  });

  test('text merges what it cannot tell apart, and leaves out what was deleted', async () => {
    await saveToCollection(
      db,
      await linesOf('1 Pride Cub #a\n2 Pride Cub *LP*\n1 Pride Cub *F* #b\n1 +2 Pike'),
    );
    await db.run("UPDATE tags SET deleted = 1 WHERE name = 'b'");
    await db.run('UPDATE entries SET deleted = 1 WHERE card_id = ?', [idOf(14)]);
    const list = await readExportList(db, {kind: 'collection'});
    expect(writeList(list, 'text')).toBe('3 Pride Cub (ONE) 2\n1 Pride Cub (ONE) 2 *F*\n');
    expect(list.rows.flatMap(row => row.tags)).toEqual(['a']);
  });
});
