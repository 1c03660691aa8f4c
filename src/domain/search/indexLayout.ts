import {foldText} from '../folding';
import type {LegalityStatus} from '../legality';

// What the builder of the search index and its readers agree on. docs/search.md explains it.

/** The fields of `search_sets`. A field and a term name one set of cards. */
export const FIELDS = {
  /** Words of rules texts, by prefix. */
  rulesWord: 1,
  /** Every ending of every word of a name, by prefix, so that a look-up finds the inside of one. */
  nameInside: 2,
  /** The first one or two letters of the words of names. */
  nameInitials: 3,
  extra: 4,
  identity: 5,
  color: 6,
  type: 7,
  keyword: 8,
  format: 9,
  set: 10,
  rarity: 11,
  artist: 12,
  /** How many values a card has in one of its sets, for `exact`. */
  size: 13,
  cost: 14,
  costSymbol: 15,
  /** How many of a symbol a face has in its cost. */
  costCount: 16,
  power: 17,
  toughness: 18,
  manaValue: 19,
  // These three hold printing keys, not card keys.
  printingSet: 20,
  printingArtist: 21,
  printingRarity: 22,
} as const;
export type IndexField = keyof typeof FIELDS;

export type Term = string | number;

/** The term of a type, keyword, format, set, rarity or artist. */
export const termOf = (value: string): string => foldText(value).trim();

export const formatTerm = (status: LegalityStatus, format: string): string =>
  `${status} ${termOf(format)}`;

/** `valueSet` is a field, a group of types or a legality status. */
export const sizeTerm = (valueSet: string, size: number): string => `${valueSet} ${size}`;

const COUNT_DIGITS = 9;
export const MOST_SYMBOLS = 10 ** COUNT_DIGITS - 1;

/** Padded, so that a range of terms is a range of counts. */
export const costCountTerm = (face: number, symbol: string, count: number): string =>
  `${face} ${symbol} ${String(Math.min(count, MOST_SYMBOLS)).padStart(COUNT_DIGITS, '0')}`;

/** Rows of `search_columns`: 32-bit numbers, looked up by card key or by printing key. */
export interface Columns {
  newestPrinting: Int32Array;
  /** Doubled, since a few cards cost half a mana. */
  manaValue: Int32Array;
  nameLength: Int32Array;
  cardOfPrinting: Int32Array;
  /** Days since 1970. */
  releaseDay: Int32Array;
  /** The normal price, else the foil one. */
  cents: Int32Array;
}

/** In a column: no price, or no release date. */
export const NO_VALUE = -1;

export type ValueField = 'type' | 'keyword' | 'set' | 'artist';

// A phrase's words are split and folded before FTS5 sees them; "|" keeps one face from the next.
const PHRASE_TABLE = `fts5(words, content='', columnsize=0, tokenize="ascii tokenchars '{}/+-|'")`;

export const SEARCH_TABLES = `
  CREATE TABLE search_sets (
    field INTEGER NOT NULL,        -- FIELDS
    term NOT NULL,                 -- text, or a number that sorts as one
    is_branch INTEGER NOT NULL,    -- it holds the keys of all terms that start with this one
    keys BLOB NOT NULL,            -- KeySet.encode
    PRIMARY KEY (field, term)
  ) WITHOUT ROWID;

  CREATE TABLE search_columns (name TEXT NOT NULL, numbers BLOB NOT NULL);

  CREATE TABLE search_meta (most_costs INTEGER NOT NULL); -- of any one card

  CREATE TABLE search_values (
    field TEXT NOT NULL,           -- ValueField
    position INTEGER NOT NULL,     -- commonest first; for sets, the newest main set
    value TEXT NOT NULL,
    label TEXT NOT NULL,
    words TEXT NOT NULL,           -- the label's nameKey, after a space
    PRIMARY KEY (field, position)
  ) WITHOUT ROWID;

  CREATE VIRTUAL TABLE search_name_phrases USING ${PHRASE_TABLE};
  CREATE VIRTUAL TABLE search_rules_phrases USING ${PHRASE_TABLE};
`;
