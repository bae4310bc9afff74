// Vitest runs this before each test file.
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';
import { afterAll, beforeEach, vi } from 'vitest';

import { SEED, seededRandom } from './random';

fc.configureGlobal({ seed: SEED });

const nextTurn = setImmediate;

beforeEach(async () => {
  // Vitest fails a worker that reads no message for a minute, and tests on SQLite in memory never pause by themselves.
  await nextTurn();
  Math.random = seededRandom(SEED).next;
});

// Workers are shared, so a file must leave nothing for the next.
afterAll(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
  vi.unstubAllEnvs();
  vi.resetModules();
});
