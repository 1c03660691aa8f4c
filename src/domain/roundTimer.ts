import {z} from 'zod';

const MINUTE_MS = 60_000;
export const WARNING_MS = 5 * MINUTE_MS;
export const ROUND_MINUTES = 50;

const LENGTH_RULE = 'Enter whole minutes, from 1 to 999.';

export const roundMinutesSchema = z
  .string()
  .trim()
  .regex(/^\d{1,3}$/, LENGTH_RULE)
  .refine(text => Number(text) >= 1, LENGTH_RULE);

/** A running round is its end time, so it stays right while the app is asleep or closed. */
export interface Round {
  minutes: number;
  endsAt: number | null;
  /** What was left at the pause; null before the start and while running. */
  pausedMs: number | null;
}

export const freshRound = (minutes: number): Round => ({minutes, endsAt: null, pausedMs: null});

export const remainingMs = ({minutes, endsAt, pausedMs}: Round, now: number): number =>
  endsAt === null ? (pausedMs ?? minutes * MINUTE_MS) : Math.max(0, endsAt - now);

export const started = (round: Round, now: number): Round => ({
  minutes: round.minutes,
  endsAt: now + remainingMs(round, now),
  pausedMs: null,
});

export const paused = (round: Round, now: number): Round => ({
  minutes: round.minutes,
  endsAt: null,
  pausedMs: remainingMs(round, now),
});

/** "50:00". Rounded up, so that it reads 0:00 only once time is up. */
export const clockFace = (milliseconds: number): string => {
  const seconds = Math.ceil(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};
