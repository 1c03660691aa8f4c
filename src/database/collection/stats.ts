import {manaCurve, typeCounts} from '../../domain/analysis';
import {COLORS, colorsOfMask, RARITIES, type Color, type Rarity} from '../../domain/card';
import type {CollectionFilter, Totals} from '../../domain/collection';
import {byFormatPopularity, LEGALITY_LETTERS} from '../../domain/legality';
import type {Sql} from '../connection';
import {totalsIn} from './list';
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
  const scope = await scopeOf(sql, filter);
  const {text, params} = scope.shown;
  const known = `${text} WHERE card_key IS NOT NULL`;
  const totals = await totalsIn(sql, scope);
  const kinds = await sql.all<{typeLine: string; manaValue: number; quantity: number}>(
    `SELECT front_types AS typeLine, mana_value AS manaValue, sum(copies) AS quantity
     FROM ${known} GROUP BY mana_value, front_types`,
    params,
  );
  const looks = await sql.all<{colors: number; rarity: Rarity; quantity: number}>(
    `SELECT colors, rarity, sum(copies) AS quantity FROM ${known} GROUP BY colors, rarity`,
    params,
  );
  const formats = await sql.all<{format: string; count: number}>(
    `WITH patterns AS MATERIALIZED (
       SELECT legality, sum(copies) AS copies FROM ${known} GROUP BY legality)
     SELECT f.format, (
       SELECT coalesce(sum(copies), 0) FROM patterns WHERE substr(legality, f.position, 1)
       IN ('${LEGALITY_LETTERS.legal}', '${LEGALITY_LETTERS.restricted}')) AS count
     FROM cat.formats f`,
    params,
  );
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
