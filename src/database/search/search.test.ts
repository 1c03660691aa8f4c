import fc from 'fast-check';
import {catalogueOf, openTestDatabase} from '../../../test/support/catalogues';
import {describeWithRealData} from '../../../test/support/realData';
import {matchingLine} from '../../domain/search/highlight';
import {SET_FIELDS, type SearchQuery} from '../../domain/search/query';
import type {Database, Transaction} from '../connection';
import {storeQuotes} from '../quotes';
import {
  countCards,
  findCards,
  nearestNames,
  ownedPrintingCondition,
  suggestValues,
  termHints,
} from '.';

let db: Database;
beforeEach(async () => {
  db = await openTestDatabase('sample');
});
afterEach(() => db.close());

const hitsOf = async (query: SearchQuery) =>
  (await findCards(db, query, {offset: 0, limit: 1000})).rows;
const namesOf = async (text: string) => (await hitsOf({text})).map(hit => hit.name);

describe('text', () => {
  it('ranks names that start with the text, then other names, then rules text', async () => {
    const names = await namesOf('lightning');
    const places = [
      'Lightning Ferry',
      'Lightning Tithe',
      'Bottled Lightning',
      'Ysolde, Lightning Regent',
      'Stormglass Adept',
    ].map(name => names.indexOf(name));
    expect(places[0]).toBe(0);
    expect(places).toEqual([...places].sort((a, b) => a - b));
  });

  it.each([
    ['aether skiff', 'Æther Skiff'],
    ['SEANCE at dunmarrow', 'Séance at Dùnmarrow'],
    ['bellringer’s vow', "Bellringer's Vow"],
    ['frog queen of carrow', 'Mother Tadpole'],
    ['“frog queen”', 'Mother Tadpole'],
    ['thervane', 'Goblin Weathervane'],
    ['ysolde -3', 'Ysolde, Lightning Regent'],
  ])('finds by %s first %s', async (text, name) => {
    expect((await namesOf(text))[0]).toBe(name);
  });

  it('keeps o: to the rules text, and can exclude it', async () => {
    expect(await namesOf('stormglass o:"lightning tithe"')).toEqual(['Stormglass Adept']);
    expect(await namesOf('o:ferry')).not.toContain('Lightning Ferry');
    expect(await namesOf('lightning tithe -o:"draw a card"')).not.toContain('Stormglass Adept');
    expect(await namesOf('lightning tithe -o:damage')).toEqual(['Stormglass Adept']);
  });

  it('puts a stand-alone card before a face of the same name', async () => {
    expect((await namesOf('lightning tithe')).slice(0, 2)).toEqual([
      'Lightning Tithe',
      'Diligent Stormcaller // Lightning Tithe',
    ]);
  });

  it('knows the two-word type Time Lord', async () => {
    const hits = await hitsOf({text: 't:"time lord"'});
    expect(new Set(hits.map(hit => hit.typeLine.includes('Time Lord')))).toEqual(new Set([true]));
    expect(await countCards(db, {text: 't:time'})).toBe(0);
  });

  it('checks a long phrase to its end', async () => {
    const phrase = 'it deals damage to any target equal to the number of charge counters on';
    expect(await namesOf(`"${phrase} it"`)).toEqual(['Bottled Lightning']);
    expect(await namesOf(`"${phrase} target"`)).toEqual([]);
  });

  it('checks every word of a long text', async () => {
    const words = 'it deals damage to any target equal the number of charge counters on';
    const beginnings = words.replace(/(\w\w)\w+/g, '$1');
    expect(await namesOf(`${words} ${beginnings} bottled`)).toEqual(['Bottled Lightning']);
    expect(await namesOf(`${words} ${beginnings} ferry`)).toEqual([]);
  });

  it('offers near names, and none for what is near nothing', async () => {
    expect((await nearestNames(db, 'lightnig tihte'))[0]).toBe('Lightning Tithe');
    expect(await nearestNames(db, 'qqqzzzqqq')).toEqual([]);
  });

  it('says which typed values do not exist', async () => {
    expect(await termHints(db, 't:goblin kw:haste f:modern')).toEqual([]);
    expect(await termHints(db, 't:gobiln mv<x tag:nope')).toEqual([
      '“mv” takes a number, as in mv<=2.',
      'There is no card type “gobiln”.',
      'There is no tag “nope”.',
    ]);
  });
});

describe("the user's data", () => {
  it('is seen by the next search after each edit', async () => {
    const {id} = (await hitsOf({text: 'cliffside ox'}))[0]!;
    expect(await namesOf('is:owned')).toEqual([]);
    expect(await namesOf('usd=1234.56')).toEqual([]);
    await db.write(async tx => {
      await tx.run(
        `INSERT INTO tags (id, name, name_key, color, updated_at) VALUES ('t', 'New', 'new', 'red', 0)`,
      );
      await tx.run(
        `INSERT INTO entries (id, card_id, quantity, condition, foil, tag_groups, updated_at)
         VALUES ('e', ?, 1, 'NM', 0, '[{"tagIds":["t"],"copies":1}]', 0)`,
        [id],
      );
      await tx.run(`INSERT INTO price_quotes VALUES (?, 123456, NULL, '2999-01-01', 0)`, [id]);
    });
    expect(await namesOf('is:owned tag:NEW usd=1234.56')).toEqual(['Cliffside Ox']);
    await db.write(tx => tx.run('UPDATE entries SET deleted = 1'));
    expect(await namesOf('tag:new')).toEqual([]);
  });

  it('has the latest price, whichever way a quote changed', async () => {
    const {id, priceCents} = (await hitsOf({text: 'usd>0', sort: 'price'}))[0]!;
    const quote = (cents: number) => (tx: Transaction) =>
      storeQuotes(tx, [id], [{id, priceCents: cents, foilPriceCents: null, asOf: '2999-01-01'}]);
    const idsAt = async (cents: number) =>
      (await hitsOf({text: `usd=${cents / 100}`})).map(hit => hit.id);
    for (const cents of [123456, 123457]) {
      await db.transaction(quote(cents));
      expect(await idsAt(cents)).toEqual([id]);
    }
    const failing = db.write(async tx => {
      await quote(123458)(tx);
      await ownedPrintingCondition(tx, {text: 'usd>0'});
      throw new Error('undone');
    });
    await expect(failing).rejects.toThrow('undone');
    expect(await idsAt(123457)).toEqual([id]);
    await db.write(tx => tx.run('DELETE FROM price_quotes'));
    expect(await idsAt(123457)).toEqual([]);
    expect(await idsAt(priceCents!)).toContain(id);
  });
});

describeWithRealData('a new catalogue', () => {
  it('is searched as soon as it is attached', async () => {
    expect(await namesOf('lightning bolt')).toEqual([]);
    await db.attachCatalogue(catalogueOf('real'));
    expect((await namesOf('lightning bolt'))[0]).toBe('Lightning Bolt');
  });
});

describe('any input', () => {
  const expectAnswered = async (text: string) => {
    const {count, rows} = await findCards(db, {text}, {offset: 0, limit: 5});
    expect(rows).toHaveLength(Math.min(count, 5));
    for (const hit of rows) {
      expect(hit.rulesText).toContain(matchingLine(hit, text)?.line ?? '');
    }
    const {text: where, params} = await ownedPrintingCondition(db, {text});
    const owned = await db.first<{cards: number}>(
      `SELECT count(DISTINCT card_key) AS cards FROM cat.printings p JOIN cat.cards c USING (card_key) WHERE ${where}`,
      params,
    );
    expect(owned!.cards).toBeGreaterThanOrEqual(count);
    await Promise.all([
      nearestNames(db, text),
      termHints(db, text),
      suggestValues(db, 'set', text),
    ]);
  };

  it.each([
    ...['"', '(', '!', '*', '%', '\\', "'; DROP TABLE entries; --", 'NEAR(a b) OR words:x ^y'],
    ...[
      '🔥',
      '\ud83d',
      'a\0b',
      '"draw\0a card"',
      't:\0',
      '"́ ́"',
      '"⁄ {⁄"',
      'constructor:x __proto__=1',
    ],
    'goblin '.repeat(1500),
    `"${'the '.repeat(2500)}`,
    'x'.repeat(10_000),
    `m:${'9'.repeat(400)} pow>${'9'.repeat(400)}`,
    Array.from({length: 900}, (_, at) => `-t:x${at} -pow=${at + 50} w${at}`).join(' '),
  ])('answers case %#', expectAnswered);

  it('answers random text', () => {
    const unit = fc.oneof(
      fc.constantFrom(
        ...' "“-:=<>{}/*+'.split(''),
        ' t',
        ' o',
        ' a',
        ' m',
        ' r',
        ' usd',
        'the',
        'r',
        '2',
      ),
      fc.string({unit: 'binary', maxLength: 2}),
    );
    return fc.assert(fc.asyncProperty(fc.string({unit, maxLength: 14}), expectAnswered), {
      seed: 3,
      numRuns: 400,
    });
  });

  it.each(SET_FIELDS)('treats an odd %s as one that no card has', async field => {
    const values = ['\0', '"]', "'", '%', '🔥', '\ud83d', 'flying\0', ''];
    for (const value of values) {
      expect([
        value,
        await countCards(db, {filters: [{field, mode: 'atLeast', values: [value]}]}),
      ]).toEqual([value, 0]);
    }
    expect(await countCards(db, {filters: [{field, mode: 'exclude', values}]})).toBe(
      await countCards(db, {}),
    );
  });

  it('gives no rows past the end', async () => {
    const count = await countCards(db, {});
    expect(await findCards(db, {descending: true}, {offset: count, limit: 50})).toEqual({
      count,
      rows: [],
    });
  });
});
