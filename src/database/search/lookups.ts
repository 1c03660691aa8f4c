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

// A prefix needs one row: the index has one for each point where words branch, and the first
// term that starts with the prefix is the point under which all such words lie.
const READ_SETS = `
  SELECT wanted.key AS lookup, sets.keys
  FROM json_each(?) wanted
  CROSS JOIN cat.search_sets sets
    ON sets.field = wanted.value ->> 0
   AND sets.term BETWEEN wanted.value ->> 1 AND coalesce(
     wanted.value ->> 2,
     (SELECT min(term) FROM cat.search_sets
      WHERE field = wanted.value ->> 0
        AND term BETWEEN wanted.value ->> 1 AND (wanted.value ->> 1) || ${PAST_ANY_ENDING}))`;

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
