import {COLORS, FACE_SEPARATOR, type Color} from '../../../src/domain/card';
import type {BulkFace} from '../bulkFormat';
import {SAMPLE_KEYWORDS} from './rules';

const RARITY_LETTERS: Record<string, string> = {
  c: 'common',
  u: 'uncommon',
  r: 'rare',
  m: 'mythic',
  s: 'special',
  b: 'bonus',
};

/** A sample card, before it is printed in any set. */
export interface Design {
  name: string;
  rarity: string;
  layout: string;
  faces: BulkFace[];
  manaValue: number;
  identity: Color[];
  keywords: string[];
}

const symbolsIn = (text: string): string[] => text.match(/(?<=\{)[^}]+(?=\})/g) ?? [];

const colorsIn = (text: string): Color[] =>
  COLORS.filter(color => symbolsIn(text).some(s => s.replace(/^H/, '').split('/').includes(color)));

const valueOfSymbol = (symbol: string): number =>
  /^\d/.test(symbol)
    ? parseInt(symbol, 10)
    : /^[XYZ]$/.test(symbol)
      ? 0
      : /^H./.test(symbol)
        ? 0.5
        : 1;

const statsOf = (typeLine: string, stats: string | undefined): Partial<BulkFace> => {
  const [first, second] = stats?.split('/') ?? [];
  if (second) {
    return {power: first, toughness: second};
  }
  return typeLine.startsWith('Battle') ? {defense: first} : {loyalty: first};
};

const faceOf = ([
  name = '',
  cost = '',
  typeLine = '',
  text = '',
  stats,
  flavor,
]: string[]): BulkFace => ({
  name,
  mana_cost: cost,
  type_line: typeLine,
  oracle_text: text.replaceAll('~', name).replaceAll('¶', '\n'),
  colors: colorsIn(cost),
  flavor_text: flavor,
  ...statsOf(typeLine, stats),
});

const designOf = (lines: string): Design => {
  const rows = lines.split('\n').map(line => line.split('|'));
  const [letter, layout = 'normal'] = rows[0]![0]!.split(' ');
  const faces = rows.map(row => faceOf(row.slice(1)));
  const text = faces.map(face => face.oracle_text).join('\n');
  const costs = faces.map(face => face.mana_cost!);
  return {
    name: faces.map(face => face.name).join(FACE_SEPARATOR),
    rarity: RARITY_LETTERS[letter!]!,
    layout,
    faces,
    manaValue: symbolsIn(layout === 'split' ? costs.join('') : costs[0]!)
      .map(valueOfSymbol)
      .reduce((sum, value) => sum + value, 0),
    identity: colorsIn(costs.join('') + text),
    keywords: SAMPLE_KEYWORDS.filter(keyword =>
      new RegExp(`(^|, |\\. )${keyword}\\b`, 'im').test(text),
    ),
  };
};

/** Reads the line format that cards.ts describes. */
export const designsOf = (table: string): Design[] =>
  table
    .trim()
    .split(/\n(?!\/\/)/)
    .map(designOf);
