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
import {partGroups, scopeOf, type Scope} from './scope';

/** Printing keys run A to Z by card. Unknown cards come last. */
const BY_NAME = 'h.printing_key NULLS LAST, h.foil, h.condition, h.entry_id';

const ORDERS: Record<CollectionSort, string> = {
  name: BY_NAME,
  value: `h.copies * h.unit_cents DESC, ${BY_NAME}`,
  price: `h.unit_cents DESC, ${BY_NAME}`,
  quantity: `h.copies DESC, ${BY_NAME}`,
  manaValue: `h.mana_value NULLS LAST, ${BY_NAME}`,
  set: `h.set_code NULLS LAST, h.set_position, ${BY_NAME}`,
  changed: `h.updated_at DESC, ${BY_NAME}`,
};

export const totalsIn = async (sql: Sql, {shown}: Scope): Promise<Totals> =>
  (await sql.first<Totals>(
    `SELECT count(*) AS entries, coalesce(sum(copies), 0) AS copies,
            coalesce(sum(copies * unit_cents), 0) AS cents,
            count(*) - count(unit_cents) AS unpriced,
            min(price_date) AS oldestPrice, max(price_date) AS newestPrice
     FROM ${shown.text}`,
    shown.params,
  ))!;

export const readTotals = async (
  sql: Sql,
  filter: CollectionFilter,
  selection?: Selection,
): Promise<Totals> => totalsIn(sql, await scopeOf(sql, filter, selection));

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
  const positions = scope.positionsIn('h.tag_groups');
  // Only the page's rows are joined to the catalogue.
  const rows = await sql.all<PageRow>(
    `SELECT h.entry_id AS entryId, h.condition, h.foil, h.unit_cents AS unitCents,
            h.tag_groups AS groups, ${positions.text} AS positions, ${summaryColumns('h.card_id')}
     FROM (SELECT * FROM ${scope.shown.text} h ORDER BY ${ORDERS[sort]} LIMIT ?) h
     ${joinCard('h.card_id')}
     ORDER BY ${ORDERS[sort]}`,
    [...positions.params, ...scope.shown.params, limit],
  );
  return {
    filter,
    sort,
    totals: await totalsIn(sql, scope),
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
       FROM (SELECT DISTINCT card_id FROM holdings ORDER BY card_id)`,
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
