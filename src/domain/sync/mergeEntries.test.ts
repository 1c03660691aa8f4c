import fc from 'fast-check';
import {copiesIn, mergeGroups} from '../tagGroups';
import {exchangeCopies} from './mergeEntries';

const groups = fc
  .array(fc.record({tagIds: fc.subarray(['a', 'b', 'c']), copies: fc.integer({min: 1, max: 9})}))
  .map(mergeGroups);

it('changes the total by the difference, never below none, and stays canonical', () => {
  fc.assert(
    fc.property(groups, groups, groups, (current, before, after) => {
      const result = exchangeCopies(current, before, after);
      const total = copiesIn(current) - copiesIn(before) + copiesIn(after);
      expect(copiesIn(result)).toBe(Math.max(0, total));
      expect(result).toEqual(mergeGroups(result));
    }),
    {seed: 1},
  );
});

it("leaves the other device's copies with their tags", () => {
  fc.assert(
    fc.property(groups, groups, groups, (others, before, after) => {
      const sum = mergeGroups([...others, ...before]);
      expect(exchangeCopies(sum, before, after)).toEqual(mergeGroups([...others, ...after]));
    }),
    {seed: 1},
  );
});
