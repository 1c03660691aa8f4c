import {foldText} from '../folding';

/** From this many letters, a word also matches inside a word of a name. */
export const INSIDE_NAME_LENGTH = 3;

// A symbol, perhaps still being typed; or letters and digits, with the sign of "+1" or "-X".
const WORD = /\{[a-z0-9/⁄∞]{1,7}\}?|(?:\B[+-](?=\d|x\b))?[\p{L}\p{N}]+/gu;

/** Hybrid symbols whose colours are not in the order that cards print. */
const BACKWARD_HYBRID = /\{(u\/w|b\/[wu]|r\/[ub]|g\/[br]|w\/[rg]|u\/g)/g;

/** Keeps the length of a text that has no accents, ligatures or apostrophes. */
const foldWords = (text: string): string =>
  foldText(text)
    .replace(/−/g, '-')
    .replace(BACKWARD_HYBRID, (_, pair: string) => `{${pair[2]}/${pair[0]}`);

/** The folded words of a name, a rules text or a query. */
export const wordsOf = (text: string): string[] => foldWords(text).match(WORD) ?? [];

export interface PlacedWord {
  word: string;
  start: number;
  end: number;
}

/** The same words, with their places in the text as it was before folding. */
export const placedWordsOf = (text: string): PlacedWord[] => {
  const origins: number[] = [];
  const folded = text.replace(/([\n -&(-_a-~]+)|[^]/gu, (piece, plain: unknown, at: number) => {
    const replacement = foldWords(piece);
    for (let offset = 0; offset < replacement.length; offset++) {
      origins.push(plain ? at + offset : at);
    }
    return replacement;
  });
  return [...folded.matchAll(WORD)].map(({0: word, index}) => ({
    word,
    start: origins[index]!,
    end: origins[index + word.length - 1]! + 1,
  }));
};

/** A card's word is also found without its sign or braces: "+1" by "1", "{W/U}" by "u". */
export const spellingsOf = (word: string): string[] =>
  /^[{+-]/.test(word) ? [word, ...word.split(/[{}/⁄+-]/).filter(Boolean)] : [word];

/** Words that must follow each other. */
export type Phrase = string[];

/** From this many letters, a phrase's last word may be the beginning of a longer one. */
export const OPEN_END_LENGTH = 3;

export const hasOpenEnd = (phrase: Phrase): boolean =>
  phrase[phrase.length - 1]!.length >= OPEN_END_LENGTH;

const QUOTED_OR_BARE = /["“”„]([^"“”„]*)["“”„]?|[^\s"“”„]+/g;
const STAT_CHANGE = /^[+−-][\dx]+\/[+−-][\dx]+\W*$/i;

/** What plain text asks for: a phrase for each quotation and each "+1/+1", and one for each other word. */
export const phrasesOf = (text: string): Phrase[] => {
  const phrases = [...text.matchAll(QUOTED_OR_BARE)].flatMap(([piece, quoted]) => {
    const words = wordsOf(piece);
    return quoted !== undefined || STAT_CHANGE.test(piece) ? [words] : words.map(word => [word]);
  });
  const distinct = new Map(phrases.map(phrase => [phrase.join(' '), phrase]));
  return [...distinct.values()].filter(phrase => phrase.length > 0);
};
