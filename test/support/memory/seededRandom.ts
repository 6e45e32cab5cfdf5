export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** Random choices that are the same for the same seed. */
export function createSeededRandom(seed: number) {
  let state = seed;

  // The public-domain Mulberry32 generator.
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const between = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));

  return {
    next,
    between,
    oneIn: (odds: number) => next() * odds < 1,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
    uuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => between(0, 15).toString(16)),
  };
}
