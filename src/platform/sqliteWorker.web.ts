import loadSqlite, {type Database, type Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {SqlValue} from '../database/connection';

let sqlite: Sqlite3Static;
let db: Database;

const methods = {
  open: async (): Promise<void> => {
    sqlite = await loadSqlite();
    db = new (await sqlite.installOpfsSAHPoolVfs({})).OpfsSAHPoolDb('/user.sqlite');
    db.exec("ATTACH ':memory:' AS cat");
  },
  execute: (statement: string, params: SqlValue[]): unknown[] =>
    db.selectObjects(statement, params.length > 0 ? params : undefined),
  attachCatalogue: async (url: string): Promise<void> => {
    const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
    const {capi, wasm} = sqlite;
    db.checkRc(
      capi.sqlite3_deserialize(
        db,
        'cat',
        wasm.allocFromTypedArray(bytes),
        bytes.length,
        bytes.length,
        capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY,
      ),
    );
  },
};

self.onmessage = async ({data}: MessageEvent<{method: keyof typeof methods; args: never[]}>) => {
  try {
    self.postMessage({result: await Reflect.apply(methods[data.method], null, data.args)});
  } catch (error) {
    self.postMessage({error: error instanceof Error ? error.message : String(error)});
  }
};
