import type {TagGroup} from './records';

/** The canonical form: one group per set of tags, ids and groups sorted, and no empty group. */
export const mergeGroups = (groups: readonly TagGroup[]): TagGroup[] => {
  const merged = new Map<string, TagGroup>();
  for (const group of groups) {
    if (group.copies > 0) {
      const tagIds = [...new Set(group.tagIds)].sort();
      const key = tagIds.join(' ');
      merged.set(key, {tagIds, copies: group.copies + (merged.get(key)?.copies ?? 0)});
    }
  }
  return [...merged.keys()].sort().map(key => merged.get(key)!);
};

export const copiesIn = (groups: readonly TagGroup[]): number =>
  groups.reduce((sum, group) => sum + group.copies, 0);

/** How many copies carry each tag. */
export const copiesByTag = (groups: readonly TagGroup[]): Map<string, number> => {
  const copies = new Map<string, number>();
  for (const group of groups) {
    group.tagIds.forEach(id => copies.set(id, (copies.get(id) ?? 0) + group.copies));
  }
  return copies;
};

/** The same copies with each id that `replacements` knows exchanged. */
export const withTagsReplaced = (
  groups: readonly TagGroup[],
  replacements: ReadonlyMap<string, string>,
): TagGroup[] =>
  mergeGroups(
    groups.map(({tagIds, copies}) => ({
      tagIds: tagIds.map(id => replacements.get(id) ?? id),
      copies,
    })),
  );
