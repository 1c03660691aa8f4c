import {nameKey} from './folding';
import {countOf, dayInWords} from './wording';

export interface CardSet {
  code: string;
  name: string;
  setType: string;
  releasedAt: string | null;
  printingCount: number;
  icon: string;
}

const LEADING_TYPES = ['expansion', 'core', 'masters', 'commander', 'draft_innovation'];

/** Every type that the sets have: those that players browse most, then A to Z. */
export const setTypesOf = (sets: readonly CardSet[]): string[] => {
  const types = new Set(sets.map(set => set.setType));
  return [
    ...LEADING_TYPES.filter(type => types.has(type)),
    ...[...types].filter(type => !LEADING_TYPES.includes(type)).sort(),
  ];
};

/** Gives a search over the sets' names and codes. Names are folded once, not at each keystroke. */
export const setFinder = (sets: readonly CardSet[]): ((text: string) => CardSet[]) => {
  const keys = sets.map(set => nameKey(`${set.name} ${set.code}`));
  return text => {
    const words = nameKey(text).split(' ');
    return sets.filter((_, index) => words.every(word => keys[index]!.includes(word)));
  };
};

export const setSummary = ({code, printingCount, releasedAt}: CardSet): string =>
  [code.toUpperCase(), countOf(printingCount, 'card'), releasedAt && dayInWords(releasedAt)]
    .filter(Boolean)
    .join(' · ');
