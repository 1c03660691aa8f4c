import {connect, type Database} from '../database/connection';
import {migrate} from '../database/migrations';
import {apiAddress} from '../platform/apiAddress';
import {openDriver} from '../platform/sqlite';

let opened: Database | null = null;

/** Opens the user's tables and the catalogue. It may be called again after a failure. */
export const openAppDatabase = async (): Promise<Database> => {
  const db = connect(await openDriver());
  await migrate(db);
  await db.attachCatalogue(`${apiAddress()}/catalogue/download`);
  return (opened = db);
};

/** The app's database. Screens mount only once it is open. */
export const appDatabase = (): Database => {
  if (!opened) {
    throw new Error('The database is not open yet.');
  }
  return opened;
};
