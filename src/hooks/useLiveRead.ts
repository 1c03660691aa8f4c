import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Database} from '../database/connection';
import {appDatabase} from '../services/startup';
import {LOCAL_QUERY} from './queries';

/**
 * The database, once it is free. react-query aborts a read that a later keystroke has replaced,
 * so such reads leave the queue here without running.
 */
export const inTurn = async (signal: AbortSignal): Promise<Database> => {
  const db = appDatabase();
  await db.read(async () => undefined);
  if (signal.aborted) {
    throw new Error('A newer search replaced this one.');
  }
  return db;
};

/** A read that follows typing: the last answer stays until the next, and only the newest runs. */
export const useLiveRead = <Result>(
  queryKey: QueryKey,
  read: (db: Database) => Promise<Result>,
): UseQueryResult<Result> =>
  useQuery({
    ...LOCAL_QUERY,
    queryKey,
    queryFn: async ({signal}) => read(await inTurn(signal)),
    placeholderData: keepPreviousData,
  });
