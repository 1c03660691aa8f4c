import {groupDigits} from './wording';

const NO_PRICE = '—';

/** 700 as "$7.00"; a missing price as a dash. */
export const dollars = (cents: number | null): string =>
  cents === null
    ? NO_PRICE
    : `$${groupDigits(Math.floor(cents / 100))}.${String(cents % 100).padStart(2, '0')}`;

/** "3.50" or 3.5 as 350; anything that is not a price as null. */
export const centsOf = (amount: string | number | null | undefined): number | null =>
  /^\d+(\.\d+)?$/.test(String(amount)) ? Math.round(Number(amount) * 100) : null;
