import type {KeySet} from './keySet';

export interface Page {
  offset: number;
  limit: number;
}

/** The keys that lead, in their own order, and then several sets, each in key order. */
export interface Tiers {
  leaders: readonly number[];
  sets: readonly KeySet[];
}

export const pageOfTiers = ({leaders, sets}: Tiers, {offset, limit}: Page): number[] => {
  let keys = leaders.slice(offset, offset + limit);
  let skip = Math.max(0, offset - leaders.length);
  for (const tier of sets) {
    keys = keys.concat(tier.keys(skip, limit - keys.length));
    skip = skip > 0 ? Math.max(0, skip - tier.count()) : 0;
  }
  return keys;
};

/** Moves the `rank` lowest of `numbers`, from `start` on, before the others: Hoare's selection. */
const splitAt = (numbers: Float64Array, start: number, rank: number): void => {
  let low = start;
  let high = numbers.length - 1;
  while (low < high && rank > start && rank <= high) {
    const pivot = numbers[(low + high) >>> 1]!;
    let left = low;
    let right = high;
    while (left <= right) {
      while (numbers[left]! < pivot) {
        left++;
      }
      while (numbers[right]! > pivot) {
        right--;
      }
      if (left <= right) {
        const held = numbers[left]!;
        numbers[left++] = numbers[right]!;
        numbers[right--] = held;
      }
    }
    if (rank <= right) {
      high = right;
    } else if (rank >= left) {
      low = left;
    } else {
      return;
    }
  }
};

const KEY_SPAN = 2 ** 22;

/** Ranks run from 0 to this, so that a rank and a key fit in one exact number. */
export const LAST_RANK = 2 ** 31 - 1;

/** A page of the keys by rank, then by key. Only the page is sorted, however deep it lies. */
export const pageByRank = (
  keys: readonly number[],
  rankOf: (key: number) => number,
  {offset, limit}: Page,
): number[] => {
  const ranked = new Float64Array(keys.length);
  for (let at = 0, end = keys.length; at < end; at++) {
    const key = keys[at]!;
    ranked[at] = rankOf(key) * KEY_SPAN + key;
  }
  splitAt(ranked, 0, offset);
  splitAt(ranked, offset, offset + limit);
  return Array.from(ranked.subarray(offset, offset + limit).sort(), number => number % KEY_SPAN);
};
