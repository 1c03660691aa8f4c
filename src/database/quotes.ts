import {FOIL_CENTS, JOIN_QUOTE, PLAIN_CENTS, PRICE_DATE, printingIs} from './catalogue/fragments';
import type {Sql, Transaction} from './connection';

export interface StoredQuote {
  id: string;
  priceCents: number | null;
  foilPriceCents: number | null;
  /** YYYY-MM-DD. */
  asOf: string;
}

/** The printings that the API was not asked about within `freshMs` of `now`. */
export const staleQuoteIds = async (
  sql: Sql,
  cardIds: readonly string[],
  now: number,
  freshMs: number,
): Promise<string[]> =>
  (
    await sql.all<{id: string}>(
      // A time in the future is from a clock that was wrong, and counts as stale.
      `SELECT DISTINCT p.id FROM json_each(?) wanted
       JOIN cat.printings p ON ${printingIs('wanted.value')}
       LEFT JOIN price_quotes q ON q.card_id = p.id
       WHERE q.card_id IS NULL OR q.fetched_at NOT BETWEEN ? AND ?`,
      [JSON.stringify(cardIds), now - freshMs, now],
    )
  ).map(row => row.id);

/** Keeps the API's answer about the `asked` printings. Gives whether a screen would differ. */
export const storeQuotes = async (
  tx: Transaction,
  asked: readonly string[],
  quotes: readonly StoredQuote[],
): Promise<boolean> => {
  const answer = JSON.stringify(quotes);
  const differing = await tx.first(
    `SELECT 1 FROM json_each(?) fresh
     JOIN cat.printings p ON ${printingIs("(fresh.value ->> 'id')")} ${JOIN_QUOTE}
     WHERE (${PLAIN_CENTS}, ${FOIL_CENTS}, ${PRICE_DATE}) IS NOT
       (fresh.value ->> 'priceCents', fresh.value ->> 'foilPriceCents', fresh.value ->> 'asOf')
     LIMIT 1`,
    [answer],
  );
  // A printing that the API does not know keeps its price: an empty date is never the newest.
  await tx.run(
    `INSERT INTO price_quotes (card_id, as_of, fetched_at)
     SELECT value, '', ? FROM json_each(?) WHERE true
     ON CONFLICT (card_id) DO UPDATE SET fetched_at = excluded.fetched_at`,
    [tx.now, JSON.stringify(asked)],
  );
  await tx.run(
    `UPDATE price_quotes
     SET price_cents = fresh.value ->> 'priceCents', as_of = fresh.value ->> 'asOf',
         foil_price_cents = fresh.value ->> 'foilPriceCents'
     FROM json_each(?) fresh
     WHERE card_id = fresh.value ->> 'id' AND as_of <= fresh.value ->> 'asOf'`,
    [answer],
  );
  return differing !== null;
};
