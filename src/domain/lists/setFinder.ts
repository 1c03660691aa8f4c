import {aliasKey, SET_CODES, SET_REWORDINGS} from './aliases';
import {remembered} from './cells';

export interface KnownSet {
  code: string;
  name: string;
  setType: string;
  parentCode: string | null;
  arenaCode: string | null;
  mtgoCode: string | null;
}

/** Tokens and art cards borrow real cards' names, so the kind wanted decides between them. */
export type CardKind = 'any' | 'token' | 'art';

export interface NamedSets {
  /** The sets that the words can mean, the likeliest first. */
  codes: string[];
  /** Their token sets: many apps file a token under the main set. */
  tokenCodes: string[];
  kind: CardKind;
}

export type SetFinder = (words: readonly string[]) => NamedSets;

const LONGEST_NAME = 200;

const kindInWords = (words: string): CardKind => {
  if (/\bart series\b/i.test(words)) {
    return 'art';
  }
  return /\btokens\b|^extras:/im.test(words) ? 'token' : 'any';
};

const append = (index: Map<string, KnownSet[]>, key: string | null, set: KnownSet): void => {
  if (key) {
    index.set(key, [...(index.get(key) ?? []), set]);
  }
};

/** Finds sets by code, Arena code, MTGO code or name. */
export const setFinderOver = (sets: readonly KnownSet[]): SetFinder => {
  const byCode = new Map<string, KnownSet[]>();
  const tokenSets = new Map<string, KnownSet[]>();
  sets.forEach(set => append(byCode, set.code, set));
  for (const set of sets) {
    append(byCode, set.arenaCode, set);
    append(byCode, set.mtgoCode, set);
    append(tokenSets, set.setType === 'token' ? set.parentCode : null, set);
  }
  // Folding every set's name is the slow part, and deck lists never need it.
  let byName: Map<string, KnownSet> | undefined;
  const named = (word: string): KnownSet[] => {
    byName ??= new Map(sets.map(set => [aliasKey(set.name), set]));
    const set = byName.get(aliasKey(word));
    return set ? [set] : [];
  };

  const meantBy = (word: string): KnownSet[] =>
    byCode.get(word) ?? byCode.get(SET_CODES.get(word) ?? '') ?? named(word);
  const reworded = (word: string): string =>
    SET_REWORDINGS.reduce(
      (text, [from, to]) => text.replace(from, to),
      word.slice(0, LONGEST_NAME),
    );

  /** A set that the catalogue lacks still shows its kind: "T" or "A" before a main set's code. */
  const kindOfUnknown = (code: string): CardKind =>
    code.length > 3 && byCode.has(code.slice(1))
      ? (({t: 'token', a: 'art'} as const)[code[0]!] ?? 'any')
      : 'any';

  const find = remembered((joined): NamedSets => {
    const words = joined === '' ? [] : joined.toLowerCase().split('\n');
    const exact = words.flatMap(meantBy);
    const found = exact.length > 0 ? exact : words.map(reworded).flatMap(meantBy);
    const codes = [...new Set(found.map(set => set.code))];
    const [first] = found;
    const kinds = [
      kindInWords(joined),
      first ? kindInWords(first.name) : kindOfUnknown(words[0] ?? ''),
    ];
    return {
      codes,
      tokenCodes: codes.flatMap(code => tokenSets.get(code) ?? []).map(set => set.code),
      kind: kinds.find(kind => kind !== 'any') ?? 'any',
    };
  });
  return words => find(words.join('\n'));
};
