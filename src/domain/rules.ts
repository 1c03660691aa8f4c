import {nameKey} from './folding';
import type {Stretch} from './textRuns';

export interface Rule {
  number: string;
  title: string;
  body: string;
  /** It has a title and rules under it, so it is a page of its own. */
  isBranch: boolean;
}

const isGlossary = (number: string): boolean => number.startsWith('glossary');

/** "702.9. Flying", "100.1a", or a glossary term. */
export const ruleHeading = ({number, title}: Pick<Rule, 'number' | 'title'>): string => {
  if (isGlossary(number)) {
    return title;
  }
  return title ? `${number}. ${title}` : number;
};

/** The rule number that the text is, as in "702.9A" or "rule 704.5."; else null. */
export const typedRuleNumber = (text: string): string | null =>
  /^(?:(?:rule|section|cr)\s*)?(\d|\d{3}(?:\.\d+[a-z]{0,2})?)\.?$/.exec(
    text.trim().toLowerCase(),
  )?.[1] ?? null;

const REFERENCE = /\b\d{3}\.\d+[a-z]{0,2}\b|\b(?:rules?|sections?) (\d{3}|\d)\b(?!\.\d)/gi;

/** Where a rule's text points at other rules. */
export const crossReferences = (body: string): (Stretch & {number: string})[] =>
  [...body.matchAll(REFERENCE)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
    number: match[1] ?? match[0],
  }));

/** More words than anyone types to find a rule; the rest of a pasted page is ignored. */
const WORD_LIMIT = 16;

/** A full-text query in which every word is quoted, so that no input is an operator. */
export const rulesMatchExpression = (text: string): string =>
  // The index splits "owner's" at the apostrophe, so the typed text is split there too.
  text
    .replace(/['’]/g, ' ')
    .split(/["“”]/)
    .flatMap((part, index) => {
      const words = nameKey(part).match(/[\p{L}\p{N}]+/gu) ?? [];
      const isPhrase = index % 2 === 1 && words.length > 0;
      return isPhrase ? [words.slice(0, WORD_LIMIT).join(' ')] : words;
    })
    .slice(0, WORD_LIMIT)
    // A single letter would begin a word of nearly every rule.
    .map(term => (term.length > 1 ? `"${term}"*` : `"${term}"`))
    .join(' ');

export const RULE_HIT_LIMIT = 100;

export const HIT_START = '\u0001';
export const HIT_END = '\u0002';

export interface MarkedText {
  text: string;
  hits: Stretch[];
}

/** An excerpt can begin or end inside a symbol, which could not be drawn. */
export const withoutCutSymbols = (excerpt: string): string =>
  excerpt.replace(/^…[^{}\s]*\}/, '…').replace(/\{[^{}\s]*…$/, '…');

/** Takes the hit markers out of a text, and gives where they were. */
export const readHits = (marked: string): MarkedText => {
  const [lead = '', ...parts] = marked.split(HIT_START);
  const result: MarkedText = {text: lead, hits: []};
  for (const part of parts) {
    const start = result.text.length;
    result.hits.push({start, end: start + part.indexOf(HIT_END)});
    result.text += part.replace(HIT_END, '');
  }
  return result;
};
