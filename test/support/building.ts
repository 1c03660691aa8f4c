import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {refreshCatalogue, type RefreshOptions} from '../../server/catalogue/refresh';
import {catalogueFileIn} from '../../server/locations';

export const idOf = (n: number) => `${String(n).padStart(8, '0')}-0000-4000-8000-000000000000`;

/** A printing in the bulk format; each `n` is another card unless `oracle_id` says otherwise. */
export const bulkCard = (n: number, fields: object = {}) => ({
  object: 'card',
  id: idOf(n),
  oracle_id: idOf(1000 + n),
  name: `Card ${n}`,
  layout: 'normal',
  cmc: 1,
  color_identity: [],
  type_line: 'Artifact',
  set: 'one',
  set_name: 'First Set',
  set_type: 'core',
  collector_number: String(n),
  rarity: 'common',
  released_at: '2020-01-01',
  ...fields,
});

export const jsonLines = (records: unknown[]) =>
  records.map(record => `${JSON.stringify(record)}\n`).join('');

export const queryFile = (file: string, sql: string) => {
  const sqlite = new Sqlite(file, {readonly: true});
  try {
    return sqlite.prepare<[], Record<string, string | number | null>>(sql).all();
  } finally {
    sqlite.close();
  }
};

/** An empty card data folder and data folder, and the builder pointed at them. */
export const createWorkshop = () => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'card-companion-'));
  const folder = path.join(root, 'card-data');
  const dataDir = path.join(root, 'data');
  fs.mkdirSync(folder);
  const write = (name: string, contents: string | Buffer) => {
    const file = path.join(folder, name);
    fs.mkdirSync(path.dirname(file), {recursive: true});
    fs.writeFileSync(file, contents);
    return file;
  };
  /** Resolves to what the builder said. */
  const build = async (options: RefreshOptions = {}) => {
    const lines: string[] = [];
    const report = {step: () => {}, say: (line: string) => lines.push(line)};
    await refreshCatalogue({dataDir, folder, report, ...options});
    return lines.join('\n');
  };
  return {
    folder,
    dataDir,
    write,
    build,
    buildCards: (cards: unknown[], options?: RefreshOptions) => {
      write('cards.jsonl', jsonLines(cards));
      return build(options);
    },
    query: (sql: string) => queryFile(catalogueFileIn(dataDir), sql),
    remove: () => fs.rmSync(root, {recursive: true, force: true}),
  };
};

export type Workshop = ReturnType<typeof createWorkshop>;
