import {abilitiesOf, cornerOf} from './abilities';
import {termsOf} from './keywords';

const SECTIONS = [
  'Flying',
  'Flash',
  'Storm',
  'First Strike',
  'Cycling',
  'Landwalk',
  'Daybound and Nightbound',
  'Echo',
].map(title => ({title, number: `rule ${title}`}));
const ACTIONS = ['Destroy', 'Manifest', 'Manifest Dread', 'Mill', 'Scry', 'Goad'];
const VOCABULARY = {
  sections: [...SECTIONS, ...ACTIONS.map(title => ({title, number: `701.${title}`}))],
  glossary: ['Ability Word', 'Treasure Token'].map(title => ({title, number: `glossary:${title}`})),
  abilityWordRule: 'They mean nothing. The ability words are council’s dilemma, eerie, and void.',
};

const face = (oracleText: string, name = 'Test Subject') => ({
  name,
  manaCost: '',
  typeLine: 'Creature',
  oracleText,
});

const read = (text: string, keywords: string[] = [], name?: string) =>
  abilitiesOf(face(text, name), termsOf(text, keywords, VOCABULARY));

const links = (...card: Parameters<typeof read>) =>
  read(...card).flatMap(({text, links: found}) =>
    found.map(({start, end, term}) => `${text.slice(start, end)} > ${term.number}`),
  );

test('loyalty costs leave the text of their abilities', () => {
  expect(read('+1: Draw.\n−X: Mill.\n0: Wait.\n{T}: Add {G}.')).toMatchObject([
    {loyaltyCost: '+1', text: 'Draw.'},
    {loyaltyCost: '−X', text: 'Mill.'},
    {loyaltyCost: '0', text: 'Wait.'},
    {loyaltyCost: undefined, text: '{T}: Add {G}.'},
  ]);
});

test('modes lose their bullet, and a level heads its abilities', () => {
  expect(read('Choose one —\n• Draw.\nLEVEL 2-4\n3/3\nFlying\n{1}{W}: Level 2')).toMatchObject([
    {text: 'Choose one —', isMode: false, isLevel: false},
    {text: 'Draw.', isMode: true},
    {text: 'LEVEL 2-4 · 3/3', isLevel: true},
    {text: 'Flying', isLevel: false},
    {text: '{1}{W}: Level 2', isLevel: true},
  ]);
});

test('reminder text and ability words are italic', () => {
  const [{text, italics}] = read('Landfall — Draw. (Once (only) a turn.) Discard.', ['Landfall']);
  expect(italics.map(({start, end}) => text.slice(start, end))).toEqual([
    '(Once (only) a turn.)',
    'Landfall',
  ]);
});

test.each([
  ['Flying, first strike', [], ['Flying > rule Flying', 'first strike > rule First Strike']],
  ['Target creature gains flying.', [], ['flying > rule Flying']],
  ['Nightbound', [], ['Nightbound > rule Daybound and Nightbound']],
  ['Forestcycling {2}', ['Forestcycling', 'Cycling'], ['Forestcycling > rule Cycling']],
  ['It gains islandwalk.', [], ['islandwalk > rule Landwalk']],
  ['Manifest dread.', [], ['Manifest dread > 701.Manifest Dread']],
  ['Its owner manifests dread.', [], ['manifests dread > 701.Manifest Dread']],
  [
    'A goaded player mills, then scries.',
    [],
    ['goaded > 701.Goad', 'mills > 701.Mill', 'scries > 701.Scry'],
  ],
  ['Void — Draw a card.', [], ['Void > glossary:Ability Word']],
  ["Council's dilemma — Draw.", [], ["Council's dilemma > glossary:Ability Word"]],
  ['Touch the Void — Put a void counter on it.', [], []],
  ['Echo of the Lost — Draw a card.', [], []],
  ['It gets an echo counter and a flying counter.', [], ['flying > rule Flying']],
  ['Raid — Draw a card.', ['Raid'], ['Raid > glossary:Ability Word']],
  ['Create a Treasure token.', ['Treasure'], ['Treasure > glossary:Treasure Token']],
  ['Destroy it. (It has flying.)', [], []],
  ['Flashback {1}', [], []],
  ['Search for a card named Storm Crow.', [], []],
])('links in "%s"', (text, keywords, expected) => {
  expect(links(text, keywords)).toEqual(expected);
});

test("a word of the card's own name is not a keyword", () => {
  expect(links('Flash of Frost deals 2 damage.\nStorm', [], 'Flash of Frost')).toEqual([
    'Storm > rule Storm',
  ]);
});

test('the corner holds power and toughness, loyalty or defence, and 0 is a value', () => {
  expect(cornerOf({...face(''), power: '0', toughness: '1+*'})?.value).toBe('0/1+*');
  expect(cornerOf({...face(''), loyalty: 'X'})).toEqual({label: 'Loyalty', value: 'X'});
  expect(cornerOf({...face(''), defense: '5'})).toEqual({label: 'Defence', value: '5'});
  expect(cornerOf(face(''))).toBeNull();
});
