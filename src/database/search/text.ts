import {nameKey} from '../../domain/folding';
import type {KeySet} from '../../domain/search/keySet';
import {type Match, withPrefix, withTerm} from '../../domain/search/match';
import {hasOpenEnd, INSIDE_NAME_LENGTH, type Phrase} from '../../domain/search/words';
import {NAME_KINDS} from '../catalogue/schema';
import {keysIn, PAST_ANY_ENDING} from './lookups';
import type {SearchIndex} from './openIndex';

export const wordInName = (word: string): Match =>
  word.length < INSIDE_NAME_LENGTH
    ? withTerm('nameInitials', word)
    : withPrefix('nameInside', word);

export const wordInRules = (word: string): Match => withPrefix('rulesWord', word);

/** FTS5 reads a list per word before it compares any, so a long phrase is tried a piece at a time. */
const FIRST_PIECE = 8;

export const cardsWithPhrase = async (
  {sql, lastCard}: SearchIndex,
  place: 'name' | 'rules',
  phrase: Phrase,
): Promise<KeySet> => {
  const table = `search_${place}_phrases`;
  for (let length = FIRST_PIECE; ; length *= 2) {
    const isWhole = length >= phrase.length;
    // Words hold no quotation marks, so nothing in them can leave the FTS5 string.
    const row = await sql.first<{cards: string}>(
      `SELECT json_group_array(rowid) AS cards FROM cat.${table} WHERE ${table} MATCH ?`,
      [`"${phrase.slice(0, length).join(' ')}"${isWhole && hasOpenEnd(phrase) ? ' *' : ''}`],
    );
    if (isWhole || row!.cards === '[]') {
      return keysIn(row!.cards, lastCard);
    }
  }
};

const cardsCalled = (kinds: string): string => `
  SELECT json_group_array(card_key) FROM cat.card_names WHERE name_key = key AND kind ${kinds}`;

// Cards are numbered in the order of these keys, so those that start alike are one run of numbers.
const endOfRun = (direction: 'ASC' | 'DESC'): string => `
  SELECT card_key FROM cat.card_names
  WHERE name_key BETWEEN key AND key || ${PAST_ANY_ENDING} AND +kind = ${NAME_KINDS.whole}
  ORDER BY name_key ${direction}, kind ${direction}, card_key ${direction} LIMIT 1`;

const READ_NAMED = `
  SELECT (${cardsCalled(`= ${NAME_KINDS.whole}`)}) AS whole,
         (${cardsCalled(`> ${NAME_KINDS.whole}`)}) AS other,
         coalesce((${endOfRun('ASC')}), 1) AS low, coalesce((${endOfRun('DESC')}), 0) AS high
  FROM (SELECT ? AS key)`;

const inOrder = (json: string): number[] => (JSON.parse(json) as number[]).sort((a, b) => a - b);

/**
 * Best first: the cards of that very name, those with such a face or printed name, and those whose
 * own name starts with the text. A later face that only starts so would break their A to Z.
 * A card can come more than once.
 */
export const cardsNamed = async ({sql}: SearchIndex, text: string): Promise<number[]> => {
  const {whole, other, low, high} = (await sql.first<{
    whole: string;
    other: string;
    low: number;
    high: number;
  }>(READ_NAMED, [nameKey(text)]))!;
  const cards = [...inOrder(whole), ...inOrder(other)];
  for (let card = low; card <= high; card++) {
    cards.push(card);
  }
  return cards;
};
