import { expect, onTestFinished, test, vi } from 'vitest';

import { SimulatedFiles } from './files';
import { testSeeds } from './seeds';
import { simulate } from './simulate';

testSeeds(1, 4);

test('a seed replays the same run', async () => {
  expect(await simulate(7)).toEqual(await simulate(7));
});

test('without the second copy, the simulation finds a fault', async () => {
  const { damage } = SimulatedFiles.prototype;
  const spy = vi.spyOn(SimulatedFiles.prototype, 'damage').mockImplementation(function (this: SimulatedFiles, random) {
    this.remove('copy');
    return damage.call(this, random);
  });
  onTestFinished(() => spy.mockRestore());
  async function someSeeds() {
    for (let seed = 1; seed <= 20; seed += 1) await simulate(seed);
  }
  await expect(someSeeds()).rejects.toThrow();
});
