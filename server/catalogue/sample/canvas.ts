import zlib from 'node:zlib';

/** A character, then its five columns as bytes, with the top row in the lowest bit. */
const FONT = `
  A7c1211127c B7f49494936 C3e41414141 D7f4141413e E7f49494941 F7f09090901 G3e4149493a H7f0808087f
  I00417f4100 J304040403f K7f08142241 L7f40404040 M7f020c027f N7f0204087f O3e4141413e P7f09090906
  Q3e4151215e R7f09192946 S2649494932 T01017f0101 U3f4040403f V0f3040300f W7f2018207f X6314081463
  Y0304780403 Z6151494543 03e4149413e 100427f4000 26251494946 32241494936 40f08087f08 52745454539
  63e49494930 70101710d03 83649494936 9064949493e .0040000000 ,00c0000000 :0024000000 '0003000000
  +08083e0808 -0008080800 /4020100804 (00003e4100 )00413e0000 *0014081400`;
const GLYPHS = new Map(
  FONT.trim()
    .split(/\s+/)
    .map(entry => [entry[0], Buffer.from(entry.slice(1), 'hex')]),
);
export const GLYPH_WIDTH = 6;

const chunk = (type: string, data: Buffer): Buffer => {
  const bytes = Buffer.alloc(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4);
  data.copy(bytes, 8);
  bytes.writeUInt32BE(zlib.crc32(bytes.subarray(4, -4)), data.length + 8);
  return bytes;
};

/** A small picture in blocks of `scale` pixels. Colours are six hex digits. */
export class Canvas {
  private readonly palette: string[] = [];
  private readonly stride: number;
  /** Rows as PNG stores them: a filter byte of 0, then one palette index a pixel. */
  private readonly rows: Buffer;

  constructor(
    private readonly width: number,
    private readonly height: number,
    private readonly scale: number,
  ) {
    this.stride = width * scale + 1;
    this.rows = Buffer.alloc(this.stride * height * scale);
  }

  box(x: number, y: number, width: number, height: number, color: string): void {
    if (!this.palette.includes(color)) {
      this.palette.push(color);
    }
    const index = this.palette.indexOf(color);
    const {scale, stride, rows} = this;
    for (let row = y * scale; row < (y + height) * scale; row++) {
      const start = row * stride + 1 + x * scale;
      for (let at = start; at < start + width * scale; at++) {
        rows[at] = index;
      }
    }
  }

  /** In capitals; a character with no glyph is left blank. */
  write(x: number, y: number, text: string, color: string): void {
    [...text.toUpperCase()].forEach((character, at) => {
      const glyph = GLYPHS.get(character);
      for (let dot = 0; glyph && dot < 40; dot++) {
        const [column, row] = [dot >> 3, dot & 7];
        if ((glyph[column]! >> row) & 1) {
          this.box(x + at * GLYPH_WIDTH + column, y + row, 1, 1, color);
        }
      }
    });
  }

  png(): Buffer {
    const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 3, 0, 0, 0]);
    header.writeUInt32BE(this.width * this.scale, 0);
    header.writeUInt32BE(this.height * this.scale, 4);
    return Buffer.concat([
      Buffer.from('89504e470d0a1a0a', 'hex'),
      chunk('IHDR', header),
      chunk('PLTE', Buffer.from(this.palette.join(''), 'hex')),
      chunk('IDAT', zlib.deflateSync(this.rows, {level: 3})),
      chunk('IEND', Buffer.alloc(0)),
    ]);
  }
}
