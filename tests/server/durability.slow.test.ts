import { test } from 'vitest';

import { bundledCommand } from './command';
import { ENGINES } from './harness';
import { expectKillsToLoseNothing } from './kills';

const commandFor = bundledCommand();

test.each(ENGINES)('20 SIGKILLs under upload load lose no acknowledged record or correction on %s', (engine) =>
  expectKillsToLoseNothing(commandFor, engine, 20),
);
