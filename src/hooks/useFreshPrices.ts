import {useEffect, useMemo} from 'react';
import {refreshQuotes} from '../services/prices';
import {appDatabase} from '../services/startup';
import {onWakeUp} from '../services/wakeUps';
import {repriceSearches} from './useCardSearch';

/** Keeps these printings' prices fresh while a screen shows them. Its queries then run again. */
export const useFreshPrices = (cardIds: readonly string[] | undefined): void => {
  // Callers build the list anew after each write; only other ids are a reason to ask again.
  const ids = useMemo(() => cardIds?.join(',') ?? '', [cardIds]);
  useEffect(() => {
    if (ids === '') {
      return;
    }
    // Offline, the prices that we have stay on screen with their date.
    const refresh = (): void => {
      refreshQuotes(appDatabase(), ids.split(','), repriceSearches).catch(() => undefined);
    };
    refresh();
    return onWakeUp(refresh);
  }, [ids]);
};
