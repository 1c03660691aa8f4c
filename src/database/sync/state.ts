import type {Sql, Transaction} from '../connection';
import {SYNCED_TABLE_NAMES} from './tables';

export interface SyncState {
  /** The account that this device's records belong to, or null if they never left it. */
  ownerId: string | null;
  lastPulledAt: string | null;
  /** The latest position that the server has given, after a pull or a push. */
  reached: string | null;
  /** When a sync last finished, by this device's clock. */
  syncedAt: number | null;
  pendingCount: number;
}

export interface LocalTally {
  copies: number;
  tags: number;
  decks: number;
  wishlists: number;
}

const PENDING_COUNT = SYNCED_TABLE_NAMES.map(
  table => `(SELECT count(*) FROM ${table} WHERE pending = 1)`,
).join(' + ');

export const readSyncState = async (sql: Sql): Promise<SyncState> =>
  (await sql.first<SyncState>(
    `SELECT owner_id AS ownerId, last_pulled_at AS lastPulledAt, synced_at AS syncedAt,
            reached, ${PENDING_COUNT} AS pendingCount
     FROM sync_state`,
  ))!;

export const readLocalTally = async (sql: Sql): Promise<LocalTally> =>
  (await sql.first<LocalTally>(
    `SELECT (SELECT coalesce(sum(quantity), 0) FROM entries WHERE NOT deleted) AS copies,
            (SELECT count(*) FROM tags WHERE NOT deleted) AS tags,
            (SELECT count(*) FROM decks WHERE NOT deleted) AS decks,
            (SELECT count(*) FROM wishlists WHERE NOT deleted) AS wishlists`,
  ))!;

/** Positions are ISO 8601 in UTC, so the later is the greater as text. */
export const saveReached = (tx: Transaction, position: string | null): Promise<void> =>
  tx.run("UPDATE sync_state SET reached = ? WHERE coalesce(reached, '') < ?", [position, position]);

export const saveCursor = (tx: Transaction, lastPulledAt: string, isLast: boolean): Promise<void> =>
  tx.run('UPDATE sync_state SET last_pulled_at = ?, synced_at = coalesce(?, synced_at)', [
    lastPulledAt,
    isLast ? tx.now : null,
  ]);

/** Queues every row and forgets the cursor, for a server that may lack any of them. */
export const startOver = async (tx: Transaction): Promise<void> => {
  for (const table of SYNCED_TABLE_NAMES) {
    await tx.run(`UPDATE ${table} SET pending = 1 WHERE pending = 0`);
  }
  await tx.run('UPDATE sync_state SET last_pulled_at = NULL, reached = NULL');
};

/**
 * Gives the device to another account, or to none. Records that are kept are all queued for it.
 * Deletions and origins are not: they were made in the previous account, and must not reach this one.
 */
export const changeOwner = async (
  tx: Transaction,
  ownerId: string | null,
  records: 'merge' | 'discard',
): Promise<void> => {
  for (const table of SYNCED_TABLE_NAMES) {
    await tx.run(`DELETE FROM ${table} ${records === 'merge' ? 'WHERE deleted' : ''}`);
    await tx.run(`UPDATE ${table} SET origin = NULL WHERE origin IS NOT NULL`);
  }
  await startOver(tx);
  await tx.run('UPDATE sync_state SET owner_id = ?, synced_at = NULL', [ownerId]);
};
