import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {openAppDatabase} from '../services/startup';
import {onWakeUp} from '../services/wakeUps';
import {refreshAfter} from './queries';

interface Startup {
  isReady: boolean;
  /** Of the first download of the cards; null when there is none. */
  percent: number | null;
  error: Error | null;
  retry: () => void;
}

/** Opens the database once. After a failure it tries again by itself on reconnect or return. */
export const useStartup = (): Startup => {
  const [percent, setPercent] = useState<number | null>(null);
  const {isSuccess, isFetching, error, refetch} = useQuery({
    queryKey: ['startup'],
    staleTime: Infinity,
    queryFn: async () => {
      setPercent(null);
      const db = await openAppDatabase(fraction => setPercent(Math.floor(fraction * 100)));
      db.subscribe(refreshAfter);
      return true;
    },
  });
  const failure = isFetching ? null : error;
  useEffect(() => (failure ? onWakeUp(refetch) : undefined), [failure, refetch]);
  return {isReady: isSuccess, percent, error: failure, retry: refetch};
};
