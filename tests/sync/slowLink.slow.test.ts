import { test } from 'vitest';

import { expectVillagesToArrive } from './villages';

test.each([
  [20_000, 200],
  [2500, 2],
])('%i villages arrive at %i kbit/s', expectVillagesToArrive);
