import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  countCards,
  findCards,
  suggestValues,
  termHints,
  type SearchHit,
  type ValueSuggestion,
} from '../database/search';
import type {SearchQuery} from '../domain/search/query';
import {parseTerms} from '../domain/search/terms';
import {findWaysOut, type WaysOut} from '../services/searchAdvice';
import {LOCAL_QUERY, queryClient} from './queries';
import {inTurn, useLiveRead} from './useLiveRead';

export type SuggestedField = Parameters<typeof suggestValues>[1];

/** The first page is what a keystroke waits for; later ones must outrun a fling. */
const FIRST_PAGE = 50;
const LATER_PAGE = 150;

const TYPING_PAUSE_MS = 450;

/** Only a search on the collection has to run again after a write. */
const keyOf = (kind: string, query: SearchQuery): QueryKey => {
  const readsCollection = [...(query.filters ?? []), ...parseTerms(query.text ?? '').filters].some(
    ({field}) => field === 'owned' || field === 'tag',
  );
  return [readsCollection ? 'user' : 'catalogue', 'search', kind, query];
};

/** The one write that every search must follow: its rows show prices, and may be chosen by them. */
export const repriceSearches = (): void => {
  void queryClient.invalidateQueries({queryKey: ['catalogue', 'search']});
};

export interface FoundCards {
  /** The search that these rows answer, which can be a keystroke behind the one asked for. */
  query: SearchQuery;
  count: number;
  rows: SearchHit[];
}

interface PagedCards {
  found: FoundCards | undefined;
  isBehind: boolean;
  error: Error | null;
  loadMore: () => void;
  retry: () => void;
}

export const useCardSearch = (query: SearchQuery): PagedCards => {
  const {data, isPlaceholderData, error, hasNextPage, fetchNextPage, refetch} = useInfiniteQuery({
    ...LOCAL_QUERY,
    queryKey: keyOf('cards', query),
    initialPageParam: 0,
    queryFn: async ({pageParam: offset, signal}): Promise<FoundCards> => ({
      query,
      ...(await findCards(await inTurn(signal), query, {
        offset,
        limit: offset === 0 ? FIRST_PAGE : LATER_PAGE,
      })),
    }),
    getNextPageParam: ({count, rows}, _, offset) =>
      rows.length > 0 && offset + rows.length < count ? offset + rows.length : undefined,
    placeholderData: keepPreviousData,
    // Long enough for deleting a letter to be instant, without keeping every keystroke's rows.
    gcTime: 10_000,
  });
  const found = useMemo(
    () => data?.pages[0] && {...data.pages[0], rows: data.pages.flatMap(page => page.rows)},
    [data],
  );
  // Past the last page a fetch still gives new data, and the list would ask again without end.
  const loadMore = useCallback(
    () => hasNextPage && fetchNextPage({cancelRefetch: false}),
    [hasNextPage, fetchNextPage],
  );
  return {found, isBehind: isPlaceholderData, error, loadMore, retry: refetch};
};

export const useCardCount = (query: SearchQuery): number | undefined =>
  useLiveRead(keyOf('count', query), db => countCards(db, query)).data;

/** What would turn a search without results into one with some. */
export const useWaysOut = (query: SearchQuery): UseQueryResult<WaysOut> =>
  useLiveRead(keyOf('waysOut', query), db => findWaysOut(db, query));

/** What is wrong with the typed terms. Half a term is always wrong, so it waits for a pause. */
export const useTermHints = (text: string): readonly string[] => {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const {data} = useLiveRead(['user', 'search', 'hints', settled], db => termHints(db, settled));
  return text === '' ? [] : (data ?? []);
};

export const useValueSuggestions = (
  field: SuggestedField,
  typed: string,
): UseQueryResult<ValueSuggestion[]> =>
  useLiveRead(['catalogue', 'search', field, typed], db => suggestValues(db, field, typed));
