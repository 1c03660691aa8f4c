import {filterLabel, filterSentence, searchLabel} from './filterWords';
import type {Filter} from './search/query';

const set = (field: string, mode: string, values: string, status?: string) =>
  ({field, mode, values: values.split(','), status}) as Filter;

test.each<[Filter, string, string]>([
  [
    set('identity', 'atLeast', 'R,G'),
    'Has red and green, maybe more',
    'Identity at least red, green',
  ],
  [
    set('color', 'exclude', 'W,U,B'),
    'Has no white, blue or black',
    'Colour not white, blue, black',
  ],
  [set('color', 'exact', 'C'), 'Is colourless', 'Colour exactly colourless'],
  [set('color', 'exclude', 'C'), 'Has at least one colour', 'Colour not colourless'],
  [set('color', 'anyOf', 'C,R'), 'Is colourless, or has red', 'Colour any of colourless, red'],
  [
    set('color', 'exact', 'C,R'),
    'No card is both colourless and red',
    'Colour exactly colourless, red',
  ],
  [set('cost', 'exact', '1,R,R'), 'Costs exactly {1}{R}{R}', 'Cost exactly {1}{R}{R}'],
  [set('type', 'atLeast', 'Creature'), 'Is Creature, maybe more', 'Type: Creature'],
  [set('type', 'exact', 'Land'), 'Is Land, with no other card type', 'Type exactly Land'],
  [set('rarity', 'exact', 'common'), 'Only ever printed as common', 'Rarity exactly common'],
  [set('set', 'anyOf', 'neo,dmu'), 'Printed in NEO or DMU', 'Set any of NEO, DMU'],
  [set('format', 'anyOf', 'modern', 'banned'), 'Banned in Modern', 'Banned in Modern'],
  [set('format', 'exclude', 'modern'), 'Not legal in Modern', 'Not legal in Modern'],
  [set('artist', 'anyOf', 'Q & $& | A'), 'Illustrated by Q & $& | A', 'Artist: Q & $& | A'],
  [{field: 'power', op: '>=', value: 4}, 'Power is 4 or more', 'Power ≥ 4'],
  [{field: 'power', op: '=', value: '*'}, 'Power varies (*)', 'Power = *'],
  [
    {field: 'price', op: '<=', value: 0.5, exclude: true},
    'Leaves out cards whose price is $0.50 or less',
    'Not price ≤ $0.50',
  ],
  [{field: 'owned', value: false}, 'Not in your collection', 'Not owned'],
])('%j reads "%s"', (filter, sentence, label) => {
  expect(filterSentence(filter)).toBe(sentence);
  expect(filterLabel(filter)).toBe(label);
});

test('a search is named by its text and filters, and by nothing without them', () => {
  expect(searchLabel({text: ' goblin\n king', filters: [{field: 'owned', value: true}]})).toBe(
    'goblin king · Owned',
  );
  expect(searchLabel({text: ' ', sort: 'price'})).toBe('');
});
