import {useQuery, type QueryKey, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {onWakeUp} from '../services/wakeUps';

const FRESH_MS = 60 * 60 * 1000;

/** Reads from the API. After a failure it tries again by itself on reconnect and foreground. */
export const useApiQuery = <Result>(
  key: QueryKey,
  read: () => Promise<Result>,
): UseQueryResult<Result> => {
  const query = useQuery({queryKey: ['api', ...key], queryFn: read, staleTime: FRESH_MS});
  const {isError, refetch} = query;
  useEffect(() => (isError ? onWakeUp(refetch) : undefined), [isError, refetch]);
  return query;
};
