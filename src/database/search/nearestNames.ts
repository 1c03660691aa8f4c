import {distance} from 'fastest-levenshtein';
import {FACE_SEPARATOR} from '../../domain/card';
import {nameKey} from '../../domain/folding';
import {NO_EXTRAS} from '../../domain/search/match';
import {pageByRank} from '../../domain/search/ordering';
import {parseTerms} from '../../domain/search/terms';
import {INSIDE_NAME_LENGTH} from '../../domain/search/words';
import type {Database} from '../connection';
import {evaluate} from './lookups';
import {openIndex, type SearchIndex} from './openIndex';
import {wordInName} from './text';

const NAMES_OFFERED = 5;
const CANDIDATES = 100;
/** Of the text's pieces, which a name must have to be considered. */
const LEAST_SHARE = 0.25;
/** Above the longest name ever printed. */
const LONGEST_TEXT = 160;
/** A piece that a name shares with the text counts for this many letters of unequal length. */
const PIECE_WEIGHT = 4;

/** What a misspelt word still shares with the right one: its first letters and most runs of three. */
const piecesOf = (word: string): string[] => [
  word.slice(0, 1),
  word.slice(0, 2),
  ...Array.from({length: word.length - INSIDE_NAME_LENGTH + 1}, (_, at) =>
    word.slice(at, at + INSIDE_NAME_LENGTH),
  ),
];

const likeliestCards = async (index: SearchIndex, key: string): Promise<number[]> => {
  const pieces = [...new Set(key.split(' ').flatMap(piecesOf))];
  const [cards, ...sets] = await evaluate(index.sql, index.lastCard, [
    NO_EXTRAS,
    ...pieces.map(wordInName),
  ]);
  const shared = new Int32Array(index.lastCard + 1);
  sets.forEach(set => set.tally(shared));
  const candidates = cards.keepBetween(shared, pieces.length * LEAST_SHARE, Infinity).keys();
  const {nameLength} = index.columns;
  // Capped, since the text may be one face of a name, or only its beginning.
  const rankOf = (card: number): number =>
    (pieces.length - shared[card]!) * PIECE_WEIGHT +
    Math.min(Math.abs(nameLength[card]! - key.length), 2 * PIECE_WEIGHT);
  return pageByRank(candidates, rankOf, {offset: 0, limit: CANDIDATES});
};

/** Typing slips between the text and a name. Matching only some of its words costs half a slip. */
const slipsFrom = (key: string, name: string): number => {
  const wholes = [...new Set([name, ...name.split(FACE_SEPARATOR)])].map(nameKey);
  const words = wholes[0]!.split(' ');
  const span = key.split(' ').length;
  const parts = words.map((_, at) => words.slice(at, at + span).join(' '));
  return Math.min(
    ...wholes.map(whole => distance(key, whole)),
    ...[...parts, wholes[0]!.slice(0, key.length)].map(part => distance(key, part) + 0.5),
  );
};

/** The card names that a text was most likely meant to be, nearest first. */
export const nearestNames = (db: Database, text: string): Promise<string[]> =>
  db.read(async sql => {
    const key = nameKey(parseTerms(text).text);
    if (key.length < INSIDE_NAME_LENGTH || key.length > LONGEST_TEXT) {
      return [];
    }
    const rows = await sql.all<{name: string}>(
      'SELECT DISTINCT c.name FROM json_each(?) wanted CROSS JOIN cat.cards c ON c.card_key = wanted.value',
      [JSON.stringify(await likeliestCards(await openIndex(sql), key))],
    );
    const ranked = rows
      .map(({name}, place) => ({name, place, slips: slipsFrom(key, name)}))
      .sort((a, b) => a.slips - b.slips || a.place - b.place);
    const mostSlips = Math.min(Math.max(2, key.length / 3), (ranked[0]?.slips ?? 0) + 1);
    return ranked
      .filter(({slips}) => slips <= mostSlips)
      .slice(0, NAMES_OFFERED)
      .map(({name}) => name);
  });
