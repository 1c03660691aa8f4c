import {nameKey} from '../../domain/folding';
import {tagKey} from '../../domain/records';
import {FIELDS, termOf, type ValueField} from '../../domain/search/indexLayout';
import type {TermFilter, SetField, SetFilter} from '../../domain/search/query';
import {parseTerms} from '../../domain/search/terms';
import {readFormats} from '../catalogue/about';
import type {Sql} from '../connection';

export interface ValueSuggestion {
  /** What goes into a filter. */
  value: string;
  label: string;
}

const SUGGESTION_LIMIT = 30;

/**
 * Values for a filter's type-ahead: the very one typed, then those that start so, those with a
 * word that starts so, and those that hold it. Within each, the commonest first.
 * A set's name often starts with its world's, so there any word counts alike, and main sets lead.
 */
export const suggestValues = (
  sql: Sql,
  field: ValueField,
  typed: string,
): Promise<ValueSuggestion[]> =>
  sql.all<ValueSuggestion>(
    `SELECT value, label
     FROM (SELECT ? AS key) typed CROSS JOIN cat.search_values
     WHERE field = ? AND (instr(words, key) OR (field = 'set' AND instr(value, key) = 1))
     ORDER BY value = key OR words = ' ' || key DESC, field <> 'set' AND instr(words, ' ' || key) = 1 DESC,
              instr(words, ' ' || key) > 0 DESC, position
     LIMIT ${SUGGESTION_LIMIT}`,
    [nameKey(typed), field],
  );

/** The artist of that very name, else all who have those whole words in their name. */
const artistsNamed = async (sql: Sql, typed: string): Promise<string[]> => {
  const rows = await sql.all<{value: string}>(
    `SELECT value FROM cat.search_values WHERE field = 'artist' AND instr(words || ' ', ?)`,
    [` ${nameKey(typed)} `],
  );
  const names = rows.map(row => row.value);
  const same = names.find(name => termOf(name) === termOf(typed));
  return same ? [same] : names;
};

/** Players type `a:guay`, where the filter sheet would hold the artist's whole name. */
export const withArtistsNamed = async (
  sql: Sql,
  typedFilters: readonly TermFilter[],
): Promise<TermFilter[]> => {
  const filters: TermFilter[] = [];
  for (const filter of typedFilters) {
    const isPartial = filter.field === 'artist' && filter.mode !== 'exact';
    const values = isPartial ? await artistsNamed(sql, filter.values[0]!) : [];
    filters.push(
      isPartial && values.length > 0
        ? {field: 'artist', mode: filter.mode === 'exclude' ? 'exclude' : 'anyOf', values}
        : filter,
    );
  }
  return filters;
};

const NOUNS: Partial<Record<SetField, string>> = {
  type: 'card type',
  keyword: 'keyword',
  set: 'set with the code',
  artist: 'artist',
  format: 'format',
  tag: 'tag',
};

const isKnown = async (sql: Sql, field: SetField, value: string): Promise<boolean> => {
  if (field === 'format') {
    return (await readFormats(sql)).includes(value);
  }
  const row = await (field === 'tag'
    ? sql.first('SELECT 1 FROM tags WHERE name_key = ? AND deleted = 0', [tagKey(value)])
    : sql.first('SELECT 1 FROM cat.search_sets WHERE field = ? AND term = ?', [
        FIELDS[field],
        termOf(value),
      ]));
  return row !== null;
};

const HINT_LIMIT = 3;

/** What is wrong with the typed terms: the hints of `parseTerms`, then values that no card has. */
export const termHints = async (sql: Sql, text: string): Promise<string[]> => {
  const parsed = parseTerms(text);
  const hints = new Set(parsed.hints);
  const named = (await withArtistsNamed(sql, parsed.filters)).filter(
    (filter): filter is SetFilter => filter.field in NOUNS,
  );
  for (const {field, values} of named) {
    for (const value of values) {
      if (hints.size < HINT_LIMIT && !(await isKnown(sql, field, value))) {
        hints.add(`There is no ${NOUNS[field]} “${value}”.`);
      }
    }
  }
  return [...hints].slice(0, HINT_LIMIT);
};
