import {FIELDS, type IndexField, type Term} from '../../src/domain/search/indexLayout';

type Postings = Map<Term, number[]>;
export type WriteSet = (field: IndexField, term: Term, keys: readonly number[]) => void;

const PREFIX_FIELDS: IndexField[] = ['rulesWord', 'nameInside'];

const sharedStart = (first: string, last: string): string => {
  let length = 0;
  while (length < first.length && first[length] === last[length]) {
    length++;
  }
  return first.slice(0, length);
};

const unionOf = (lists: number[][]): number[] =>
  lists.length === 1 ? lists[0]! : [...new Set(Int32Array.from(lists.flat()).sort())];

/**
 * Writes one set for each word and each point where words branch ("creat" for "create" and
 * "creature"), holding the keys of all words below it. Gives the keys of all of `words`.
 */
const writeBranches = (
  words: string[],
  postings: Postings,
  write: (term: string, keys: number[]) => void,
): number[] => {
  const start = sharedStart(words[0]!, words.at(-1)!);
  const lists: number[][] = [];
  for (let from = 0, to = 1; from < words.length; from = to++) {
    const next = words[from]![start.length];
    while (to < words.length && words[to]![start.length] === next) {
      to++;
    }
    lists.push(
      next === undefined
        ? postings.get(start)!
        : writeBranches(words.slice(from, to), postings, write),
    );
  }
  const keys = unionOf(lists);
  write(start, keys);
  return keys;
};

/** Gathers the keys under each term. Within a field, keys must arrive in ascending order. */
export class SetCollector {
  private readonly fields = new Map<IndexField, Postings>(
    Object.keys(FIELDS).map(field => [field as IndexField, new Map()]),
  );

  add(field: IndexField, term: Term, key: number): void {
    const postings = this.fields.get(field)!;
    const keys = postings.get(term);
    if (!keys) {
      postings.set(term, [key]);
    } else if (keys[keys.length - 1] !== key) {
      keys.push(key);
    }
  }

  countOf(field: IndexField, term: Term): number {
    return this.fields.get(field)!.get(term)?.length ?? 0;
  }

  writeAll(write: WriteSet): void {
    for (const [field, postings] of this.fields) {
      if (!PREFIX_FIELDS.includes(field)) {
        postings.forEach((keys, term) => write(field, term, keys));
      } else if (postings.size > 0) {
        writeBranches([...postings.keys()].map(String).sort(), postings, (term, keys) => {
          // No query is empty, or ends in half of a character.
          if (!/^$|\p{Surrogate}/u.test(term)) {
            write(field, term, keys);
          }
        });
      }
    }
  }
}
