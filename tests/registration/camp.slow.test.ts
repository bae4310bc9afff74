import { expect, test } from 'vitest';

import { scoreCamp } from '../support/camp';
import { FEW_NAMES, inventCamp } from '../support/inventCamp';

test('at a large camp with few names, returning patients are found and new ones are seldom warned', async () => {
  const { repeats, found, firsts, warned } = await scoreCamp(inventCamp(1, 1200, FEW_NAMES));
  expect(found / repeats).toBeGreaterThanOrEqual(0.96);
  expect(warned / firsts).toBeLessThanOrEqual(0.02);
});
