import {openTestDatabase} from '../../test/support/catalogues';
import {readCardDetail} from '../database/catalogue/detail';
import type {Database} from '../database/connection';
import {PRICE_BATCH_LIMIT} from '../domain/cardApi';
import {http} from './http';
import {QUOTE_FRESH_MS, refreshQuotes} from './prices';

jest.mock('./http', () => ({http: {get: jest.fn()}}));

const get = jest.mocked(http.get);
const idsIn = (address: string) => address.replace('/prices?ids=', '').split(',');
const answerWith = (quote: object | null) =>
  get.mockImplementation(async address => ({
    data: quote ? idsIn(address).map(id => ({id, ...quote})) : [],
  }));
const NEWER = {priceUsd: 19.99, priceUsdFoil: null, asOf: '2099-01-02'};

let db: Database;
let ids: string[];
let announcements: number;

const shown = async (id: string) => {
  const {priceCents, foilPriceCents, priceDate} = (await readCardDetail(db, id))!;
  return [priceCents, foilPriceCents, priceDate];
};
const ageQuotes = (milliseconds: number) =>
  db.run('UPDATE price_quotes SET fetched_at = fetched_at - ?', [milliseconds]);

beforeEach(async () => {
  db = await openTestDatabase('sample');
  const rows = await db.all<{id: string}>(
    'SELECT id FROM cat.printings ORDER BY price_cents IS NULL LIMIT ?',
    [PRICE_BATCH_LIMIT + 1],
  );
  ids = rows.map(row => row.id);
  announcements = 0;
  db.subscribe(() => announcements++);
  get.mockReset();
  answerWith(NEWER);
});
afterEach(() => db.close());

test('asks in batches for each known printing once, and tells the screens once', async () => {
  await refreshQuotes(db, [...ids, ids[0], 'not-a-card']);
  expect(get.mock.calls.map(([address]) => idsIn(address).length)).toEqual([PRICE_BATCH_LIMIT, 1]);
  expect(await shown(ids[0])).toEqual([1999, null, '2099-01-02']);
  expect(announcements).toBe(1);
});

test('skips fresh prices, and tells no screen of an unchanged one', async () => {
  await refreshQuotes(db, [ids[0]]);
  await refreshQuotes(db, [ids[0]]);
  expect(get).toHaveBeenCalledTimes(1);
  await ageQuotes(QUOTE_FRESH_MS + 1000);
  await refreshQuotes(db, [ids[0]]);
  expect(get).toHaveBeenCalledTimes(2);
  expect(announcements).toBe(1);
});

test('a clock that was ahead does not keep a price fresh', async () => {
  await refreshQuotes(db, [ids[0]]);
  await ageQuotes(-100 * QUOTE_FRESH_MS);
  await refreshQuotes(db, [ids[0]]);
  expect(get).toHaveBeenCalledTimes(2);
});

test('a printing that the API does not know keeps its price, and is not asked for again', async () => {
  const before = await shown(ids[0]);
  answerWith(null);
  await refreshQuotes(db, [ids[0]]);
  await refreshQuotes(db, [ids[0]]);
  expect(await shown(ids[0])).toEqual(before);
  expect(get).toHaveBeenCalledTimes(1);
});

test("an older price replaces neither the catalogue's nor a kept one", async () => {
  const before = await shown(ids[1]);
  await refreshQuotes(db, [ids[0]]);
  await ageQuotes(2 * QUOTE_FRESH_MS);
  answerWith({...NEWER, priceUsd: 1, asOf: '2001-01-01'});
  await refreshQuotes(db, [ids[0], ids[1]]);
  expect(await shown(ids[0])).toEqual([1999, null, '2099-01-02']);
  expect(await shown(ids[1])).toEqual(before);
});

test('after a failure the batches that arrived are kept, and only the rest is asked for', async () => {
  get.mockImplementationOnce(get.getMockImplementation()!).mockRejectedValueOnce(new Error('down'));
  await expect(refreshQuotes(db, ids)).rejects.toThrow('down');
  expect(announcements).toBe(1);
  await refreshQuotes(db, ids);
  expect(idsIn(get.mock.lastCall![0])).toHaveLength(1);
});

test('a malformed answer changes nothing', async () => {
  answerWith({...NEWER, priceUsd: 'lots'});
  await expect(refreshQuotes(db, [ids[0]])).rejects.toThrow();
  expect(await db.all('SELECT * FROM price_quotes')).toEqual([]);
});
