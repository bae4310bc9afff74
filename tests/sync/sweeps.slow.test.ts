import { test } from 'vitest';

import { cutOffPull, editDuringPass } from './sweeps';

test('an edit that begins at any statement of a pass is either sent or not allowed', () => editDuringPass(1));

test('a reply cut off at any byte leaves the old lists, and registration goes on', () => cutOffPull(1));
