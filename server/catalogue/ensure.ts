import fs from 'node:fs';
import {CATALOGUE_SCHEMA} from '../../src/database/catalogue/schema';
import {catalogueFileIn, dataFolder, liveDataFileIn} from '../locations';
import {factsIfAny} from './facts';

/** The catalogue file, built first if there is none that this version can read. */
export const ensureCatalogue = async (dataDir: string = dataFolder()): Promise<string> => {
  const file = catalogueFileIn(dataDir);
  if (factsIfAny(file)?.schema !== CATALOGUE_SCHEMA || !fs.existsSync(liveDataFileIn(dataDir))) {
    await (await import('./refresh')).refreshCatalogue({dataDir});
  }
  return file;
};
