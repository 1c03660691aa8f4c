import {connect, type Database} from '../database/connection';
import {migrate} from '../database/migrations';
import {openDriver} from '../platform/sqlite';
import type {OnProgress} from './catalogue/install';
import {openCatalogue} from './catalogue/opening';

let opened: Database | null = null;
let opening: Promise<Database> | null = null;
let onProgress: OnProgress | undefined;

const open = async (): Promise<Database> => {
  const db = connect(await openDriver());
  try {
    // The catalogue first, so that a browser downloads or reads its cards while SQLite loads.
    await openCatalogue(db, fraction => onProgress?.(fraction));
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return (opened = db);
};

/**
 * Opens the user's tables and the catalogue, or joins the opening that is under way. A failure
 * leaves nothing open, so it can be retried.
 */
export const openAppDatabase = (listener?: OnProgress): Promise<Database> => {
  onProgress = listener;
  return (opening ??= open().catch((error: unknown) => {
    opening = null;
    throw error;
  }));
};

/** The app's database. Screens mount only once it is open. */
export const appDatabase = (): Database => {
  if (!opened) {
    throw new Error('The database is not open yet.');
  }
  return opened;
};
