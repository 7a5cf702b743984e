export interface Random {
  /** Returns an integer from 0 to `limit - 1`. */
  getInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A 32-bit linear congruential generator. Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getInteger(limit: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  }

  return {
    getInteger,
    pickItem(items) {
      const item = items[getInteger(items.length)];
      if (item === undefined) throw new Error('pickItem requires items.length > 0');
      return item;
    },
  };
}
