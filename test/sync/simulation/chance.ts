/** Repeatable randomness: a 32-bit xorshift. */
export const chanceFrom = (seed: number) => {
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  const below = (limit: number) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) % limit;
  };
  return {below, pick: <Item>(items: readonly Item[]) => items[below(items.length || 1)]};
};

export type Chance = ReturnType<typeof chanceFrom>;
