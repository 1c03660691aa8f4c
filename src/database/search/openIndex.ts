import type {TagGroup} from '../../domain/records';
import type {Columns} from '../../domain/search/indexLayout';
import {KeySet} from '../../domain/search/keySet';
import {refreshHoldings} from '../collection/holdings';
import type {Sql} from '../connection';
import {type Bytes, ownBytes} from './lookups';
import {type CurrentPrices, readPrices, catchUpPrices} from './prices';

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
    `SELECT tag_groups AS tagGroups, json_group_array(card_key) AS cards
     FROM holdings WHERE card_key IS NOT NULL GROUP BY tag_groups`,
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

interface Loaded {
  catalogue: string;
  columns: Columns;
  holdings?: Holdings & {writes: number};
  prices?: CurrentPrices;
}

const loadedOn = new WeakMap<Sql, Loaded>();

/**
 * Columns are read once per catalogue. The user's side of the index is built when a query first
 * needs it, and brought up to date by the first that needs it after a write.
 */
export const openIndex = async (sql: Sql): Promise<SearchIndex> => {
  const {catalogue, ...sizes} = (await sql.first<{
    catalogue: string;
    lastCard: number;
    lastPrinting: number;
    mostCosts: number;
  }>(
    `SELECT version || updated_at || prices_as_of AS catalogue,
            card_count AS lastCard, printing_count AS lastPrinting, most_costs AS mostCosts
     FROM cat.meta, cat.search_meta`,
  ))!;
  const known = loadedOn.get(sql);
  const loaded: Loaded =
    known?.catalogue === catalogue ? known : {catalogue, columns: await readColumns(sql)};
  loadedOn.set(sql, loaded);
  return {
    ...sizes,
    sql,
    columns: loaded.columns,
    holdings: async () => {
      await refreshHoldings(sql);
      const {writes} = (await sql.first<{writes: number}>('SELECT total_changes() AS writes'))!;
      if (loaded.holdings?.writes !== writes) {
        loaded.holdings = {...(await readHoldings(sql, sizes.lastCard)), writes};
      }
      return loaded.holdings;
    },
    currentCents: async () => {
      loaded.prices = await (loaded.prices
        ? catchUpPrices(sql, loaded.prices)
        : readPrices(sql, loaded.columns.cents));
      return loaded.prices.cents;
    },
  };
};
