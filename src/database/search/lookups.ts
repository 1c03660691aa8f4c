import {FIELDS} from '../../domain/search/indexLayout';
import {KeySet} from '../../domain/search/keySet';
import type {Lookup, Match} from '../../domain/search/match';
import type {Sql} from '../connection';

/** A BLOB as op-sqlite gives it, or as the other drivers do. */
export type Bytes = ArrayBuffer | Uint8Array;

/** Starts its own buffer, so that it can be read as 32-bit numbers. */
export const ownBytes = (bytes: Bytes): Uint8Array => new Uint8Array(bytes as ArrayBuffer);

/** Sorts after every character that a term can hold. */
export const PAST_ANY_ENDING = 'char(1114111)';

// Of the terms that start with a prefix, either the first is a branch that stands for them all,
// or there are only a few. OFFSET keeps SQLite from merging the list into the query, where it
// would read the JSON again for each use; MATERIALIZED would do that by building a table.
const READ_SETS = `
  WITH wanted AS (
    SELECT key AS lookup, value ->> 0 AS field, value ->> 1 AS low, value ->> 2 AS high
    FROM json_each(?) LIMIT -1 OFFSET 0)
  SELECT lookup, sets.keys
  FROM wanted
  CROSS JOIN cat.search_sets sets
    ON sets.field = wanted.field
   AND sets.term BETWEEN low AND coalesce(
     high,
     (SELECT iif(is_branch, term, low || ${PAST_ANY_ENDING}) FROM cat.search_sets
      WHERE field = wanted.field AND term BETWEEN low AND low || ${PAST_ANY_ENDING}
      ORDER BY term LIMIT 1))`;

const partsOf = (match: Match): Match[] =>
  'all' in match ? match.all : 'any' in match ? match.any : 'none' in match ? match.none : [];

/** The keys, up to `lastKey`, that meet each match. Everything they need is read in one statement. */
export const evaluate = async <const Matches extends readonly Match[]>(
  sql: Sql,
  lastKey: number,
  matches: Matches,
): Promise<{[At in keyof Matches]: KeySet}> => {
  const places = new Map<string, number>();
  const placeOf = new Map<Lookup, number>();
  const collect = (match: Match): void => {
    if ('field' in match) {
      const wanted = JSON.stringify([FIELDS[match.field], match.from, match.to]);
      places.set(wanted, places.get(wanted) ?? places.size);
      placeOf.set(match, places.get(wanted)!);
    }
    partsOf(match).forEach(collect);
  };
  matches.forEach(collect);

  const stored = Array.from(places, (): Uint8Array[] => []);
  if (places.size > 0) {
    const rows = await sql.all<{lookup: number; keys: Bytes}>(READ_SETS, [
      `[${[...places.keys()].join()}]`,
    ]);
    rows.forEach(row => stored[row.lookup]!.push(ownBytes(row.keys)));
  }

  const addTo = (found: KeySet, match: Match): KeySet => {
    if ('field' in match) {
      return stored[placeOf.get(match)!]!.reduce((set, bytes) => set.addEncoded(bytes), found);
    }
    if ('any' in match) {
      return match.any.reduce(addTo, found);
    }
    return found.add('keys' in match ? match.keys : narrow(KeySet.full(lastKey), match));
  };
  const unionOf = (parts: Match[]): KeySet => parts.reduce(addTo, new KeySet(lastKey));
  const narrow = (found: KeySet, match: Match): KeySet => {
    if ('all' in match) {
      return match.all.reduce((set, part) => (set.isEmpty() ? set : narrow(set, part)), found);
    }
    return 'none' in match ? found.drop(unionOf(match.none)) : found.keep(unionOf([match]));
  };

  return matches.map(match => narrow(KeySet.full(lastKey), match)) as {
    [At in keyof Matches]: KeySet;
  };
};

/** The keys in the JSON array that `json_group_array` made. */
export const keysIn = (json: string, lastKey: number): KeySet =>
  new KeySet(lastKey).addKeys(JSON.parse(json) as number[]);
