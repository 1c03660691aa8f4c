import fs from 'node:fs';
import Sqlite from 'better-sqlite3';
import {catalogueOf, type Cards} from './catalogues';

/** Writes a copy of a catalogue with other values in its `meta` row, all at once. */
export const writeEdition = (
  file: string,
  meta: {version: string; [column: string]: string | number},
  cards: Cards = 'sample',
) => {
  const draft = `${file}.edition`;
  fs.copyFileSync(catalogueOf(cards), draft);
  const sqlite = new Sqlite(draft);
  const columns = Object.keys(meta).map(column => `${column} = @${column}`);
  sqlite.prepare(`UPDATE meta SET ${columns.join(', ')}`).run(meta);
  sqlite.close();
  fs.renameSync(draft, file);
  return file;
};
