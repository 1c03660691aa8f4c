import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {uniformBelow} from '../domain/chance';
import {DICE, ROLLS_KEPT, type DiceRoll, type Die} from '../domain/dice';
import {secureUint32} from '../platform/entropy';
import {keptAs} from './persistence';

interface DiceHistory {
  /** Newest first. */
  rolls: DiceRoll[];
}

export const useDice = create<DiceHistory>()(
  persist((): DiceHistory => ({rolls: []}), keptAs('dice')),
);

export const rollDie = (die: Die): void => {
  const result = uniformBelow(DICE[die], secureUint32) + 1;
  useDice.setState(({rolls}) => ({
    rolls: [{id: (rolls[0]?.id ?? 0) + 1, die, result, at: Date.now()}, ...rolls].slice(
      0,
      ROLLS_KEPT,
    ),
  }));
};
