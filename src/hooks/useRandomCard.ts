import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {drawRandomCard} from '../database/catalogue/randomCard';
import {uniformBelow} from '../domain/chance';
import {secureUint32} from '../platform/entropy';
import {appDatabase} from '../services/startup';

/** A random card's id. `refetch` draws again, and so does each visit. */
export const useRandomCard = (): UseQueryResult<string> =>
  useQuery({
    queryKey: ['randomCard'],
    queryFn: () =>
      appDatabase().read(sql => drawRandomCard(sql, bound => uniformBelow(bound, secureUint32))),
    staleTime: Infinity,
    gcTime: 0,
  });
