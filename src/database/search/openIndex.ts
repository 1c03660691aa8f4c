import type {TagGroup} from '../../domain/records';
import {type Columns, NO_VALUE} from '../../domain/search/indexLayout';
import {KeySet} from '../../domain/search/keySet';
import {FOIL_CENTS, JOIN_QUOTE, PLAIN_CENTS, printingIs} from '../catalogue/fragments';
import type {Sql} from '../connection';
import {type Bytes, ownBytes} from './lookups';

/** After `JOIN_QUOTE`: the price that a result shows, and that filters and sorts go by. */
export const SHOWN_CENTS = `coalesce(${PLAIN_CENTS}, ${FOIL_CENTS})`;

export interface Holdings {
  owned: KeySet;
  /** The cards under each tag, by `tagKey`. */
  tagged: Map<string, KeySet>;
}

/** The part of the index that is kept in memory. Its sets are shared: copy one to change it. */
export interface SearchIndex {
  sql: Sql;
  lastCard: number;
  lastPrinting: number;
  mostCosts: number;
  columns: Columns;
  holdings(): Promise<Holdings>;
  /** `columns.cents`, with the newer prices that the API gave. */
  currentCents(): Promise<Int32Array>;
}

const readColumns = async (sql: Sql): Promise<Columns> => {
  const rows = await sql.all<{name: string; numbers: Bytes}>(
    'SELECT name, numbers FROM cat.search_columns',
  );
  return Object.fromEntries(
    rows.map(({name, numbers}) => [name, new Int32Array(ownBytes(numbers).buffer)]),
  ) as Record<keyof Columns, Int32Array>;
};

const readHoldings = async (sql: Sql, lastCard: number): Promise<Holdings> => {
  const tags = await sql.all<{id: string; key: string}>(
    'SELECT id, name_key AS key FROM tags WHERE deleted = 0',
  );
  const batches = await sql.all<{tagGroups: string; cards: string}>(
    `SELECT e.tag_groups AS tagGroups, json_group_array(p.card_key) AS cards
     FROM entries e CROSS JOIN cat.printings p ON ${printingIs('e.card_id')}
     WHERE e.deleted = 0 GROUP BY e.tag_groups`,
  );
  const owned = new KeySet(lastCard);
  const tagged = new Map(tags.map(tag => [tag.key, new KeySet(lastCard)]));
  const byId = new Map(tags.map(tag => [tag.id, tagged.get(tag.key)]));
  for (const batch of batches) {
    const cards = JSON.parse(batch.cards) as number[];
    owned.addKeys(cards);
    for (const group of JSON.parse(batch.tagGroups) as TagGroup[]) {
      group.tagIds.forEach(id => byId.get(id)?.addKeys(cards));
    }
  }
  return {owned, tagged};
};

const readCurrentCents = async (sql: Sql, bundled: Int32Array): Promise<Int32Array> => {
  const row = await sql.first<{printings: string; cents: string}>(
    `SELECT json_group_array(p.printing_key) AS printings, json_group_array(${SHOWN_CENTS}) AS cents
     FROM price_quotes quoted CROSS JOIN cat.printings p ON ${printingIs('quoted.card_id')} ${JOIN_QUOTE}`,
  );
  const quoted = JSON.parse(row!.cents) as (number | null)[];
  const cents = bundled.slice();
  (JSON.parse(row!.printings) as number[]).forEach((printing, at) => {
    cents[printing] = quoted[at] ?? NO_VALUE;
  });
  return cents;
};

interface Loaded {
  catalogue: string;
  columns: Columns;
  writes: number;
  holdings?: Holdings;
  cents?: Int32Array;
}

const loadedOn = new WeakMap<Sql, Loaded>();

/**
 * Columns are read once per catalogue. The user's tables hold printing ids, not keys, so their
 * side of the index is built when a query first needs it, and again after any write.
 */
export const openIndex = async (sql: Sql): Promise<SearchIndex> => {
  const {catalogue, writes, ...sizes} = (await sql.first<{
    catalogue: string;
    writes: number;
    lastCard: number;
    lastPrinting: number;
    mostCosts: number;
  }>(
    `SELECT version || updated_at || prices_as_of AS catalogue, total_changes() AS writes,
            card_count AS lastCard, printing_count AS lastPrinting, most_costs AS mostCosts
     FROM cat.meta, cat.search_meta`,
  ))!;
  const known = loadedOn.get(sql);
  const loaded: Loaded =
    known?.catalogue !== catalogue
      ? {catalogue, writes, columns: await readColumns(sql)}
      : known.writes === writes
        ? known
        : {catalogue, writes, columns: known.columns};
  loadedOn.set(sql, loaded);
  return {
    ...sizes,
    sql,
    columns: loaded.columns,
    holdings: async () => (loaded.holdings ??= await readHoldings(sql, sizes.lastCard)),
    currentCents: async () => (loaded.cents ??= await readCurrentCents(sql, loaded.columns.cents)),
  };
};
