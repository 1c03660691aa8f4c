import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import type {CollectionFilter, CollectionSort, TagMode} from '../domain/collection';
import {tagKey} from '../domain/records';
import type {Filter} from '../domain/search/query';
import {keptAs} from './persistence';

export interface CollectionView {
  text: string;
  cardFilters: Filter[];
  /** By name, which outlives sync's merging of two devices' tags. */
  tagNames: string[];
  tagMode: TagMode;
  untagged: boolean;
}

const EVERYTHING: CollectionView = {
  text: '',
  cardFilters: [],
  tagNames: [],
  tagMode: 'anyOf',
  untagged: false,
};

/** What the Collection tab is narrowed to. A restart shows everything again. */
export const useCollectionView = create<CollectionView>(() => EVERYTHING);

export const useCollectionSort = create<{sort: CollectionSort}>()(
  persist((): {sort: CollectionSort} => ({sort: 'name'}), keptAs('collectionSort')),
);

export const changeView = (change: Partial<CollectionView>): void =>
  useCollectionView.setState(change);

export const showEverything = (): void => changeView(EVERYTHING);

export const showTag = (name: string): void => changeView({...EVERYTHING, tagNames: [name]});

const without = (names: readonly string[], name: string): string[] =>
  names.filter(other => tagKey(other) !== tagKey(name));

export const toggleTagFilter = (name: string): void =>
  useCollectionView.setState(({tagNames}) => {
    const others = without(tagNames, name);
    return {
      untagged: false,
      tagNames: others.length < tagNames.length ? others : [...others, name],
    };
  });

/** Keeps the filter on a tag that was renamed or merged, or drops one that was deleted. */
export const followTag = (name: string, newName: string | null): void =>
  useCollectionView.setState(({tagNames}) => {
    const others = without(tagNames, name);
    if (others.length === tagNames.length) {
      return {};
    }
    return {tagNames: newName === null ? others : [...without(others, newName), newName]};
  });

export const filterOfView = (view: CollectionView): CollectionFilter => {
  const {text, cardFilters, tagNames, tagMode, untagged} = view;
  const byTag: Filter[] =
    tagNames.length > 0 ? [{field: 'tag', mode: tagMode, values: tagNames}] : [];
  return {text, untagged, filters: [...byTag, ...cardFilters]};
};
