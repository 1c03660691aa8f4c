import {Refusal} from '../../domain/errors';
import type {Database} from '../connection';
import records from './001_records';
import collection from './002_collection';
import sync from './003_sync';

/** Append only: a released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [records, collection, sync];

/** Brings the user's file up to date, all or nothing. SQLite's `user_version` counts the steps. */
export const migrate = (db: Database): Promise<void> =>
  db.transaction(async tx => {
    const applied = (await tx.first<{user_version: number}>('PRAGMA user_version'))!.user_version;
    if (applied > MIGRATIONS.length) {
      throw new Refusal('Your data was saved by a newer version of the app. Update to open it.');
    }
    if (applied < MIGRATIONS.length) {
      for (const statement of MIGRATIONS.slice(applied).flat()) {
        await tx.run(statement);
      }
      await tx.run(`PRAGMA user_version = ${MIGRATIONS.length}`);
    }
  });
