import { describe, test } from 'vitest';

import { interruptRepairs } from './interruptions';

const STRIDE = 24;

describe.each(['a kill', 'a full disk'])('%s loses nothing', (kind) => {
  test.each([1, 8, 15])(`at statement %i of a launch and its repair, and each ${STRIDE}th after it`, (first) =>
    interruptRepairs(kind, first, STRIDE),
  );
});
