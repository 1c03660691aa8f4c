import type {CollectionFilter, Selection} from '../../domain/collection';
import {byTagName, type Tag} from '../../domain/tags';
import type {Sql} from '../connection';
import {scopeOf} from './scope';

export interface TagTotals extends Tag {
  entries: number;
  copies: number;
  cents: number;
}

/** Every tag, A to Z, with what it covers among the copies shown. */
export const readTagTotals = async (
  sql: Sql,
  filter: CollectionFilter = {},
  selection?: Selection,
): Promise<TagTotals[]> => {
  const scope = await scopeOf(sql, filter, selection);
  const positions = scope.positionsIn('h.tag_groups');
  // Many entries have the very same groups, so each distinct text is taken apart only once.
  const rows = await sql.all<TagTotals>(
    `WITH alike AS MATERIALIZED (
       SELECT tag_groups, ${positions.text} AS positions, count(*) AS entries,
              coalesce(sum(unit_cents), 0) AS unit_cents
       FROM ${scope.shown.text} h GROUP BY tag_groups),
     tagged AS (
       SELECT t.value AS tag_id, a.entries, a.unit_cents, sum(g.value ->> 'copies') AS copies
       FROM alike a, json_each(a.tag_groups) g, json_each(g.value, '$.tagIds') t
       WHERE g.key IN (SELECT value FROM json_each(a.positions))
       GROUP BY t.value, a.tag_groups),
     summed AS MATERIALIZED (
       SELECT tag_id, sum(entries) AS entries, sum(copies * entries) AS copies,
              sum(copies * unit_cents) AS cents
       FROM tagged GROUP BY tag_id)
     SELECT id, name, color, coalesce(entries, 0) AS entries, coalesce(copies, 0) AS copies,
            coalesce(cents, 0) AS cents
     FROM tags LEFT JOIN summed ON tag_id = id WHERE NOT deleted`,
    [...positions.params, ...scope.shown.params],
  );
  return rows.sort(byTagName);
};
