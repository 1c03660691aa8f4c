import fc from 'fast-check';
import {RARITIES} from '../../src/domain/card';
import {LEGALITY_STATUSES} from '../../src/domain/legality';
import {
  type Filter,
  modesOf,
  NUMBER_FIELDS,
  NUMBER_OPERATORS,
  SET_FIELDS,
  type SetField,
} from '../../src/domain/search/query';

/** The values that one card has, by field. */
export type CardValues = Record<SetField, string[]> & {prices: number[]};

const COLORS = ['W', 'U', 'B', 'R', 'G', 'C'];
const STATS = [-1, 0, 0.5, 1, 2, 2, 3, 3, 4, 5, 7, 10, '*'] as const;

/**
 * Random filters on the fields named. Most take their values from one card, so that even `exact`
 * and several filters at once often find something.
 */
export const randomFilters = (cards: CardValues[], fields: Filter['field'][], most: number) => {
  const anyCard = fc.noBias(fc.constantFrom(...cards));
  const filterOn = (field: Filter['field'], card: CardValues): fc.Arbitrary<Filter> => {
    if (field === 'owned') {
      return fc.record({field: fc.constant(field), value: fc.boolean()});
    }
    if (field === 'power' || field === 'toughness' || field === 'manaValue' || field === 'price') {
      return fc.record({
        field: fc.constant(field),
        op: fc.constantFrom(...NUMBER_OPERATORS),
        value:
          field === 'price'
            ? fc.constantFrom(0, 0.25, 1, 5, 20, ...card.prices)
            : fc.constantFrom(...STATS),
        exclude: fc.constantFrom(false, false, true),
      });
    }
    const own = card[field];
    const few =
      field === 'rarity'
        ? [...RARITIES]
        : field === 'color' || field === 'identity'
          ? COLORS
          : null;
    return fc.record({
      field: fc.constant(field),
      mode: fc.constantFrom(...modesOf(field)),
      values: fc.oneof(
        fc.constant(own),
        fc.shuffledSubarray(own, {
          minLength: Math.min(1, own.length),
          maxLength: Math.min(2, own.length),
        }),
        few
          ? fc.shuffledSubarray(few, {maxLength: 3})
          : anyCard.map(other => [...own.slice(0, 1), ...other[field].slice(0, 2)]),
      ),
      status:
        field === 'format'
          ? fc.constantFrom(undefined, ...LEGALITY_STATUSES)
          : fc.constant(undefined),
    });
  };
  return anyCard.chain(card =>
    fc.array(
      fc.constantFrom(...fields).chain(field => filterOn(field, card)),
      {minLength: 1, maxLength: most},
    ),
  );
};

export const CATALOGUE_FIELDS = [...SET_FIELDS, ...NUMBER_FIELDS].filter(field => field !== 'tag');
