import {tagKey} from '../../domain/records';
import type {SetFilter} from '../../domain/search/query';
import type {Sql} from '../connection';
import {bound, fragment, joined, type Fragment} from '../fragment';

/** One tag filter, as SQL. */
export interface TagTest {
  /** Tests one group, given JSON that holds only it and the path to its ids. */
  group(json: string, path: string): Fragment;
  /** Unless this holds of all an entry's groups together, none of them passes. */
  somePass?(json: string): Fragment;
  /** If this holds of all an entry's groups together, each of them passes. */
  allPass?(json: string): Fragment;
}

const LIVE_TAGS = 'SELECT id FROM tags WHERE NOT deleted';

const UUID_LENGTH = 36;

// Ids of deleted or unknown tags do not count. They are rare, so a glance at the first id usually
// saves parsing the rest.
export const UNTAGGED: TagTest = {
  group: (json, path) => fragment`(
    substr(${json}, instr(${json}, '["') + 2, ${String(UUID_LENGTH)}) NOT IN (${LIVE_TAGS})
    AND NOT EXISTS (SELECT 1 FROM json_each(${json}, '${path}') t WHERE t.value IN (${LIVE_TAGS})))`,
};

/** Looking for quoted ids is several times quicker than parsing. */
const holds = (json: string, value: string | string[]): Fragment =>
  fragment`instr(${json}, ${bound(JSON.stringify(value))}) > 0`;

export const tagTestOf = async (sql: Sql, {mode, values}: SetFilter): Promise<TagTest> => {
  const keys = [...new Set(values.map(tagKey))];
  const tags = await sql.all<{id: string; key: string}>(
    `SELECT id, name_key AS key FROM tags
     WHERE NOT deleted AND name_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
  // Until the server has merged them, one name can have several ids.
  const hasName = (json: string, key: string): Fragment =>
    joined(
      tags.filter(tag => tag.key === key).map(tag => holds(json, tag.id)),
      'OR',
    );
  const has = (joiner: 'AND' | 'OR') => (json: string) =>
    joined(
      keys.map(key => hasName(json, key)),
      joiner,
    );
  const [hasAll, hasAny] = [has('AND'), has('OR')];
  const hasNone = (json: string): Fragment => fragment`NOT ${hasAny(json)}`;
  const ids = tags.map(tag => tag.id).sort();
  const hasNoOther: TagTest['group'] = (json, path) => fragment`(
    ${holds(json, ids)} OR NOT EXISTS (
      SELECT 1 FROM json_each(${json}, '${path}') t WHERE t.value IN (${LIVE_TAGS}
        AND name_key NOT IN (SELECT value FROM json_each(${bound(JSON.stringify(keys))})))))`;
  const tests: Record<SetFilter['mode'], TagTest> = {
    exact: {
      group: (json, path) => joined([hasAll(json), hasNoOther(json, path)], 'AND'),
      somePass: hasAll,
    },
    atLeast: {group: hasAll, somePass: hasAll},
    exclude: {group: hasNone, allPass: hasNone},
    anyOf: {group: hasAny, somePass: hasAny},
    within: {group: hasNoOther},
  };
  return tests[mode];
};
