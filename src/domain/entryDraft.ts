import type {Copies, EntryKind} from './collection';
import {ENTRY_COPY_LIMIT, type TagGroup} from './records';

/** A group while it is edited. Its number is as typed, so it may be empty or wrong. */
export interface GroupDraft {
  tagIds: string[];
  typed: string;
}

export interface EntryDraft extends EntryKind {
  groups: GroupDraft[];
}

export const groupDrafts = (groups: readonly TagGroup[]): GroupDraft[] =>
  groups.map(({tagIds, copies}) => ({tagIds, typed: String(copies)}));

const isWhole = (typed: string): boolean => /^\s*\d+\s*$/.test(typed);

export const copiesTyped = ({typed}: GroupDraft): number => (isWhole(typed) ? Number(typed) : 0);

export const totalTyped = (groups: readonly GroupDraft[]): number =>
  groups.reduce((sum, group) => sum + copiesTyped(group), 0);

/** What is wrong with the quantities, in words for the user, or null. */
export const quantityProblem = (groups: readonly GroupDraft[]): string | null => {
  if (!groups.every(group => isWhole(group.typed)) || totalTyped(groups) === 0) {
    return `Enter a whole number from 1 to ${ENTRY_COPY_LIMIT}.`;
  }
  return totalTyped(groups) > ENTRY_COPY_LIMIT
    ? `An entry holds at most ${ENTRY_COPY_LIMIT} copies.`
    : null;
};

/** The chosen group, unless it has no copies: it would be dropped, and its new tags with it. */
export const groupToTag = (groups: readonly GroupDraft[], chosen: number): number =>
  [chosen, ...groups.keys()].find(at => copiesTyped(groups[at]!) > 0) ?? chosen;

export const withGroupChanged = (
  groups: readonly GroupDraft[],
  at: number,
  change: (group: GroupDraft) => Partial<GroupDraft>,
): GroupDraft[] =>
  groups.map((group, index) => (index === at ? {...group, ...change(group)} : group));

export const withCopiesStepped = (
  groups: readonly GroupDraft[],
  at: number,
  step: number,
): GroupDraft[] =>
  withGroupChanged(groups, at, group => ({typed: String(Math.max(0, copiesTyped(group) + step))}));

export const withTagSet = (
  groups: readonly GroupDraft[],
  at: number,
  tagId: string,
  isOn: boolean,
): GroupDraft[] =>
  withGroupChanged(groups, at, ({tagIds}) => ({
    tagIds: [...tagIds.filter(id => id !== tagId), ...(isOn ? [tagId] : [])],
  }));

/** Takes one copy out of a group into a new, untagged one at the end. */
export const withCopySplitOff = (groups: readonly GroupDraft[], at: number): GroupDraft[] => [
  ...withCopiesStepped(groups, at, -1),
  {tagIds: [], typed: '1'},
];

export const copiesOfDraft = ({groups, ...kind}: EntryDraft): Copies => ({
  ...kind,
  groups: groups
    .map(group => ({tagIds: group.tagIds, copies: copiesTyped(group)}))
    .filter(group => group.copies > 0),
});
