import { test } from 'vitest';

import { expectBatuRankedAmong } from './longLists';

test('among 80,000 villages, BATU gives the exact names, then the prefixes, then the rest', () =>
  expectBatuRankedAmong(80_000));
