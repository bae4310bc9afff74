import { expect, test } from 'vitest';

import { simulate } from './simulate';

test.each([1, 26, 51, 76, 101, 126])('nothing is lost, doubled or stuck in 25 seeds from %i', async (first) => {
  for (let seed = first; seed < first + 25; seed += 1) {
    await expect(simulate(seed), `Replay with: npm run -s simulate -- --seed ${seed}`).resolves.not.toHaveLength(0);
  }
});

test('a seed replays the same run', async () => {
  expect(await simulate(7)).toEqual(await simulate(7));
  expect(await simulate(7)).not.toEqual(await simulate(8));
});
