import fs from 'node:fs';
import path from 'node:path';
import opentype, {type Glyph} from 'opentype.js';
import {GLYPH_GRID, SYMBOL_LOOKS} from '../src/domain/symbolLooks';

const OUTPUT = path.join(__dirname, '..', 'src', 'assets', 'generated');

/** Keyrune's extra layers for two-colour icons, which no set is named after. */
const LAYER = /-(border|inner|rarity|color|white|outline|alt|jpn)$/;

/**
 * A font's glyphs by name. The TrueType file has the shorter outlines and the SVG font has the
 * names. Both are under the SIL Open Font License, unlike the packages' CSS and single icons.
 */
const glyphsOf = (fontWithoutExtension: string): Map<string, Glyph> => {
  const read = (extension: string): Buffer =>
    fs.readFileSync(require.resolve(`${fontWithoutExtension}.${extension}`));
  const font = opentype.parse(new Uint8Array(read('ttf')).buffer);
  const glyphs = new Map<string, Glyph>();
  const named = String(read('svg')).matchAll(/<glyph unicode="&#x(\w+);" glyph-name="([^"]+)"/g);
  for (const [, code = '', names = ''] of named) {
    for (const name of names.toLowerCase().split(', ')) {
      if (!glyphs.has(name)) {
        glyphs.set(name, font.charToGlyph(String.fromCodePoint(parseInt(code, 16))));
      }
    }
  }
  return glyphs;
};

/** The outline, centred in a box `aspect` times as wide as the grid, in whole relative steps. */
const outlineOf = (glyph: Glyph, aspect: number = 1, zoom: number = 1): string => {
  const outline = glyph.getPath(0, 0, 1024);
  const {x1, y1, x2, y2} = outline.getBoundingBox();
  const scale = (zoom * GLYPH_GRID) / Math.max((x2 - x1) / aspect, y2 - y1);
  const onGrid = (x: number, y: number): [number, number] => [
    Math.round((x - (x1 + x2) / 2) * scale),
    Math.round((y - (y1 + y2) / 2) * scale),
  ];
  let data = '';
  let [penX, penY] = [0, 0];
  let lastLetter = '';
  const write = (letter: string, steps: number[]): void => {
    data += `${letter === lastLetter && letter !== 'M' ? ' ' : letter}${steps.join(' ')}`;
    lastLetter = letter;
  };
  for (const command of outline.commands) {
    if (command.type === 'Z') {
      continue;
    }
    const [x, y] = onGrid(command.x, command.y);
    const [dx, dy] = [x - penX, y - penY];
    const [bendX, bendY] = command.type === 'Q' ? onGrid(command.x1, command.y1) : [x, y];
    if (command.type === 'M') {
      write('M', [x, y]);
    } else if ((bendX - penX) * dy !== (bendY - penY) * dx) {
      write('q', [bendX - penX, bendY - penY, dx, dy]);
    } else if (dx !== 0 || dy !== 0) {
      write('l', [dx, dy]);
    }
    [penX, penY] = [x, y];
  }
  return data.replaceAll(' -', '-');
};

const writeModule = (name: string, outlines: Record<string, string>): void =>
  fs.writeFileSync(
    path.join(OUTPUT, `${name}.ts`),
    `// Made by scripts/buildSymbols.ts from fonts by Andrew Gioia (SIL Open Font License 1.1).
const outlines: Record<string, string> = ${JSON.stringify(outlines, null, 1)};
export default outlines;
`,
  );

/** Numerals fill their box's corners, which a disc lacks; the Phyrexian mark is mostly spike. */
const zoomOf = (name: string): number => (/^[\dxyzdl]+$/.test(name) ? 0.9 : name === 'p' ? 1.2 : 1);

const gameOutlines = (): Record<string, string> => {
  const glyphs = glyphsOf('mana-font/fonts/mana');
  return Object.fromEntries(
    [...SYMBOL_LOOKS.values()].flatMap(({parts, aspect}) =>
      parts.map(({glyph: name}) => {
        const glyph = glyphs.get(name);
        if (!glyph) {
          throw new Error(`The Mana font has no glyph named "${name}".`);
        }
        return [name, outlineOf(glyph, aspect === 1 ? 1 : aspect * 1.25, zoomOf(name))];
      }),
    ),
  );
};

const setOutlines = (): Record<string, string> =>
  Object.fromEntries(
    [...glyphsOf('keyrune/fonts/keyrune')]
      .filter(([name]) => !LAYER.test(name))
      .map(([name, glyph]) => [name, outlineOf(glyph)]),
  );

fs.mkdirSync(OUTPUT, {recursive: true});
const game = gameOutlines();
writeModule('gameOutlines', game);
writeModule('setOutlines', {...setOutlines(), planeswalker: game.planeswalker!});
