// The preview: which lines are ready, which need the user, and the edits that the user can make.
import {totalCopies} from '../analysis';
import {CASUAL} from '../deckChecks';
import {ENTRY_COPY_LIMIT, LINE_COPY_LIMIT, problemWith, tagNameSchema} from '../records';
import type {Condition} from '../records';
import {groupDigits} from '../wording';
import {remembered} from './cells';
import type {Match} from './matching';
import {SKIP_REASONS, type ImportTarget, type ListRow} from './rows';

const LONGEST_LABEL = 200;

export interface ImportLine {
  row: ListRow;
  match: Match;
}

export type Problem =
  | {about: 'card'; reason: string}
  | {about: 'quantity'; reason: string; room: number}
  | {about: 'condition' | 'foil' | 'tag'; reason: string; value: string};

export interface ReviewedLine extends ImportLine {
  /** Its place among all lines. */
  index: number;
  /** The first thing that keeps the line from being imported. */
  problem: Problem | null;
}

export interface Review {
  matched: ReviewedLine[];
  /** Those of `matched` whose printing is a guess. */
  guessed: ReviewedLine[];
  unmatched: ReviewedLine[];
  skipped: ReviewedLine[];
  /** In the matched lines. */
  copies: number;
}

/** The copies already in the collection, by `entryKey`. */
export type HeldCopies = Readonly<Record<string, number>>;

export const entryKey = (cardId: string, condition: Condition, foil: boolean): string =>
  `${cardId}:${condition}:${foil ? 1 : 0}`;

const cellProblem = (row: ListRow, tagProblem: (tag: string) => string | null): Problem | null => {
  const {condition, foil} = row.unread ?? {};
  if (condition !== undefined) {
    return {about: 'condition', value: condition, reason: `Unknown condition "${condition}".`};
  }
  if (foil !== undefined) {
    return {about: 'foil', value: foil, reason: `Unknown finish "${foil}".`};
  }
  const tag = row.tags.find(tagProblem);
  return tag ? {about: 'tag', value: tag, reason: `Tag "${tag}": ${tagProblem(tag)}`} : null;
};

const quantityFault = (row: ListRow, before: number, limit: number): string | null => {
  const written = row.unread?.quantity;
  if (written !== undefined) {
    return written
      ? `The quantity "${written}" is not a whole number.`
      : 'The quantity is missing.';
  }
  if (row.quantity === 0) {
    return 'The quantity is 0.';
  }
  if (before + row.quantity <= limit) {
    return null;
  }
  const others = before > 0 ? `, with the ${before} already counted,` : '';
  return `A quantity of ${groupDigits(row.quantity)}${others} is over the limit of ${limit}.`;
};

/** Sorts lines into ready, blocked and skipped. Equal lines merge, so limits apply to their sum. */
export const reviewLines = (
  lines: readonly ImportLine[],
  target: ImportTarget,
  held: HeldCopies = {},
): Review => {
  const review: Review = {matched: [], guessed: [], unmatched: [], skipped: [], copies: 0};
  const limit = target === 'deck' ? LINE_COPY_LIMIT : ENTRY_COPY_LIMIT;
  const totals = new Map<string, number>();
  const tagProblem = remembered(tag => problemWith(tagNameSchema, tag));

  /** Counts the line's copies, unless it has a problem. */
  const admit = ({row, match: {card, note}}: ImportLine): Problem | null => {
    if (!card) {
      return {about: 'card', reason: note ?? ''};
    }
    // A deck keeps no condition, finish or tags, so they cannot be wrong there.
    const problem = target === 'collection' ? cellProblem(row, tagProblem) : null;
    if (problem) {
      return problem;
    }
    const key =
      target === 'deck' ? `${card.id}:${row.board}` : entryKey(card.id, row.condition, row.foil);
    const before = totals.get(key) ?? held[key] ?? 0;
    const reason = quantityFault(row, before, limit);
    if (reason) {
      return {about: 'quantity', reason, room: Math.max(0, limit - before)};
    }
    totals.set(key, before + row.quantity);
    return null;
  };

  lines.forEach((line, index) => {
    const {row, match} = line;
    const reviewed = {row, match, index, problem: row.skipReason ? null : admit(line)};
    if (row.skipReason) {
      review.skipped.push(reviewed);
    } else if (reviewed.problem) {
      review.unmatched.push(reviewed);
    } else {
      review.matched.push(reviewed);
      review.copies += row.quantity;
      if (match.note) {
        review.guessed.push(reviewed);
      }
    }
  });
  return review;
};

/** Some scanners write a row for each face of a card, with the same set and number. */
export const skipSecondFaces = (lines: readonly ImportLine[]): void => {
  const keyOf = ({row, match}: ImportLine): string =>
    [match.card?.id, row.collectorNumber, row.quantity, row.condition, row.foil, row.tags].join();
  const faces = lines.filter(
    ({row, match}) => match.face && row.collectorNumber && !row.skipReason,
  );
  const fronts = new Map<string, number>();
  for (const key of faces.filter(({match}) => match.face === 'front').map(keyOf)) {
    fronts.set(key, (fronts.get(key) ?? 0) + 1);
  }
  for (const line of faces.filter(({match}) => match.face === 'other')) {
    const unpaired = fronts.get(keyOf(line)) ?? 0;
    if (unpaired > 0) {
      fronts.set(keyOf(line), unpaired - 1);
      line.row.skipReason = SKIP_REASONS.secondFace;
    }
  }
};

/** The format to offer for an imported deck. Many sites leave the commander unmarked. */
export const likelyFormat = (lines: readonly ImportLine[]): string => {
  const main = lines.map(({row}) => row).filter(row => !row.skipReason && row.board === 'main');
  const copies = totalCopies(main);
  const singles = main.filter(row => row.quantity === 1).length;
  return copies >= 80 && copies <= 120 && singles >= copies / 2 ? 'commander' : CASUAL;
};

/** A line in few words. A table's raw line is mostly ids and dates. */
export const labelOf = ({
  names,
  sets,
  collectorNumber,
  quantity,
  unread,
  text,
}: ListRow): string => {
  const name = names[names.length - 1]!;
  const count = unread?.quantity ?? quantity;
  const parts = [count, name, sets[0] && `(${sets[0]})`, collectorNumber];
  return (name ? parts.filter(part => part || part === 0).join(' ') : text).slice(0, LONGEST_LABEL);
};
