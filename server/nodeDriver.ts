import Sqlite from 'better-sqlite3';
import {connect, type Database, type SqlDriver, type SqlValue} from '../src/database/connection';
import {
  CATALOGUE_PROBE,
  fileAttacher,
  OPENING_PRAGMAS,
  statementCache,
} from '../src/database/driverParts';
import {migrate} from '../src/database/migrations';

/**
 * better-sqlite3 binds every number as a float. op-sqlite binds those that fit 32 bits as
 * integers; doing exactly that here lets tests on Node see what a phone would.
 */
export const boundAsOnPhones = (value: SqlValue): SqlValue | bigint =>
  typeof value === 'number' && (value | 0) === value ? BigInt(value) : value;

const probe = async (file: string): Promise<void> => {
  const candidate = new Sqlite(file, {readonly: true, fileMustExist: true});
  try {
    candidate.prepare(CATALOGUE_PROBE).get();
  } finally {
    candidate.close();
  }
};

export const openNodeDriver = (userFile: string): SqlDriver => {
  const sqlite = new Sqlite(userFile);
  OPENING_PRAGMAS.forEach(pragma => sqlite.exec(pragma));
  const statements = statementCache(text => sqlite.prepare(text));

  const execute: SqlDriver['execute'] = async (text, params) => {
    const statement = statements.get(text);
    const values = params.map(boundAsOnPhones);
    if (statement.reader) {
      return statement.all(values);
    }
    statement.run(values);
    return [];
  };

  return {
    execute,
    attachCatalogue: fileAttacher(execute, probe),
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
