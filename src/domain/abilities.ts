import type {Face} from './card';
import {termsIn, type RuleTerm} from './keywords';
import type {Stretch} from './textRuns';

/** One paragraph of a face's rules text. */
export interface Ability {
  /** "+1", "−X" or "0", taken off the front of `text`. */
  loyaltyCost?: string;
  /** One of the modes to choose from; its bullet is taken off too. */
  isMode: boolean;
  /** Heads the abilities that a leveler or Class has from some level on. */
  isLevel: boolean;
  text: string;
  italics: Stretch[];
  links: (Stretch & {term: RuleTerm})[];
}

const LOYALTY_COST_OR_BULLET = /^(?:([+−-](?:\d+|X)|0): |• )/;

/** A leveler's band has its power and toughness on the next line. */
const BAND_AND_SIZE = /^(LEVEL \S+)\n(\S+\/\S+)$/gm;
const LEVEL = /^LEVEL \d|: Level \d+$/;

/** Reminder text is in brackets, and may hold one more pair. */
const REMINDER = /\((?:[^()]|\([^()]*\))*\)/g;

export const abilitiesOf = (face: Face, terms: readonly RuleTerm[]): Ability[] => {
  const names = [face.name, face.name.split(',')[0]!];
  return face.oracleText
    .replace(BAND_AND_SIZE, '$1 · $2')
    .split('\n')
    .filter(Boolean)
    .map(line => {
      const [prefix = '', loyaltyCost] = LOYALTY_COST_OR_BULLET.exec(line) ?? [];
      const text = line.slice(prefix.length);
      const reminders = [...text.matchAll(REMINDER)].map(({index, 0: reminder}) => ({
        start: index,
        end: index + reminder.length,
      }));
      // Reminder text is an explanation already, so it gets no links.
      const outside = text.replace(REMINDER, reminder => ' '.repeat(reminder.length));
      const links = termsIn(outside, terms, names);
      const abilityWords = links.filter(({term}) => term.isAbilityWord);
      const italics = [...reminders, ...abilityWords].map(({start, end}) => ({start, end}));
      return {
        loyaltyCost,
        isMode: prefix === '• ',
        isLevel: LEVEL.test(text),
        text,
        italics,
        links,
      };
    });
};

/** What a face has in its corner. */
export const cornerOf = (face: Face): {label: string; value: string} | null => {
  if (face.power !== undefined && face.toughness !== undefined) {
    return {label: 'Power / toughness', value: `${face.power}/${face.toughness}`};
  }
  if (face.loyalty !== undefined) {
    return {label: 'Loyalty', value: face.loyalty};
  }
  return face.defense === undefined ? null : {label: 'Defence', value: face.defense};
};
