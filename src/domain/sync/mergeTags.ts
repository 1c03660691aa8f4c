import {withTagsReplaced} from '../tagGroups';
import {isShown, type Held, type Ledger} from './ledger';
import {entryHolding, type EntryData, type Origin, type Version} from './wire';

type Tag = Held<'tag'>;

/** The entry with each merged tag replaced by the tag that stands for it. */
export const withCurrentTags = async (ledger: Ledger, entry: EntryData): Promise<EntryData> => {
  const heirs = new Map<string, string>();
  for (const tagId of entry.tagIds) {
    const tag = await ledger.get('tag', tagId);
    if (tag?.mergedInto) {
      heirs.set(tagId, (await ledger.heirOf(tag)).id);
    }
  }
  return heirs.size === 0 ? entry : entryHolding(entry, withTagsReplaced(entry.groups, heirs));
};

/**
 * Takes a newer version of a tag that has been merged. A new name or colour goes to the tag that
 * stands for it. A deletion does not: that tag is also on cards which this device has never seen.
 */
export const editMergedTag = async (
  ledger: Ledger,
  tag: Tag,
  version: Version<'tag'>,
): Promise<void> => {
  ledger.replace(tag, version);
  const heir = await ledger.heirOf(tag);
  if (!version.deleted && version.updatedAt > heir.updatedAt) {
    ledger.replace(heir, version);
  }
};

/** Keeps the first of the tags with one name, and moves the others' cards to it. */
export const joinEqualTags = async (
  ledger: Ledger,
  [kept, ...others]: readonly Tag[],
): Promise<void> => {
  for (const tag of others) {
    ledger.amend(tag, {mergedInto: kept!.id});
    for (const entry of await ledger.entriesTagged(tag.id)) {
      ledger.amend(entry, {data: await withCurrentTags(ledger, entry.data!)});
    }
  }
};

/** Repeats a join that was lost in a restore: the other tag may have been renamed or deleted since. */
export const rejoinTag = async (ledger: Ledger, id: string, origin: Origin): Promise<void> => {
  const tag = await ledger.get('tag', id);
  const other = origin.mergedInto && (await ledger.get('tag', origin.mergedInto));
  if (tag && other && isShown(tag) && tag.updatedAt === Date.parse(origin.updatedAt)) {
    const kept = await ledger.heirOf(other);
    if (kept !== tag) {
      await joinEqualTags(ledger, [kept, tag]);
    }
  }
};
