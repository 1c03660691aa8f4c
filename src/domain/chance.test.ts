import fc from 'fast-check';
import {uniformBelow} from './chance';
import {DICE} from './dice';

const drawing =
  (...draws) =>
  () =>
    draws.shift();

test.each(Object.values(DICE))('the draws kept for %i sides divide evenly among them', sides => {
  const firstSpare = Math.floor(2 ** 32 / sides) * sides;
  expect(uniformBelow(sides, drawing(firstSpare - 1, 0))).toBe(sides - 1);
  for (let spare = firstSpare; spare < 2 ** 32; spare++) {
    expect(uniformBelow(sides, drawing(spare, spare, sides + 1))).toBe(1);
  }
});

test('a result is always in range', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 100_000}), fc.nat(2 ** 32 - 1), (bound, draw) => {
      const result = uniformBelow(bound, drawing(draw, 0));
      return Number.isInteger(result) && result >= 0 && result < bound;
    }),
    {seed: 8},
  );
});
