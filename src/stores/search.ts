import {create} from 'zustand';
import type {SearchQuery} from '../domain/search/query';

const EVERY_CARD: Required<SearchQuery> = {
  text: '',
  filters: [],
  extras: false,
  sort: 'relevance',
  descending: false,
};

/** What the Search tab shows. */
export const useSearch = create<Required<SearchQuery>>(() => EVERY_CARD);

export const changeSearch = (change: SearchQuery): void => useSearch.setState(change);

/** Starts afresh: whatever the query leaves out goes back to its default. */
export const replaceSearch = (query: SearchQuery): void =>
  useSearch.setState({...EVERY_CARD, ...query});
