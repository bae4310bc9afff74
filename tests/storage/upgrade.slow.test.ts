import { test } from 'vitest';

import { killUpgrades } from './upgrading';

test('after a kill at any statement of an upgrade, the next launch finishes it', () => killUpgrades(1));
