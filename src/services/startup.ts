import {connect, type Database} from '../database/connection';
import {migrate} from '../database/migrations';
import {openDriver} from '../platform/sqlite';
import type {OnProgress} from './catalogue/install';
import {openCatalogue} from './catalogue/opening';

let opened: Database | null = null;

/** Opens the user's tables and the catalogue. A failure leaves nothing open, so it can be retried. */
export const openAppDatabase = async (onProgress: OnProgress): Promise<Database> => {
  if (opened) {
    return opened;
  }
  const db = connect(await openDriver());
  // Side by side, so that a browser downloads its cards while SQLite loads.
  const steps = await Promise.allSettled([migrate(db), openCatalogue(db, onProgress)]);
  const failure = steps.find(step => step.status === 'rejected');
  if (failure) {
    await db.close();
    throw failure.reason;
  }
  return (opened = db);
};

/** The app's database. Screens mount only once it is open. */
export const appDatabase = (): Database => {
  if (!opened) {
    throw new Error('The database is not open yet.');
  }
  return opened;
};
