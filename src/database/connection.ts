export type SqlValue = string | number | null;

/** What each SQLite library is adapted to. The user's tables are `main`; the catalogue is `cat`. */
export interface SqlDriver {
  /** Runs one statement and gives its rows. */
  execute(statement: string, params: readonly SqlValue[]): Promise<unknown[]>;
  /** Attaches the file as `cat`, in place of the current one, which stays if this fails. */
  attachCatalogue(file: string): Promise<void>;
  close(): Promise<void>;
}

export interface Sql {
  all<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
  first<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row | null>;
  run(statement: string, params?: readonly SqlValue[]): Promise<void>;
}

export interface Transaction extends Sql {
  /** The device's clock when the transaction began, in milliseconds. */
  readonly now: number;
}

export type Change = 'user' | 'catalogue';

/**
 * One connection, used by one caller at a time. Inside `read`, `write` or `transaction`, use the
 * handle that you are given: the database itself would wait for you to finish.
 */
export interface Database extends Sql {
  /** Several statements that see the same data and the same catalogue. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** All or nothing, and then subscribers hear that user data changed. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** All or nothing, for bookkeeping that no screen shows. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Tells subscribers of a `transaction` that turned out to change what screens show. */
  announceWrite(): void;
  attachCatalogue(file: string): Promise<void>;
  subscribe(listener: (change: Change) => void): () => void;
  close(): Promise<void>;
}

const sqlOver = (execute: SqlDriver['execute']): Sql => ({
  all: async <Row>(statement: string, params: readonly SqlValue[] = []) =>
    (await execute(statement, params)) as Row[],
  first: async <Row>(statement: string, params: readonly SqlValue[] = []) =>
    ((await execute(statement, params))[0] ?? null) as Row | null,
  run: async (statement, params = []) => {
    await execute(statement, params);
  },
});

export const connect = (driver: SqlDriver, clock: () => number = Date.now): Database => {
  const direct = sqlOver((statement, params) => driver.execute(statement, params));
  const listeners = new Set<(change: Change) => void>();
  let queue: Promise<unknown> = Promise.resolve();

  const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  };

  const announce = (change: Change): void => listeners.forEach(listener => listener(change));

  const transaction: Database['transaction'] = work =>
    inTurn(async () => {
      await direct.run('BEGIN');
      try {
        const result = await work({...direct, now: Math.floor(clock())});
        await direct.run('COMMIT');
        return result;
      } catch (error) {
        // After a full disk or an I/O error SQLite has rolled back already, and ROLLBACK fails.
        await direct.run('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });

  return {
    ...sqlOver((statement, params) => inTurn(() => driver.execute(statement, params))),
    read: work => inTurn(() => work(direct)),
    transaction,
    write: async work => {
      const result = await transaction(work);
      announce('user');
      return result;
    },
    announceWrite: () => announce('user'),
    attachCatalogue: async file => {
      await inTurn(() => driver.attachCatalogue(file));
      announce('catalogue');
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => inTurn(() => driver.close()),
  };
};
