import {COLOR_NAMES, COLORS, type Color} from './card';

/** Outlines are centred on the origin, and fit a square this wide. */
export const GLYPH_GRID = 160;

export interface SymbolPart {
  /** The glyph's name in the Mana font. */
  glyph: string;
  color: Color | 'C';
}

export interface SymbolLook {
  /** A hybrid has two parts; every other symbol one. */
  parts: SymbolPart[];
  /** What lies behind the glyph: `dark` is the untap symbol's black disc. */
  ground: 'disc' | 'halfDisc' | 'dark' | 'none';
  /** Width over height. */
  aspect: number;
  words: string;
}

type Entry = [symbol: string, look: SymbolLook];

const look = (words: string, parts: SymbolPart[], rest?: Partial<SymbolLook>): SymbolLook => ({
  parts,
  ground: 'disc',
  aspect: 1,
  words,
  ...rest,
});
const grey = (glyph: string): SymbolPart => ({glyph, color: 'C'});
const own = (color: Color | 'C'): SymbolPart => ({glyph: color.toLowerCase(), color});
const phyrexian = (color: Color | 'C'): SymbolPart => ({glyph: 'p', color});
const nameOf = (color: Color | 'C'): string => COLOR_NAMES[color].toLowerCase();

const bare = (symbol: string, glyph: string, words: string): Entry => [
  symbol,
  look(words, [grey(glyph)], {ground: 'none'}),
];

const GENERIC = [...Array.from({length: 21}, (_, amount) => String(amount)), 'X', 'Y', 'Z'];

/** Each colour comes before its next two neighbours round the wheel, as cards print them. */
const HYBRID_PAIRS = COLORS.flatMap((first, index) =>
  [1, 2].map(step => [first, COLORS[(index + step) % COLORS.length]!] as const),
);

/** How each symbol of the game is drawn and spoken, by its text without braces. */
export const SYMBOL_LOOKS: ReadonlyMap<string, SymbolLook> = new Map<string, SymbolLook>([
  ['T', look('tap', [grey('tap')])],
  ['Q', look('untap', [grey('untap')], {ground: 'dark'})],
  bare('E', 'energy', 'energy'),
  bare('P', 'paw', 'pawprint'),
  bare('PW', 'planeswalker', 'planeswalk'),
  bare('CHAOS', 'chaos', 'chaos'),
  bare('A', 'acorn', 'acorn'),
  bare('TK', 'ticket', 'ticket'),
  ['D', look('land drop', [grey('d')])],
  ['S', look('snow mana', [grey('s')])],
  ['L', look('legendary mana', [grey('l')])],
  ['H', look('Phyrexian mana', [grey('p')])],
  ['½', look('half a generic mana', [grey('half')])],
  ['∞', look('infinite generic mana', [grey('infinity')])],
  ['100', look('100 generic mana', [grey('100')], {aspect: 1.6})],
  ['1000000', look('a million generic mana', [grey('1000000')], {aspect: 3.6})],
  ...GENERIC.map((amount): Entry => [
    amount,
    look(`${amount} generic mana`, [grey(amount.toLowerCase())]),
  ]),
  ...[...COLORS, 'C' as const].flatMap((color): Entry[] => [
    [color, look(`${nameOf(color)} mana`, [own(color)])],
    [`${color}/P`, look(`Phyrexian ${nameOf(color)} mana`, [phyrexian(color)])],
  ]),
  ...COLORS.flatMap((color): Entry[] => [
    [`C/${color}`, look(`colourless or ${nameOf(color)} mana`, [own('C'), own(color)])],
    [`2/${color}`, look(`2 generic or ${nameOf(color)} mana`, [grey('2'), own(color)])],
  ]),
  ...HYBRID_PAIRS.flatMap((pair): Entry[] => {
    const words = `${pair.map(nameOf).join(' or ')} mana`;
    return [
      [pair.join('/'), look(words, pair.map(own))],
      [`${pair.join('/')}/P`, look(`Phyrexian ${words}`, pair.map(phyrexian))],
    ];
  }),
  ...(['W', 'R'] as const).map((color): Entry => [
    `H${color}`,
    look(`half a ${nameOf(color)} mana`, [own(color)], {ground: 'halfDisc'}),
  ]),
]);

/** Also finds "u/w" as people type it, for "W/U". */
export const lookOf = (symbol: string): SymbolLook | undefined => {
  const upper = symbol.toUpperCase();
  return SYMBOL_LOOKS.get(upper) ?? SYMBOL_LOOKS.get(upper.replace(/^(\w)\/(\w)/, '$2/$1'));
};
