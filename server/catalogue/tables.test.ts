import {bulkCard, createWorkshop, idOf, type Workshop} from '../../test/support/building';

let shop: Workshop;
beforeEach(() => {
  shop = createWorkshop();
});
afterEach(() => shop.remove());

const printing = (n: number, fields: object) =>
  bulkCard(n, {oracle_id: idOf(1000), name: 'Same Card', ...fields});

const defaultPrinting = () =>
  shop.query('SELECT id FROM cards JOIN printings ON printing_key = default_printing')[0]!.id;

test('printings run newest first, paper before digital, then by number', async () => {
  await shop.buildCards([
    printing(1, {released_at: '2019-01-01'}),
    printing(2, {digital: true}),
    printing(10, {}),
    printing(9, {}),
    printing(5, {released_at: '2021-01-01'}),
  ]);
  expect(shop.query('SELECT id FROM printings ORDER BY printing_key').map(row => row.id)).toEqual(
    [5, 9, 10, 2, 1].map(idOf),
  );
});

test('a set is in the natural order of its collector numbers', async () => {
  const numbers = ['2', '10', '10a', '10★', '100', 'A-3', 'A-20'];
  await shop.buildCards(numbers.map((number, n) => bulkCard(50 - n, {collector_number: number})));
  expect(
    shop
      .query('SELECT collector_number AS n FROM printings ORDER BY set_position')
      .map(row => row.n),
  ).toEqual(numbers);
});

test('the default printing is released paper outside memorabilia, and moves on release day', async () => {
  await shop.buildCards(
    [
      printing(1, {}),
      printing(2, {released_at: '2021-01-01', digital: true}),
      printing(3, {released_at: '2022-01-01', set: 'gold', set_type: 'memorabilia'}),
      printing(4, {released_at: '2024-06-01'}),
    ],
    {now: new Date('2024-05-31T23:00Z')},
  );
  expect(defaultPrinting()).toBe(idOf(1));
  const before = shop.query('SELECT version FROM meta');

  await shop.build({now: new Date('2024-06-01T01:00Z')});
  expect(defaultPrinting()).toBe(idOf(4));
  expect(shop.query('SELECT version FROM meta')).toEqual(before);
});

test("a card's status is its printings' best, and unknown where none has one", async () => {
  await shop.buildCards([
    printing(1, {legalities: {a: 'not_legal', b: 'banned', d: 'suspended'}}),
    printing(2, {legalities: {a: 'legal', b: 'not_legal'}}),
    bulkCard(3, {legalities: {c: 'restricted'}}),
  ]);
  expect(shop.query('SELECT name, legality FROM cards')).toEqual([
    {name: 'Card 3', legality: '??R?'},
    {name: 'Same Card', legality: 'LB??'},
  ]);
});

test('bonus is special, an etched price stands in for foil, and unknown values are kept', async () => {
  await shop.buildCards([
    bulkCard(1, {
      rarity: 'bonus',
      layout: 'origami',
      set_type: 'picnic',
      finishes: ['etched'],
      prices: {usd: null, usd_foil: null, usd_etched: '19.99'},
    }),
  ]);
  expect(shop.query('SELECT * FROM printings, cards, sets')[0]).toMatchObject({
    rarity: 'special',
    layout: 'origami',
    set_type: 'picnic',
    finishes: 4,
    price_cents: null,
    foil_price_cents: 1999,
  });
});

test('a set comes from the sets file, else from its cards', async () => {
  const listed = {name: 'Listed', set_type: 'core', icon_svg_uri: 'https://example.com/star.svg?1'};
  shop.write('sets.json', JSON.stringify({data: ['ONE', 'none'].map(code => ({...listed, code}))}));
  await shop.buildCards([bulkCard(1), bulkCard(2, {set: 'two', set_name: 'Unlisted'})]);
  expect(shop.query('SELECT code, name, icon, released_at FROM sets')).toEqual([
    {code: 'one', name: 'Listed', icon: 'star', released_at: null},
    {code: 'two', name: 'Unlisted', icon: 'two', released_at: '2020-01-01'},
  ]);
});

test('a reversible printing joins its card, whichever comes first', async () => {
  const face = {name: 'Same Card', oracle_id: idOf(1000), cmc: 1, type_line: 'Artifact'};
  const reversible = bulkCard(1, {
    name: 'Same Card // Same Card',
    layout: 'reversible_card',
    oracle_id: undefined,
    cmc: undefined,
    type_line: undefined,
    card_faces: [face, {...face, flavor_name: 'Other Name'}],
  });
  for (const cards of [
    [reversible],
    [reversible, printing(2, {})],
    [printing(2, {}), reversible],
  ]) {
    await shop.buildCards(cards);
    expect(
      shop.query('SELECT name, layout, type_line, faces, printing_count AS n FROM cards'),
    ).toEqual([
      {name: 'Same Card', layout: 'normal', type_line: 'Artifact', faces: null, n: cards.length},
    ]);
    expect(shop.query('SELECT id FROM printings WHERE has_back')).toEqual([{id: idOf(1)}]);
    expect(shop.query("SELECT kind FROM card_names WHERE name_key = 'other name'")).toEqual([
      {kind: 3},
    ]);
  }
});
