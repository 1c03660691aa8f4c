import {readOwnedCopies, type OwnedCopies} from '../database/collection/owned';
import {useUserQuery} from './queries';

const NOTHING: OwnedCopies = {byPrinting: {}, groups: []};

export const useOwnedCopies = (oracleId: string): OwnedCopies =>
  useUserQuery(['owned', oracleId], db => db.read(sql => readOwnedCopies(sql, oracleId))).data ??
  NOTHING;

/** The copies owned of each printing of a card, by printing id. */
export const useOwnedByPrinting = (oracleId: string): Record<string, number> =>
  useOwnedCopies(oracleId).byPrinting;
