import {
  HIT_END,
  HIT_START,
  readHits,
  RULE_HIT_LIMIT,
  rulesMatchExpression,
  typedRuleNumber,
  withoutCutSymbols,
  type MarkedText,
  type Rule,
} from '../../domain/rules';
import type {Sql} from '../connection';

export interface RulesPage {
  /** From the chapter down to the page itself; empty for the table of contents. */
  trail: Rule[];
  /** In reading order. A branch stands for all that is under it. */
  rules: Rule[];
}

export interface RuleHit {
  number: string;
  title: MarkedText;
  excerpt: MarkedText;
}

const IS_BRANCH = `(r.title <> '' AND EXISTS (SELECT 1 FROM cat.rules under WHERE under.parent = r.number))`;

type RuleRow = Omit<Rule, 'isBranch'> & {isBranch: number};

const ruleOf = (row: RuleRow): Rule => ({...row, isBranch: row.isBranch === 1});

/** The page that holds a rule, or the contents for null. Null when there is no such rule. */
export const readRulesPage = async (sql: Sql, number: string | null): Promise<RulesPage | null> => {
  const ancestry = await sql.all<RuleRow>(
    `WITH RECURSIVE up (number) AS (
       SELECT ? UNION SELECT parent FROM cat.rules JOIN up USING (number))
     SELECT r.number, r.title, r.body, ${IS_BRANCH} AS isBranch
     FROM up JOIN cat.rules r USING (number) ORDER BY r.rule_key`,
    [number],
  );
  if (number !== null && ancestry.length === 0) {
    return null;
  }
  const trail = ancestry.map(ruleOf).filter(rule => rule.isBranch);
  const rules = await sql.all<RuleRow>(
    `WITH RECURSIVE down AS (
       SELECT r.*, ${IS_BRANCH} AS isBranch FROM cat.rules r WHERE r.parent IS ?
       UNION ALL
       SELECT r.*, ${IS_BRANCH} FROM down JOIN cat.rules r ON r.parent = down.number
       WHERE NOT down.isBranch)
     SELECT number, title, body, isBranch FROM down ORDER BY rule_key`,
    [trail[trail.length - 1]?.number ?? null],
  );
  return {trail, rules: rules.map(ruleOf)};
};

interface HitRow {
  number: string;
  title: string;
  excerpt: string;
}

const hitOf = ({number, title, excerpt}: HitRow): RuleHit => ({
  number,
  title: readHits(title),
  excerpt: readHits(withoutCutSymbols(excerpt)),
});

/** The rule with the typed number first, then the best matches: titles count most. */
export const findRules = async (sql: Sql, text: string): Promise<RuleHit[]> => {
  const numbered = await sql.all<HitRow>(
    'SELECT number, title, body AS excerpt FROM cat.rules WHERE number = ?',
    [typedRuleNumber(text)],
  );
  const expression = rulesMatchExpression(numbered[0] ? `"${numbered[0].number}"` : text);
  const matches = expression
    ? await sql.all<HitRow>(
        `SELECT r.number, hit.title, hit.excerpt
         FROM (SELECT rowid, rank, highlight(rules_search, 0, ?, ?) AS title,
                      snippet(rules_search, 1, ?, ?, '…', 36) AS excerpt
               FROM cat.rules_search WHERE rules_search MATCH ? AND rank MATCH 'bm25(30, 1)'
               ORDER BY rank LIMIT ${RULE_HIT_LIMIT}) hit
         JOIN cat.rules r ON r.rule_key = hit.rowid ORDER BY hit.rank, r.rule_key`,
        [HIT_START, HIT_END, HIT_START, HIT_END, expression],
      )
    : [];
  return [...numbered, ...matches.filter(row => row.number !== numbered[0]?.number)].map(hitOf);
};
