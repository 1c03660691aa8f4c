import {openTestDatabase} from '../../../test/support/catalogues';
import {setFinder, setTypesOf} from '../../domain/sets';
import {drawRandomCard} from './randomCard';
import {readSetPage, readSets} from './sets';
import {readCardSummary} from './summaries';

let db;
beforeAll(async () => {
  db = await openTestDatabase('sample');
});
afterAll(() => db.close());

test('the pages of each set hold as many printings as its row says, and all sets hold them all', async () => {
  const ids = new Set();
  for (const {code, printingCount} of await readSets(db)) {
    const printings = [];
    for (let page = 0; printings.length < printingCount && page < 50; page++) {
      printings.push(...(await readSetPage(db, code, page)));
    }
    expect(printingCount).toBeGreaterThan(0);
    expect(printings).toHaveLength(printingCount);
    printings.forEach(printing => ids.add(printing.id));
  }
  expect(ids.size).toBe((await db.first('SELECT count(*) AS count FROM cat.printings')).count);
});

test('sets are found by folded words of their name or by code, and every type is offered', () => {
  const sets = [
    {code: 'usg', name: 'Urza’s Saga', setType: 'expansion'},
    {code: 'new', name: 'Épée Saga', setType: 'brand_new'},
  ];
  const codes = text => setFinder(sets)(text).map(set => set.code);
  expect(['saga urzas', 'USG', 'epee', ''].map(codes)).toEqual([
    ['usg'],
    ['usg'],
    ['new'],
    ['usg', 'new'],
  ]);
  expect(setTypesOf(sets)).toEqual(['expansion', 'brand_new']);
});

test('each random number gives another card, and no token or other extra', async () => {
  const playable = await db.all('SELECT oracle_id FROM cat.cards WHERE NOT is_extra');
  const drawn = [];
  for (let pick = 0; pick < playable.length; pick++) {
    const id = await drawRandomCard(db, bound => {
      expect(bound).toBe(playable.length);
      return pick;
    });
    drawn.push((await readCardSummary(db, id)).oracleId);
  }
  expect(drawn.sort()).toEqual(playable.map(row => row.oracle_id).sort());
});
