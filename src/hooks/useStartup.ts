import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {openAppDatabase} from '../services/startup';
import {refreshAfter} from './queries';

/** Opens the database once. After a failure, `refetch` tries again. */
export const useStartup = (): UseQueryResult<boolean> =>
  useQuery({
    queryKey: ['startup'],
    staleTime: Infinity,
    queryFn: async () => {
      (await openAppDatabase()).subscribe(refreshAfter);
      return true;
    },
  });
