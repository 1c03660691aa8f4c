import {readTags} from '../database/collection/tags';
import type {Tag} from '../domain/tags';
import {useUserQuery} from './queries';

interface TagIndex {
  list: Tag[];
  byId: ReadonlyMap<string, Tag>;
}

const NO_TAGS: TagIndex = {list: [], byId: new Map()};

const useTagIndex = (): TagIndex =>
  useUserQuery(['tags'], async db => {
    const list = await readTags(db);
    return {list, byId: new Map(list.map(tag => [tag.id, tag]))};
  }).data ?? NO_TAGS;

/** The user's tags, recently used first; none until they are read. */
export const useTags = (): Tag[] => useTagIndex().list;

export const useTagsById = (): ReadonlyMap<string, Tag> => useTagIndex().byId;
