import {byFormatPopularity} from '../../domain/legality';
import type {Sql} from '../connection';

export interface CatalogueFacts {
  version: string;
  schema: number;
  updatedAt: string;
  sample: boolean;
  pricesAsOf: string;
  rulesDate: string | null;
  cardCount: number;
  printingCount: number;
}

export const readCatalogueFacts = async (sql: Sql): Promise<CatalogueFacts> => {
  const row = await sql.first<Omit<CatalogueFacts, 'sample'> & {sample: number}>(
    `SELECT version, schema, updated_at AS updatedAt, sample, prices_as_of AS pricesAsOf,
            rules_date AS rulesDate, card_count AS cardCount, printing_count AS printingCount
     FROM cat.meta`,
  );
  if (!row) {
    throw new Error('The card catalogue is incomplete.');
  }
  return {...row, sample: row.sample === 1};
};

/** Every format in the data, most played first. */
export const readFormats = async (sql: Sql): Promise<string[]> =>
  (await sql.all<{format: string}>('SELECT format FROM cat.formats'))
    .map(row => row.format)
    .sort(byFormatPopularity);
