import {useEffect} from 'react';
import {onWakeUp} from '../services/wakeUps';
import {checkIfDue} from '../stores/catalogueUpdate';

/** Asking whether a check is due reads one local row. It is also how soon sample cards give way. */
const ASK_EVERY_MS = 20_000;

/** Keeps the catalogue fresh in the background for as long as the app is open. */
export const useCatalogueUpdates = (): void =>
  useEffect(() => {
    void checkIfDue();
    const timer = setInterval(checkIfDue, ASK_EVERY_MS);
    const stopWaking = onWakeUp(checkIfDue);
    return () => {
      clearInterval(timer);
      stopWaking();
    };
  }, []);
