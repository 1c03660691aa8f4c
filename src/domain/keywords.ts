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

/** The counters that grant their keyword. A fuse or plot counter only shares its name with one. */
const KEYWORD_COUNTERS =
  /^(flying|(first|double) strike|deathtouch|decayed|exalted|haste|hexproof|indestructible|lifelink|menace|reach|shadow|trample|vigilance)$/;

const LETTER = /[A-Za-z]/;
const OPENS_A_PHRASE = /(^|[\n"“(]|[.:—•|] ?)$/;
/** What follows the first word of a title, as in "Echo of the Lost — ". */
const REST_OF_A_TITLE = /^( [a-z]+)*( [A-Z][a-z]+)+ — /;

/** A keyword action is a verb: "mills", "scries", "goaded", "manifests dread". */
const formsOf = ({word, number}: RuleTerm): string[] =>
  number.startsWith('701.')
    ? ['', 's', 'es', 'd', 'ed'].map(ending =>
        word.replace(/^\S+/, verb => (ending ? verb.replace(/ry$/, 'ri') : verb) + ending),
      )
    : [word];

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

/** Whether the words at `spot` are the term, and not a part of some name. */
const isMeant = (paragraph: string, spot: Stretch, term: RuleTerm): boolean => {
  const opensPhrase = OPENS_A_PHRASE.test(paragraph.slice(0, spot.start));
  const after = paragraph.slice(spot.end);
  if (term.isAbilityWord) {
    return opensPhrase && after.startsWith(' — ');
  }
  if (/^ counters?\b/.test(after)) {
    return KEYWORD_COUNTERS.test(term.word);
  }
  // In mid-sentence, only a glossary term such as Treasure has a capital.
  return opensPhrase
    ? !REST_OF_A_TITLE.test(after)
    : !/[A-Z]/.test(paragraph[spot.start]!) || term.number.startsWith('glossary');
};

/** Where a paragraph uses the terms outside the card's `names`: each once, longer ones first. */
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
    const place = formsOf(term)
      .flatMap(form => occurrences(text, form))
      .sort((a, b) => a.start - b.start)
      .find(spot => !taken.some(other => overlap(spot, other)) && isMeant(paragraph, spot, term));
    if (place) {
      found.push({...place, term});
    }
  }
  return found.sort((a, b) => a.start - b.start);
};

/** The parts of the rules that name terms. */
export interface Vocabulary {
  sections: readonly RuleHeading[];
  glossary: readonly RuleHeading[];
  /** The rule that ends "The ability words are adamant, addendum, …". */
  abilityWordRule: string;
}

/**
 * The terms that may be in a card's text: every keyword with a section of its own and every ability
 * word, since the data does not list those that a card only grants, and its other listed keywords.
 */
export const termsOf = (
  rulesText: string,
  keywords: readonly string[],
  {sections, glossary, abilityWordRule}: Vocabulary,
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
    glossary.find(({title}) => title.toLowerCase().replace(/ (\(obsolete\)|token)$/, '') === word)
      ?.number;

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
  const abilityWords = (/ability words are (.+)\./.exec(lowered(abilityWordRule))?.[1] ?? '')
    .split(/, (?:and )?/)
    .filter(word => word !== '' && text.includes(`${word} — `));
  // Every form begins alike, which rules out most terms before their forms are spelt out.
  const isUsed = (term: RuleTerm): boolean =>
    text.includes(term.word.slice(0, 3)) && formsOf(term).some(form => text.includes(form));
  return [
    ...[...numbers].map(([word, number]) => ({word, number})),
    ...[...new Set([...keywords.map(lowered), ...landwalks, ...abilityWords])]
      .filter(word => !numbers.has(word))
      .flatMap(explain),
  ].filter(term => !EVERYDAY.has(term.word) && isUsed(term));
};
