import fc from 'fast-check';
import {searchQuerySchema} from './query';
import {parseTerms, TERM_LIMIT} from './terms';

const set = (field: string, mode: string, ...values: string[]) => ({field, mode, values});

it.each([
  ['t:goblin', set('type', 'atLeast', 'goblin')],
  ['T=“Legendary Time Lord”', set('type', 'exact', 'Legendary', 'Time Lord')],
  ['c:rg', set('color', 'atLeast', 'R', 'G')],
  ['c>=r', set('color', 'atLeast', 'R')],
  ['c=rg', set('color', 'exact', 'R', 'G')],
  ['c<=blue', set('color', 'within', 'U')],
  ['id:gruul', set('identity', 'within', 'R', 'G')],
  ['-id:c', set('identity', 'exclude', 'C')],
  ['m:10rr', set('cost', 'atLeast', '10', 'R', 'R')],
  ['m={2}{g/u/p}w/u', set('cost', 'exact', '2', 'G/U/P', 'W/U')],
  ['r:m', set('rarity', 'anyOf', 'mythic')],
  ['r=common', set('rarity', 'exact', 'common')],
  ['r>=rare', set('rarity', 'anyOf', 'rare', 'mythic')],
  ['r<rare', set('rarity', 'anyOf', 'common', 'uncommon')],
  ['-kw:"first strike"', set('keyword', 'exclude', 'first strike')],
  ['f:EDH', {...set('format', 'atLeast', 'commander'), status: 'legal'}],
  ['banned:modern', {...set('format', 'atLeast', 'modern'), status: 'banned'}],
  ['-restricted:vintage', {...set('format', 'exclude', 'vintage'), status: 'restricted'}],
  ['s:NEO,dmu', set('set', 'anyOf', 'neo', 'dmu')],
  ['a:"john avon"', set('artist', 'anyOf', 'john avon')],
  ['tag:"Box 1, top"', set('tag', 'atLeast', 'Box 1, top')],
  ['mv<=2', {field: 'manaValue', op: '<=', value: 2}],
  ['mv:0', {field: 'manaValue', op: '=', value: 0}],
  ['mv!=3', {field: 'manaValue', op: '=', value: 3, exclude: true}],
  ['pow>3', {field: 'power', op: '>=', value: 3.5}],
  ['pow≥-1', {field: 'power', op: '>=', value: -1}],
  ['-tou=*', {field: 'toughness', op: '=', value: '*', exclude: true}],
  ['usd<$1.10', {field: 'price', op: '<=', value: 1.09}],
  ['-o:"draw a card"', {field: 'rules', value: 'draw a card', exclude: true}],
  ['o:"draw a c', {field: 'rules', value: 'draw a'}],
  ['-is:owned', {field: 'owned', value: false}],
])('reads %s', (source, filter) => {
  expect(parseTerms(`bolt ${source}`)).toEqual({
    text: 'bolt',
    filters: [filter],
    terms: [{source, filter}],
    hints: [],
  });
});

it.each(['Circle of Protection: Red', '{T}: Add', '"t:goblin and more"', 'foo:bar', '-1/-1', 'mv'])(
  'leaves %s as plain text',
  text => expect(parseTerms(text)).toEqual({text, filters: [], terms: [], hints: []}),
);

it.each([
  'c:purple',
  'mv<=x',
  'mv=*',
  'r:epic',
  'r>mythic',
  'm:2q',
  'is:cool',
  't:',
  't<=elf',
  '-c=r',
  'o:!',
])('gives a hint and no filter for %s', source => {
  expect(parseTerms(`bolt ${source}`)).toEqual({
    text: 'bolt',
    filters: [],
    terms: [],
    hints: [expect.stringContaining('as in')],
  });
});

it('counts a repeated term once, and says first of all where it stopped taking terms', () => {
  const terms = Array.from({length: TERM_LIMIT + 2}, (_, at) => `-pow=${at}`);
  const {text, filters, hints} = parseTerms(`mv<x ${'-pow=0 '.repeat(50)}${terms.join(' ')} bolt`);
  expect([text, filters.length]).toEqual(['bolt', TERM_LIMIT]);
  expect(hints[0]).toBe('A search takes up to 30 terms, so those from “-pow=30” on are left out.');
});

it('makes only valid filters, each from a piece of what was typed', () => {
  const term = fc.tuple(
    fc.constantFrom('', '-'),
    fc.constantFrom('t', 'c', 'id', 'm', 'mv', 'pow', 'r', 'kw', 'f', 's', 'a', 'usd', 'tag', 'is'),
    fc.constantFrom(':', '=', '>=', '<=', '<', '>', '!='),
    fc.oneof(fc.constantFrom('r', '2', '*', 'owned', '"a b"', ','), fc.string()),
  );
  fc.assert(
    fc.property(fc.array(term), parts => {
      const typed = parts.map(part => part.join('')).join(' ');
      const {filters, terms} = parseTerms(typed);
      expect(searchQuerySchema.safeParse({filters}).error).toBeUndefined();
      terms.forEach(({source}) => expect(typed).toContain(source));
    }),
    {seed: 1, numRuns: 500},
  );
});
