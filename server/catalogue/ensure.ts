import fs from 'node:fs';
import {catalogueFileIn, dataFolder} from '../locations';

/** The catalogue file, built first if there is none. */
export const ensureCatalogue = async (): Promise<string> => {
  const file = catalogueFileIn(dataFolder());
  if (!fs.existsSync(file)) {
    await (await import('./build')).buildCatalogue({});
  }
  return file;
};
