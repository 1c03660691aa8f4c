import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {Kysely, PostgresDialect, SqliteDialect, type Dialect} from 'kysely';
import pg from 'pg';
import {messageOf} from '../../src/domain/errors';
import {migrateStore} from './migrations';
import type {Store, Tables} from './tables';

const sqliteIn = (dataDir: string): Dialect => {
  const file = path.join(dataDir, 'accounts.sqlite');
  fs.mkdirSync(dataDir, {recursive: true});
  // Only its owner may read it. SQLite gives its journal the same mode.
  fs.closeSync(fs.openSync(file, 'a', 0o600));
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // A push is acknowledged only once it would survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return new SqliteDialect({database});
};

const postgresAt = (connectionString: string, onError: (error: Error) => void): Dialect => {
  const types = new pg.TypeOverrides();
  // Our BIGINTs are times in milliseconds, which a number holds exactly.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({connectionString, types, connectionTimeoutMillis: 20_000});
  // Without listeners, a connection that the database drops would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', onError));
  return new PostgresDialect({pool});
};

/** The API's own database, up to date: PostgreSQL at `url`, or else a file in `dataDir`. */
export const openStore = async (
  dataDir: string,
  url: string | undefined,
  onError: (error: Error) => void,
): Promise<Store> => {
  let store: Store | undefined;
  try {
    store = new Kysely<Tables>({dialect: url ? postgresAt(url, onError) : sqliteIn(dataDir)});
    await migrateStore(store);
    return store;
  } catch (error) {
    await store?.destroy();
    const place = url ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new Error(`The accounts database ${place} could not be opened: ${messageOf(error)}`);
  }
};

const EXPIRING = [
  'sessions',
  'reset_codes',
  'provider_flows',
  'provider_codes',
  'attempts',
] as const;

/** Only frees space: every reader checks `expires_at` itself. */
export const dropExpired = async (store: Store): Promise<void> => {
  for (const table of EXPIRING) {
    await store.deleteFrom(table).where('expires_at', '<', Date.now()).execute();
  }
};
