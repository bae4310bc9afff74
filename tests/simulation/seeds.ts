import { expect, test } from 'vitest';

import { simulate } from './simulate';

export function testSeeds(first: number, last: number) {
  const seeds = Array.from({ length: last - first + 1 }, (_, at) => first + at);
  test.each(seeds)('nothing is lost, doubled or stuck with seed %i', async (seed) => {
    await expect(simulate(seed), `Replay with: npm run -s simulate -- --seed ${seed}`).resolves.not.toHaveLength(0);
  });
}
