import {ENTRY_COPY_LIMIT} from '../../domain/records';
import {copiesIn, mergeGroups, withTagsReplaced} from '../../domain/tagGroups';
import type {Transaction} from '../connection';
import {stamped} from '../stamps';
import {dropEntry, kindKey, putEntries, readEntriesOf} from './entries';
import {applyBatches, countChanges, type Rewrite} from './rewrite';
import {dropTag, ensureTags, liveTagIds} from './tags';

/** Brings back the entries that are still deleted, stamped later than their deletion. */
const restoreRows = async (tx: Transaction, rows: string): Promise<number> => {
  await tx.run(
    `INSERT INTO entries (id, card_id, condition, foil, quantity, tag_groups, updated_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5,
            max(${tx.now}, (value ->> 6) + 1)
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET deleted = 0, ${stamped(tx)}
     WHERE deleted AND (card_id, condition, foil, tag_groups) =
       (excluded.card_id, excluded.condition, excluded.foil, excluded.tag_groups)`,
    [rows],
  );
  return countChanges(tx);
};

/** Where the same card was added after the deletion, the restored copies join it if they fit. */
const joinNewcomers = async (tx: Transaction, rows: string): Promise<void> => {
  const crowded = await tx.all<{id: string; cardId: string}>(
    `SELECT e.id, e.card_id AS cardId FROM json_each(?) r JOIN entries e ON e.id = r.value ->> 0
     WHERE NOT e.deleted AND EXISTS (
       SELECT 1 FROM entries o WHERE o.id <> e.id AND NOT o.deleted
         AND o.card_id = e.card_id AND o.condition = e.condition AND o.foil = e.foil)`,
    [rows],
  );
  for (const {id, cardId} of crowded) {
    const owned = await readEntriesOf(tx, [cardId]);
    const restored = owned.find(entry => entry.id === id)!;
    const twin = owned.find(
      entry =>
        entry !== restored &&
        kindKey(entry) === kindKey(restored) &&
        copiesIn(entry.groups) + copiesIn(restored.groups) <= ENTRY_COPY_LIMIT,
    );
    if (twin) {
      await putEntries(tx, [{...twin, groups: mergeGroups([...twin.groups, ...restored.groups])}]);
      await dropEntry(tx, id);
    }
  }
};

const isOnAnyCopy = async (tx: Transaction, tagId: string): Promise<boolean> =>
  (await tx.first('SELECT 1 FROM holdings WHERE instr(tag_groups, ?) > 0 LIMIT 1', [
    JSON.stringify(tagId),
  ])) !== null;

/**
 * Takes a bulk action back, as a new edit. An entry that was changed since, here or by sync, is
 * left as it is now. Gives how many were left.
 */
export const undoRewrite = async (tx: Transaction, rewrite: Rewrite): Promise<number> => {
  const {batches, deletedRows, tags, createdTag, deletedTag} = rewrite;
  const heirs = new Map([
    ...(deletedTag ? await ensureTags(tx, [deletedTag]) : []),
    ...(await liveTagIds(tx, tags)),
  ]);
  let undone = await applyBatches(
    tx,
    batches
      .filter(({after}) => after.length > 0)
      .map(batch => ({
        ...batch,
        before: batch.after,
        after: withTagsReplaced(batch.before, heirs),
      })),
  );
  const deletions = batches.filter(({after}) => after.length === 0);
  if (deletions.length > 0) {
    undone += await restoreRows(tx, deletedRows);
    await applyBatches(
      tx,
      deletions
        .filter(({before}) =>
          before.some(group => group.tagIds.some(id => (heirs.get(id) ?? id) !== id)),
        )
        .map(batch => ({...batch, after: withTagsReplaced(batch.before, heirs)})),
    );
    await joinNewcomers(tx, deletedRows);
  }
  if (createdTag && !(await isOnAnyCopy(tx, createdTag.id))) {
    await dropTag(tx, createdTag.id);
  }
  return rewrite.entries - undone;
};
