import type {CardSummary} from '../../domain/card';
import type {Candidate} from '../../domain/lists/matching';
import type {HeldCopies} from '../../domain/lists/review';
import type {KnownSet} from '../../domain/lists/setFinder';
import {joinCard, PRINTINGS_OF_CARD, summaryColumns} from '../catalogue/fragments';
import {NAME_KINDS} from '../catalogue/schema';
import type {Sql} from '../connection';

export const readKnownSets = (sql: Sql): Promise<KnownSet[]> =>
  sql.all<KnownSet>(
    `SELECT code, name, set_type AS setType, parent_code AS parentCode,
            lower(arena_code) AS arenaCode, lower(mtgo_code) AS mtgoCode
     FROM cat.sets`,
  );

/** One summary per id, in order. A card that the catalogue lacks has an empty `setCode`. */
export const readCardsById = (sql: Sql, ids: readonly string[]): Promise<CardSummary[]> =>
  sql.all<CardSummary>(
    `SELECT ${summaryColumns('wanted.value')}
     FROM json_each(?) wanted ${joinCard('wanted.value')} ORDER BY wanted.key`,
    [JSON.stringify(ids)],
  );

/** A folded name, set codes as ",dom,tdom," with the likeliest first, and a collector number. */
export type NameQuestion = [nameKey: string, sets: string, collectorNumber: string];

type CandidateRow = [
  place: number,
  nameKind: number,
  kind: Candidate['kind'],
  isPlayable: number,
  hasNumber: number,
  printingsInSets: number,
  printingCount: number,
  card: CardSummary,
];

const NAMED_BY = Object.fromEntries(
  Object.entries(NAME_KINDS).map(([namedBy, kind]) => [kind, namedBy as Candidate['namedBy']]),
);

// Arena gives a rebalanced card the number of its paper original.
const HAS_NUMBER = `lower(p.collector_number) IN (w.number, 'a-' || w.number)`;
const SET_RANK = `instr(w.sets, ',' || p.set_code || ',')`;

// With min(), SQLite takes a group's other columns from the row that holds the minimum: the printing
// with the number, else the first in the likeliest set, which is its regular version.
// The answer is one JSON text, which reaches JavaScript faster than its thousands of cells would.
// The first instr() only spares a basic land's hundreds of other printings the exact test.
const CANDIDATES = `
  WITH wanted AS MATERIALIZED (
    SELECT key AS place, value ->> 0 AS name_key, value ->> 1 AS sets, value ->> 2 AS number
    FROM json_each(?)),
  closest AS (
    SELECT w.place, n.kind, count(p.printing_key) AS in_sets, ${HAS_NUMBER} AS has_number,
           coalesce(p.printing_key, c.default_printing) AS printing_key,
           min(iif(${HAS_NUMBER}, 0, 1e9) + ${SET_RANK} * 1e6 + p.set_position)
    FROM wanted w
    CROSS JOIN cat.card_names n ON n.name_key = w.name_key
    CROSS JOIN cat.cards c ON c.card_key = n.card_key
    LEFT JOIN cat.printings p ON ${PRINTINGS_OF_CARD}
      AND instr(w.sets, p.set_code) > 0 AND ${SET_RANK} > 0
    GROUP BY w.place, n.kind, n.card_key)
  SELECT json_group_array(json_array(
           closest.place, closest.kind,
           CASE WHEN c.layout = 'art_series' THEN 'art'
                WHEN c.is_extra OR s.set_type = 'token' THEN 'token' ELSE 'any' END,
           c.legality GLOB '*[LRB]*' AND coalesce(s.set_type, '') NOT IN ('funny', 'memorabilia'),
           closest.has_number, closest.in_sets, c.printing_count,
           json_object('id', p.id, 'oracleId', c.oracle_id, 'name', c.name, 'manaCost', c.mana_cost,
             'typeLine', c.type_line, 'setCode', p.set_code, 'setName', s.name, 'setIcon', s.icon,
             'collectorNumber', p.collector_number, 'rarity', p.rarity))) AS json
  FROM closest
  CROSS JOIN cat.printings p ON p.printing_key = closest.printing_key
  CROSS JOIN cat.cards c ON c.card_key = p.card_key
  LEFT JOIN cat.sets s ON s.code = p.set_code`;

/** For each question, every card that bears the name. One statement answers them all. */
export const readCandidates = async (
  sql: Sql,
  questions: readonly NameQuestion[],
): Promise<Candidate[][]> => {
  // A collection repeats a printing for each condition, language and tag, so each is asked once.
  const asked = questions.map(question => JSON.stringify(question));
  const distinct = [...new Set(asked)];
  const answers = new Map(distinct.map(question => [question, [] as Candidate[]]));
  const [found] = await sql.all<{json: string}>(CANDIDATES, [`[${distinct.join()}]`]);
  for (const row of JSON.parse(found!.json) as CandidateRow[]) {
    const [place, nameKind, kind, isPlayable, hasNumber, printingsInSets, printingCount, card] =
      row;
    answers.get(distinct[place]!)!.push({
      card,
      namedBy: NAMED_BY[nameKind]!,
      kind,
      isPlayable: isPlayable === 1,
      hasNumber: hasNumber === 1,
      printingsInSets,
      printingCount,
    });
  }
  return asked.map(question => answers.get(question)!);
};

export const readHeldCopies = async (sql: Sql): Promise<HeldCopies> => {
  // The keys are those of `entryKey`. Where sync left two equal entries, the emptier one is added to.
  const held = await sql.first<{json: string}>(
    `SELECT json_group_object(key, copies) AS json
     FROM (SELECT card_id || ':' || condition || ':' || foil AS key, min(quantity) AS copies
           FROM entries WHERE deleted = 0 GROUP BY card_id, condition, foil)`,
  );
  return JSON.parse(held!.json);
};
