import {termsOf} from '../../domain/search/filterMatches';
import {KeySet} from '../../domain/search/keySet';
import {type Match, unless, withTerm} from '../../domain/search/match';
import type {TermFilter, SearchQuery, SetFilter} from '../../domain/search/query';
import type {Sql} from '../connection';
import {bound, fragment, joined, type Fragment} from '../fragment';
import {evaluate} from './lookups';
import {matchCards, readQuery} from './matching';
import {openIndex, type SearchIndex} from './openIndex';
import {isPrice, pricedAs, PRINTING_FIELDS} from './printings';

// As a BLOB, since `substr` would walk a text from its start for every row.
const isAmong = (key: string, keys: KeySet): Fragment =>
  fragment`(unicode(substr(CAST(${bound(keys.toLetters())} AS BLOB), ${key} / 4 + 1, 1)) >> (${key} % 4)) & 1`;

const isOnPrinting = (filter: TermFilter): boolean =>
  isPrice(filter) || filter.field in PRINTING_FIELDS;

/** A printing has one set, one artist and one rarity, so "exact" and "at least" are the same. */
const printingMatch = (filter: SetFilter): Match => {
  const field = PRINTING_FIELDS[filter.field as keyof typeof PRINTING_FIELDS];
  const chosen = termsOf(filter).map(term => withTerm(field, term));
  return filter.mode === 'exclude'
    ? {none: chosen}
    : filter.mode === 'anyOf'
      ? {any: chosen}
      : {all: chosen};
};

const matchPrintings = async (
  index: SearchIndex,
  filters: readonly TermFilter[],
): Promise<KeySet> => {
  const matches: Match[] = [];
  for (const filter of filters) {
    matches.push(
      isPrice(filter)
        ? unless(filter.exclude, {
            keys: await pricedAs(index, KeySet.full(index.lastPrinting), [filter]),
          })
        : printingMatch(filter as SetFilter),
    );
  }
  return (await evaluate(index.sql, index.lastPrinting, [{all: matches}]))[0];
};

/**
 * A query as a condition on the `keys` of a printing and its card. Extras are included, and set, artist,
 * rarity and price are that printing's own. It holds for this catalogue only, so use it within the
 * same `read` or `write`. A query that asks for nothing also keeps rows whose card is unknown.
 */
export const ownedPrintingCondition = async (
  sql: Sql,
  query: SearchQuery,
  keys: {card: string; printing: string} = {card: 'c.card_key', printing: 'p.printing_key'},
): Promise<Fragment> => {
  const {text, filters} = await readQuery(sql, query);
  if (text === '' && filters.length === 0) {
    return fragment`1`;
  }
  const index = await openIndex(sql);
  const {cards} = await matchCards(
    index,
    text,
    filters.filter(filter => !isOnPrinting(filter)),
  );
  const parts = [isAmong(keys.card, cards)];
  if (filters.some(isOnPrinting)) {
    parts.push(isAmong(keys.printing, await matchPrintings(index, filters.filter(isOnPrinting))));
  }
  return joined(parts, 'AND');
};
