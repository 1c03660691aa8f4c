import {Migrator, sql, type Migration} from 'kysely';
import type {Store} from './tables';

const OWNER = 'user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE';

/** Append only. Each statement must be valid in both SQLite and PostgreSQL. */
const STEPS: Record<string, string[]> = {
  '001_accounts_and_sync': [
    `CREATE TABLE users (
       id TEXT PRIMARY KEY, position BIGINT NOT NULL, record_count INTEGER NOT NULL)`,
    `CREATE TABLE identities (
       provider TEXT NOT NULL, subject TEXT NOT NULL, ${OWNER},
       verified_email TEXT, password_hash TEXT, PRIMARY KEY (provider, subject))`,
    'CREATE INDEX identities_by_user ON identities (user_id)',
    'CREATE INDEX identities_by_email ON identities (verified_email)',
    `CREATE TABLE sessions (
       token_hash TEXT PRIMARY KEY, ${OWNER}, reached BIGINT NOT NULL,
       expires_at BIGINT NOT NULL)`,
    'CREATE INDEX sessions_by_user ON sessions (user_id)',
    `CREATE TABLE reset_codes (
       ${OWNER} PRIMARY KEY, code_hash TEXT NOT NULL, attempts INTEGER NOT NULL,
       expires_at BIGINT NOT NULL)`,
    `CREATE TABLE provider_flows (
       state_hash TEXT PRIMARY KEY, provider TEXT NOT NULL, client TEXT NOT NULL,
       challenge TEXT NOT NULL, nonce TEXT NOT NULL, verifier TEXT NOT NULL,
       expires_at BIGINT NOT NULL)`,
    `CREATE TABLE provider_codes (
       code_hash TEXT PRIMARY KEY, provider TEXT NOT NULL, challenge TEXT NOT NULL,
       subject TEXT NOT NULL, email TEXT, verified INTEGER NOT NULL, expires_at BIGINT NOT NULL)`,
    `CREATE TABLE attempts (
       key_hash TEXT PRIMARY KEY, hits INTEGER NOT NULL, expires_at BIGINT NOT NULL)`,
    `CREATE TABLE records (
       ${OWNER}, kind TEXT NOT NULL, id TEXT NOT NULL, position BIGINT NOT NULL,
       lookup_key TEXT, body TEXT NOT NULL, PRIMARY KEY (user_id, kind, id))`,
    'CREATE INDEX records_by_position ON records (user_id, position)',
    'CREATE INDEX records_by_key ON records (user_id, kind, lookup_key) WHERE lookup_key IS NOT NULL',
    `CREATE TABLE shares (
       share_id TEXT PRIMARY KEY, ${OWNER}, wishlist_id TEXT NOT NULL,
       UNIQUE (user_id, wishlist_id))`,
  ],
};

const migrationOf = (statements: readonly string[]): Migration => ({
  up: async db => {
    const run = async (executor: typeof db): Promise<void> => {
      for (const statement of statements) {
        await sql.raw(statement).execute(executor);
      }
    };
    // Kysely opens a transaction only for PostgreSQL.
    await (db.isTransaction ? run(db) : db.transaction().execute(run));
  },
});

/** Instances that start together take turns: the migrator holds a lock. */
export const migrateStore = async (db: Store): Promise<void> => {
  const migrations = Object.fromEntries(
    Object.entries(STEPS).map(([name, statements]) => [name, migrationOf(statements)]),
  );
  const provider = {getMigrations: async (): Promise<typeof migrations> => migrations};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    throw error;
  }
};
