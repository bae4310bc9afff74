import { test } from 'vitest';

import { expectIndexToAgreeWithScan } from './searchAgainstScan';

test('over many blocks, the search index finds just what a plain scan finds', () =>
  expectIndexToAgreeWithScan(900, 300));
