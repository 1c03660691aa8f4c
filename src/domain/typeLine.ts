export const SUPERTYPES = [
  'Basic',
  'Elite',
  'Host',
  'Legendary',
  'Ongoing',
  'Snow',
  'Token',
  'World',
] as const;

export const CARD_TYPES = [
  'Artifact',
  'Battle',
  'Conspiracy',
  'Creature',
  'Dungeon',
  'Enchantment',
  'Instant',
  'Kindred',
  'Land',
  'Phenomenon',
  'Plane',
  'Planeswalker',
  'Scheme',
  'Sorcery',
  'Tribal',
  'Vanguard',
] as const;

export type TypeGroup = 'supertype' | 'cardType' | 'subtype';

const GROUPS = new Map<string, TypeGroup>([
  ...SUPERTYPES.map(word => [word.toLowerCase(), 'supertype'] as const),
  ...CARD_TYPES.map(word => [word.toLowerCase(), 'cardType'] as const),
]);

export const typeGroupOf = (word: string): TypeGroup => GROUPS.get(word.toLowerCase()) ?? 'subtype';

/** The distinct words of a type line, over all of its faces. "Time Lord" is one word. */
export const typeWords = (typeLine: string): string[] => [
  ...new Set(typeLine.match(/\btime lord\b|[^\s—]+/gi)?.filter(word => word !== '//')),
];
