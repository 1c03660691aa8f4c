import {INSIDE_NAME_LENGTH, spellingsOf} from '../../src/domain/search/words';
import {entryOf} from './searchIndexFacts';

/** Ascending keys, by word. */
export type Vocabulary = Map<string, number[]>;

export interface TermSet {
  term: string;
  keys: number[];
  /** It holds the keys of every term that starts with this one. */
  isBranch: boolean;
}

/** Up to this many sets are joined when a query asks; storing their union would cost more than it saves. */
const MOST_SETS_JOINED = 24;

const unionOf = (lists: number[][]): number[] => {
  if (lists.length === 1) {
    return lists[0]!;
  }
  const all = new Int32Array(lists.reduce((size, list) => size + list.length, 0));
  let filled = 0;
  for (const list of lists) {
    all.set(list, filled);
    filled += list.length;
  }
  const keys: number[] = [];
  for (const key of all.sort()) {
    if (key !== keys[keys.length - 1]) {
      keys.push(key);
    }
  }
  return keys;
};

/** The same keys under other terms, which `termsOf` gives for each word. */
const respelt = (words: Vocabulary, termsOf: (word: string) => string[]): Vocabulary => {
  const lists = new Map<string, number[][]>();
  for (const [word, keys] of words) {
    for (const term of termsOf(word)) {
      entryOf(lists, term, () => []).push(keys);
    }
  }
  return new Map(Array.from(lists, ([term, parts]) => [term, unionOf(parts)]));
};

const sharedStart = (first: string, last: string): string => {
  let length = 0;
  while (length < first.length && first[length] === last[length]) {
    length++;
  }
  return first.slice(0, length);
};

/** A set for each word, and one for each point where many words branch ("cre" for "creature", "crew"…). */
const withBranches = (vocabulary: Vocabulary): TermSet[] => {
  const sets: TermSet[] = [];
  const visit = (words: string[]): number[][] => {
    if (words.length <= MOST_SETS_JOINED) {
      return words.map(term => {
        const keys = vocabulary.get(term)!;
        sets.push({term, keys, isBranch: false});
        return keys;
      });
    }
    const term = sharedStart(words[0]!, words.at(-1)!);
    const lists: number[][] = [];
    for (let from = 0, to = 1; from < words.length; from = to++) {
      const next = words[from]![term.length];
      while (to < words.length && words[to]![term.length] === next) {
        to++;
      }
      lists.push(...(next === undefined ? [vocabulary.get(term)!] : visit(words.slice(from, to))));
    }
    const keys = unionOf(lists);
    sets.push({term, keys, isBranch: true});
    return [keys];
  };
  visit([...vocabulary.keys()].sort());
  // No query is empty, or holds half of a character.
  return sets.filter(({term}) => !/^$|\p{Surrogate}/u.test(term));
};

const endingsOf = (word: string): string[] =>
  Array.from({length: word.length - INSIDE_NAME_LENGTH + 1}, (_, at) => word.slice(at));

const initialsOf = (word: string): string[] =>
  Array.from({length: INSIDE_NAME_LENGTH - 1}, (_, at) => word.slice(0, at + 1));

export const rulesWordSets = (words: Vocabulary): TermSet[] =>
  withBranches(respelt(words, spellingsOf));

export const nameInsideSets = (words: Vocabulary): TermSet[] =>
  withBranches(respelt(words, word => spellingsOf(word).flatMap(endingsOf)));

export const nameInitialSets = (words: Vocabulary): TermSet[] =>
  Array.from(
    respelt(words, word => spellingsOf(word).flatMap(initialsOf)),
    ([term, keys]) => ({term, keys, isBranch: false}),
  );
