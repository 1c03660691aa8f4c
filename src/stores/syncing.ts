import {create} from 'zustand';
import {readSyncState} from '../database/sync/state';
import {revokeLeftSessions} from '../services/accounts';
import {http} from '../services/http';
import {currentSession, expireSession, sessionStore} from '../services/session';
import {appDatabase} from '../services/startup';
import {
  IDLE,
  startSyncEngine,
  type Clock,
  type SyncEngine,
  type SyncStatus,
} from '../services/sync/engine';
import {transportOver} from '../services/sync/transport';
import {onWakeUp} from '../services/wakeUps';
import {attempt} from './toast';

export const useSyncStatus = create<SyncStatus>(() => IDLE);

const DEVICE_CLOCK: Clock = {
  now: Date.now,
  after: (milliseconds, task) => {
    const timer = setTimeout(task, milliseconds);
    return () => clearTimeout(timer);
  },
};

let engine: SyncEngine | null = null;

export const syncNow = async (): Promise<SyncStatus> => (await engine?.syncNow()) ?? IDLE;

/** The session and the records are stored apart, and one can be cleared without the other. */
const dropStraySession = async (): Promise<void> => {
  const session = currentSession();
  if (session && (await readSyncState(appDatabase())).ownerId !== session.userId) {
    expireSession();
  }
};

/** Syncs now, on sign-in, on reconnect, on foreground and after edits. Gives a way to stop. */
export const keepInSync = (): (() => void) => {
  const started = startSyncEngine({
    db: appDatabase(),
    transport: transportOver(http),
    session: currentSession,
    clock: DEVICE_CLOCK,
    onStatus: useSyncStatus.setState,
  });
  engine = started;
  const catchUp = (): void => {
    void revokeLeftSessions();
    void started.syncNow();
  };
  const stops = [
    started.stop,
    onWakeUp(catchUp),
    sessionStore.subscribe((state, before) => {
      if (state.session !== before.session) {
        void started.syncNow();
      }
    }),
  ];
  void attempt(dropStraySession).then(catchUp);
  return () => stops.forEach(stop => stop());
};
