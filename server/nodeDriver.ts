import Sqlite from 'better-sqlite3';
import {connect, type Database, type SqlDriver} from '../src/database/connection';
import {migrate} from '../src/database/migrations';

const STATEMENT_CACHE_SIZE = 200;

export const openNodeDriver = (userFile: string): SqlDriver => {
  const sqlite = new Sqlite(userFile);
  const statements = new Map<string, Sqlite.Statement>();
  let catalogueFile: string | null = null;

  const prepared = (text: string): Sqlite.Statement => {
    if (statements.size >= STATEMENT_CACHE_SIZE) {
      statements.clear();
    }
    const statement = statements.get(text) ?? sqlite.prepare(text);
    statements.set(text, statement);
    return statement;
  };

  return {
    execute: async (text, params) => {
      const statement = prepared(text);
      // better-sqlite3 binds every number as a float; the other drivers bind whole ones as integers.
      const values = params.map(value => (Number.isSafeInteger(value) ? BigInt(value!) : value));
      if (statement.reader) {
        return statement.all(values);
      }
      statement.run(values);
      return [];
    },
    attachCatalogue: async file => {
      const probe = new Sqlite(file, {readonly: true, fileMustExist: true});
      try {
        probe.pragma('schema_version');
      } finally {
        probe.close();
      }
      statements.clear();
      if (catalogueFile) {
        sqlite.exec('DETACH cat');
      }
      sqlite.prepare('ATTACH ? AS cat').run(file);
      catalogueFile = file;
    },
    close: async () => {
      sqlite.close();
    },
  };
};

/** The app's own database code on Node: for the command line, the API, tests and benchmarks. */
export const openNodeDatabase = async (
  catalogueFile: string,
  {userFile = ':memory:', clock}: {userFile?: string; clock?: () => number} = {},
): Promise<Database> => {
  const db = connect(openNodeDriver(userFile), clock);
  await migrate(db);
  await db.attachCatalogue(catalogueFile);
  return db;
};
