import type {Database, Sql, Transaction} from '../../database/connection';
import {acknowledge, putPulled, QUEUE_START, readBatch} from '../../database/sync/records';
import {
  readSyncState,
  saveCursor,
  saveReached,
  startOver,
  type SyncState,
} from '../../database/sync/state';
import type {Grant} from '../../domain/accounts';
import type {Rejection} from '../../domain/sync/wire';
import {isCursorUnknown, type SyncTransport} from './transport';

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

  const asOwner = <Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> =>
    db.transaction(async tx => {
      await confirmOwner(tx);
      return work(tx);
    });

  const pushAll = async (): Promise<Rejection[]> => {
    const rejections: Rejection[] = [];
    for (let place = QUEUE_START; ;) {
      const {reached, records, next} = await db.read(async sql => ({
        ...(await confirmOwner(sql)),
        ...(await readBatch(sql, place)),
      }));
      if (records.length === 0) {
        return rejections;
      }
      const {rejected, position} = await transport.push(token, reached, records);
      const refused = new Set(rejected.map(({id}) => id));
      const accepted = records.filter(({id}) => !refused.has(id));
      await asOwner(async tx => {
        await acknowledge(tx, accepted);
        await saveReached(tx, position);
      });
      rejections.push(...rejected);
      place = next;
    }
  };

  const pullAll = async (): Promise<void> => {
    for (;;) {
      const {reached, lastPulledAt: since} = await db.read(confirmOwner);
      const {records, lastPulledAt, more, position} = await transport.pull(token, reached, since);
      const changed = await asOwner(async tx => {
        await saveReached(tx, position);
        await saveCursor(tx, lastPulledAt, !more);
        return putPulled(tx, records);
      });
      if (changed) {
        // Screens read again after a write. Most pulls only echo the push, and should cost them nothing.
        db.announceWrite();
      }
      if (!more) {
        return;
      }
    }
  };

  const run = async (): Promise<Rejection[]> => {
    const rejections = await pushAll();
    await pullAll();
    return rejections;
  };

  return run().catch(async (error: unknown) => {
    if (!isCursorUnknown(error)) {
      throw error;
    }
    await asOwner(startOver);
    return run();
  });
};
