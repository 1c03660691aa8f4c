import type {Database, Sql} from '../../database/connection';
import {acknowledge, putPulled, QUEUE_START, readBatch} from '../../database/sync/records';
import {readSyncState, saveCursor, type SyncState} from '../../database/sync/state';
import type {Grant} from '../../domain/accounts';
import type {Rejection} from '../../domain/sync/wire';
import type {SyncTransport} from './transport';

/** The user signed out, or into another account, while a sync was under way. */
export class SessionEnded extends Error {}

export interface ExchangeParts {
  db: Database;
  transport: SyncTransport;
  /** The session as it is now. */
  session: () => Grant | null;
}

/**
 * One sync: pushes the queue, then pulls, a page at a time. It may stop at any point and begin
 * again. Gives the records that the server refused, which stay queued.
 */
export const exchange = async (
  {db, transport, session}: ExchangeParts,
  {token, userId}: Grant,
): Promise<Rejection[]> => {
  const confirmOwner = async (sql: Sql): Promise<SyncState> => {
    const state = await readSyncState(sql);
    if (state.ownerId !== userId || session()?.token !== token) {
      throw new SessionEnded();
    }
    return state;
  };

  const rejections: Rejection[] = [];
  let place = QUEUE_START;
  for (;;) {
    const {records, next} = await db.read(async sql => {
      await confirmOwner(sql);
      return readBatch(sql, place);
    });
    if (records.length === 0) {
      break;
    }
    const {rejected} = await transport.push(token, records);
    const refused = new Set(rejected.map(({id}) => id));
    await db.transaction(async tx => {
      await confirmOwner(tx);
      await acknowledge(
        tx,
        records.filter(({id}) => !refused.has(id)),
      );
    });
    rejections.push(...rejected);
    place = next;
  }

  let since = (await db.read(confirmOwner)).lastPulledAt;
  for (;;) {
    const {records, lastPulledAt, more} = await transport.pull(token, since);
    const changed = await db.transaction(async tx => {
      await confirmOwner(tx);
      await saveCursor(tx, lastPulledAt, !more);
      return putPulled(tx, records);
    });
    if (changed) {
      // Screens read again after a write. Most pulls only echo the push, and should cost them nothing.
      await db.write(async () => undefined);
    }
    if (!more) {
      return rejections;
    }
    since = lastPulledAt;
  }
};
