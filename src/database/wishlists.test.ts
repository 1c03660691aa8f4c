import {openTestDatabase} from '../../test/support/catalogues';
import {insertWishlist, readWishlist, readWishlistOverviews, switchFinish} from './wishlists';

let db, card;
beforeEach(async () => {
  db = await openTestDatabase('sample');
  card = await db.first(
    'SELECT id, price_cents AS plain, foil_price_cents AS foil FROM cat.printings WHERE foil_price_cents > price_cents',
  );
});
afterEach(() => db.close());

const make = () =>
  db.write(tx =>
    insertWishlist(tx, 'Birthday', [
      {cardId: card.id, foil: false, quantity: 3},
      {cardId: card.id, foil: true, quantity: 2},
      {cardId: 'gone', foil: false, quantity: 1},
    ]),
  );

test('the total is quantity times the price of each finish, and a missing price is 0', async () => {
  await make();
  expect(await readWishlistOverviews(db)).toMatchObject([
    {name: 'Birthday', copies: 6, totalCents: 3 * card.plain + 2 * card.foil, unpricedLines: 1},
  ]);
});

test('a newer price from the API replaces the catalogue’s, with its date', async () => {
  const id = await make();
  await db.run("INSERT INTO price_quotes VALUES (?, 100, 250, '2999-01-01', 0)", [card.id]);
  expect(await readWishlist(db, id)).toMatchObject({totalCents: 800, pricesAsOf: '2999-01-01'});
});

test('switching a line to foil merges it with the foil line', async () => {
  const id = await make();
  await db.write(tx => switchFinish(tx, id, card.id, false));
  const {lines} = await readWishlist(db, id);
  expect(lines.filter(line => line.id === card.id)).toMatchObject([{foil: true, quantity: 5}]);
});

test('an empty list has a total of 0 and no price date', async () => {
  const id = await db.write(tx => insertWishlist(tx, ' Empty '));
  expect(await readWishlist(db, id)).toEqual({
    id,
    name: 'Empty',
    copies: 0,
    totalCents: 0,
    unpricedLines: 0,
    pricesAsOf: null,
    lines: [],
  });
});
