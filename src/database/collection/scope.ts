import {ALL_SHOWN, type CollectionFilter, type Selection} from '../../domain/collection';
import {tagKey, type TagGroup} from '../../domain/records';
import type {SetFilter, TermFilter} from '../../domain/search/query';
import {parseTerms} from '../../domain/search/terms';
import type {Sql, SqlValue} from '../connection';
import {ownedPrintingCondition} from '../search';
import {refreshHoldings} from './holdings';

export interface Fragment {
  text: string;
  params: SqlValue[];
}

/** A test of one tag group, given the SQL of JSON that holds only it and the path to its ids. */
type GroupTest = (json: string, path: string) => Fragment;

/** The copies that a filter and a selection cover, as SQL. Every reader and bulk action uses it. */
export interface Scope {
  /** A subquery: the columns of `holdings`, and `copies`, which is how many are shown. */
  shown: Fragment;
  /** The JSON array of the positions of the shown groups in a `tag_groups` expression. */
  positionsIn(groups: string): Fragment;
}

const joined = (parts: readonly Fragment[], joiner: 'AND' | 'OR'): Fragment => ({
  text: `(${parts.map(part => part.text).join(` ${joiner} `) || (joiner === 'AND' ? 1 : 0)})`,
  params: parts.flatMap(part => part.params),
});

const negated = ({text, params}: Fragment): Fragment => ({text: `NOT ${text}`, params});

const LIVE_TAGS = 'SELECT id FROM tags WHERE NOT deleted';

const UUID_LENGTH = 36;

// Ids of deleted or unknown tags do not count. They are rare, so a glance at the first id usually
// saves parsing the rest.
const isUntagged: GroupTest = (json, path) => ({
  text: `(instr(${json}, '[]') > 0 OR (
    substr(${json}, instr(${json}, '["') + 2, ${UUID_LENGTH}) NOT IN (${LIVE_TAGS})
    AND NOT EXISTS (SELECT 1 FROM json_each(${json}, '${path}') t WHERE t.value IN (${LIVE_TAGS}))))`,
  params: [],
});

const tagTest = async (sql: Sql, {mode, values}: SetFilter): Promise<GroupTest> => {
  const keys = [...new Set(values.map(tagKey))];
  const tags = await sql.all<{id: string; key: string}>(
    `SELECT id, name_key AS key FROM tags
     WHERE NOT deleted AND name_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
  return (json, path) => {
    // Looking for the quoted id is several times quicker than parsing. Until the server has merged
    // them, one name can have several ids.
    const hasEach = keys.map(key =>
      joined(
        tags
          .filter(tag => tag.key === key)
          .map(tag => ({text: `instr(${json}, ?) > 0`, params: [JSON.stringify(tag.id)]})),
        'OR',
      ),
    );
    const hasNoOther = {
      text: `NOT EXISTS (SELECT 1 FROM json_each(${json}, '${path}') t WHERE t.value IN (
        ${LIVE_TAGS} AND name_key NOT IN (SELECT value FROM json_each(?))))`,
      params: [JSON.stringify(keys)],
    };
    return {
      exact: joined([...hasEach, hasNoOther], 'AND'),
      atLeast: joined(hasEach, 'AND'),
      exclude: negated(joined(hasEach, 'OR')),
      anyOf: joined(hasEach, 'OR'),
      within: hasNoOther,
    }[mode];
  };
};

/** Only for a condition on cards: SQLite would make these joins even when nothing reads them. */
const JOIN_CATALOGUE = `
  CROSS JOIN cat.cards c ON c.card_key = h.card_key
  CROSS JOIN cat.printings p ON p.printing_key = h.printing_key`;

const isTagFilter = (filter: TermFilter): filter is SetFilter => filter.field === 'tag';

const selectionTest = ({allBut, ids}: Selection): Fragment[] =>
  allBut && ids.length === 0
    ? []
    : [
        {
          text: `h.entry_id ${allBut ? 'NOT' : ''} IN (SELECT value FROM json_each(?))`,
          params: [JSON.stringify(ids)],
        },
      ];

export const scopeOf = async (
  sql: Sql,
  {text = '', filters = [], untagged}: CollectionFilter,
  selection: Selection = ALL_SHOWN,
): Promise<Scope> => {
  await refreshHoldings(sql);
  const typed = parseTerms(text);
  const all = [...filters, ...typed.filters];
  const tests = untagged ? [isUntagged] : [];
  for (const filter of all.filter(isTagFilter).filter(({values}) => values.length > 0)) {
    tests.push(await tagTest(sql, filter));
  }
  const matches: GroupTest = (json, path) =>
    joined(
      tests.map(test => test(json, path)),
      'AND',
    );
  const onlyGroup = matches('h.tag_groups', '$[0].tagIds');
  const eachGroup = matches('g.value', '$.tagIds');
  const copies =
    tests.length === 0
      ? {text: 'h.quantity', params: []}
      : {
          text: `CASE WHEN h.group_count > 1 THEN (
                   SELECT sum(g.value ->> 'copies') FROM json_each(h.tag_groups) g
                   WHERE ${eachGroup.text})
                 WHEN ${onlyGroup.text} THEN h.quantity END`,
          params: [...eachGroup.params, ...onlyGroup.params],
        };
  const cardTerms = typed.terms.filter(term => !isTagFilter(term.filter));
  const card = await ownedPrintingCondition(sql, {
    text: [...cardTerms.map(term => term.source), typed.text].join(' '),
    filters: filters.filter(filter => !isTagFilter(filter)),
  });
  const where = joined(
    [...selectionTest(selection), {text: card.where, params: card.params}],
    'AND',
  );
  return {
    // The OFFSET stops SQLite from pasting the test into every place that reads `copies`.
    shown: {
      text: `(SELECT * FROM (
                SELECT h.*, ${copies.text} AS copies FROM holdings h
                ${card.where === '1' ? '' : JOIN_CATALOGUE}
                WHERE ${where.text} ${tests.length > 0 ? 'LIMIT -1 OFFSET 0' : ''})
              WHERE copies > 0)`,
      params: [...copies.params, ...where.params],
    },
    positionsIn: groups => ({
      text: `(SELECT json_group_array(g.key) FROM json_each(${groups}) g WHERE ${eachGroup.text})`,
      params: eachGroup.params,
    }),
  };
};

/** Parts an entry's stored groups by the positions that `positionsIn` gave. */
export const partGroups = (
  groups: string,
  positions: string,
): {shown: TagGroup[]; hidden: TagGroup[]} => {
  const all = JSON.parse(groups) as TagGroup[];
  const at = JSON.parse(positions) as number[];
  return {
    shown: all.filter((_, index) => at.includes(index)),
    hidden: all.filter((_, index) => !at.includes(index)),
  };
};
