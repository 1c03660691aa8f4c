import {COLORS, frontFaceOf, type Color} from './card';
import {symbolsOf} from './mana';

/** Mana values 0 to 6, then 7 and more. */
const CURVE_BUCKETS = 8;

const curveBucket = (manaValue: number): number =>
  Math.min(Math.floor(manaValue), CURVE_BUCKETS - 1);

const MAIN_TYPES = [
  'Creature',
  'Planeswalker',
  'Battle',
  'Instant',
  'Sorcery',
  'Artifact',
  'Enchantment',
  'Land',
];

/** Outside the stack and the battlefield, a card is its front face. */
const frontWords = (typeLine: string): string[] => frontFaceOf(typeLine).split(' ');

const isLand = (typeLine: string): boolean => frontWords(typeLine).includes('Land');

export const isBasic = (typeLine: string): boolean => frontWords(typeLine).includes('Basic');

export const isLegendary = (typeLine: string): boolean =>
  frontWords(typeLine).includes('Legendary');

/** The types that a breakdown counts a card under: an artifact creature has two. */
const mainTypesOf = (typeLine: string): string[] => {
  const words = frontWords(typeLine);
  const types = MAIN_TYPES.filter(type => words.includes(type));
  return types.length > 0 ? types : ['Other'];
};

interface Copies {
  quantity: number;
}

export const totalCopies = (lines: readonly Copies[]): number =>
  lines.reduce((sum, line) => sum + line.quantity, 0);

export const manaCurve = (
  lines: readonly (Copies & {manaValue: number; typeLine: string})[],
): number[] => {
  const counts = new Array<number>(CURVE_BUCKETS).fill(0);
  for (const {manaValue, typeLine, quantity} of lines) {
    if (!isLand(typeLine)) {
      counts[curveBucket(manaValue)]! += quantity;
    }
  }
  return counts;
};

/** Coloured symbols; a hybrid one counts once for each of its colours. */
export const pipCounts = (
  lines: readonly (Copies & {manaCost: string})[],
): {color: Color; count: number}[] =>
  COLORS.map(color => ({
    color,
    count: lines.reduce(
      (sum, {manaCost, quantity}) =>
        sum + quantity * symbolsOf(manaCost).filter(symbol => symbol.includes(color)).length,
      0,
    ),
  })).filter(({count}) => count > 0);

/** Largest first. */
export const typeCounts = (
  lines: readonly (Copies & {typeLine: string})[],
): {label: string; count: number}[] => {
  const counts = new Map<string, number>();
  for (const {typeLine, quantity} of lines) {
    for (const type of mainTypesOf(typeLine)) {
      counts.set(type, (counts.get(type) ?? 0) + quantity);
    }
  }
  return [...counts].map(([label, count]) => ({label, count})).sort((a, b) => b.count - a.count);
};
