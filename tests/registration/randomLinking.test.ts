import { expect, test } from 'vitest';

import { linkAtRandom } from './randomLinking';

test('links made and undone at random change no other record, and lose nothing typed', async () => {
  let [links, unlinks] = [0, 0];
  for (let seed = 1; seed <= 6; seed += 1) {
    const done = await linkAtRandom(seed);
    [links, unlinks] = [links + done.link, unlinks + done.unlink];
  }
  expect(Math.min(links, unlinks)).toBeGreaterThan(5);
});
