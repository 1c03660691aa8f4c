import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {freshRound, paused, ROUND_MINUTES, started, type Round} from '../domain/roundTimer';
import {alarm} from '../platform/alarm';
import type {Delivery} from '../platform/alarmContract';
import {keptAs} from './persistence';

export const TIME_IS_UP = {title: 'Time is up', body: 'The round has ended.'};

export const useRound = create<Round>()(persist(() => freshRound(ROUND_MINUTES), keptAs('round')));

/** How the running round's end will be announced. */
export const useDelivery = create<{delivery: Delivery | null}>(() => ({delivery: null}));

let lastAlignment: Promise<unknown> = Promise.resolve();

/** Makes the system's alarm match the round. Calls take turns, so a quick pause always wins. */
export const alignAlarm = (): Promise<void> => {
  const alignment = lastAlignment.then(async () => {
    const {endsAt} = useRound.getState();
    if (endsAt === null) {
      await alarm.cancel();
      useDelivery.setState({delivery: null});
    } else if (endsAt > Date.now()) {
      useDelivery.setState({delivery: await alarm.schedule(endsAt, TIME_IS_UP)});
    }
  });
  lastAlignment = alignment.catch(() => undefined);
  return alignment;
};

export const startRound = async (): Promise<void> => {
  useRound.setState(round => started(round, Date.now()));
  await alarm.askPermission();
  await alignAlarm();
};

export const pauseRound = (): Promise<void> => {
  useRound.setState(round => paused(round, Date.now()));
  return alignAlarm();
};

export const resetRound = (minutes: number = useRound.getState().minutes): Promise<void> => {
  useRound.setState(freshRound(minutes));
  return alignAlarm();
};

export const allowExactAlarms = (): Promise<void> => alarm.openSettings();
