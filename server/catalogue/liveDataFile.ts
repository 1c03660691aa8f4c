import type Sqlite from 'better-sqlite3';
import type {BulkCard, BulkRuling} from './bulkFormat';
import {imagesOf, pricesOf} from './cardPool';
import type {BuildRecord} from './facts';

const TABLES = `
  CREATE TABLE meta (
    prices_as_of TEXT NOT NULL,
    fingerprint TEXT NOT NULL,
    catalogue_sha256 TEXT NOT NULL,
    next_release TEXT
  );
  CREATE TABLE printings (
    id TEXT NOT NULL,
    oracle_id TEXT NOT NULL,
    price_cents INTEGER,
    foil_price_cents INTEGER,
    front_image TEXT,
    back_image TEXT
  );
  CREATE TABLE rulings (oracle_id TEXT NOT NULL, published_at TEXT NOT NULL, comment TEXT NOT NULL);
`;

export interface LiveDataWriter {
  addPrinting(card: BulkCard): void;
  addRuling(ruling: BulkRuling): void;
  finish(pricesAsOf: string, record: BuildRecord): void;
}

/** Takes rows as they are read, so that none of them waits in memory. */
export const startLiveData = (
  sqlite: Sqlite.Database,
  /** An earlier live data file whose rulings are kept. */
  rulingsFrom: string | undefined,
): LiveDataWriter => {
  sqlite.exec(TABLES);
  if (rulingsFrom) {
    sqlite.prepare('ATTACH ? AS earlier').run(rulingsFrom);
    sqlite.exec('INSERT INTO rulings SELECT * FROM earlier.rulings; DETACH earlier');
  }
  sqlite.exec('BEGIN');
  const printing = sqlite.prepare('INSERT INTO printings VALUES (?, ?, ?, ?, ?, ?)');
  const ruling = sqlite.prepare('INSERT INTO rulings VALUES (?, ?, ?)');
  return {
    addPrinting: card => printing.run(card.id, card.oracle_id, pricesOf(card), imagesOf(card)),
    addRuling: row => ruling.run(row.oracle_id, row.published_at, row.comment),
    finish: (pricesAsOf, {fingerprint, catalogueSha256, nextRelease}) => {
      sqlite
        .prepare('INSERT INTO meta VALUES (?, ?, ?, ?)')
        .run(pricesAsOf, fingerprint, catalogueSha256, nextRelease);
      sqlite.exec(`
        CREATE UNIQUE INDEX printings_by_id ON printings (id);
        CREATE INDEX rulings_by_card ON rulings (oracle_id, published_at);
        COMMIT`);
    },
  };
};
