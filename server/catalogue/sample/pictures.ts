import {foldText} from '../../../src/domain/folding';
import type {BulkFace} from '../bulkFormat';
import {Canvas, GLYPH_WIDTH} from './canvas';
import type {PublishedCard} from './printings';

const INK = '17150f';
const PAPER = 'f4efe2';

/** Frame, sky, far hills and near hills, by colour identity. */
const SCHEMES: Record<string, [string, string, string, string]> = {
  W: ['d9cfa8', 'fbeec1', 'd8b96a', 'a58a45'],
  U: ['3f7fb8', 'bfe0f2', '5b9fd1', '24568a'],
  B: ['4a4250', 'a596b5', '5f5170', '2b2433'],
  R: ['c4533a', 'f8c98f', 'd9773f', '8a3022'],
  G: ['47855a', 'd5ecc0', '74ad68', '2e5f3e'],
  several: ['c9a544', 'f6dcae', 'b9835a', '5f5a7a'],
  none: ['9aa1a6', 'dfe5e8', '98a4ad', '5d6870'],
};

const LEFT = 16;
const INNER = 212;
const COLUMNS = Math.floor((INNER - 8) / GLYPH_WIDTH);

const plain = (text: string | null | undefined): string =>
  foldText(text ?? '')
    .replace(/[—−•]/g, '-')
    .replace(/[{}]/g, '');

const wrapped = (text: string): string[] =>
  text.match(new RegExp(`\\S.{0,${COLUMNS - 1}}(?=\\s|$)`, 'g')) ?? [];

const drawLandscape = (canvas: Canvas, [, sky, far, near]: string[], seed: number): void => {
  canvas.box(LEFT, 38, INNER, 146, sky!);
  const [sunX, sunY] = [LEFT + 30 + (seed % 150), 66 + (seed % 23)];
  for (let row = -16; row <= 16; row++) {
    const half = Math.round(Math.sqrt(270 - row * row));
    canvas.box(sunX - half, sunY + row, half * 2, 1, PAPER);
  }
  [far!, near!].forEach((color, layer) => {
    for (let x = 0; x < INNER; x++) {
      const wave =
        Math.sin(x / (23 + layer * 14) + seed * (layer + 1)) * 16 + Math.sin(x / 9 + seed) * 4;
      const top = Math.round(118 + layer * 32 + wave);
      canvas.box(LEFT + x, top, 1, 184 - top, color);
    }
  });
};

/** One side of a sample card as a PNG of 488 by 680. */
export const drawCard = (card: PublishedCard, face: BulkFace): Buffer => {
  const [color = 'none', second] = card.color_identity;
  const scheme = SCHEMES[second ? 'several' : color]!;
  const canvas = new Canvas(244, 340, 2);
  const band = (y: number, height: number, lines: string[]): void => {
    canvas.box(LEFT, y, INNER, height, PAPER);
    lines.forEach((line, at) =>
      canvas.write(LEFT + 4, y + 6 + at * 11, line.slice(0, COLUMNS), INK),
    );
  };
  canvas.box(0, 0, 244, 340, INK);
  canvas.box(10, 10, 224, 306, scheme[0]);
  const cost = plain(face.mana_cost);
  const room = COLUMNS - cost.length;
  band(16, 19, [
    plain(face.name)
      .slice(0, room - 1)
      .padEnd(room) + cost,
  ]);
  drawLandscape(canvas, scheme, parseInt(card.id.slice(0, 4), 16) + face.name.length);
  band(187, 19, [plain(face.type_line)]);
  band(209, 101, wrapped(plain(face.oracle_text)).slice(0, 7));
  const stats = face.power
    ? `${face.power}/${face.toughness}`
    : (face.loyalty ?? face.defense ?? '');
  canvas.write(LEFT + INNER - 4 - stats.length * GLYPH_WIDTH, 298, stats, INK);
  canvas.write(LEFT, 323, plain(`${card.set} ${card.collector_number} - sample card`), PAPER);
  return canvas.png();
};
