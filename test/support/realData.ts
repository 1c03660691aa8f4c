import {hasRealData} from './catalogues';

/** A Jest suite that needs the real card data, and is reported as skipped without it. */
export const describeWithRealData = hasRealData ? describe : describe.skip;
