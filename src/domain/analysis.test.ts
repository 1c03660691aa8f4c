import {manaCurve, pipCounts, typeCounts} from './analysis';

const spell = (manaValue, quantity = 1, typeLine = 'Instant') => ({manaValue, quantity, typeLine});

test('the curve has buckets 0 to 6 and 7+, and counts copies', () => {
  expect(manaCurve([spell(1), spell(1), spell(3), spell(0.5), spell(7, 2), spell(16)])).toEqual([
    1, 2, 0, 1, 0, 0, 0, 3,
  ]);
});

test('the curve leaves out lands, but not a spell with a land on its back', () => {
  const lines = [
    spell(0, 20, 'Basic Land — Island'),
    spell(0, 1, 'Land Creature — Forest Dryad'),
    spell(0, 1, 'Land — Town // Legendary Artifact — Vehicle'),
    spell(2, 4, 'Sorcery // Land'),
    spell(1, 1, 'Artifact — Lander'),
  ];
  expect(manaCurve(lines)).toEqual([0, 1, 4, 0, 0, 0, 0, 0]);
});

test.each([
  ['{2}{G}{G/U/P}{U}', {U: 2, G: 2}],
  ['{10}{X}{C}{S}', {}],
  ['{2/W}{W/P}{C/W}', {W: 3}],
  ['{1}{U} // {2}{B}', {U: 1, B: 1}],
])('pips of %s', (manaCost, expected) => {
  const pips = pipCounts([{manaCost, quantity: 1}]);
  expect(Object.fromEntries(pips.map(({color, count}) => [color, count]))).toEqual(expected);
});

test('a card counts under each type of its front face', () => {
  expect(
    typeCounts([
      spell(2, 3, 'Artifact Creature — Golem'),
      spell(1, 1, 'Creature — Elf // Land'),
      spell(0, 2, 'Scheme'),
    ]),
  ).toEqual([
    {label: 'Creature', count: 4},
    {label: 'Artifact', count: 3},
    {label: 'Other', count: 2},
  ]);
});
