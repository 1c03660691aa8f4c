import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

/** 1234567 as "1,234,567". By hand, because `toLocaleString` is slow on Hermes. */
export const groupDigits = (value: number): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 card", "2,000 cards", "3 copies". */
export const countOf = (count: number, one: string, many: string = `${one}s`): string =>
  `${groupDigits(count)} ${count === 1 ? one : many}`;

/** "a", "a and b", "a, b and c". */
export const listInWords = (items: readonly string[], joiner: string = 'and'): string =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${joiner} ${items[items.length - 1]}`;

/** "draft_innovation" as "Draft innovation". */
export const sentenceCase = (key: string): string =>
  key.charAt(0).toUpperCase() + key.slice(1).replace(/_/g, ' ');

/** "2026-05-16" as "16 May 2026". */
export const dayInWords = (isoDate: string): string => format(parseISO(isoDate), 'd MMM yyyy');
