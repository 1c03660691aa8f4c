const bitsIn = (word: number): number => {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
};

const lowestBit = (word: number): number => 31 - Math.clz32(word & -word);

/**
 * A set of card keys or of printing keys, from 1 to `lastKey`, at one bit each. Combining two
 * takes a step per 32 keys, which is quick even without a JIT. `add…`, `keep` and `drop` change
 * the set and return it.
 */
export class KeySet {
  private readonly words: Int32Array;

  constructor(readonly lastKey: number) {
    this.words = new Int32Array((lastKey >>> 5) + 1);
  }

  static full(lastKey: number): KeySet {
    const set = new KeySet(lastKey);
    set.words.fill(-1);
    set.words[lastKey >>> 5] = -1 >>> (31 - (lastKey & 31));
    set.words[0]! &= ~1;
    return set;
  }

  /**
   * Ascending keys as the index stores them: the bits themselves when there are many, else the
   * gaps between keys at seven bits a byte. The second form is always shorter, which tells them apart.
   */
  static encode(keys: readonly number[], lastKey: number): Uint8Array {
    if (keys.length > lastKey >>> 4) {
      return new Uint8Array(new KeySet(lastKey).addKeys(keys).words.buffer);
    }
    const bytes: number[] = [];
    keys.forEach((key, at) => {
      let gap = key - (keys[at - 1] ?? 0);
      for (; gap > 127; gap >>>= 7) {
        bytes.push((gap & 127) | 128);
      }
      bytes.push(gap);
    });
    return Uint8Array.from(bytes);
  }

  /** `bytes` must start its own buffer. */
  addEncoded(bytes: Uint8Array): this {
    const {words} = this;
    if (bytes.length === words.byteLength) {
      return this.addWords(new Int32Array(bytes.buffer));
    }
    for (let at = 0, key = 0, shift = 0, end = bytes.length; at < end; at++) {
      const byte = bytes[at]!;
      key += (byte & 127) << shift;
      if (byte > 127) {
        shift += 7;
      } else {
        words[key >>> 5]! |= 1 << key;
        shift = 0;
      }
    }
    return this;
  }

  addKeys(keys: readonly number[]): this {
    const {words} = this;
    for (let at = 0, end = keys.length; at < end; at++) {
      const key = keys[at]!;
      words[key >>> 5]! |= 1 << key;
    }
    return this;
  }

  add(other: KeySet): this {
    return this.addWords(other.words);
  }

  private addWords(others: Int32Array): this {
    const {words} = this;
    for (let at = 0, end = words.length; at < end; at++) {
      words[at]! |= others[at]!;
    }
    return this;
  }

  keep({words: others}: KeySet): this {
    const {words} = this;
    for (let at = 0, end = words.length; at < end; at++) {
      words[at]! &= others[at]!;
    }
    return this;
  }

  drop({words: others}: KeySet): this {
    const {words} = this;
    for (let at = 0, end = words.length; at < end; at++) {
      words[at]! &= ~others[at]!;
    }
    return this;
  }

  /** Removes those of the keys that the set has, and gives them in the same order. */
  take(keys: readonly number[]): number[] {
    const {words} = this;
    const taken: number[] = [];
    for (let at = 0, end = keys.length; at < end; at++) {
      const key = keys[at]!;
      if (words[key >>> 5]! & (1 << key)) {
        words[key >>> 5]! &= ~(1 << key);
        taken.push(key);
      }
    }
    return taken;
  }

  /** Keeps the keys whose value in `column` lies between the bounds. */
  keepBetween(column: Int32Array, low: number, high: number): this {
    const {words} = this;
    for (let at = 0, end = words.length; at < end; at++) {
      let kept = 0;
      for (let rest = words[at]!, bit = 0; rest !== 0; rest >>>= 1, bit++) {
        const value = column[at * 32 + bit]!;
        if (value >= low && value <= high) {
          kept |= 1 << bit;
        }
      }
      words[at]! &= kept;
    }
    return this;
  }

  /** The set of the values that these keys have in `column`. */
  through(column: Int32Array, lastValue: number): KeySet {
    const result = new KeySet(lastValue);
    const {words} = this;
    const found = result.words;
    for (let at = 0, end = words.length; at < end; at++) {
      for (let rest = words[at]!, key = at * 32; rest !== 0; rest >>>= 1, key++) {
        if (rest & 1) {
          const value = column[key]!;
          found[value >>> 5]! |= 1 << value;
        }
      }
    }
    return result;
  }

  /** Adds one to the count of each of these keys. */
  tally(counts: Int32Array): void {
    const {words} = this;
    for (let at = 0, end = words.length; at < end; at++) {
      for (let rest = words[at]!; rest !== 0; rest &= rest - 1) {
        counts[at * 32 + lowestBit(rest)]!++;
      }
    }
  }

  copy(): KeySet {
    const copy = new KeySet(this.lastKey);
    copy.words.set(this.words);
    return copy;
  }

  isEmpty(): boolean {
    return this.firstFrom(0) === 0;
  }

  count(): number {
    const {words} = this;
    let count = 0;
    for (let at = 0, end = words.length; at < end; at++) {
      if (words[at] !== 0) {
        count += bitsIn(words[at]!);
      }
    }
    return count;
  }

  /** The lowest key that is not below `key`, or 0. */
  firstFrom(key: number): number {
    const {words} = this;
    let at = key >>> 5;
    let rest = words[at]! & (-1 << key);
    while (rest === 0) {
      if (++at >= words.length) {
        return 0;
      }
      rest = words[at]!;
    }
    return at * 32 + lowestBit(rest);
  }

  /** Up to `limit` keys in ascending order, after the first `offset`. */
  keys(offset: number = 0, limit: number = Infinity): number[] {
    const {words} = this;
    const keys: number[] = [];
    let skip = offset;
    for (let at = 0, end = words.length; at < end && keys.length < limit; at++) {
      let rest = words[at]!;
      if (skip >= 32) {
        skip -= bitsIn(rest);
        continue;
      }
      for (let key = at * 32; rest !== 0; rest >>>= 1, key++) {
        if (rest & 1 && skip-- <= 0) {
          keys.push(key);
        }
      }
    }
    keys.length = Math.min(keys.length, limit);
    return keys;
  }

  /** Four keys to a character, from "@" up, so that SQL can test a key without building a table. */
  toLetters(): string {
    const {words} = this;
    const letters: string[] = [];
    for (let at = 0, end = words.length; at < end; at++) {
      const word = words[at]!;
      letters.push(
        // prettier-ignore
        String.fromCharCode(
          64 | (word & 15), 64 | ((word >>> 4) & 15), 64 | ((word >>> 8) & 15), 64 | ((word >>> 12) & 15),
          64 | ((word >>> 16) & 15), 64 | ((word >>> 20) & 15), 64 | ((word >>> 24) & 15), 64 | (word >>> 28),
        ),
      );
    }
    return letters.join('');
  }
}
