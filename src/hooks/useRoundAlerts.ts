import {useEffect} from 'react';
import {WARNING_MS} from '../domain/roundTimer';
import {alarm} from '../platform/alarm';
import {onWakeUp} from '../services/wakeUps';
import {alignAlarm, TIME_IS_UP, useRound} from '../stores/roundTimer';
import {attempt, showToast} from '../stores/toast';

/** A phone holds timers while the app sleeps. An alert later than this would mislead. */
const STALE_MS = 30_000;

const ALERTS = [
  {before: WARNING_MS, pulses: 2, message: 'Five minutes left in the round'},
  {before: 0, pulses: 4, message: TIME_IS_UP.title},
];

/** Buzzes at five minutes and at zero, whichever screen is open. */
export const useRoundAlerts = (): void => {
  const endsAt = useRound(round => round.endsAt);
  useEffect(() => {
    if (endsAt === null) {
      return;
    }
    const timers = ALERTS.filter(({before}) => endsAt - before > Date.now()).map(
      ({before, pulses, message}) =>
        setTimeout(
          () => {
            if (Date.now() - (endsAt - before) < STALE_MS) {
              alarm.buzz(pulses);
              showToast({message});
            }
          },
          endsAt - before - Date.now(),
        ),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [endsAt]);

  // The system forgets an alarm when the app is force-stopped, and permissions change in Settings.
  useEffect(() => {
    const restore = (): void => {
      if (useRound.getState().endsAt !== null) {
        void attempt(alignAlarm);
      }
    };
    restore();
    return onWakeUp(restore);
  }, []);
};
