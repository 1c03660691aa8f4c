import fc from 'fast-check';
import {draftOf, filterOf, problemOf, toggleValue} from './filterDraft';
import type {NumberField, NumberFilter, SetFilter} from './search/query';

const typedAs = (field: NumberField, typed: string) => ({field, op: '>=' as const, typed});

test.each<[NumberField, string, number | '*']>([
  ['power', '0', 0],
  ['power', ' -1 ', -1],
  ['power', '+1', 1],
  ['toughness', '.5', 0.5],
  ['toughness', '*', '*'],
  ['manaValue', '1000000', 1_000_000],
  ['price', '$2.', 2],
  ['price', '0,25', 0.25],
])('%s typed as "%s" is %s', (field, typed, value) => {
  expect(filterOf(typedAs(field, typed))).toMatchObject({field, value});
});

test.each<[NumberField, string]>([
  ['power', 'four'],
  ['power', '1e3'],
  ['power', '$3'],
  ['manaValue', '*'],
  ['price', '-1'],
  ['price', '1,000'],
])('%s typed as "%s" is refused with a reason', (field, typed) => {
  expect(filterOf(typedAs(field, typed))).toBeNull();
  expect(problemOf(typedAs(field, typed))).toMatch(/^Enter /);
});

test('an empty box is neither a filter nor a problem', () => {
  expect(filterOf(typedAs('power', ' '))).toBeNull();
  expect(problemOf(typedAs('power', ' '))).toBeNull();
});

test('opening and applying the sheet leaves a number filter as it was', () => {
  const filters: fc.Arbitrary<NumberFilter> = fc.record(
    {
      field: fc.constantFrom('power', 'toughness', 'manaValue', 'price'),
      op: fc.constantFrom('=', '>=', '<='),
      value: fc.nat(99_999_999).map(hundredths => hundredths / 100),
      exclude: fc.constant(true),
    },
    {requiredKeys: ['field', 'op', 'value']},
  );
  fc.assert(
    fc.property(filters, filter => {
      expect(filterOf(draftOf(filter))).toEqual(filter);
    }),
    {seed: 3},
  );
});

test('colourless and a colour replace each other only where no card could have both', () => {
  const red: SetFilter = {field: 'identity', mode: 'atLeast', values: ['R']};
  expect(toggleValue(red, 'C').values).toEqual(['C']);
  expect(toggleValue(toggleValue(red, 'C'), 'G').values).toEqual(['G']);
  expect(toggleValue({...red, mode: 'anyOf'}, 'C').values).toEqual(['R', 'C']);
  expect(toggleValue(red, 'R').values).toEqual([]);
});
