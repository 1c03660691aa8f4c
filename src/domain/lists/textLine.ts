import {aliasKey, foilOf, gradesFor, SECTIONS, type Section} from './aliases';
import {quantityOf} from './cells';
import type {ListRow} from './rows';

export interface TextLine {
  row: ListRow;
  hasQuantity: boolean;
  /** The board that the line names for itself. */
  section: Section | undefined;
}

/** Far longer than any card's line. Beyond it nothing is picked apart, which bounds the patterns. */
const LONGEST_LINE = 500;

const GRADES = gradesFor([]);

// A spaced "x" is a multiplier only in lower case and before a name: X is a card too.
const LEADING_QUANTITY = /^([x×]?-?\d+(?:[.,]\d*)?[xX×]?)(?: [x×](?= +[^([]))?[\s,;]+(?=\S)/;
const TRAILING_QUANTITY = /(?:\s[x×] ?|[\t,;])(\d+)$/;
const LEADING_SET = /^\[(\w*)(?:[:#]([^\]]+))?\] */;
const SET_AND_NUMBER = / \(([^()]*)\)(?: +#?([^\s()]+))?$/;
const BRACKETS = / \[([^[\]]*)\](?: +#?(\d\S*))?$/;

/** Archidekt's first category places the card: "[Maybeboard{noDeck},Ramp]". */
const sectionOfCategories = (categories: string): Section | undefined => {
  const first = categories.split(',')[0]!;
  const section = SECTIONS.get(aliasKey(first.split('{')[0]!));
  return first.includes('{noDeck}') && section !== 'side' ? 'maybe' : section;
};

/** Reads "4x Name (SET) 12 *F* [Category] #tag" and its relatives. All but the name is optional. */
export const readTextLine = (text: string, lineNumber: number): TextLine => {
  const row: ListRow = {
    lineNumber,
    text,
    names: [text],
    cardId: '',
    sets: [],
    collectorNumber: '',
    quantity: 1,
    board: 'main',
    foil: false,
    condition: 'NM',
    tags: [],
    unread: null,
    skipReason: null,
  };
  if (text.length > LONGEST_LINE) {
    return {row, hasQuantity: false, section: undefined};
  }

  let rest = text;
  /** Removes a part from what is left of the line. `mark` spares most lines the pattern. */
  const take = (mark: string, pattern: RegExp): RegExpExecArray | null => {
    const part = rest.includes(mark) ? pattern.exec(rest) : null;
    if (part) {
      rest = (rest.slice(0, part.index) + rest.slice(part.index + part[0].length)).trim();
    }
    return part;
  };
  const notePrinting = (set: string | undefined, number: string | undefined): void => {
    row.sets.push(...(set ? [set] : []));
    row.collectorNumber ||= number ?? '';
  };

  take('', /^[-*•] /);
  let section: Section | undefined = take(':', /^SB:/i) ? 'side' : undefined;
  const count = (take('', LEADING_QUANTITY) ?? take('', TRAILING_QUANTITY))?.[1];
  if (count !== undefined) {
    const quantity = quantityOf(count);
    row.quantity = quantity ?? 0;
    row.unread = quantity === null ? {quantity: count} : null;
  }
  rest = rest.replace(/\s+/g, ' ');

  take('^', / \^[^^]*\^/);
  // "# " starts a comment, "#12" after a set is a number, and any other "#" starts a tag.
  row.foil = /!foil/i.test(take('# ', / # .*$/)?.[0] ?? '');
  rest = rest.includes('#') ? rest.replace(/([)\]]) #(?=\d\S*( [*#[]|$))/, '$1 ') : rest;
  row.tags = (take(' #', / #.*$/)?.[0].split(/ #!?/) ?? []).map(tag => tag.trim()).filter(Boolean);

  for (let marker; (marker = take('', / (?:\*([\w-]+)\*|\((f|foil|etched)\))(?= |$)/i));) {
    const word = marker[1] ?? marker[2]!;
    row.foil ||= foilOf(word) === true;
    row.condition = GRADES.get(aliasKey(word)) ?? row.condition;
  }

  const leadingSet = take('[', LEADING_SET);
  notePrinting(leadingSet?.[1], leadingSet?.[2]);
  const brackets = take('[', BRACKETS);
  notePrinting(undefined, take('<', / <([^<>]*)>$/)?.[1]?.match(/^\d\w*$/)?.[0]);
  notePrinting(take('|', /\|(\w+)(\|.*)?$/)?.[1], undefined);

  const withParentheses = rest;
  const set = take('(', SET_AND_NUMBER);
  notePrinting(set?.[1], set?.[2]);
  if (brackets) {
    const ownSection = sectionOfCategories(brackets[1]!);
    section ??= ownSection;
    notePrinting(set || ownSection ? undefined : brackets[1], brackets[2]);
  }
  // With no number after them, the parentheses may belong to the name: "Hazmat Suit (Used)".
  row.names = set && !set[2] ? [withParentheses, rest] : [rest];
  return {row, hasQuantity: count !== undefined, section};
};
