import {createHash} from 'node:crypto';
import fs from 'node:fs';
import Sqlite from 'better-sqlite3';
import type {CatalogueVersion} from '../../src/domain/cardApi';

export interface BuiltFacts {
  version: string;
  schema: number;
  updatedAt: string;
  sample: boolean;
  cardCount: number;
  printingCount: number;
}

const firstRow = <Row>(file: string, query: string): Row => {
  const sqlite = new Sqlite(file, {readonly: true, fileMustExist: true});
  try {
    return sqlite.prepare<[], Row>(query).get()!;
  } finally {
    sqlite.close();
  }
};

const unlessUnreadable = <T>(read: () => T): T | undefined => {
  try {
    return read();
  } catch {
    return undefined;
  }
};

/** What a catalogue file says about itself. */
export const factsOf = (file: string): BuiltFacts => {
  const row = firstRow<BuiltFacts>(
    file,
    `SELECT version, schema, updated_at AS updatedAt, sample, card_count AS cardCount,
            printing_count AS printingCount FROM meta`,
  );
  return {...row, sample: Boolean(row.sample)};
};

/** Undefined when the file is missing or is no catalogue. */
export const factsIfAny = (file: string): BuiltFacts | undefined =>
  unlessUnreadable(() => factsOf(file));

/** How a live data file and the catalogue beside it were made. */
export interface BuildRecord {
  /** Of the builder's code and its input files. */
  fingerprint: string;
  catalogueSha256: string;
  /** The day on which a set comes out and so changes some card's default printing. */
  nextRelease: string | null;
}

export const buildRecordIfAny = (liveDataFile: string): BuildRecord | undefined =>
  unlessUnreadable(() =>
    firstRow<BuildRecord>(
      liveDataFile,
      'SELECT fingerprint, catalogue_sha256 AS catalogueSha256, next_release AS nextRelease FROM meta',
    ),
  );

export const sha256Of = (bytes: Buffer): string => createHash('sha256').update(bytes).digest('hex');

/** What an app needs to know before it takes a catalogue file. */
export const versionOf = (file: string): CatalogueVersion => {
  const bytes = fs.readFileSync(file);
  const {version, updatedAt, schema, sample} = factsOf(file);
  return {version, updatedAt, schema, sample, bytes: bytes.length, sha256: sha256Of(bytes)};
};
