import {tagKey} from '../../domain/records';
import {amongFew, numberMatch, setMatch} from '../../domain/search/filterMatches';
import type {KeySet} from '../../domain/search/keySet';
import {EVERYTHING, type Match, unless} from '../../domain/search/match';
import type {TermFilter, RulesFilter, SearchQuery, SetFilter} from '../../domain/search/query';
import {parseTerms} from '../../domain/search/terms';
import {phrasesOf, wordsOf} from '../../domain/search/words';
import type {Sql} from '../connection';
import {evaluate} from './lookups';
import type {SearchIndex} from './openIndex';
import {cardsWithPhrase, wordInName, wordInRules} from './text';
import {withArtistsNamed} from './values';

/** A query's plain text and all of its filters, typed or not, without those that ask for nothing. */
export const readQuery = async (
  sql: Sql,
  query: SearchQuery,
): Promise<{text: string; filters: TermFilter[]}> => {
  const typed = parseTerms(query.text ?? '');
  const distinct = new Map(
    [...(query.filters ?? []), ...(await withArtistsNamed(sql, typed.filters))].map(filter => [
      JSON.stringify(filter),
      filter,
    ]),
  );
  return {
    text: typed.text,
    filters: [...distinct.values()].filter(
      filter => !('values' in filter) || filter.values.length > 0,
    ),
  };
};

const tagMatch = async (index: SearchIndex, {mode, values}: SetFilter): Promise<Match> => {
  const {tagged} = await index.holdings();
  return amongFew(mode, values.map(tagKey), [...tagged.keys()], key => {
    const keys = tagged.get(key);
    return keys ? {keys} : {any: []};
  });
};

const isRulesPhrase = (filter: TermFilter): filter is RulesFilter =>
  filter.field === 'rules' && wordsOf(filter.value).length > 1;

const filterMatch = async (index: SearchIndex, filter: TermFilter): Promise<Match> => {
  switch (filter.field) {
    case 'owned':
      return unless(!filter.value, {keys: (await index.holdings()).owned});
    case 'tag':
      return tagMatch(index, filter);
    case 'rules':
      return wordsOf(filter.value).length > 1
        ? EVERYTHING
        : unless(filter.exclude, wordInRules(wordsOf(filter.value)[0]!));
    case 'power':
    case 'toughness':
    case 'manaValue':
      return numberMatch(filter.field, filter.op, filter.value, filter.exclude);
    case 'price':
    case 'rarity':
      // These are asked of printings.
      return EVERYTHING;
    default:
      return setMatch(filter, index.mostCosts);
  }
};

/** A pasted page has a thousand words, and no card is left after the first few. */
const WORDS_AT_ONCE = 16;

const withWords = (
  {sql, lastCard}: SearchIndex,
  words: readonly string[],
  conditions: readonly Match[],
): Promise<readonly [anywhere: KeySet, inName: KeySet]> =>
  evaluate(sql, lastCard, [
    {all: [...words.map(word => ({any: [wordInName(word), wordInRules(word)]})), ...conditions]},
    {all: words.map(wordInName)},
  ]);

export interface Matches {
  cards: KeySet;
  /** Among them, those whose names hold all of the text. */
  byName: KeySet;
}

/** The cards that meet the text, the filters on cards, and `more`. */
export const matchCards = async (
  index: SearchIndex,
  text: string,
  filters: readonly TermFilter[],
  more: readonly Match[] = [],
): Promise<Matches> => {
  const phrases = phrasesOf(text);
  const words = [...new Set(phrases.flat())];
  const conditions = [...more];
  for (const filter of filters) {
    conditions.push(await filterMatch(index, filter));
  }
  const [cards, byName] = await withWords(index, words.slice(0, WORDS_AT_ONCE), conditions);
  for (let at = WORDS_AT_ONCE; at < words.length && !cards.isEmpty(); at += WORDS_AT_ONCE) {
    const [alsoCards, alsoByName] = await withWords(index, words.slice(at, at + WORDS_AT_ONCE), []);
    cards.keep(alsoCards);
    byName.keep(alsoByName);
  }

  // Word order costs far more than sets do, so it is checked last, and only while cards are left.
  for (const phrase of phrases) {
    if (phrase.length > 1 && !cards.isEmpty()) {
      const inName = await cardsWithPhrase(index, 'name', phrase);
      byName.keep(inName);
      cards.keep(inName.add(await cardsWithPhrase(index, 'rules', phrase)));
    }
  }
  for (const filter of filters.filter(isRulesPhrase)) {
    if (!cards.isEmpty()) {
      cards[filter.exclude ? 'drop' : 'keep'](
        await cardsWithPhrase(index, 'rules', wordsOf(filter.value)),
      );
    }
  }
  return {cards, byName: byName.keep(cards)};
};
