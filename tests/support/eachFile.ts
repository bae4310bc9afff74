// Vitest runs this before each test file.
import fc from 'fast-check';
import { afterAll, beforeEach, vi } from 'vitest';

import { SEED, seededRandom } from './random';

fc.configureGlobal({ seed: SEED });

beforeEach(() => {
  Math.random = seededRandom(SEED).next;
});

// Workers are shared, so a file must leave nothing for the next.
afterAll(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
  vi.unstubAllEnvs();
  vi.resetModules();
});
