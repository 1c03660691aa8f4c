import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {readSetPage, readSets, SET_PAGE_SIZE, type SetPrinting} from '../database/catalogue/sets';
import type {CardSet} from '../domain/sets';
import {appDatabase} from '../services/startup';
import {LOCAL_QUERY, useCatalogueQuery} from './queries';

export const useSets = (): UseQueryResult<CardSet[]> => useCatalogueQuery(['sets'], readSets);

const joinPages = ({pages}: {pages: SetPrinting[][]}): SetPrinting[] => pages.flat();

export const useSetPrintings = (code: string): UseInfiniteQueryResult<SetPrinting[]> =>
  useInfiniteQuery({
    ...LOCAL_QUERY,
    // 'user', because prices from the API are kept with the user's data.
    queryKey: ['user', 'setPrintings', code],
    queryFn: ({pageParam}) => readSetPage(appDatabase(), code, pageParam),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.length === SET_PAGE_SIZE ? pages.length : null),
    select: joinPages,
  });
