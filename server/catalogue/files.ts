import {promisify} from 'node:util';
import zlib from 'node:zlib';
import Sqlite from 'better-sqlite3';
import {
  CATALOGUE_INDEXES,
  CATALOGUE_SCHEMA,
  CATALOGUE_TABLES,
} from '../../src/database/catalogue/schema';
import type {BuildRecord, BuiltFacts} from './facts';
import type {CardData} from './cardData';
import {buildSearchIndex} from './searchIndex';
import {fillTables} from './tables';

/** In one piece, so that zlib's thread finishes it even while the main thread is busy. */
export const packed = (bytes: Buffer): Promise<Buffer> =>
  promisify(zlib.gzip)(bytes, {chunkSize: Math.max(bytes.length, zlib.constants.Z_MIN_CHUNK)});

// A draft that fails is thrown away, so it needs no journal.
const writeDraft = (file: string, write: (sqlite: Sqlite.Database) => void): void => {
  const sqlite = new Sqlite(file);
  try {
    sqlite.exec('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF');
    write(sqlite);
  } finally {
    sqlite.close();
  }
};

export const writeCatalogue = (
  file: string,
  {pool, sets, rules, pricesAsOf}: CardData,
  {sample, now, previous}: {sample: boolean; now: Date; previous: BuiltFacts | undefined},
): void =>
  writeDraft(file, sqlite => {
    sqlite.exec(CATALOGUE_TABLES);
    const today = now.toISOString().slice(0, 10);
    const version = sqlite.transaction(fillTables)(sqlite, {
      pool,
      sets,
      rules: rules.sections,
      today,
    });
    sqlite
      .prepare(
        `INSERT INTO meta (version, schema, updated_at, sample, prices_as_of, rules_date,
                           card_count, printing_count) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      )
      .run(
        version,
        CATALOGUE_SCHEMA,
        previous?.version === version ? previous.updatedAt : now.toISOString(),
        Number(sample),
        pricesAsOf,
        rules.date,
        pool.cards.size,
        pool.printingCount,
      );
    sqlite.exec(CATALOGUE_INDEXES);
    buildSearchIndex(sqlite);
    sqlite.exec('ANALYZE; VACUUM');
  });

const LIVE_DATA_TABLES = `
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

export const writeLiveData = (
  file: string,
  {pool, rulings, pricesAsOf}: CardData,
  record: BuildRecord,
): void =>
  writeDraft(file, sqlite => {
    sqlite.exec(`BEGIN; ${LIVE_DATA_TABLES}`);
    sqlite
      .prepare('INSERT INTO meta VALUES (?, ?, ?, ?)')
      .run(pricesAsOf, record.fingerprint, record.catalogueSha256, record.nextRelease);
    const addPrinting = sqlite.prepare('INSERT INTO printings VALUES (?, ?, ?, ?, ?, ?)');
    for (const {oracleId, printings} of pool.cards.values()) {
      for (const {id, priceCents, foilPriceCents, frontImage, backImage} of printings) {
        addPrinting.run(id, oracleId, priceCents, foilPriceCents, frontImage, backImage);
      }
    }
    const addRuling = sqlite.prepare('INSERT INTO rulings VALUES (?, ?, ?)');
    for (const ruling of rulings) {
      addRuling.run(ruling.oracle_id, ruling.published_at, ruling.comment);
    }
    sqlite.exec(`
      CREATE UNIQUE INDEX printings_by_id ON printings (id);
      CREATE INDEX rulings_by_card ON rulings (oracle_id, published_at);
      COMMIT`);
  });
