import {NO_VALUE} from '../../domain/search/indexLayout';
import {JOIN_QUOTE, printingIs, SHOWN_CENTS} from '../catalogue/fragments';
import type {Sql} from '../connection';

export interface CurrentPrices {
  /** By printing key. */
  cents: Int32Array;
  /** The last row of `quote_changes` that `cents` has taken in. */
  turn: number;
}

const noteAfter = (event: string, row: 'new' | 'old'): string => `
  CREATE TEMP TRIGGER IF NOT EXISTS quote_changes_after_${event.split(' ')[0]}
  AFTER ${event} ON main.price_quotes BEGIN
    DELETE FROM quote_changes WHERE card_id = ${row}.card_id;
    INSERT INTO quote_changes (card_id) VALUES (${row}.card_id);
  END`;

// Temporary, because the list matters only to the prices that this connection holds in memory.
const TRACK_CHANGES = [
  `CREATE TEMP TABLE IF NOT EXISTS quote_changes (
     turn INTEGER PRIMARY KEY AUTOINCREMENT, card_id TEXT NOT NULL UNIQUE)`,
  noteAfter('insert', 'new'),
  noteAfter('update OF price_cents, foil_price_cents, as_of', 'new'),
  noteAfter('delete', 'old'),
];

/** Reads the prices of the printings whose ids `source` gives as `card_id`, and the turn that they are of. */
const takeIn = async (
  sql: Sql,
  cents: Int32Array,
  source: string,
  params: number[] = [],
): Promise<CurrentPrices> => {
  const row = (await sql.first<{printings: string; cents: string; turn: number}>(
    `SELECT json_group_array(p.printing_key) AS printings, json_group_array(${SHOWN_CENTS}) AS cents,
            (SELECT coalesce(max(turn), 0) FROM quote_changes) AS turn
     FROM ${source} quoted CROSS JOIN cat.printings p ON ${printingIs('quoted.card_id')} ${JOIN_QUOTE}`,
    params,
  ))!;
  const quoted = JSON.parse(row.cents) as (number | null)[];
  (JSON.parse(row.printings) as number[]).forEach((printing, at) => {
    cents[printing] = quoted[at] ?? NO_VALUE;
  });
  return {cents, turn: row.turn};
};

/** The catalogue's prices, with the newer ones that the API gave. */
export const readPrices = async (sql: Sql, bundled: Int32Array): Promise<CurrentPrices> => {
  for (const statement of TRACK_CHANGES) {
    await sql.run(statement);
  }
  return takeIn(sql, bundled.slice(), 'price_quotes');
};

/** Takes in only the quotes that have changed since: a large collection has thousands. */
export const catchUpPrices = (sql: Sql, {cents, turn}: CurrentPrices): Promise<CurrentPrices> =>
  takeIn(sql, cents, '(SELECT card_id FROM quote_changes WHERE turn > ?)', [turn]);
