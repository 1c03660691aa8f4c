import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {Refusal} from '../domain/errors';
import {searchLabel} from '../domain/filterWords';
import {accepted, nameSchema} from '../domain/records';
import type {SearchQuery} from '../domain/search/query';
import {keptAs} from './persistence';

const RECENT_LIMIT = 20;
const SAVED_LIMIT = 200;
/** Longer text was pasted by mistake, and nobody wants it back. */
const TEXT_LIMIT = 500;

export const searchNameSchema = nameSchema('search', 60);

export interface SavedSearch {
  name: string;
  query: SearchQuery;
}

interface SearchHistory {
  /** Newest first, in both. */
  recent: SearchQuery[];
  saved: SavedSearch[];
}

export const useSearchHistory = create<SearchHistory>()(
  persist((): SearchHistory => ({recent: [], saved: []}), keptAs('searches')),
);

const identityOf = (query: SearchQuery): string => searchLabel(query).toLowerCase();

/** Called when a search has proved useful, not on each keystroke. */
export const rememberSearch = (query: SearchQuery): void => {
  const identity = identityOf(query);
  if (identity !== '' && (query.text ?? '').length <= TEXT_LIMIT) {
    useSearchHistory.setState(({recent}) => ({
      recent: [query, ...recent.filter(old => identityOf(old) !== identity)].slice(0, RECENT_LIMIT),
    }));
  }
};

export const saveSearch = (typedName: string, query: SearchQuery): void => {
  const name = accepted(searchNameSchema, typedName);
  const {saved} = useSearchHistory.getState();
  if (saved.some(other => other.name.toLowerCase() === name.toLowerCase())) {
    throw new Refusal('A saved search already has this name.');
  }
  if ((query.text ?? '').length > TEXT_LIMIT) {
    throw new Refusal(`A saved search has at most ${TEXT_LIMIT} characters of text.`);
  }
  if (saved.length >= SAVED_LIMIT) {
    throw new Refusal(`You can save ${SAVED_LIMIT} searches. Delete one first.`);
  }
  useSearchHistory.setState({saved: [{name, query}, ...saved]});
};

export const deleteSavedSearch = (name: string): void => {
  useSearchHistory.setState(({saved}) => ({saved: saved.filter(other => other.name !== name)}));
};

export const clearRecentSearches = (): void => {
  useSearchHistory.setState({recent: []});
};
