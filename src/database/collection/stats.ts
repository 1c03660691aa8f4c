import {manaCurve, typeCounts} from '../../domain/analysis';
import {COLORS, colorsOfMask, RARITIES, type Color, type Rarity} from '../../domain/card';
import type {CollectionFilter, Totals} from '../../domain/collection';
import {byFormatPopularity, LEGALITY_LETTERS} from '../../domain/legality';
import type {Sql} from '../connection';
import {TOTALS_JSON} from './list';
import {scopeOf} from './scope';

export type ColorShare = Color | 'multicolor' | 'C';

/** Every count is of copies. Unknown cards are in `totals` and `unknown`, and in no chart. */
export interface CollectionBreakdown {
  totals: Totals;
  unknown: number;
  types: {label: string; count: number}[];
  curve: number[];
  colors: {color: ColorShare; count: number}[];
  rarities: {rarity: Rarity; count: number}[];
  /** A restricted card may be played, so it counts as legal. */
  formats: {format: string; count: number}[];
}

const shareOf = (mask: number): ColorShare => {
  const [first = 'C', second] = colorsOfMask(mask);
  return second ? 'multicolor' : first;
};

const sumOf = <Row extends {quantity: number}>(
  rows: readonly Row[],
  counts: (row: Row) => boolean,
): number => rows.reduce((sum, row) => (counts(row) ? sum + row.quantity : sum), 0);

export const readBreakdown = async (
  sql: Sql,
  filter: CollectionFilter,
): Promise<CollectionBreakdown> => {
  const {text, params} = (await scopeOf(sql, filter)).shown;
  // One statement, so that the filter runs once for all four.
  const json = (await sql.first<Record<'totals' | 'kinds' | 'looks' | 'formats', string>>(
    `WITH shown AS MATERIALIZED (
       SELECT copies, unit_cents, price_date, mana_value, front_types, colors, rarity, legality
       FROM ${text}),
     known AS NOT MATERIALIZED (SELECT * FROM shown WHERE legality IS NOT NULL),
     patterns AS MATERIALIZED (
       SELECT legality, sum(copies) AS copies FROM known GROUP BY legality)
     SELECT (SELECT ${TOTALS_JSON} FROM shown) AS totals,
       (SELECT json_group_array(json_object(
          'typeLine', front_types, 'manaValue', mana_value, 'quantity', copies))
        FROM (SELECT front_types, mana_value, sum(copies) AS copies FROM known
              GROUP BY front_types, mana_value)) AS kinds,
       (SELECT json_group_array(json_object('colors', colors, 'rarity', rarity, 'quantity', copies))
        FROM (SELECT colors, rarity, sum(copies) AS copies FROM known
              GROUP BY colors, rarity)) AS looks,
       (SELECT json_group_array(json_object('format', f.format, 'count', (
          SELECT coalesce(sum(copies), 0) FROM patterns WHERE substr(legality, f.position, 1)
          IN ('${LEGALITY_LETTERS.legal}', '${LEGALITY_LETTERS.restricted}'))))
        FROM cat.formats f) AS formats`,
    params,
  ))!;
  const totals = JSON.parse(json.totals) as Totals;
  const kinds = JSON.parse(json.kinds) as {typeLine: string; manaValue: number; quantity: number}[];
  const looks = JSON.parse(json.looks) as {colors: number; rarity: Rarity; quantity: number}[];
  const formats = JSON.parse(json.formats) as CollectionBreakdown['formats'];
  const shares = looks.map(look => ({...look, share: shareOf(look.colors)}));
  return {
    totals,
    unknown: totals.copies - sumOf(looks, () => true),
    types: typeCounts(kinds),
    curve: manaCurve(kinds),
    colors: [...COLORS, 'multicolor' as const, 'C' as const].map(color => ({
      color,
      count: sumOf(shares, ({share}) => share === color),
    })),
    rarities: RARITIES.map(rarity => ({
      rarity,
      count: sumOf(looks, look => look.rarity === rarity),
    })),
    formats: formats.sort((a, b) => byFormatPopularity(a.format, b.format)),
  };
};
