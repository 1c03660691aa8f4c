import {useEffect, useReducer} from 'react';
import {remainingMs} from '../domain/roundTimer';
import {useRound} from '../stores/roundTimer';

/** The round's time left, redrawn each time its seconds change. */
export const useRemainingTime = (): number => {
  const round = useRound();
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  const remaining = remainingMs(round, Date.now());
  useEffect(() => {
    if (round.endsAt !== null && remaining > 0) {
      const tick = setTimeout(redraw, remaining % 1000 || 1000);
      return () => clearTimeout(tick);
    }
  });
  return remaining;
};
