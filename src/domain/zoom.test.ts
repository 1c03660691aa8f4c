import fc from 'fast-check';
import {CARD_SHAPE, cardSizeIn, withinBounds, zoomedAbout} from './zoom';

const between = (min: number, max: number) => fc.double({min, max, noNaN: true});
const zoom = fc.record({scale: between(0.7, 5), x: between(-2000, 2000), y: between(-2000, 2000)});
const size = fc.record({width: between(200, 1400), height: between(200, 1400)});
const SEEDED = {seed: 4};

test('what lies under the fingers stays under them', () => {
  fc.assert(
    fc.property(zoom, between(0.7, 5), between(-400, 400), (before, scale, focus) => {
      const after = zoomedAbout(before, scale, focus, -focus);
      expect((focus - after.x) / after.scale).toBeCloseTo((focus - before.x) / before.scale);
      expect((-focus - after.y) / after.scale).toBeCloseTo((-focus - before.y) / before.scale);
    }),
    SEEDED,
  );
});

test('a settled picture is centred or covers the screen from edge to edge', () => {
  fc.assert(
    fc.property(zoom, size, (wanted, screen) => {
      const picture = cardSizeIn(screen, 0);
      const {scale, x, y} = withinBounds(wanted, picture, screen);
      expect(scale).toBeGreaterThanOrEqual(1);
      expect(x === 0 || picture.width * scale - 2 * Math.abs(x) > screen.width - 0.01).toBe(true);
      expect(y === 0 || picture.height * scale - 2 * Math.abs(y) > screen.height - 0.01).toBe(true);
    }),
    SEEDED,
  );
});

test('a card keeps its shape and fills its room, upright and on its side', () => {
  fc.assert(
    fc.property(size, fc.constantFrom(0, 90, -90, 180), (room, degrees) => {
      const {width, height} = cardSizeIn(room, degrees);
      const [across, down] = degrees % 180 === 0 ? [width, height] : [height, width];
      expect(width / height).toBeCloseTo(CARD_SHAPE);
      expect(Math.max(across / room.width, down / room.height)).toBeCloseTo(1);
    }),
    SEEDED,
  );
});
