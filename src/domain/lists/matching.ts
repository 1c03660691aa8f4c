// Decides which card a line means. The database only lists the cards that bear a name.
import {FACE_SEPARATOR, type CardSummary} from '../card';
import type {ListRow} from './rows';
import type {CardKind, NamedSets} from './setFinder';

export interface Match {
  card: CardSummary | null;
  /** Why there is no card, or what was guessed. Null for a sure match. */
  note: string | null;
  /** The line named only this face of a card with several. */
  face?: 'front' | 'other';
}

/** One way to read a line's name. */
export interface NameForm {
  name: string;
  kind: CardKind;
  /** Only a piece of the name: it counts only where the set and number agree. */
  isPiece: boolean;
}

/** A card that bears the name, in its printing closest to the line's set and number. */
export interface Candidate {
  card: CardSummary;
  namedBy: 'whole' | 'frontFace' | 'otherFace' | 'printed';
  kind: CardKind;
  isPlayable: boolean;
  hasNumber: boolean;
  printingsInSets: number;
  printingCount: number;
}

export const NO_MATCH: Match = {card: null, note: 'Not in the card database.'};
const AMBIGUOUS: Match = {card: null, note: 'Several different cards have this name.'};

const LONGEST_NAME = 300;
const KIND_SUFFIX = / (?:(?:double-sided )?token|(art card))$/i;

const formsOf = (name: string, kind: CardKind): NameForm[] => {
  const bare = name.replace(/ ?[([][^()[\]]*[)\]]/g, '').trim();
  const suffix = KIND_SUFFIX.exec(bare);
  const core = suffix ? bare.slice(0, suffix.index) : bare;
  const coreKind = suffix ? (suffix[1] ? 'art' : 'token') : kind;
  // A reversible printing repeats its name on each side.
  const faces = [...new Set(core.split(/ ?\/\/? ?/))];
  const pieces = core.split(/ (?:\/\/?|-|\|) /);
  return [
    {name: bare, kind, isPiece: false},
    {name: faces.join(FACE_SEPARATOR), kind: coreKind, isPiece: false},
    ...pieces.map(piece => ({name: piece.replace(KIND_SUFFIX, ''), kind: coreKind, isPiece: true})),
  ];
};

/** What to try, in order, when a line's first name matches nothing as it stands. */
export const laterNameForms = ({names}: ListRow, kind: CardKind): NameForm[] => {
  const seen = new Set([names[0]]);
  return names
    .filter(name => name.length <= LONGEST_NAME)
    .flatMap(name => [{name, kind, isPiece: false}, ...formsOf(name, kind)])
    .filter(form => !seen.has(form.name) && seen.add(form.name));
};

/** "073/269" and "73.0" as "73", "152*" as "152★". */
export const plainNumber = (number: string): string =>
  number
    .toLowerCase()
    .replace(/^#?0*(?=\d)|\/\d+$|\.0$/g, '')
    .replace('*', '★');

const narrowed = (pool: Candidate[], wanted: (candidate: Candidate) => boolean): Candidate[] => {
  const kept = pool.length > 1 ? pool.filter(wanted) : pool;
  return kept.length > 0 ? kept : pool;
};

const fits = (candidate: Candidate, form: NameForm, sets: NamedSets, row: ListRow): boolean => {
  // Folding drops the blank of "_____ Goblin", which is not the Goblin token.
  if (candidate.card.name.includes('_') && !form.name.includes('_') && !candidate.hasNumber) {
    return false;
  }
  if (form.isPiece && !candidate.hasNumber) {
    return false;
  }
  if (form.kind !== 'any') {
    return candidate.kind === form.kind;
  }
  if (candidate.kind === 'any' || candidate.printingsInSets > 0) {
    return true;
  }
  // An extra from another set may only be the namesake of a real card that the catalogue lacks.
  return candidate.kind === 'token' && (row.sets.length === 0 || sets.codes.length === 0);
};

const guessNote = (chosen: Candidate, sets: NamedSets, row: ListRow): string | null => {
  const named = row.sets[row.sets.length - 1];
  if (chosen.hasNumber) {
    return null;
  }
  if (chosen.printingsInSets === 0) {
    if (named === undefined) {
      const isOnlyOne = chosen.printingCount === 1 && !row.cardId && !row.collectorNumber;
      return isOnlyOne ? null : 'The line names no set.';
    }
    return sets.codes.length === 0 ? `The set "${named}" is unknown.` : `Not found in "${named}".`;
  }
  if (row.collectorNumber) {
    return `Not found as number ${row.collectorNumber}.`;
  }
  if (row.cardId) {
    return "The line's id is unknown.";
  }
  return chosen.printingsInSets > 1 ? 'The set has several versions.' : null;
};

/** The card meant, or a match without one if several remain. Null when none fits this form. */
export const chooseCard = (
  candidates: readonly Candidate[],
  form: NameForm,
  sets: NamedSets,
  row: ListRow,
): Match | null => {
  const isPinned = ({hasNumber, namedBy, card}: Candidate): boolean =>
    hasNumber && namedBy !== 'otherFace' && sets.codes.includes(card.setCode);
  let pool = candidates.filter(candidate => fits(candidate, form, sets, row));
  if (pool.length > 1) {
    pool = narrowed(pool, isPinned);
    pool = narrowed(pool, ({kind}) => kind === 'any');
    pool = narrowed(pool, ({namedBy}) => namedBy === 'whole');
    pool = narrowed(pool, ({card}) => card.name.toLowerCase() === form.name.toLowerCase());
    pool = narrowed(pool, ({hasNumber}) => hasNumber);
    // One set can hold two tokens of a name, so an id or number that fits neither rules out both.
    if (pool[0]!.kind === 'any' || !(row.cardId || row.collectorNumber)) {
      pool = narrowed(pool, ({printingsInSets}) => printingsInSets > 0);
    }
    pool = narrowed(pool, ({namedBy}) => namedBy === 'frontFace');
    // A few playtest cards share a name with a later, real card.
    pool = narrowed(pool, ({isPlayable}) => isPlayable);
  }
  const [chosen] = pool;
  if (!chosen) {
    return null;
  }
  if (pool.some(({card}) => card.oracleId !== chosen.card.oracleId)) {
    return AMBIGUOUS;
  }
  const match: Match = {card: chosen.card, note: guessNote(chosen, sets, row)};
  if (chosen.namedBy === 'frontFace' || chosen.namedBy === 'otherFace') {
    match.face = chosen.namedBy === 'frontFace' ? 'front' : 'other';
  }
  return match;
};
