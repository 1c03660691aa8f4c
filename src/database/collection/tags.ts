import {tagKey} from '../../domain/records';
import type {Tag} from '../../domain/tags';
import type {Sql, Transaction} from '../connection';
import {stamped} from '../stamps';

/** The live tags: those that this device used last come first, then the newest. */
export const readTags = (sql: Sql): Promise<Tag[]> =>
  sql.all<Tag>(
    `SELECT t.id, t.name, t.color FROM tags t LEFT JOIN tag_uses u ON u.tag_id = t.id
     WHERE NOT t.deleted ORDER BY u.turn DESC, t.updated_at DESC, t.name_key, t.id`,
  );

/** Writes the tags as given, whether they are new, live or deleted. */
export const putTags = (tx: Transaction, tags: readonly Tag[]): Promise<void> =>
  tx.run(
    `INSERT INTO tags (id, name, name_key, color, updated_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ${tx.now} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, name_key = excluded.name_key,
       color = excluded.color, deleted = 0, ${stamped(tx)}`,
    [JSON.stringify(tags.map(({id, name, color}) => [id, name, tagKey(name), color]))],
  );

export const noteTagsUsed = (tx: Transaction, ids: Iterable<string>): Promise<void> =>
  tx.run('INSERT OR REPLACE INTO tag_uses (tag_id) SELECT value FROM json_each(?)', [
    JSON.stringify([...ids]),
  ]);

/**
 * The live id of each tag that a screen or an Undo remembers. Sync may have merged a tag into its
 * namesake since; a tag with neither its id nor its name alive is left out.
 */
export const liveTagIds = async (sql: Sql, tags: readonly Tag[]): Promise<Map<string, string>> => {
  const live = await readTags(sql);
  const ids = new Set(live.map(tag => tag.id));
  const idsByName = new Map(live.map(tag => [tagKey(tag.name), tag.id]));
  return new Map(
    tags.flatMap(({id, name}) => {
      const liveId = ids.has(id) ? id : idsByName.get(tagKey(name));
      return liveId === undefined ? [] : [[id, liveId] as const];
    }),
  );
};

/** For each tag that sync has merged into its namesake, the id of that namesake. */
export const readTagHeirs = async (sql: Sql): Promise<Map<string, string>> =>
  liveTagIds(sql, await sql.all<Tag>('SELECT id, name, color FROM tags WHERE deleted'));

/** As `liveTagIds`, but creates the tags that are missing. */
export const ensureTags = async (
  tx: Transaction,
  tags: readonly Tag[],
): Promise<Map<string, string>> => {
  const ids = await liveTagIds(tx, tags);
  const created = new Map<string, Tag>();
  for (const tag of tags.filter(({id}) => !ids.has(id))) {
    const first = created.get(tagKey(tag.name)) ?? tag;
    created.set(tagKey(tag.name), first);
    ids.set(tag.id, first.id);
  }
  await putTags(tx, [...created.values()]);
  return ids;
};

export const dropTag = (tx: Transaction, id: string): Promise<void> =>
  tx.run(`UPDATE tags SET deleted = 1, ${stamped(tx)} WHERE id = ? AND NOT deleted`, [id]);
