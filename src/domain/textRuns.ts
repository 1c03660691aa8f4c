import {SYMBOL_PATTERN} from './mana';
import {lookOf} from './symbolLooks';

/** A stretch of a text, by character offsets. */
export interface Stretch {
  start: number;
  end: number;
}

export interface TextRun<Mark> {
  /** A symbol's text has no braces. */
  text: string;
  isSymbol: boolean;
  marks: Mark[];
}

/**
 * Cuts a text wherever a symbol or a mark starts or ends. Marks may overlap, and never cut a
 * symbol in two. A symbol that we cannot draw stays text.
 */
export const runsOf = <Mark extends Stretch>(
  text: string,
  marks: readonly Mark[],
): TextRun<Mark>[] => {
  const symbols = [...text.matchAll(SYMBOL_PATTERN)]
    .filter(([, symbol = '']) => lookOf(symbol))
    .map(({index, 0: source}) => ({start: index, end: index + source.length}));
  const edges = [...symbols, ...marks].flatMap(({start, end}) => [start, end]);
  const cuts = [...new Set([0, text.length, ...edges])]
    .filter(cut => cut >= 0 && cut <= text.length)
    .filter(cut => !symbols.some(({start, end}) => start < cut && cut < end))
    .sort((a, b) => a - b);
  return cuts.slice(1).map((end, index) => {
    const start = cuts[index]!;
    const isSymbol = symbols.some(symbol => symbol.start === start);
    return {
      text: isSymbol ? text.slice(start + 1, end - 1) : text.slice(start, end),
      isSymbol,
      marks: marks.filter(mark => mark.start < end && mark.end > start),
    };
  });
};
