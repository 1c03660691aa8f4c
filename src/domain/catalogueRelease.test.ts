import fc from 'fast-check';
import {bestFirst, fileNameOf, isCheckDue, judgeOffer} from './catalogueRelease';

const HOUR = 3_600_000;
const NOW = Date.parse('2027-01-10T12:00:00Z');

const builtHoursAgo = (hours: number, sample = false) => ({
  version: `v${hours}`,
  schema: 1,
  updatedAt: new Date(NOW - hours * HOUR).toISOString(),
  sample,
});

it.each([
  ['a catalogue under a day old', builtHoursAgo(23), 100, false],
  ['an old catalogue, checked today', builtHoursAgo(100), 23, false],
  ['an old catalogue, checked yesterday', builtHoursAgo(25), 25, true],
  ['a last check that a wrong clock put in next year', builtHoursAgo(25), -9000, true],
  ['sample cards, just checked', builtHoursAgo(0, true), 0, true],
])('whether a check is due for %s', (_, held, checkedHoursAgo, due) => {
  expect(isCheckDue(held, NOW - checkedHoursAgo * HOUR, NOW)).toBe(due);
});

it('prefers at start-up the file that an update took', () => {
  const edition = fc
    .tuple(fc.integer({min: -400_000, max: 400_000}), fc.boolean())
    .map(([hours, sample]) => builtHoursAgo(hours, sample));
  fc.assert(
    fc.property(edition, edition, (held, offered) => {
      fc.pre(judgeOffer(held, offered) === 'take');
      expect(offered.sample && !held.sample).toBe(false);
      expect(bestFirst([held, offered].map(fileNameOf), 1)[0]).toBe(fileNameOf(offered));
    }),
    {seed: 1},
  );
});

it('does not mistake schema 10 for schema 1', () => {
  expect(bestFirst([fileNameOf({...builtHoursAgo(1), schema: 10})], 1)).toEqual([]);
});
