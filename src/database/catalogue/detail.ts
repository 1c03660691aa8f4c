import type {Face} from '../../domain/card';
import type {CardDetail, Printing} from '../../domain/cardDetail';
import {ABILITY_WORD_TERM, termsOf, type RuleHeading, type RuleTerm} from '../../domain/keywords';
import {byFormatPopularity, statusOfLetter} from '../../domain/legality';
import type {Sql} from '../connection';
import {
  FOIL_CENTS,
  JOIN_QUOTE,
  PLAIN_CENTS,
  PRICE_DATE,
  printingIs,
  PRINTINGS_OF_CARD,
} from './fragments';

const PRINTING_COLUMNS = `
  p.id, p.set_code AS setCode, s.name AS setName, s.icon AS setIcon,
  p.collector_number AS collectorNumber, p.rarity, p.digital,
  coalesce(p.released_at, s.released_at) AS releasedAt,
  ${PLAIN_CENTS} AS priceCents, ${FOIL_CENTS} AS foilPriceCents`;

const WANTED_CARD = `
  (SELECT ? AS id) wanted
  JOIN cat.printings p ON ${printingIs('wanted.id')}
  JOIN cat.cards c ON c.card_key = p.card_key`;

// A merge patch leaves out the keys whose value is null.
const FACES = `coalesce(c.faces, json_array(json_patch('{}', json_object(
  'name', c.name, 'manaCost', c.mana_cost, 'typeLine', c.type_line,
  'oracleText', coalesce(c.oracle_text, ''), 'power', c.power, 'toughness', c.toughness,
  'loyalty', c.loyalty, 'defense', c.defense))))`;

// Sections 701 and 702 have one titled rule for each keyword action and keyword ability.
const KEYWORD_SECTIONS = `
  SELECT json_group_array(json_object('number', number, 'title', title))
  FROM cat.rules WHERE parent IN ('701', '702') AND title <> ''`;

const GLOSSARY_TERMS = `
  SELECT json_group_array(json_object('number', number, 'title', title))
  FROM cat.rules WHERE parent = 'glossary'
    AND replace(replace(lower(title), ' (obsolete)', ''), ' token', '') IN
      (SELECT lower(value) FROM json_each(c.keywords) UNION ALL SELECT '${ABILITY_WORD_TERM}')`;

const ABILITY_WORD_RULE = `coalesce((SELECT body FROM cat.rules WHERE number = '207.2c'), '')`;

const LETTERS_BY_FORMAT = `
  SELECT json_group_object(format, substr(c.legality, position, 1)) FROM cat.formats`;

type Flag = 'digital' | 'isExtra' | 'hasBack';
type Json = 'faces' | 'flavorTexts' | 'letters' | 'keywords' | 'sections' | 'glossary';
type DetailRow = Omit<CardDetail, Flag | Json | 'standings' | 'terms'> &
  Record<Flag, number> &
  Record<Json | 'abilityWordRule', string>;

/** One statement, so that the screen paints after one round trip. Null for an unknown id. */
export const readCardDetail = async (sql: Sql, cardId: string): Promise<CardDetail | null> => {
  const row = await sql.first<DetailRow>(
    `SELECT ${PRINTING_COLUMNS}, ${PRICE_DATE} AS priceDate, c.oracle_id AS oracleId, c.name,
            c.mana_cost AS manaCost, c.type_line AS typeLine, c.layout, c.is_extra AS isExtra,
            c.identity, c.printing_count AS printingCount, c.keywords, ${FACES} AS faces,
            p.has_back AS hasBack, p.printed_name AS printedName, a.name AS artist,
            coalesce(p.flavor_text, '[]') AS flavorTexts, (${LETTERS_BY_FORMAT}) AS letters,
            (${KEYWORD_SECTIONS}) AS sections, (${GLOSSARY_TERMS}) AS glossary,
            ${ABILITY_WORD_RULE} AS abilityWordRule
     FROM ${WANTED_CARD}
     JOIN cat.sets s ON s.code = p.set_code
     LEFT JOIN cat.artists a ON a.artist_key = p.artist_key ${JOIN_QUOTE}`,
    [cardId],
  );
  if (!row) {
    return null;
  }
  const {letters, keywords, sections, glossary, abilityWordRule, ...plain} = row;
  const faces = JSON.parse(row.faces) as Face[];
  const terms: RuleTerm[] = termsOf(
    faces.map(face => face.oracleText).join('\n'),
    JSON.parse(keywords) as string[],
    {
      sections: JSON.parse(sections) as RuleHeading[],
      glossary: JSON.parse(glossary) as RuleHeading[],
      abilityWordRule,
    },
  );
  return {
    ...plain,
    digital: row.digital === 1,
    isExtra: row.isExtra === 1,
    hasBack: row.hasBack === 1,
    faces,
    flavorTexts: JSON.parse(row.flavorTexts) as string[],
    standings: Object.entries(JSON.parse(letters) as Record<string, string>)
      .sort(([a], [b]) => byFormatPopularity(a, b))
      .map(([format, letter]) => ({format, status: statusOfLetter(letter)})),
    terms,
  };
};

/** The printings of the card that `cardId` is one of, newest first; all of them by default. */
export const readPrintings = async (
  sql: Sql,
  cardId: string,
  limit: number = -1,
): Promise<Printing[]> => {
  const rows = await sql.all<Omit<Printing, 'digital'> & {digital: number}>(
    `SELECT ${PRINTING_COLUMNS}
     FROM cat.cards c
     JOIN cat.printings p ON ${PRINTINGS_OF_CARD}
     JOIN cat.sets s ON s.code = p.set_code ${JOIN_QUOTE}
     WHERE c.card_key = (SELECT c.card_key FROM ${WANTED_CARD})
     ORDER BY p.printing_key LIMIT ?`,
    [cardId, limit],
  );
  return rows.map(row => ({...row, digital: row.digital === 1}));
};

export interface RulePassage extends RuleHeading {
  body: string;
}

/** A keyword's rule followed by its subrules, or a glossary entry. */
export const readTermRules = (sql: Sql, number: string): Promise<RulePassage[]> =>
  sql.all(
    'SELECT number, title, body FROM cat.rules WHERE number = ? OR parent = ? ORDER BY rule_key',
    [number, number],
  );
