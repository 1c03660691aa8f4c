import type {CardSummary} from '../../domain/card';
import type {
  CollectionFilter,
  CollectionSort,
  Selection,
  ShownEntry,
  Totals,
} from '../../domain/collection';
import type {Condition} from '../../domain/records';
import {
  FOIL_CENTS,
  JOIN_QUOTE,
  joinCard,
  PLAIN_CENTS,
  printingIs,
  summaryColumns,
} from '../catalogue/fragments';
import {FINISH_BITS} from '../catalogue/schema';
import type {Sql} from '../connection';
import {bound, fragment} from '../fragment';
import {partGroups, scopeOf} from './scope';

/** Printing keys run A to Z by card. Unknown cards come last. */
const BY_NAME = 'printing_key NULLS LAST, foil, condition, entry_row';

/** What each order puts before the name, and the columns that only it reads. */
const ORDERS: Record<CollectionSort, {by: string[]; reads?: string[]}> = {
  name: {by: []},
  value: {by: ['copies * unit_cents DESC']},
  price: {by: ['unit_cents DESC']},
  quantity: {by: ['copies DESC']},
  manaValue: {by: ['mana_value NULLS LAST'], reads: ['mana_value']},
  set: {by: ['set_code NULLS LAST', 'set_position'], reads: ['set_code', 'set_position']},
  changed: {by: ['updated_at DESC'], reads: ['updated_at']},
};

const LISTED_COLUMNS = 'entry_row, copies, unit_cents, price_date, printing_key, foil, condition';

/** The JSON of `Totals`, over rows with `copies`, `unit_cents` and `price_date`. */
export const TOTALS_JSON = `json_object(
  'entries', count(*), 'copies', coalesce(sum(copies), 0),
  'cents', coalesce(sum(copies * unit_cents), 0), 'unpriced', count(*) - count(unit_cents),
  'oldestPrice', min(price_date), 'newestPrice', max(price_date))`;

export const readTotals = async (
  sql: Sql,
  filter: CollectionFilter,
  selection?: Selection,
): Promise<Totals> => {
  const {text, params} = (await scopeOf(sql, filter, selection)).shown;
  const row = await sql.first<{json: string}>(`SELECT ${TOTALS_JSON} AS json FROM ${text}`, params);
  return JSON.parse(row!.json) as Totals;
};

interface PageRow extends CardSummary {
  entryId: string;
  condition: Condition;
  foil: number;
  unitCents: number | null;
  groups: string;
  positions: string;
}

export interface CollectionPage {
  filter: CollectionFilter;
  sort: CollectionSort;
  totals: Totals;
  entries: ShownEntry[];
}

/** The first `limit` entries that a filter shows, and the totals of all that it shows. */
export const readCollectionPage = async (
  sql: Sql,
  filter: CollectionFilter,
  sort: CollectionSort,
  limit: number,
): Promise<CollectionPage> => {
  const scope = await scopeOf(sql, filter);
  const {by, reads = []} = ORDERS[sort];
  const order = [...by, BY_NAME].join();
  // One statement, so that the filter runs once for both.
  const listing = fragment`
    WITH shown AS MATERIALIZED (
      SELECT ${[LISTED_COLUMNS, ...reads].join()} FROM ${scope.shown})
    SELECT (SELECT ${TOTALS_JSON} FROM shown) AS totals,
           (SELECT json_group_array(entry_row ORDER BY ${order})
            FROM (SELECT * FROM shown ORDER BY ${order} LIMIT ${bound(limit)})) AS page`;
  const {totals, page} = (await sql.first<Record<'totals' | 'page', string>>(
    listing.text,
    listing.params,
  ))!;
  // Only the page's rows are joined to the catalogue.
  const {text, params} = fragment`
    SELECT h.entry_id AS entryId, h.condition, h.foil, h.unit_cents AS unitCents,
           h.tag_groups AS groups, ${scope.positionsIn('h.tag_groups')} AS positions,
           ${summaryColumns('h.card_id')}
    FROM json_each(${bound(page)}) listed CROSS JOIN holdings h ON h.entry_row = listed.value
    ${joinCard('h.card_id')}
    ORDER BY listed.key`;
  const rows = await sql.all<PageRow>(text, params);
  return {
    filter,
    sort,
    totals: JSON.parse(totals) as Totals,
    entries: rows.map(({entryId, condition, foil, unitCents, groups, positions: at, ...card}) => {
      const {shown, hidden} = partGroups(groups, at);
      const kind = {cardId: card.id, condition, foil: foil === 1};
      return {...kind, id: entryId, groups: shown, hidden, card, unitCents};
    }),
  };
};

/** In order, so that each batch of quotes is written to a few neighbouring pages. */
export const readOwnedCardIds = async (sql: Sql): Promise<string[]> =>
  JSON.parse(
    (await sql.first<{ids: string}>(
      `SELECT json_group_array(card_id) AS ids
       FROM (SELECT DISTINCT card_id FROM entries WHERE NOT deleted ORDER BY card_id)`,
    ))!.ids,
  ) as string[];

export interface PrintingOffer {
  plainCents: number | null;
  foilCents: number | null;
  /** The one finish that it was made in, if there is only one. */
  onlyFinish: 'foil' | 'nonfoil' | null;
}

export const readPrintingOffer = async (sql: Sql, cardId: string): Promise<PrintingOffer> =>
  (await sql.first<PrintingOffer>(
    `SELECT ${PLAIN_CENTS} AS plainCents, ${FOIL_CENTS} AS foilCents,
            CASE WHEN p.finishes = ${FINISH_BITS.nonfoil} THEN 'nonfoil'
                 WHEN p.finishes > 0 AND NOT p.finishes & ${FINISH_BITS.nonfoil} THEN 'foil'
            END AS onlyFinish
     FROM (SELECT ? AS id) wanted LEFT JOIN cat.printings p ON ${printingIs('wanted.id')}
     ${JOIN_QUOTE}`,
    [cardId],
  ))!;
