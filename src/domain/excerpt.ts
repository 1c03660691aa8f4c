import {matchingLine, type MatchingLine} from './search/highlight';

/** A mark that starts later may fall past the three lines that a narrow phone shows. */
const LATEST_START = 70;
const LEAD = 30;

/** A card's matching line, cut at a word where its first mark would else be out of sight. */
export const excerptOf: typeof matchingLine = (card, typed): MatchingLine | null => {
  const match = matchingLine(card, typed);
  const first = match?.marks[0]?.start ?? 0;
  if (!match || first <= LATEST_START) {
    return match;
  }
  const from = match.line.lastIndexOf(' ', first - LEAD) + 1;
  return {
    line: `…${match.line.slice(from)}`,
    marks: match.marks.map(({start, end}) => ({start: start - from + 1, end: end - from + 1})),
  };
};
