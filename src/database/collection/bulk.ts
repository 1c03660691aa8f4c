import type {CollectionFilter, Selection} from '../../domain/collection';
import type {Tag} from '../../domain/tags';
import type {Transaction} from '../connection';
import {rewriteShown, type Rewrite} from './rewrite';
import {scopeOf} from './scope';
import {ensureTags, liveTagIds, noteTagsUsed} from './tags';

/** With both, the copies tagged `remove` move to `add`. */
export interface Retagging {
  remove?: Tag;
  /** Created if it is not saved yet. */
  add?: Tag;
}

/** Changes the tags of the selected copies that the filter shows. */
export const retagShown = async (
  tx: Transaction,
  filter: CollectionFilter,
  selection: Selection,
  {remove, add}: Retagging,
): Promise<Rewrite> => {
  const scope = await scopeOf(tx, filter, selection);
  const known = await liveTagIds(tx, [remove ?? [], add ?? []].flat());
  const from = remove && (known.get(remove.id) ?? remove.id);
  const to = add && (await ensureTags(tx, [add])).get(add.id)!;
  const added = to === undefined ? [] : [to];
  const rewrite = await rewriteShown(tx, scope, tagIds => {
    if (from === undefined) {
      return added.every(id => tagIds.includes(id)) ? tagIds : [...tagIds, ...added];
    }
    return from !== to && tagIds.includes(from)
      ? [...tagIds.filter(id => id !== from), ...added]
      : tagIds;
  });
  await noteTagsUsed(tx, added);
  return {...rewrite, createdTag: add && !known.has(add.id) ? add : undefined};
};

/** Deletes the selected copies that the filter shows. An entry's other copies stay. */
export const deleteShown = async (
  tx: Transaction,
  filter: CollectionFilter,
  selection: Selection,
): Promise<Rewrite> => rewriteShown(tx, await scopeOf(tx, filter, selection), () => null);
