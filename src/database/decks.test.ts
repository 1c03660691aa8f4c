import fc from 'fast-check';
import {openTestDatabase} from '../../test/support/catalogues';
import {describeWithRealData} from '../../test/support/realData';
import {pipCounts} from '../domain/analysis';
import {checkDeck} from '../domain/deckChecks';
import {
  changeDeckLines,
  discardDeck,
  editDeck,
  insertDeck,
  readDeck,
  readDeckOverviews,
  switchBoard,
} from './decks';

const FIELDS = {name: 'Burn', format: 'modern'};

describe('a deck', () => {
  let db, ids;
  beforeEach(async () => {
    db = await openTestDatabase('sample', {clock: () => 1000});
    ids = (await db.all('SELECT id FROM cat.printings LIMIT 3')).map(row => row.id);
  });
  afterEach(() => db.close());

  const make = lines => db.write(tx => insertDeck(tx, FIELDS, lines));
  const change = (id, ...lines) => db.write(tx => changeDeckLines(tx, id, lines));
  const copiesIn = async id =>
    Object.fromEntries(
      (await readDeck(db, id)).lines.map(line => [`${line.id} ${line.board}`, line.quantity]),
    );

  test('follows a simple count through any steps and moves', async () => {
    const step = fc.record({
      card: fc.nat(2),
      board: fc.constantFrom('main', 'side'),
      quantity: fc.oneof(fc.integer({min: -5, max: 60}), fc.constant('move')),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, {maxLength: 20}), async steps => {
        const id = await make([]);
        let model = {};
        for (const {card, board, quantity} of steps) {
          const cardId = ids[card];
          const here = `${cardId} ${board}`;
          const there = `${cardId} ${board === 'main' ? 'side' : 'main'}`;
          const next =
            quantity === 'move'
              ? {...model, [here]: 0, [there]: (model[there] ?? 0) + (model[here] ?? 0)}
              : {...model, [here]: (model[here] ?? 0) + quantity};
          const edit =
            quantity === 'move'
              ? db.write(tx => switchBoard(tx, id, cardId, board))
              : change(id, {cardId, board, quantity});
          if (Object.values(next).some(copies => copies > 99)) {
            await expect(edit).rejects.toThrow('at most 99');
          } else {
            await edit;
            model = Object.fromEntries(Object.entries(next).filter(([, copies]) => copies > 0));
          }
          expect(await copiesIn(id)).toEqual(model);
        }
      }),
      {seed: 6, numRuns: 60},
    );
  });

  test('is not made at all when equal lines add up to over 99', async () => {
    const line = {cardId: ids[0], board: 'main', quantity: 50};
    await expect(make([line, line])).rejects.toThrow('100 copies');
    expect(await readDeckOverviews(db)).toEqual([]);
  });

  test('stamps each edit later than the last, though the clock stands still', async () => {
    const line = {cardId: ids[0], board: 'main', quantity: 1};
    const id = await make([line]);
    await db.run('UPDATE deck_lines SET pending = 0');
    await change(id, {...line, quantity: -1});
    await change(id, line);
    expect(await db.all('SELECT quantity, deleted, pending, updated_at FROM deck_lines')).toEqual([
      {quantity: 1, deleted: 0, pending: 1, updated_at: 1002},
    ]);
  });

  test('keeps a card that the catalogue lacks, without a false warning', async () => {
    const id = await make([{cardId: 'gone', board: 'main', quantity: 60}]);
    const {lines} = await readDeck(db, id);
    expect(lines).toMatchObject([{id: 'gone', name: 'Unknown card', quantity: 60}]);
    expect(checkDeck('modern', lines).warnings).toEqual([]);
  });

  test('takes its lines with it when deleted, and refuses later edits', async () => {
    const line = {cardId: ids[0], board: 'side', quantity: 2};
    const id = await make([line]);
    expect(await readDeckOverviews(db)).toEqual([{id, ...FIELDS, mainCount: 0, sideCount: 2}]);
    await db.write(tx => discardDeck(tx, id));
    expect(await readDeck(db, id)).toBeNull();
    expect(await db.all('SELECT deleted FROM deck_lines')).toEqual([{deleted: 1}]);
    await expect(change(id, line)).rejects.toThrow('has been deleted');
  });

  test('refuses a name of over 60 characters', async () => {
    const id = await make([]);
    await expect(
      db.write(tx => editDeck(tx, id, {...FIELDS, name: 'x'.repeat(61)})),
    ).rejects.toThrow('at most 60');
  });
});

describeWithRealData('deck warnings on real cards', () => {
  let db;
  beforeAll(async () => {
    db = await openTestDatabase('real');
  });
  afterAll(() => db.close());

  /** Lines are [copies, name, board, which printing]. */
  const deckOf = async (format, lines) => {
    const copies = [];
    for (const [quantity, name, board = 'main', nth = 0] of lines) {
      const {id} = await db.first(
        `SELECT p.id FROM cat.cards c JOIN cat.printings p ON p.printing_key = c.newest_printing + ?
         WHERE c.name = ? AND NOT c.is_extra`,
        [nth, name],
      );
      copies.push({cardId: id, quantity, board});
    }
    return readDeck(db, await db.write(tx => insertDeck(tx, {name: 'Test', format}, copies)));
  };
  const SIXTY = [60, 'Mountain'];

  test.each([
    [
      'modern',
      [
        [44, 'Mountain'],
        [16, 'Snow-Covered Forest'],
      ],
      [],
    ],
    ['modern', [[59, 'Mountain']], ['The main deck has 59 cards; it needs at least 60.']],
    [
      'modern',
      [SIXTY, [16, 'Island', 'side']],
      ['The sideboard has 16 cards; it may have at most 15.'],
    ],
    ['modern', [SIXTY, [7, 'Seven Dwarves']], []],
    ['modern', [SIXTY, [8, 'Seven Dwarves']], ['Seven Dwarves: 8 copies, but the limit is 7.']],
    ['modern', [SIXTY, [30, 'Relentless Rats']], []],
    [
      'commander',
      [
        [91, 'Swamp'],
        [9, 'Nazgûl'],
      ],
      [],
    ],
    [
      'commander',
      [
        [90, 'Swamp'],
        [10, 'Nazgûl'],
      ],
      ['Nazgûl: 10 copies, but the limit is 9.'],
    ],
    [
      'vintage',
      [SIXTY, [4, 'Treasure Cruise']],
      ['Treasure Cruise: 4 copies, but it is restricted to 1.'],
    ],
    ['modern', [SIXTY, [3, 'Opt'], [2, 'Opt', 'main', 1]], ['Opt: 5 copies, but the limit is 4.']],
    ['modern', [SIXTY, [3, 'Opt'], [2, 'Opt', 'side']], ['Opt: 5 copies, but the limit is 4.']],
    [
      'commander',
      [
        [1, 'Krenko, Mob Boss'],
        [99, 'Mountain'],
      ],
      [],
    ],
    [
      'commander',
      [
        [1, 'Krenko, Mob Boss', 'side'],
        [99, 'Mountain'],
      ],
      [],
    ],
    [
      'commander',
      [
        [1, 'Tymna the Weaver'],
        [1, 'Thrasios, Triton Hero'],
        [98, 'Island'],
      ],
      [],
    ],
    [
      'commander',
      [
        [1, 'Opt', 'side'],
        [99, 'Island'],
      ],
      ['The main deck has 99 cards; it needs exactly 100.'],
    ],
    [
      'commander',
      [
        [2, 'Opt'],
        [99, 'Island'],
      ],
      ['The main deck has 101 cards; it needs exactly 100.', 'Opt: 2 copies, but the limit is 1.'],
    ],
    ['legacy', [SIXTY, [1, 'Black Lotus']], ['1 card is not legal in Legacy.']],
    ['casual', [SIXTY, [1, 'Black Lotus']], []],
  ])('%s: %j', async (format, lines, warnings) => {
    expect(checkDeck(format, (await deckOf(format, lines)).lines).warnings).toEqual(warnings);
  });

  test('Tamiyo, Compleated Sage has two green and two blue pips', async () => {
    expect(pipCounts((await deckOf('modern', [[1, 'Tamiyo, Compleated Sage']])).lines)).toEqual([
      {color: 'U', count: 2},
      {color: 'G', count: 2},
    ]);
  });
});
