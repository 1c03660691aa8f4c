import {COLORS} from '../card';

/** Where `countSymbols` keeps the sum of a cost's numbers. */
export const GENERIC = 'generic';

const PART_ORDER = ['2', 'C', ...COLORS, 'P'];

/** One spelling per symbol, whichever way round a hybrid is written. */
export const symbolKey = (symbol: string): string =>
  symbol
    .replace(/[{}\s]/g, '')
    .toUpperCase()
    .split('/')
    .sort((a, b) => PART_ORDER.indexOf(a) - PART_ORDER.indexOf(b))
    .join('/');

/** How often a cost has each symbol, and how much generic mana, which is 0 when it has none. */
export const countSymbols = (symbols: readonly string[]): Map<string, number> => {
  const counts = new Map([[GENERIC, 0]]);
  for (const symbol of symbols.map(symbolKey)) {
    const [key, amount] = /^\d+$/.test(symbol) ? [GENERIC, Number(symbol)] : [symbol, 1];
    counts.set(key, (counts.get(key) ?? 0) + amount);
  }
  return counts;
};

/** Equal for equal costs, in any order and however their numbers are split. */
export const costKey = (symbols: readonly string[]): string =>
  [...countSymbols(symbols)]
    .map(([symbol, count]) => `${symbol}×${count}`)
    .sort()
    .join(' ');
