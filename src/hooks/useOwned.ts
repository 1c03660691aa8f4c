import {readOwnedCopies, readOwnedOracles, type OwnedCopies} from '../database/collection/owned';
import {useUserQuery} from './queries';

const NOTHING: OwnedCopies = {byPrinting: {}, groups: []};

/** Every row of a list shares this one read, so only the rows of owned cards ask for more. */
export const useIsOwned = (oracleId: string): boolean =>
  useUserQuery(['ownedOracles'], db => db.read(readOwnedOracles)).data?.has(oracleId) ?? false;

export const useOwnedCopies = (oracleId: string, enabled: boolean = true): OwnedCopies =>
  useUserQuery(['owned', oracleId], db => db.read(sql => readOwnedCopies(sql, oracleId)), {enabled})
    .data ?? NOTHING;

/** The copies owned of each printing of a card, by printing id. */
export const useOwnedByPrinting = (oracleId: string): Record<string, number> =>
  useOwnedCopies(oracleId).byPrinting;
