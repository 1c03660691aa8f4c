import {COLORS, RARITIES} from '../card';
import {typeGroupOf} from '../typeLine';
import {costKey, countSymbols, GENERIC, symbolKey} from './cost';
import {costCountTerm, formatTerm, MOST_SYMBOLS, sizeTerm, termOf} from './indexLayout';
import {type Match, unless, withTerm} from './match';
import type {NumberOperator, SetFilter, SetMode} from './query';

const distinct = (values: readonly string[]): string[] => [...new Set(values)];

export const termsOf = (filter: SetFilter): string[] => distinct(filter.values.map(termOf));

/** The meaning of the modes. `nothingElse` holds for a card whose set has no other value. */
const inMode = (mode: SetMode, chosen: Match[], nothingElse: Match): Match => {
  switch (mode) {
    case 'exact':
      return {all: [...chosen, nothingElse]};
    case 'atLeast':
      return {all: chosen};
    case 'exclude':
      return {none: chosen};
    case 'anyOf':
      return {any: chosen};
    case 'within':
      return nothingElse;
  }
};

/** For a field with few possible values: colours, rarities, the user's tags. */
export const amongFew = (
  mode: SetMode,
  chosen: readonly string[],
  possible: readonly string[],
  has: (value: string) => Match,
): Match =>
  inMode(mode, chosen.map(has), {none: possible.filter(value => !chosen.includes(value)).map(has)});

/** For a field with many: a card that has all of the chosen values and no more than that many has no other. */
const amongMany = (mode: SetMode, chosen: Match[], valueSet: string): Match =>
  inMode(mode, chosen, withTerm('size', sizeTerm(valueSet, chosen.length)));

export const rarityMatch = (filter: SetFilter, has: (rarity: string) => Match): Match =>
  amongFew(filter.mode, termsOf(filter), RARITIES, has);

const typeMatch = (filter: SetFilter): Match => {
  const types = termsOf(filter);
  const has = (type: string): Match => withTerm('type', type);
  if (filter.mode === 'anyOf') {
    return {any: types.map(has)};
  }
  return {
    all: distinct(types.map(typeGroupOf)).map(group =>
      amongMany(filter.mode, types.filter(type => typeGroupOf(type) === group).map(has), group),
    ),
  };
};

const costMatch = ({mode, values}: SetFilter, mostCosts: number): Match => {
  if (mode === 'exact') {
    return withTerm('cost', costKey(values));
  }
  if (mode === 'exclude') {
    return {none: distinct(values.map(symbolKey)).map(symbol => withTerm('costSymbol', symbol))};
  }
  const counts = [...countSymbols(values)];
  // Every cost has at least 0 generic mana, so that only matters when nothing else is asked for.
  const wanted = counts.filter(
    ([symbol, count]) => symbol !== GENERIC || count > 0 || counts.length === 1,
  );
  return {
    any: Array.from({length: mostCosts}, (_, face) => ({
      all: wanted.map(([symbol, count]) => ({
        field: 'costCount',
        from: costCountTerm(face, symbol, count),
        to: costCountTerm(face, symbol, MOST_SYMBOLS),
      })),
    })),
  };
};

const COLOR_TERMS = COLORS.map(termOf);

/** A filter on one of the sets that the catalogue knows of a card, which is all but its tags. */
export const setMatch = (filter: SetFilter, mostCosts: number): Match => {
  const {field, mode, status = 'legal'} = filter;
  switch (field) {
    case 'identity':
    case 'color':
      return amongFew(mode, termsOf(filter), COLOR_TERMS, color => withTerm(field, color));
    case 'rarity':
      return rarityMatch(filter, rarity => withTerm(field, rarity));
    case 'type':
      return typeMatch(filter);
    case 'cost':
      return costMatch(filter, mostCosts);
    case 'format':
      return amongMany(
        mode,
        termsOf(filter).map(format => withTerm(field, formatTerm(status, format))),
        status,
      );
    case 'keyword':
    case 'set':
    case 'artist':
      return amongMany(
        mode,
        termsOf(filter).map(term => withTerm(field, term)),
        field,
      );
    case 'tag':
      throw new Error('Tags are not in the catalogue.');
  }
};

const FARTHEST = 1e15;

export const boundsOf = (op: NumberOperator, value: number): [number, number] => [
  op === '<=' ? -FARTHEST : value,
  op === '>=' ? FARTHEST : value,
];

export const numberMatch = (
  field: 'power' | 'toughness' | 'manaValue',
  op: NumberOperator,
  value: number | '*',
  exclude?: boolean,
): Match => {
  const [from, to] = value === '*' ? [value, value] : boundsOf(op, value);
  return unless(exclude, {field, from, to});
};
