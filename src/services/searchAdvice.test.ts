import {openTestDatabase} from '../../test/support/catalogues';
import {describeWithRealData} from '../../test/support/realData';
import {SEARCH_EXAMPLES} from '../domain/searchExamples';
import type {Database} from '../database/connection';
import {countCards, termHints} from '../database/search';
import type {SearchQuery} from '../domain/search/query';
import {findWaysOut} from './searchAdvice';

describeWithRealData('advice on searching', () => {
  let db: Database;
  beforeAll(async () => {
    db = await openTestDatabase('real');
  });
  afterAll(() => db.close());

  const dropsFor = async (query: SearchQuery) => {
    expect(await countCards(db, query)).toBe(0);
    return (await findWaysOut(db, query)).drops.map(way => way.label);
  };

  test('names only the filter that is to blame', async () => {
    expect(
      await dropsFor({
        text: 'tarmogoyf kw:flying t:creature',
        filters: [{field: 'color', mode: 'atLeast', values: ['G']}],
      }),
    ).toEqual(['Drop kw:flying']);
  });

  test('falls back on dropping every filter, or the words', async () => {
    expect(await dropsFor({text: 'tarmogoyf t:planeswalker c=u'})).toEqual([
      'Drop every filter',
      'Drop the words',
    ]);
  });

  test('offers extras when only they match', async () => {
    expect(await dropsFor({text: 't:emblem'})).toContain('Include tokens and extras');
  });

  test('a near name keeps the typed terms, and is not offered for words that exist', async () => {
    const {nearNames} = await findWaysOut(db, {text: 'lightnig bolt f:modern'});
    expect(nearNames[0]?.query.text).toBe('Lightning Bolt f:modern');
    expect((await findWaysOut(db, {text: 'lightning bolt t:land'})).nearNames).toEqual([]);
  });

  test.each([
    ['t:gob mv=1', 't:Goblin mv=1'],
    ['knight kw=first', 'knight kw="First strike"'],
    ['s:"neon dynasty" t:saga', 's:neo t:saga'],
    ['a:gua t:faerie', 'a:"Rebecca Guay" t:faerie'],
    ['t:rat c=wubrg', undefined],
  ])('completes the term in %s to %s', async (text, completed) => {
    expect(await countCards(db, {text})).toBe(0);
    expect((await findWaysOut(db, {text})).fullTerms[0]?.query.text).toBe(completed);
  });

  test.each(
    Object.entries(SEARCH_EXAMPLES)
      .filter(([title]) => title !== 'Your collection')
      .flatMap(([, examples]) => examples.map(([text]) => text)),
  )('the help example %s finds cards and needs no hint', async text => {
    expect(await countCards(db, {text})).toBeGreaterThan(0);
    expect(await termHints(db, text)).toEqual([]);
  });
});
