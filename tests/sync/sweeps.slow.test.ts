import { test } from 'vitest';

import { killPulls } from './changingLists';
import { cutOffPull, editDuringPass } from './sweeps';

test('an edit that begins at any statement of a pass is either sent or not allowed', () => editDuringPass(1));

test('a reply cut off at any byte leaves the old lists, and registration goes on', () => cutOffPull(1));

test('a kill at any statement of a pull leaves the old lists whole or the new', () => killPulls(1));
