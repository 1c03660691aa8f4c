import loadSqlite, {type Database, type Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {SqlValue} from '../database/connection';
import {
  CATALOGUE_CACHE_PRAGMA,
  CATALOGUE_PROBE,
  OPENING_PRAGMAS,
  statementCache,
} from '../database/driverParts';
import {messageOf} from '../domain/errors';

export type Request =
  | {kind: 'open'; storage: 'lasting' | 'scratch'}
  | {kind: 'execute'; statement: string; params: readonly SqlValue[]}
  | {kind: 'attach'; bytes: ArrayBuffer};

export type Reply = {rows: unknown[]} | {error: string};

const FILES_BUSY_FOR_MS = 15_000;
const FILES_RETRY_MS = 100;

let sqlite: Sqlite3Static;
let db: Database;

const statements = statementCache(
  text => db.prepare(text),
  statement => statement.finalize(),
);

/** After a reload, the last page's worker can hold the files for a moment longer. */
const openUserFile = async (): Promise<Database> => {
  // By default a failed start deletes the pool, and the user's data with it.
  const options = {preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true, verbosity: 0};
  const deadline = performance.now() + FILES_BUSY_FOR_MS;
  for (;;) {
    try {
      const pool = await sqlite.installOpfsSAHPoolVfs(options);
      return new pool.OpfsSAHPoolDb('/user.sqlite');
    } catch (error) {
      const isBusy = /NoModificationAllowed|InvalidState/.test((error as Error).name);
      if (!isBusy || performance.now() > deadline) {
        throw new Error(
          `This browser would not open the app's storage. A private window may not allow it. (${messageOf(error)})`,
        );
      }
      await new Promise(resolve => setTimeout(resolve, FILES_RETRY_MS));
    }
  }
};

const open = async (storage: 'lasting' | 'scratch'): Promise<void> => {
  sqlite = await loadSqlite();
  db = storage === 'lasting' ? await openUserFile() : new sqlite.oo1.DB(':memory:');
  // A browser has no shared memory for WAL, which SQLite does without on a file it has to itself.
  db.exec('PRAGMA main.locking_mode = EXCLUSIVE');
  OPENING_PRAGMAS.forEach(pragma => db.exec(pragma));
  db.exec("ATTACH ':memory:' AS cat");
};

const execute = (text: string, params: readonly SqlValue[]): unknown[] => {
  const statement = statements.get(text);
  const rows: unknown[] = [];
  try {
    if (params.length > 0) {
      statement.bind(params);
    }
    while (statement.step()) {
      rows.push(statement.get({}));
    }
    return rows;
  } finally {
    // The statement's own `reset` would throw again after a failed step.
    sqlite.capi.sqlite3_reset(statement);
    statement.clearBindings();
  }
};

/** The catalogue is read from memory: first searches on a stored file take seconds. */
const attach = (bytes: ArrayBuffer): void => {
  const {capi, wasm, oo1} = sqlite;
  const size = bytes.byteLength;
  const memory = wasm.allocFromTypedArray(new Uint8Array(bytes));
  const load = (target: Database, schema: string, flags: number): void => {
    const readOnly = flags | capi.SQLITE_DESERIALIZE_READONLY;
    target.checkRc(capi.sqlite3_deserialize(target, schema, memory, size, size, readOnly));
  };

  const candidate = new oo1.DB(':memory:');
  try {
    load(candidate, 'main', 0);
    candidate.exec(CATALOGUE_PROBE);
    candidate.close();
  } catch (error) {
    candidate.close();
    wasm.dealloc(memory);
    throw error;
  }

  statements.clear();
  db.exec("DETACH cat; ATTACH ':memory:' AS cat");
  load(db, 'cat', capi.SQLITE_DESERIALIZE_FREEONCLOSE);
  db.exec(CATALOGUE_CACHE_PRAGMA);
};

const answer = async (request: Request): Promise<Reply> => {
  try {
    if (request.kind === 'execute') {
      return {rows: execute(request.statement, request.params)};
    }
    await (request.kind === 'open' ? open(request.storage) : attach(request.bytes));
    return {rows: []};
  } catch (error) {
    return {error: messageOf(error)};
  }
};

let queue = Promise.resolve();

self.onmessage = ({data}: MessageEvent<Request>) => {
  queue = queue.then(async () => self.postMessage(await answer(data)));
};
