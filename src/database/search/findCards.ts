import {NO_VALUE} from '../../domain/search/indexLayout';
import {NO_EXTRAS} from '../../domain/search/match';
import {
  LAST_RANK,
  type Page,
  pageByRank,
  pageOfTiers,
  type Tiers,
} from '../../domain/search/ordering';
import type {SearchQuery} from '../../domain/search/query';
import type {Database, Sql} from '../connection';
import {readHits, type SearchHit} from './hits';
import {type Matches, matchCards, readQuery} from './matching';
import {openIndex, type SearchIndex} from './openIndex';
import {narrowPrintings} from './printings';
import {cardsNamed} from './text';

export interface SearchPage {
  /** Of all results, not of this page. */
  count: number;
  rows: SearchHit[];
}

interface Results extends Matches {
  index: SearchIndex;
  text: string;
  shownPrinting(card: number): number;
}

const search = async (sql: Sql, query: SearchQuery): Promise<Results> => {
  const index = await openIndex(sql);
  const {text, filters} = await readQuery(sql, query);
  const {match, showable} = await narrowPrintings(index, filters);
  const visible = query.extras ? [] : [NO_EXTRAS];
  const {newestPrinting} = index.columns;
  return {
    ...(await matchCards(index, text, filters, [match, ...visible])),
    index,
    text,
    shownPrinting: showable
      ? card => showable.firstFrom(newestPrinting[card]!)
      : card => newestPrinting[card]!,
  };
};

/** Uses up the sets of `results`. */
const tiersByRelevance = async ({index, text, cards, byName}: Results): Promise<Tiers> => {
  if (byName.isEmpty() || text === '') {
    return {leaders: [], sets: [cards]};
  }
  const byRulesText = cards.drop(byName);
  // Only from `byName`: names are compared without punctuation, but none starts with the symbol {T}.
  return {leaders: byName.take(await cardsNamed(index, text)), sets: [byName, byRulesText]};
};

/** The keys of a page of results. Card keys run from A to Z, which settles every tie. */
const pageOf = async (
  results: Results,
  count: number,
  {sort = 'relevance', descending = false}: SearchQuery,
  page: Page,
): Promise<number[]> => {
  const {index, cards, shownPrinting} = results;
  if (sort === 'relevance' || sort === 'name') {
    const tiers = sort === 'name' ? {leaders: [], sets: [cards]} : await tiersByRelevance(results);
    const end = count - page.offset;
    const limit = Math.min(page.limit, end);
    return descending
      ? pageOfTiers(tiers, {offset: end - limit, limit}).reverse()
      : pageOfTiers(tiers, page);
  }
  const column =
    sort === 'price'
      ? await index.currentCents()
      : index.columns[sort === 'newest' ? 'releaseDay' : sort];
  const highestFirst = descending !== (sort === 'newest');
  const rankOf = (card: number): number => {
    const value = column[sort === 'manaValue' ? card : shownPrinting(card)]!;
    return value === NO_VALUE ? LAST_RANK : highestFirst ? LAST_RANK - 1 - value : value;
  };
  return pageByRank(cards.keys(), rankOf, page);
};

/** How many cards meet the query, and one page of them. Typed terms in its text count as filters. */
export const findCards = (db: Database, query: SearchQuery, page: Page): Promise<SearchPage> =>
  db.read(async sql => {
    const results = await search(sql, query);
    const count = results.cards.count();
    if (page.offset >= count || page.limit <= 0) {
      return {count, rows: []};
    }
    const printings = (await pageOf(results, count, query, page)).map(results.shownPrinting);
    return {count, rows: await readHits(sql, printings)};
  });

export const countCards = (db: Database, query: SearchQuery): Promise<number> =>
  db.read(async sql => (await search(sql, query)).cards.count());
