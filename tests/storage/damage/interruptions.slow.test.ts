import { describe, test } from 'vitest';

import { interruptRepairs } from './interruptions';

const STRIDE = 24;

describe.each(['a kill', 'a full disk'])('%s loses nothing', (kind) => {
  test.each([1, 4, 8, 11, 15, 18, 22])(
    `at statement %i of a launch and its repair, and each ${STRIDE}th after it`,
    (first) => interruptRepairs(kind, first, STRIDE),
  );
});
