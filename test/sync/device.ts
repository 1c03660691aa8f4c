import type {AxiosInstance} from 'axios';
import type {Database} from '../../src/database/connection';
import {changeOwner} from '../../src/database/sync/state';
import {SYNCED_TABLE_NAMES} from '../../src/database/sync/tables';
import type {Grant} from '../../src/domain/accounts';
import type {Clock} from '../../src/services/sync/engine';
import {exchange} from '../../src/services/sync/exchange';
import {transportOver} from '../../src/services/sync/transport';
import {openTestDatabase} from '../support/catalogues';

/** Lets everything run that is not waiting for a timer or a reply. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** A clock that moves only when told to. */
export const manualClock = (start: number) => {
  let now = start;
  const timers = new Set<{due: number; task: () => void}>();
  const clock: Clock = {
    now: () => now,
    after: (milliseconds, task) => {
      const timer = {due: now + milliseconds, task};
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
  return {
    ...clock,
    waits: () => [...timers].map(timer => timer.due - now),
    advance: async (milliseconds: number) => {
      now += milliseconds;
      for (const timer of [...timers].filter(({due}) => due <= now)) {
        timers.delete(timer);
        timer.task();
      }
      await settle();
    },
  };
};

export const databaseOwnedBy = async (userId: string) => {
  const db = await openTestDatabase('sample');
  await db.write(tx => changeOwner(tx, userId, 'merge'));
  return db;
};

/** The app's real tables and sync code, signed in, syncing only when asked. */
export const deviceOn = async (client: AxiosInstance, grant: Grant) => {
  const db = await databaseOwnedBy(grant.userId);
  const parts = {db, transport: transportOver(client), session: () => grant};
  return {db, transport: parts.transport, sync: () => exchange(parts, grant)};
};

/** Without `row_key`, which is a device's own. */
export const everyRow = (db: Database) =>
  Promise.all(
    SYNCED_TABLE_NAMES.map(async table =>
      (await db.all<object>(`SELECT * FROM ${table} ORDER BY id`)).map(row => ({
        ...row,
        row_key: undefined,
      })),
    ),
  );
