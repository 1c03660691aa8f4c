import {open, type DB} from '@op-engineering/op-sqlite';
import type {SqlDriver} from '../database/connection';
import {CATALOGUE_PROBE, fileAttacher, OPENING_PRAGMAS} from '../database/driverParts';

/** Android's backup rules name this file. */
const USER_FILE = 'user.sqlite';

const probe = async (file: string): Promise<void> => {
  const slash = file.lastIndexOf('/');
  const candidate = open({
    location: file.slice(0, slash),
    name: file.slice(slash + 1),
    readOnly: true,
  });
  try {
    await candidate.execute(CATALOGUE_PROBE);
  } finally {
    candidate.close();
  }
};

// No statement is kept: op-sqlite's prepared ones give host objects, which cross into C++ at each
// property read, while `execute` prepares off the JavaScript thread and gives plain rows.
const driverOver = async (sqlite: DB): Promise<SqlDriver> => {
  const execute: SqlDriver['execute'] = async (statement, params) =>
    (await sqlite.execute(statement, [...params])).rows;
  try {
    for (const pragma of OPENING_PRAGMAS) {
      await execute(pragma, []);
    }
  } catch (error) {
    sqlite.close();
    throw error;
  }
  return {
    execute,
    attachCatalogue: fileAttacher(execute, probe),
    close: async () => sqlite.close(),
  };
};

/** The user's own tables. */
export const openDriver = async (): Promise<SqlDriver> => driverOver(open({name: USER_FILE}));

/** An empty database on a thread of its own, for work that searches must not wait behind. */
export const openScratchDriver = async (): Promise<SqlDriver> =>
  driverOver(open({name: 'scratch', location: ':memory:'}));
