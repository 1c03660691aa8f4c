import {ALL_SHOWN, type CollectionFilter, type Selection} from '../../domain/collection';
import type {TagGroup} from '../../domain/records';
import type {SetFilter, TermFilter} from '../../domain/search/query';
import {parseTerms} from '../../domain/search/terms';
import type {Sql} from '../connection';
import {ownedPrintingCondition} from '../search';
import {bound, fragment, joined, type Fragment} from '../fragment';
import {refreshHoldings} from './holdings';
import {tagTestOf, UNTAGGED, type TagTest} from './tagTests';

/** The copies that a filter and a selection cover, as SQL. Every reader and bulk action uses it. */
export interface Scope {
  /** A subquery: the columns of `holdings`, and `copies`, which is how many are shown. */
  shown: Fragment;
  /** The JSON array of the positions of the shown groups in a `tag_groups` expression. */
  positionsIn(groups: string): Fragment;
}

const HELD_KEYS = {card: 'h.card_key', printing: 'h.printing_key'};

const isTagFilter = (filter: TermFilter): filter is SetFilter => filter.field === 'tag';

const selectionTest = ({allBut, ids}: Selection): Fragment =>
  allBut && ids.length === 0
    ? fragment`1`
    : fragment`h.entry_id ${allBut ? 'NOT' : ''} IN (
        SELECT value FROM json_each(${bound(JSON.stringify(ids))}))`;

const everyTest = (tests: readonly TagTest[], part: (test: TagTest) => Fragment): Fragment =>
  joined(tests.map(part), 'AND');

/** The `json_each` rows `g` of the groups that pass. */
const passingGroups = (tests: readonly TagTest[], groups: string): Fragment =>
  fragment`json_each(${groups}) g
           WHERE ${everyTest(tests, test => test.group('g.value', '$.tagIds'))}`;

/** How many of entry `h`'s copies pass. Only an entry of several groups may need to be parsed. */
const passingCopies = (tests: readonly TagTest[]): Fragment => {
  const groups = 'h.tag_groups';
  return fragment`CASE
    WHEN NOT ${everyTest(tests, test => test.somePass?.(groups) ?? fragment`1`)} THEN 0
    WHEN ${everyTest(tests, test => test.allPass?.(groups) ?? fragment`0`)} THEN h.quantity
    WHEN ${groups} GLOB '*},{*' THEN (
      SELECT sum(g.value ->> 'copies') FROM ${passingGroups(tests, groups)})
    WHEN ${everyTest(tests, test => test.group(groups, '$[0].tagIds'))} THEN h.quantity END`;
};

export const scopeOf = async (
  sql: Sql,
  {text = '', filters = [], untagged}: CollectionFilter,
  selection: Selection = ALL_SHOWN,
): Promise<Scope> => {
  await refreshHoldings(sql);
  const typed = parseTerms(text);
  const all = [...filters, ...typed.filters];
  const tests = untagged ? [UNTAGGED] : [];
  for (const filter of all.filter(isTagFilter).filter(({values}) => values.length > 0)) {
    tests.push(await tagTestOf(sql, filter));
  }
  const cardTerms = typed.terms.filter(term => !isTagFilter(term.filter));
  const card = await ownedPrintingCondition(
    sql,
    {
      text: [...cardTerms.map(term => term.source), typed.text].join(' '),
      filters: filters.filter(filter => !isTagFilter(filter)),
    },
    HELD_KEYS,
  );
  const entries = fragment`holdings h
    WHERE ${selectionTest(selection)} AND ${card}`;
  return {
    shown:
      tests.length === 0
        ? fragment`(SELECT h.*, h.quantity AS copies FROM ${entries})`
        : // The OFFSET stops SQLite from pasting the test into every place that reads `copies`.
          fragment`(SELECT * FROM (
              SELECT h.*, ${passingCopies(tests)} AS copies FROM ${entries} LIMIT -1 OFFSET 0)
            WHERE copies > 0)`,
    positionsIn: groups =>
      fragment`(SELECT json_group_array(g.key) FROM ${passingGroups(tests, groups)})`,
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
