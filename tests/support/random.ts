/** Behind every random choice of the tests. */
export const SEED = Number(process.env.TEST_SEED || 20270106);

/** A small seeded generator (mulberry32), so that a seed replays a run. */
export function seededRandom(seed: number) {
  let state = seed;
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const between = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
  const digits = (count: number, radix = 10) =>
    Array.from({ length: count }, () => between(0, radix - 1).toString(radix)).join('');
  return {
    next,
    between,
    digits,
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)]!,
    weighted<Key extends string>(weights: Record<Key, number>) {
      const entries = Object.entries(weights) as [Key, number][];
      let left = next() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      return entries.find(([, weight]) => (left -= weight) < 0)![0];
    },
    uuid: () => [8, 4, 4, 4, 12].map((length) => digits(length, 16)).join('-'),
  };
}
export type Random = ReturnType<typeof seededRandom>;

/** In place of `randomUUID`, so that a test file meets the same IDs in every run. */
export const nextTestId = seededRandom(~SEED).uuid;
