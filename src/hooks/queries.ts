import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Change, Database} from '../database/connection';
import {appDatabase} from '../services/startup';

// By default each result waits for a timer, which can cost a frame.
notifyManager.setScheduler(queueMicrotask);

// react-query pauses while the device looks offline. Local reads must run then, and reads from
// the API must fail, so that the screen can say so.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', retry: false, refetchOnWindowFocus: false},
    mutations: {networkMode: 'always'},
  },
});

/** For queries on the device's database: they go stale only when it announces a change. */
export const LOCAL_QUERY = {staleTime: Infinity, gcTime: 60_000, structuralSharing: false} as const;

/** Keys start with what they read: 'catalogue' alone, 'user' data too, or the 'api'. */
export const refreshAfter = (change: Change): void => {
  void queryClient.invalidateQueries({
    predicate: ({queryKey: [scope]}) => scope === 'user' || scope === change,
  });
};

interface LocalOptions {
  enabled?: boolean;
  /** Keeps the last result on screen while the next key loads. */
  keepPrevious?: boolean;
}

type Read<Result> = (db: Database) => Promise<Result>;

const localQuery = <Result>(
  scope: Change,
  key: QueryKey,
  read: Read<Result>,
): typeof LOCAL_QUERY & {queryKey: QueryKey; queryFn: () => Promise<Result>} => ({
  ...LOCAL_QUERY,
  queryKey: [scope, ...key],
  queryFn: () => read(appDatabase()),
});

const localQueryHook = (scope: Change) =>
  function useLocalQuery<Result>(
    key: QueryKey,
    read: Read<Result>,
    {enabled = true, keepPrevious = false}: LocalOptions = {},
  ): UseQueryResult<Result> {
    return useQuery({
      ...localQuery(scope, key, read),
      enabled,
      placeholderData: keepPrevious ? keepPreviousData : undefined,
    });
  };

/** Reads the catalogue; runs again when it is replaced. */
export const useCatalogueQuery = localQueryHook('catalogue');

/** Reads user data; runs again after every write, and when the catalogue is replaced. */
export const useUserQuery = localQueryHook('user');

/** Starts the read that `useUserQuery` will want under this key. */
export const readUserDataAhead = <Result>(key: QueryKey, read: Read<Result>): void => {
  void queryClient.prefetchQuery(localQuery('user', key, read));
};
