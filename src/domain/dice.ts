export const DICE = {d4: 4, d6: 6, d8: 8, d10: 10, d12: 12, d20: 20, d100: 100, coin: 2} as const;
export type Die = keyof typeof DICE;

export const ROLLS_KEPT = 50;

export interface DiceRoll {
  id: number;
  die: Die;
  /** From 1 to the die's number of sides. */
  result: number;
  at: number;
}

export const faceOf = ({die, result}: DiceRoll): string => {
  if (die === 'coin') {
    return result === 1 ? 'Heads' : 'Tails';
  }
  return String(result);
};
