import {readSyncState} from '../../database/sync/state';
import type {Rejection} from '../../domain/sync/wire';
import {exchange, SessionEnded, type ExchangeParts} from './exchange';
import {failureInWords} from './transport';

/** Long enough for a run of taps on a stepper to travel together. */
export const EDIT_DELAY_MS = 1500;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface Clock {
  now(): number;
  /** Runs the task once, later. Gives a way to call it off. */
  after(milliseconds: number, task: () => void): () => void;
}

export interface SyncStatus {
  syncing: boolean;
  /** Why the last sync stopped, until one succeeds. */
  failure: string | null;
  rejected: Rejection[];
}

export const IDLE: SyncStatus = {syncing: false, failure: null, rejected: []};

interface EngineParts extends ExchangeParts {
  clock: Clock;
  onStatus: (status: SyncStatus) => void;
}

export interface SyncEngine {
  /** Settles once a sync that began after this call has ended. It never rejects. */
  syncNow(): Promise<SyncStatus>;
  stop(): void;
}

/** Decides when to sync: one at a time, soon after an edit, and ever more slowly after failures. */
export const startSyncEngine = (parts: EngineParts): SyncEngine => {
  const {db, clock, session, onStatus} = parts;
  let status = IDLE;
  let failures = 0;
  let isStopped = false;
  let cancelTimer: (() => void) | null = null;
  let latest: Promise<SyncStatus> = Promise.resolve(IDLE);
  let isLatestWaiting = false;

  const report = (next: SyncStatus): SyncStatus => {
    status = next;
    onStatus(next);
    return next;
  };

  const clearTimer = (): void => {
    cancelTimer?.();
    cancelTimer = null;
  };

  /** A timer that is already set stands, so edits neither put off a sync nor cut a backoff short. */
  const syncAfter = (milliseconds: number): void => {
    if (!isStopped) {
      cancelTimer ??= clock.after(milliseconds, syncNow);
    }
  };

  const run = async (): Promise<SyncStatus> => {
    isLatestWaiting = false;
    clearTimer();
    const grant = session();
    if (!grant || isStopped) {
      failures = 0;
      return report(IDLE);
    }
    report({...status, syncing: true});
    try {
      const rejected = await exchange(parts, grant);
      failures = 0;
      return report({...IDLE, rejected});
    } catch (error) {
      if (error instanceof SessionEnded || session()?.token !== grant.token) {
        return report(IDLE);
      }
      const wait = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      clearTimer();
      // Up to a quarter more, so that devices do not all return together after an outage.
      syncAfter(wait * (1 + (clock.now() % 1000) / 4000));
      return report({...status, syncing: false, failure: failureInWords(error)});
    }
  };

  const syncNow = (): Promise<SyncStatus> => {
    if (!isLatestWaiting) {
      isLatestWaiting = true;
      latest = latest.then(run);
    }
    return latest;
  };

  const unsubscribe = db.subscribe(async change => {
    if (change === 'user' && session() && !cancelTimer) {
      // If the queue cannot be read, the sync will say why.
      const state = await readSyncState(db).catch(() => null);
      if (state?.pendingCount !== 0) {
        syncAfter(EDIT_DELAY_MS);
      }
    }
  });

  return {
    syncNow,
    stop: () => {
      isStopped = true;
      unsubscribe();
      clearTimer();
    },
  };
};
