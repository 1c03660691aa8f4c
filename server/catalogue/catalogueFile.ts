import Sqlite from 'better-sqlite3';
import {
  CATALOGUE_INDEXES,
  CATALOGUE_SCHEMA,
  CATALOGUE_TABLES,
} from '../../src/database/catalogue/schema';
import type {BulkSet} from './bulkFormat';
import type {CardData} from './cardData';
import type {BuiltFacts} from './facts';
import type {Rules, RuleSection} from './rulesText';
import {buildSearchIndex} from './searchIndex';
import {fillTables} from './tables';

/**
 * A draft that fails is thrown away, so it is written without waiting for the disk. Its rows are
 * mostly appended, which needs little cache.
 */
export const openDraft = (file: string): Sqlite.Database =>
  new Sqlite(file).exec(
    'PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF; PRAGMA cache_size = -4000',
  );

export const writeTables = (
  sqlite: Sqlite.Database,
  {pool, sets, rules, pricesAsOf}: CardData,
  {sample, now, previous}: {sample: boolean; now: Date; previous: BuiltFacts | undefined},
): void => {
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
};

/** Adds the indexes and saves a compact copy. A VACUUM in place would hold the whole file in memory. */
export const finishCatalogue = (sqlite: Sqlite.Database, file: string): void => {
  sqlite.exec(CATALOGUE_INDEXES);
  buildSearchIndex(sqlite);
  sqlite.exec('ANALYZE');
  sqlite.prepare('VACUUM INTO ?').run(file);
};

/** The sets and rules of a built catalogue, as their files would give them. */
export const readSetsAndRules = (file: string): {sets: BulkSet[]; rules: Rules} => {
  const sqlite = new Sqlite(file, {readonly: true});
  const all = <Row>(query: string): Row[] => sqlite.prepare<[], Row>(query).all();
  try {
    return {
      sets: all<BulkSet>(
        `SELECT code, name, set_type, released_at, icon || '.svg' AS icon_svg_uri,
                parent_code AS parent_set_code, arena_code, mtgo_code FROM sets`,
      ),
      rules: {
        date: all<{date: string | null}>('SELECT rules_date AS date FROM meta')[0]!.date,
        sections: all<RuleSection>(
          'SELECT number, parent, title, body FROM rules ORDER BY rule_key',
        ),
      },
    };
  } finally {
    sqlite.close();
  }
};
