import { expect, test } from 'vitest';

import { linkAtRandom } from './randomLinking';

test.each(Array.from({ length: 100 }, (_, at) => 101 + at))('random linking keeps its promises, seed %i', (seed) =>
  expect(linkAtRandom(seed)).resolves.toBeDefined(),
);
