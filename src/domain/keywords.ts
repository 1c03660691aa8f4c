import type {Stretch} from './textRuns';

/** A named entry of the Comprehensive Rules: a keyword's section, or a glossary term. */
export interface RuleHeading {
  number: string;
  title: string;
}

/** A word in a card's text, and the entry of the rules that explains it. */
export interface RuleTerm {
  word: string;
  number: string;
  /** "Landfall": printed in italics, with no rule of its own. */
  isAbilityWord?: boolean;
}

export const ABILITY_WORD_TERM = 'ability word';

/** Keyword actions that nearly every card uses; links on them would bury the rest. */
const EVERYDAY = new Set(
  'activate attach cast counter create destroy discard double exchange exile play reveal sacrifice search shuffle tap triple untap'.split(
    ' ',
  ),
);

const LETTER = /[A-Za-z]/;
const OPENS_A_PHRASE = /(^|[\n"“(]|[.:—•|] ?)$/;

const occurrences = (text: string, word: string): Stretch[] => {
  const found: Stretch[] = [];
  for (let start = text.indexOf(word); start >= 0; start = text.indexOf(word, start + 1)) {
    const end = start + word.length;
    if (!LETTER.test(text.charAt(start - 1)) && !LETTER.test(text.charAt(end))) {
      found.push({start, end});
    }
  }
  return found;
};

const overlap = (a: Stretch, b: Stretch): boolean => a.start < b.end && b.start < a.end;

/** The same length as the text, so that offsets carry over. */
const lowered = (text: string): string =>
  text.replace(/[A-Z]/g, letter => letter.toLowerCase()).replace(/’/g, "'");

/**
 * Where a paragraph uses the terms, each once, the longer of two that overlap. A word within a
 * name is no keyword: neither in the card's own `names`, nor with a capital in mid-sentence,
 * where only a glossary term such as Treasure has one.
 */
export const termsIn = (
  paragraph: string,
  terms: readonly RuleTerm[],
  names: readonly string[],
): (Stretch & {term: RuleTerm})[] => {
  const text = lowered(paragraph);
  const found: (Stretch & {term: RuleTerm})[] = [];
  for (const term of [...terms].sort((a, b) => b.word.length - a.word.length)) {
    const taken = [
      ...found,
      ...names
        .filter(name => name.length > term.word.length)
        .flatMap(name => occurrences(paragraph, name)),
    ];
    const place = occurrences(text, term.word).find(
      spot =>
        !taken.some(other => overlap(spot, other)) &&
        (paragraph[spot.start] === text[spot.start] ||
          term.number.startsWith('glossary') ||
          OPENS_A_PHRASE.test(paragraph.slice(0, spot.start))),
    );
    if (place) {
      found.push({...place, term});
    }
  }
  return found.sort((a, b) => a.start - b.start);
};

/**
 * The terms that may be in a card's text: every keyword with a section of its own, since the data
 * does not list those that a card only grants, and the card's listed keywords that have none.
 */
export const termsOf = (
  rulesText: string,
  keywords: readonly string[],
  sections: readonly RuleHeading[],
  glossary: readonly RuleHeading[],
): RuleTerm[] => {
  const text = lowered(rulesText);
  const numbers = new Map(
    sections.flatMap(({number, title}) =>
      title
        .toLowerCase()
        .replace('’', "'")
        .split(' and ')
        .map(word => [word, number] as const),
    ),
  );
  const defined = (word: string): string | undefined =>
    glossary.find(({title}) => title.toLowerCase().replace(' (obsolete)', '') === word)?.number;

  const explain = (word: string): RuleTerm[] => {
    if (text.includes(`${word} — `)) {
      const number = defined(ABILITY_WORD_TERM);
      return number ? [{word, number, isAbilityWord: true}] : [];
    }
    // A variant shares its parent's section: Forestcycling, Multikicker, Islandwalk.
    const parent = [...numbers.keys()].find(title => word.endsWith(title));
    const number =
      numbers.get(word.endsWith('walk') ? 'landwalk' : (parent ?? '')) ?? defined(word);
    return number ? [{word, number}] : [];
  };

  const landwalks = text.match(/\b(plains|island|swamp|mountain|forest)walk\b/g) ?? [];
  return [
    ...[...numbers].map(([word, number]) => ({word, number})),
    ...[...new Set([...keywords.map(lowered), ...landwalks])]
      .filter(word => !numbers.has(word))
      .flatMap(explain),
  ].filter(({word}) => !EVERYDAY.has(word) && text.includes(word));
};
