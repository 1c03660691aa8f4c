/** The symbols of a cost, without braces: "{2}{G/U}" gives ["2", "G/U"]. */
export const symbolsOf = (cost: string): string[] =>
  (cost.match(/\{[^{}]+\}/g) ?? []).map(symbol => symbol.slice(1, -1));
