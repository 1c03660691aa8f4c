export const COLORS = ['W', 'U', 'B', 'R', 'G'] as const;
export type Color = (typeof COLORS)[number];

export const COLOR_NAMES: Record<Color | 'C', string> = {
  W: 'White',
  U: 'Blue',
  B: 'Black',
  R: 'Red',
  G: 'Green',
  C: 'Colourless',
};

/** The catalogue stores a set of colours as bits, in the order of `COLORS`; colourless is 0. */
export const colorMask = (colors: readonly string[]): number =>
  COLORS.reduce((mask, color, bit) => (colors.includes(color) ? mask | (1 << bit) : mask), 0);

export const colorsOfMask = (mask: number): Color[] =>
  COLORS.filter((_, bit) => (mask & (1 << bit)) !== 0);

export const RARITIES = ['common', 'uncommon', 'rare', 'mythic', 'special'] as const;
export type Rarity = (typeof RARITIES)[number];

/** Joins the faces' names, costs and type lines of a card that has several. */
export const FACE_SEPARATOR = ' // ';

export interface Face {
  name: string;
  manaCost: string;
  typeLine: string;
  oracleText: string;
  power?: string;
  toughness?: string;
  loyalty?: string;
  defense?: string;
}

/** One printing of a card, with what a list row shows. `id` is the printing's. */
export interface CardSummary {
  id: string;
  oracleId: string;
  name: string;
  manaCost: string;
  typeLine: string;
  setCode: string;
  setName: string;
  /** The key of the set's icon; sets that share an icon share the key. */
  setIcon: string;
  collectorNumber: string;
  rarity: Rarity;
}

export const frontFaceOf = (joined: string): string => joined.split(FACE_SEPARATOR)[0] ?? joined;

/** Where the API serves a printing's picture: the card's `imageUrl`. */
export const imagePath = (cardId: string, side: 'front' | 'back'): string =>
  `/media/${cardId}_${side}.jpg`;

/** "M11 #149". */
export const setAndNumber = ({
  setCode,
  collectorNumber,
}: Pick<CardSummary, 'setCode' | 'collectorNumber'>): string =>
  `${setCode.toUpperCase()} #${collectorNumber}`;
