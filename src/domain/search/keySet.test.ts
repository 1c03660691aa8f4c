import fc from 'fast-check';
import {KeySet} from './keySet';
import {pageByRank} from './ordering';

const keysUpTo = fc
  .oneof(fc.integer({min: 1, max: 130}), fc.integer({min: 1, max: 400_000}))
  .chain(lastKey =>
    fc.record({
      lastKey: fc.constant(lastKey),
      keys: fc
        .uniqueArray(fc.integer({min: 1, max: lastKey}), {size: 'medium'})
        .map(keys => keys.sort((a, b) => a - b)),
      page: fc.record({offset: fc.nat(80), limit: fc.nat(80)}),
    }),
  );

it('gives back the keys that were encoded, a page at a time', () =>
  fc.assert(
    fc.property(keysUpTo, ({lastKey, keys, page: {offset, limit}}) => {
      const set = new KeySet(lastKey).addEncoded(KeySet.encode(keys, lastKey));
      expect(set.keys(offset, limit)).toEqual(keys.slice(offset, offset + limit));
      expect(set.firstFrom(1)).toBe(keys[0] ?? 0);
      expect(KeySet.full(lastKey).drop(set).count()).toBe(lastKey - keys.length);
    }),
    {seed: 1, numRuns: 500},
  ));

it('picks the page that a full sort would give', () =>
  fc.assert(
    fc.property(keysUpTo, fc.integer({min: 1, max: 50}), ({keys, page}, ranks) => {
      const rankOf = (key: number) => key % ranks;
      const sorted = [...keys].sort((a, b) => rankOf(a) - rankOf(b));
      expect(pageByRank(keys, rankOf, page)).toEqual(
        sorted.slice(page.offset, page.offset + page.limit),
      );
    }),
    {seed: 1, numRuns: 500},
  ));
