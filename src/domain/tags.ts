import {foldText} from './folding';
import {accepted, newId, tagKey, tagNameSchema, type TagGroup} from './records';
import {copiesByTag} from './tagGroups';

/** CSS colour names, so any client understands them. The theme gives each a shade per scheme. */
export const TAG_COLORS = [
  'blue',
  'green',
  'orange',
  'purple',
  'red',
  'teal',
  'pink',
  'yellow',
  'brown',
  'grey',
] as const;
export type TagColor = (typeof TAG_COLORS)[number];

export interface Tag {
  id: string;
  name: string;
  /** One of `TAG_COLORS`, unless another client chose it. */
  color: string;
}

export interface TagCount {
  tag: Tag;
  copies: number;
}

/** The colour that the fewest tags have. */
export const nextTagColor = (tags: readonly Tag[]): TagColor => {
  const uses = TAG_COLORS.map(color => tags.filter(tag => tag.color === color).length);
  return TAG_COLORS[uses.indexOf(Math.min(...uses))]!;
};

/** A tag that is not saved yet. */
export const draftTag = (name: string, color: string): Tag => ({
  id: newId(),
  name: accepted(tagNameSchema, name),
  color,
});

export const tagNamed = <Named extends Tag>(
  tags: readonly Named[],
  name: string,
): Named | undefined => {
  const key = tagKey(name);
  return tags.find(tag => tagKey(tag.name) === key);
};

/** The tags that hold the typed text, in their given order, but the very name first. */
export const suggestTags = <Named extends Tag>(tags: readonly Named[], typed: string): Named[] => {
  const wanted = foldText(typed.trim());
  if (wanted === '') {
    return [...tags];
  }
  const same = tagNamed(tags, typed);
  const others = tags.filter(tag => tag !== same && foldText(tag.name).includes(wanted));
  return same ? [same, ...others] : others;
};

export const byTagName = (a: Tag, b: Tag): number => {
  const [first, second] = [foldText(a.name), foldText(b.name)];
  return Number(first > second) - Number(first < second);
};

/** The tags on these copies, A to Z. An id of a deleted tag, or one yet to arrive, is left out. */
export const tagCounts = (
  groups: readonly TagGroup[],
  tagsById: ReadonlyMap<string, Tag>,
): TagCount[] =>
  [...copiesByTag(groups)]
    .flatMap(([id, copies]) => {
      const tag = tagsById.get(id);
      return tag ? [{tag, copies}] : [];
    })
    .sort((a, b) => byTagName(a.tag, b.tag));

/** "Binder" when it covers all of the copies, else "Binder ×2". */
export const tagCountLabel = ({tag, copies}: TagCount, outOf: number): string =>
  copies === outOf ? tag.name : `${tag.name} ×${copies}`;
