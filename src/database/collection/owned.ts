import type {TagGroup} from '../../domain/records';
import type {Sql} from '../connection';
import {refreshHoldings} from './holdings';

export interface OwnedCopies {
  /** Copies by printing id. */
  byPrinting: Record<string, number>;
  groups: TagGroup[];
}

/** What the collection holds of one card, in any printing. */
export const readOwnedCopies = async (sql: Sql, oracleId: string): Promise<OwnedCopies> => {
  await refreshHoldings(sql);
  const rows = await sql.all<{cardId: string; quantity: number; groups: string}>(
    'SELECT card_id AS cardId, quantity, tag_groups AS groups FROM holdings WHERE oracle_id = ?',
    [oracleId],
  );
  const byPrinting: Record<string, number> = {};
  rows.forEach(({cardId, quantity}) => (byPrinting[cardId] = (byPrinting[cardId] ?? 0) + quantity));
  return {byPrinting, groups: rows.flatMap(row => JSON.parse(row.groups) as TagGroup[])};
};

/** The oracle ids of every card owned. */
export const readOwnedOracles = async (sql: Sql): Promise<Set<string>> => {
  await refreshHoldings(sql);
  // One string crosses from SQLite much faster than thousands of rows.
  const {ids} = (await sql.first<{ids: string | null}>(
    `SELECT group_concat(oracle_id, ' ') AS ids
     FROM (SELECT DISTINCT oracle_id FROM entry_facts WHERE oracle_id IS NOT NULL)`,
  ))!;
  return new Set(ids?.split(' '));
};
