import type {IndexField, Term} from './indexLayout';
import type {KeySet} from './keySet';

/** The keys that the index holds under a range of terms, or under the words with a prefix. */
export interface Lookup {
  field: IndexField;
  from: Term;
  /** Null for a prefix. */
  to: Term | null;
}

/** A condition on cards or on printings, as sets to combine. */
export type Match = Lookup | {keys: KeySet} | {all: Match[]} | {any: Match[]} | {none: Match[]};

export const EVERYTHING: Match = {all: []};

export const withTerm = (field: IndexField, term: Term): Lookup => ({field, from: term, to: term});

export const withPrefix = (field: IndexField, prefix: string): Lookup => ({
  field,
  from: prefix,
  to: null,
});

export const unless = (excluded: boolean | undefined, match: Match): Match =>
  excluded ? {none: [match]} : match;

/** Leaves out tokens, emblems, art cards and inserts. */
export const NO_EXTRAS: Match = {none: [withTerm('extra', 1)]};
