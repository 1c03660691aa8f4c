import {lookOf} from './symbolLooks';

export const SYMBOL_PATTERN = /\{([^{}]+)\}/g;

/** The symbols of a cost, without braces: "{2}{G/U}" gives ["2", "G/U"]. */
export const symbolsOf = (cost: string): string[] =>
  (cost.match(SYMBOL_PATTERN) ?? []).map(symbol => symbol.slice(1, -1));

/** For screen readers: "{T}: Add {G}{G}." gives "tap: Add green mana, green mana." */
export const spokenText = (text: string): string =>
  text
    .replace(/\}\{/g, '}, {')
    .replace(SYMBOL_PATTERN, (_, symbol: string) => lookOf(symbol)?.words ?? symbol);
