import type {Sql} from '../connection';

/** Reads the whole file, so it takes a moment. */
export const isCatalogueSound = async (sql: Sql): Promise<boolean> =>
  (await sql.first<{quick_check: string}>('PRAGMA cat.quick_check(1)'))?.quick_check === 'ok';
