const RANGE = 2 ** 32;

/**
 * A whole number from 0 up to but not including `bound`, each equally likely. Draws from the top
 * of the range are thrown away, because a bare remainder would favour the low results.
 */
export const uniformBelow = (bound: number, drawUint32: () => number): number => {
  const usable = RANGE - (RANGE % bound);
  let draw: number;
  do {
    draw = drawUint32();
  } while (draw >= usable);
  return draw % bound;
};
