import type {TagGroup} from '../../domain/records';
import {copiesIn, mergeGroups} from '../../domain/tagGroups';
import type {Tag} from '../../domain/tags';
import type {Transaction} from '../connection';
import {stamped} from '../stamps';
import {partGroups, type Scope} from './scope';
import {readTags} from './tags';

/** Entries that had the same groups and were given the same new ones. */
export interface Batch {
  /** The JSON array of their ids, which only SQLite reads. */
  ids: string;
  count: number;
  before: TagGroup[];
  /** None: the entries were deleted. */
  after: TagGroup[];
}

/** What a bulk action did, and all that its Undo needs. */
export interface Rewrite {
  entries: number;
  copies: number;
  batches: Batch[];
  /** The deleted entries as JSON, because sync removes a row once the server knows of it. */
  deletedRows: string;
  /** The tags that were alive, so that Undo can follow one that is merged later. */
  tags: Tag[];
  createdTag?: Tag;
  deletedTag?: Tag;
}

/** The `json_each` rows `b` and `i` of each batch and each of its ids. */
const EACH_ID = `(SELECT value ->> 0 AS old_groups, value ->> 1 AS new_groups, value ->> 2 AS copies,
                         value -> 3 AS ids FROM json_each(?) LIMIT -1 OFFSET 0) b, json_each(b.ids) i`;

const batchesAsJson = (batches: readonly Batch[]): string => {
  const asText = (groups: TagGroup[]): string => JSON.stringify(JSON.stringify(groups));
  return `[${batches
    .map(({ids, before, after}) => `[${asText(before)},${asText(after)},${copiesIn(after)},${ids}]`)
    .join()}]`;
};

/** The rows that the last statement wrote, not counting its triggers'. */
export const countChanges = async (tx: Transaction): Promise<number> =>
  (await tx.first<{count: number}>('SELECT changes() AS count'))!.count;

/** Gives entries their batch's `after`, if they still hold its `before`. Counts those that did. */
export const applyBatches = async (tx: Transaction, batches: readonly Batch[]): Promise<number> => {
  await tx.run(
    `UPDATE entries SET tag_groups = b.new_groups, quantity = b.copies, ${stamped(tx)}
     FROM ${EACH_ID} WHERE entries.id = i.value AND NOT deleted AND tag_groups = b.old_groups`,
    [batchesAsJson(batches)],
  );
  return countChanges(tx);
};

const deleteBatches = async (tx: Transaction, batches: readonly Batch[]): Promise<string> => {
  const params = [`[${batches.map(batch => batch.ids).join()}]`];
  const isListed = 'id IN (SELECT i.value FROM json_each(?) b, json_each(b.value) i)';
  await tx.run(`UPDATE entries SET deleted = 1, ${stamped(tx)} WHERE ${isListed}`, params);
  return (await tx.first<{json: string}>(
    `SELECT json_group_array(json_array(
       id, card_id, condition, foil, quantity, json(tag_groups), updated_at)) AS json
     FROM entries WHERE ${isListed}`,
    params,
  ))!.json;
};

/**
 * Passes the tags of each shown group through `change`, which gives them back to leave the group
 * alone, or null to delete its copies. Entries with
 * the same groups change alike, so the work outside SQLite is per distinct value, not per entry.
 */
export const rewriteShown = async (
  tx: Transaction,
  scope: Scope,
  change: (tagIds: string[]) => string[] | null,
): Promise<Rewrite> => {
  const positions = scope.positionsIn('h.tag_groups');
  const alike = await tx.all<{groups: string; positions: string; ids: string; count: number}>(
    `SELECT tag_groups AS groups, ${positions.text} AS positions,
            json_group_array(entry_id) AS ids, count(*) AS count
     FROM ${scope.shown.text} h GROUP BY tag_groups`,
    [...positions.params, ...scope.shown.params],
  );
  const batches: Batch[] = [];
  let copies = 0;
  for (const {ids, count, ...row} of alike) {
    const {shown, hidden} = partGroups(row.groups, row.positions);
    let changed = 0;
    const kept = shown.flatMap(group => {
      const tagIds = change(group.tagIds);
      changed += tagIds === group.tagIds ? 0 : group.copies;
      return tagIds ? [{tagIds, copies: group.copies}] : [];
    });
    if (changed > 0) {
      const before = JSON.parse(row.groups) as TagGroup[];
      batches.push({ids, count, before, after: mergeGroups([...kept, ...hidden])});
      copies += changed * count;
    }
  }
  await applyBatches(
    tx,
    batches.filter(batch => batch.after.length > 0),
  );
  const emptied = batches.filter(batch => batch.after.length === 0);
  return {
    entries: batches.reduce((sum, batch) => sum + batch.count, 0),
    copies,
    batches,
    deletedRows: emptied.length > 0 ? await deleteBatches(tx, emptied) : '[]',
    tags: await readTags(tx),
  };
};
