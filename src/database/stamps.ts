import type {Transaction} from './connection';

/**
 * The SET clause of every edit to a synced row. It queues the row and stamps it later than the
 * version it replaces, whatever the device's clock says. A new row takes `tx.now`, and is queued
 * by its `pending` default.
 */
export const stamped = (tx: Transaction): string =>
  `updated_at = max(${tx.now}, updated_at + 1), pending = 1`;
