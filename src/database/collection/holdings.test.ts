import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import {catalogueOf, openTestDatabase} from '../../../test/support/catalogues';
import {printingsWhere} from '../../../test/support/collection';
import {JOIN_QUOTE, joinCard, PRICE_DATE, unitCents} from '../catalogue/fragments';
import type {Database, Sql} from '../connection';
import {storeQuotes} from '../quotes';
import {putPulled} from '../sync/records';
import {changeOwner} from '../sync/state';
import {refreshHoldings} from './holdings';

const HELD = `
  SELECT entry_id AS id, unit_cents AS cents, price_date AS date, printing_key AS printing, rarity
  FROM holdings ORDER BY 1`;

const WORKED_OUT_AFRESH = `
  SELECT e.id, ${unitCents('e.foil')} AS cents,
         iif(${unitCents('e.foil')} IS NULL, NULL, ${PRICE_DATE}) AS date,
         p.printing_key AS printing, p.rarity
  FROM entries e ${joinCard('e.card_id')} ${JOIN_QUOTE} WHERE NOT e.deleted ORDER BY 1`;

let db: Database;
let folder: string;
let catalogues: string[];
let cardIds: string[];

beforeAll(async () => {
  db = await openTestDatabase('sample');
  cardIds = (await printingsWhere(db, 'price_cents < foil_price_cents', 3)).map(({id}) => id);
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'holdings-'));
  const changes = [
    `UPDATE meta SET prices_as_of = '2990-01-01'; UPDATE printings SET price_cents = 7`,
    `UPDATE meta SET version = 'next'; DELETE FROM printings WHERE id = '${cardIds[0]}';
     UPDATE printings SET printing_key = -printing_key, rarity = 'special'`,
  ];
  catalogues = ['', ...changes].map((change, at) => {
    const file = path.join(folder, `${at}.sqlite`);
    fs.copyFileSync(catalogueOf('sample'), file);
    new Sqlite(file).exec(change).close();
    return file;
  });
});

afterAll(async () => {
  await db.close();
  fs.rmSync(folder, {recursive: true});
});

const pull = (id: string, cardId: string, foil: boolean, deleted: boolean) => {
  const groups = [{tagIds: [], copies: 1}];
  const data = {cardId, foil, condition: 'NM', quantity: 1, tagIds: [], groups};
  const updatedAt = '2026-01-01T00:00:00.000Z';
  return db.write(async tx => {
    await tx.run('UPDATE entries SET pending = 0');
    await putPulled(tx, [{kind: 'collectionEntry', id, updatedAt, deleted, data}]);
  });
};

const quote = (id: string, priceCents: number | null, asOf: string) =>
  db.write(tx => storeQuotes(tx, [id], [{id, priceCents, foilPriceCents: 9, asOf}]));

const refreshCutShort = (writes: number) =>
  db.read(sql => {
    const run: Sql['run'] = statement =>
      writes-- > 0 ? sql.run(statement) : Promise.reject(new Error('Disk full'));
    return refreshHoldings({...sql, run}).catch(error => expect(error.message).toBe('Disk full'));
  });

const expectTrue = async () => {
  await db.read(refreshHoldings);
  expect(await db.all(HELD)).toEqual(await db.all(WORKED_OUT_AFRESH));
};

it('stays true through syncs, wipes, quotes, new catalogues and failed refreshes', async () => {
  const card = fc.constantFrom(...cardIds, 'unknown');
  const step = <Args extends unknown[]>(
    weight: number,
    act: (...args: Args) => Promise<unknown>,
    ...args: {[At in keyof Args]: fc.Arbitrary<Args[At]>}
  ) => ({weight, arbitrary: fc.tuple<Args>(...args).map(values => () => act(...values))});
  const dates = fc.constantFrom('2000-01-01', '2980-01-01', '2999-01-01');
  const steps = fc.oneof(
    step(6, pull, fc.constantFrom('a', 'b', 'c'), card, fc.boolean(), fc.boolean()),
    step(4, quote, card, fc.constantFrom(null, 7, 500), dates),
    step(2, db.attachCatalogue, fc.constantFrom(...catalogues)),
    step(2, refreshCutShort, fc.nat(2)),
    step(4, expectTrue),
    step(1, () => db.write(tx => changeOwner(tx, 'next', 'merge'))),
    step(1, () => db.write(tx => changeOwner(tx, null, 'discard'))),
    step(1, () => db.run('DELETE FROM price_quotes')),
    step(1, () => db.run('VACUUM')),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(steps, {minLength: 30, maxLength: 60}), async acts => {
      for (const act of acts) {
        await act();
      }
      await expectTrue();
    }),
    {seed: 5, numRuns: 40},
  );
});
