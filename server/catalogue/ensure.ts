import {catalogueFileIn, dataFolder} from '../locations';

/** The catalogue file, built first if there is none. */
export const ensureCatalogue = async (): Promise<string> => catalogueFileIn(dataFolder());
