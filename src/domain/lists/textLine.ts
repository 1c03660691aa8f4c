import {foilOf, gradeOf, sectionOfCategories, type Section} from './aliases';
import {quantityOf} from './cells';
import type {ListRow} from './rows';

export interface TextLine {
  row: ListRow;
  hasQuantity: boolean;
  /** The board that the line names for itself. */
  section: Section | undefined;
  /** What stands in its closing brackets, as written. */
  categories: string;
}

/** Far longer than any card's line. Beyond it nothing is picked apart, which bounds the patterns. */
const LONGEST_LINE = 500;

// A spaced "x" is a multiplier only in lower case and before a name: X is a card too.
// "3." and "3)" may number a list, so they are taken whole, and then are no quantity.
const LEADING_QUANTITY =
  /^(?:\(([x×]?\d+[x×]?)\)|([x×]?-?\d+(?:[.,]\d*|\))?[xX×]?))(?:\*| [x×](?= +[^([]))?(?:[\s,;]+(?=\S)|(?<=\dx)(?=[A-Z]))/;
const TRAILING_QUANTITY = /(?:\s[xX×] ?|[\t;]|[,:] ?|\s[-–] )(\d+)$/;
const QUANTITY_AFTER_NAME = /\s([x×]\d+|\d+[x×])(?= [([*]|$)/;
const ENCLOSED_QUANTITY = /\s[([]([x×]?[1-9]\d?[x×]?)[)\]]$/;
const LEADING_SET = /^\[(\w*)(?:[:#]([^\]]+))?\] */;
const SET_AND_NUMBER = / ?\(([^()]*)\)(?: +#?([^\s()]+))?$/;
const BRACKETS = / \[([^[\]]*)\](?: +#?(\d\S*))?$/;
const CODE_AND_NUMBER = /^([a-z\d]{3})[ :#]+(\d{1,3}[a-z★]?)$/i;

// Only grades that are no set's code: "(EX)" is Exodus.
const TRAIT = String.raw`(?:[\w-]+ )?(?:non-?)?foil(?: etched)?|etched|f|nm|lp|sp|mp|hp|dmg|damaged|near mint|\w+ly played`;
const MARKER = new RegExp(String.raw` (?:\*([\w-]+)\*|[([](${TRAIT})[)\]])(?= |$)`, 'i');
const LAST_WORD = /(?: -|,)? ((?:non[- ]?)?foil|nm|lp|mp|hp|dmg|near mint|\w+ly played)$/i;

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
    return {row, hasQuantity: false, section: undefined, categories: ''};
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
    const [, code = set, ownNumber = number] = (set && !number && CODE_AND_NUMBER.exec(set)) || [];
    row.sets.push(...(code ? [code] : []));
    row.collectorNumber ||= ownNumber ?? '';
  };

  take('', /^[-*•] /);
  let section: Section | undefined = take('', /^SB(:| (?=\d))/i) ? 'side' : undefined;
  section ??= take(':', /^commander:/i) ? 'main' : undefined;
  const counted =
    take('', LEADING_QUANTITY) ??
    take('', TRAILING_QUANTITY) ??
    take('', QUANTITY_AFTER_NAME) ??
    take('', ENCLOSED_QUANTITY);
  const count = counted?.[1] ?? counted?.[2];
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

  for (let marker; (marker = take('', MARKER) ?? take('', LAST_WORD));) {
    const word = marker[1] ?? marker[2]!;
    row.foil ||= foilOf(word) === true;
    row.condition = gradeOf(word) ?? row.condition;
  }
  // Forge's mark for a foil.
  row.foil ||= rest.includes('+|');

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
  return {row, hasQuantity: count !== undefined, section, categories: brackets?.[1] ?? ''};
};
