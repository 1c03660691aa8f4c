import {Refusal} from '../domain/errors';
import {LINE_COPY_LIMIT} from '../domain/records';
import {readCardSummary} from './catalogue/summaries';
import type {Transaction} from './connection';
import {stamped} from './stamps';

/** Decks and wishlists are both named lists of card lines; this says where one kind is kept. */
export interface ListTables {
  noun: 'deck' | 'wishlist';
  lists: 'decks' | 'wishlists';
  lines: 'deck_lines' | 'wishlist_lines';
  listColumn: 'deck_id' | 'wishlist_id';
  /** What tells two lines of one printing apart. */
  variantColumn: 'board' | 'foil';
}

export interface LineChange {
  id: string;
  cardId: string;
  variant: string | number;
  /** Copies to add; negative to take away. */
  step: number;
}

const requireList = async (tx: Transaction, tables: ListTables, listId: string): Promise<void> => {
  if (!(await tx.first(`SELECT 1 FROM ${tables.lists} WHERE id = ? AND NOT deleted`, [listId]))) {
    throw new Refusal(`This ${tables.noun} has been deleted.`);
  }
};

/** One list's lines by what they hold, not by id: another client may derive ids in its own way. */
const liveLines = ({lines, listColumn, variantColumn}: ListTables): string => `
  SELECT card_id || ' ' || ${variantColumn} AS holding, min(id) AS id, quantity
  FROM ${lines} WHERE ${listColumn} = ? AND NOT deleted GROUP BY 1`;

/** Adds to and takes from a list's lines. A line that reaches zero is deleted. */
export const changeLines = async (
  tx: Transaction,
  tables: ListTables,
  listId: string,
  changes: readonly LineChange[],
): Promise<void> => {
  const {noun, lines, listColumn, variantColumn} = tables;
  await requireList(tx, tables, listId);
  const json = JSON.stringify(changes);
  const totals = `
    SELECT coalesce(line.id, change.id) AS id, change.card_id, change.variant,
           step + coalesce(line.quantity, 0) AS total, line.id IS NOT NULL AS was_there
    FROM (SELECT value ->> 'id' AS id, value ->> 'cardId' AS card_id,
                 value ->> 'variant' AS variant, sum(value ->> 'step') AS step
          FROM json_each(?) GROUP BY 1) change
    LEFT JOIN (${liveLines(tables)}) line ON line.holding = change.card_id || ' ' || change.variant`;

  const excess = await tx.first<{card_id: string; total: number}>(
    `SELECT * FROM (${totals}) WHERE total > ${LINE_COPY_LIMIT}`,
    [json, listId],
  );
  if (excess) {
    const {name} = await readCardSummary(tx, excess.card_id);
    throw new Refusal(
      `That would make ${excess.total} copies of ${name}. A ${noun} line holds at most ${LINE_COPY_LIMIT}.`,
    );
  }
  // A deleted line keeps a valid quantity, because it still travels through sync.
  await tx.run(
    `INSERT INTO ${lines} (id, ${listColumn}, card_id, ${variantColumn}, quantity, deleted, updated_at)
     SELECT id, ?, card_id, variant, max(total, 1), total <= 0, ? FROM (${totals})
     WHERE total > 0 OR was_there
     ON CONFLICT (id) DO UPDATE
       SET quantity = excluded.quantity, deleted = excluded.deleted, ${stamped(tx)}`,
    [listId, tx.now, json, listId],
  );
};

/** Moves every copy of one line into another, such as from the main deck to the sideboard. */
export const moveLine = async (
  tx: Transaction,
  tables: ListTables,
  listId: string,
  from: Omit<LineChange, 'step'>,
  to: Omit<LineChange, 'step'>,
): Promise<void> => {
  const line = await tx.first<{quantity: number}>(
    `SELECT quantity FROM (${liveLines(tables)}) WHERE holding = ?`,
    [listId, `${from.cardId} ${from.variant}`],
  );
  if (line) {
    await changeLines(tx, tables, listId, [
      {...from, step: -line.quantity},
      {...to, step: line.quantity},
    ]);
  }
};

export const editList = async (
  tx: Transaction,
  tables: ListTables,
  listId: string,
  fields: {name: string; format?: string},
): Promise<void> => {
  await requireList(tx, tables, listId);
  const columns = Object.keys(fields).map(column => `${column} = ?`);
  await tx.run(`UPDATE ${tables.lists} SET ${columns.join(', ')}, ${stamped(tx)} WHERE id = ?`, [
    ...Object.values(fields),
    listId,
  ]);
};

export const discardList = async (
  tx: Transaction,
  {lists, lines, listColumn}: ListTables,
  listId: string,
): Promise<void> => {
  const discard = `SET deleted = 1, ${stamped(tx)} WHERE NOT deleted`;
  await tx.run(`UPDATE ${lists} ${discard} AND id = ?`, [listId]);
  await tx.run(`UPDATE ${lines} ${discard} AND ${listColumn} = ?`, [listId]);
};
