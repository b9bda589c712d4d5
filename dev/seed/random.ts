export interface Random {
  /** A number in [min, max). */
  nextNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A seeded linear congruential generator, so that every run produces the same data. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 32;
  let state = (seed * 2_654_435_761) % modulus;

  function nextNumber(min: number, max: number): number {
    state = (state * 1_664_525 + 1_013_904_223) % modulus;
    return min + (state / modulus) * (max - min);
  }

  return {nextNumber, pickItem: items => items[Math.floor(nextNumber(0, items.length))]!};
}
