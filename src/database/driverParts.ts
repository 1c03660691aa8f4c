import type {SqlDriver} from './connection';

/** Run on every new connection. Each names `main`, so that none reaches the catalogue. */
export const OPENING_PRAGMAS: readonly string[] = [
  'PRAGMA main.journal_mode = WAL',
  // An edit that the screen has shown as saved survives a flat battery.
  'PRAGMA main.synchronous = FULL',
  'PRAGMA main.cache_size = -16000',
  // Android gives SQLite no folder for temporary files, so a large sort would fail there.
  'PRAGMA temp_store = MEMORY',
];

/** In KiB: room for the indexes and card rows that every search walks. */
export const CATALOGUE_CACHE_PRAGMA = 'PRAGMA cat.cache_size = -32000';

/** Spares a search a read call for each page it meets first. A catalogue file never changes in place. */
const CATALOGUE_MAP_PRAGMA = 'PRAGMA cat.mmap_size = 134217728';

/** Fails on a file that is empty, cut short or no catalogue at all. */
export const CATALOGUE_PROBE = 'SELECT version FROM meta';

/**
 * `attachCatalogue` for a driver that works on files. `probe` must run `CATALOGUE_PROBE` on a
 * read-only connection of its own: ATTACH would create a missing file and call that success.
 */
export const fileAttacher = (
  execute: SqlDriver['execute'],
  probe: (file: string) => Promise<void>,
): SqlDriver['attachCatalogue'] => {
  let current: string | null = null;

  const attach = async (file: string): Promise<void> => {
    await execute('ATTACH ? AS cat', [file]);
    current = file;
    await execute(CATALOGUE_CACHE_PRAGMA, []);
    await execute(CATALOGUE_MAP_PRAGMA, []);
  };

  return async file => {
    await probe(file);
    const previous = current;
    if (previous) {
      await execute('DETACH cat', []);
      current = null;
    }
    try {
      await attach(file);
    } catch (error) {
      if (previous && !current) {
        await attach(previous);
      }
      throw error;
    }
  };
};

const STATEMENTS_KEPT = 200;

export interface StatementCache<Statement> {
  get(text: string): Statement;
  clear(): void;
}

/** Keeps the most recently used prepared statements. */
export const statementCache = <Statement>(
  prepare: (text: string) => Statement,
  finalize: (statement: Statement) => unknown = () => undefined,
): StatementCache<Statement> => {
  const statements = new Map<string, Statement>();
  return {
    get: text => {
      const statement = statements.get(text) ?? prepare(text);
      statements.delete(text);
      statements.set(text, statement);
      if (statements.size > STATEMENTS_KEPT) {
        const [oldText, oldStatement] = statements.entries().next().value!;
        statements.delete(oldText);
        finalize(oldStatement);
      }
      return statement;
    },
    clear: () => {
      statements.forEach(statement => finalize(statement));
      statements.clear();
    },
  };
};
