import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {boundAsOnPhones} from '../../../server/nodeDriver';
import {device, onDevice} from './device';

/** op-sqlite gives a BLOB as an ArrayBuffer. */
const asOnPhones = row => {
  for (const [column, value] of Object.entries(row)) {
    if (Buffer.isBuffer(value)) {
      row[column] = new Uint8Array(value).buffer;
    }
  }
  return row;
};

/**
 * op-sqlite's `open`, after its cpp/OPSqlite.cpp and OPBridge.cpp, on real SQLite. The library's
 * own Node build will not do: it gives no rows for PRAGMA, WITH or RETURNING.
 */
export const open = ({name, location = '', readOnly = false}) => {
  const folder = path.resolve(onDevice('databases'), location);
  if (location !== ':memory:') {
    fs.mkdirSync(folder, {recursive: true});
  }
  const file = location === ':memory:' ? location : path.join(folder, name);
  const sqlite = new Sqlite(file, {readonly: readOnly});
  device.connections.add(sqlite);

  return {
    execute: async (query: string, params = []) => {
      if (/^(ATTACH|DETACH|PRAGMA cat.quick_check)/.test(query)) {
        await device.beforeStep(query);
      }
      try {
        const statement = sqlite.prepare(query);
        const values = params.map(boundAsOnPhones);
        return statement.reader
          ? {rows: statement.all(values).map(asOnPhones), rowsAffected: 0}
          : {rows: [], rowsAffected: statement.run(values).changes};
      } catch (error) {
        throw new Error(`[op-sqlite] sqlite query error: ${error.message}`);
      }
    },
    close: () => {
      sqlite.close();
      device.connections.delete(sqlite);
    },
  };
};
