import {builtDataDir, hasRealData} from './catalogues';

/** Global set-up: builds the catalogues once, before parallel workers ask for them. */
export default async () => {
  builtDataDir('sample');
  if (hasRealData) {
    builtDataDir('real');
  }
};
