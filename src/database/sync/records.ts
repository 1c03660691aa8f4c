import {KINDS, type DataOf, type Kind, type WireRecord} from '../../domain/sync/wire';
import type {Sql, Transaction} from '../connection';
import {SYNCED_TABLES, type SyncedTable} from './tables';

const IS_SUM = "origin ->> 'base' IS NOT NULL";

/** By kind. Sums follow the entries that they were made from, which a restored server needs first. */
const STAGES = KINDS.flatMap((kind): {kind: Kind; where: string}[] =>
  kind === 'collectionEntry'
    ? [
        {kind, where: `NOT (${IS_SUM})`},
        {kind, where: IS_SUM},
      ]
    : [{kind, where: 'true'}],
);

/** A place in the queue, which runs by stage and then by row. */
export interface QueuePlace {
  stage: number;
  rowId: number;
}

export const QUEUE_START: QueuePlace = {stage: 0, rowId: 0};

export interface Batch {
  records: WireRecord[];
  /** Where the next batch begins. Refused records stay queued, so it cannot begin at the start. */
  next: QueuePlace;
}

/** Both far below the server's limits, so that a slow connection finishes a batch in time. */
const BATCH_RECORDS = 2000;
const BATCH_CHARACTERS = 500_000;

interface PendingRow {
  rowId: number;
  id: string;
  stamp: number;
  deleted: number;
  data: string;
  origin: string | null;
}

export const readBatch = async (sql: Sql, from: QueuePlace): Promise<Batch> => {
  const batch: Batch = {records: [], next: from};
  let characters = 0;
  for (let {stage} = from; stage < STAGES.length; stage++) {
    const {kind, where} = STAGES[stage]!;
    const {name, dataPairs} = SYNCED_TABLES[kind];
    const rows = await sql.all<PendingRow>(
      `SELECT rowid AS rowId, id, updated_at AS stamp, deleted, json_object(${dataPairs}) AS data, origin
       FROM ${name} WHERE pending = 1 AND ${where} AND rowid > ? ORDER BY rowid LIMIT ?`,
      [stage === from.stage ? from.rowId : 0, BATCH_RECORDS - batch.records.length],
    );
    for (const {rowId, id, stamp, deleted, data, origin} of rows) {
      const updatedAt = new Date(stamp).toISOString();
      batch.records.push({
        kind,
        id,
        updatedAt,
        deleted: deleted === 1,
        data: JSON.parse(data),
        origin: origin && JSON.parse(origin),
      });
      batch.next = {stage, rowId};
      characters += data.length + (origin?.length ?? 0);
      if (characters >= BATCH_CHARACTERS || batch.records.length === BATCH_RECORDS) {
        return batch;
      }
    }
  }
  return batch;
};

const byKind = (records: readonly WireRecord[]): [Kind, WireRecord[]][] =>
  KINDS.map((kind): [Kind, WireRecord[]] => [
    kind,
    records.filter(record => record.kind === kind),
  ]).filter(([, ofKind]) => ofKind.length > 0);

/** Takes records off the queue, but not one that was edited after it was sent. */
export const acknowledge = async (tx: Transaction, sent: readonly WireRecord[]): Promise<void> => {
  for (const [kind, records] of byKind(sent)) {
    await tx.run(
      `UPDATE ${SYNCED_TABLES[kind].name} SET pending = 0
       WHERE (id, updated_at) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
      [JSON.stringify(records.map(({id, updatedAt}) => [id, Date.parse(updatedAt)]))],
    );
  }
};

const hasData = (record: WireRecord): boolean => Object.keys(record.data as object).length > 0;

const putKind = async <K extends Kind>(
  tx: Transaction,
  {name, columns}: SyncedTable<K>,
  records: readonly WireRecord[],
): Promise<boolean> => {
  const readers = Object.values(columns);
  const names = ['pending', 'updated_at', 'deleted', 'origin', ...Object.keys(columns)];
  const pulled = names.map(column => `excluded.${column}`).join();
  const written = await tx.all(
    `INSERT INTO ${name} (id, ${names.join()})
     SELECT value ->> 0, ${names.map((_, index) => `value ->> ${index + 1}`).join()}
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET (${names.join()}) = (${pulled})
       WHERE pending = 0 AND (${names.join()}) IS NOT (${pulled})
     RETURNING 1`,
    [
      JSON.stringify(
        records
          .filter(hasData)
          .map(({id, updatedAt, deleted, data, origin}) => [
            id,
            0,
            Date.parse(updatedAt),
            Number(deleted),
            origin ?? null,
            ...readers.map(read => read(data as DataOf<K>)),
          ]),
      ),
    ],
  );
  let changed = written.length > 0;
  for (const {id, updatedAt} of records.filter(record => !hasData(record))) {
    const deleted = await tx.first(
      `UPDATE ${name} SET deleted = 1, updated_at = ? WHERE id = ? AND pending = 0 RETURNING 1`,
      [Date.parse(updatedAt), id],
    );
    changed ||= deleted !== null;
  }
  return changed;
};

/**
 * Stores what the server sent, and gives whether any row changed. A queued row is left alone: the
 * server alone picks the winner, when that row is pushed, and then sends the outcome again.
 */
export const putPulled = async (
  tx: Transaction,
  pulled: readonly WireRecord[],
): Promise<boolean> => {
  let changed = false;
  for (const [kind, records] of byKind(pulled)) {
    changed = (await putKind(tx, SYNCED_TABLES[kind] as SyncedTable<Kind>, records)) || changed;
  }
  return changed;
};
