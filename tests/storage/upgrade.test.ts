import { expect, onTestFinished, test } from 'vitest';

import { MIGRATIONS } from '@/lib/storage/sqlite/migrations';
import { FORGET_KEYS } from '@/lib/storage/sqlite/rebuildKeys';

import { Device } from '../support/device';
import { expectSteadyProgress, watchLongWork } from '../support/longWork';
import { contentsOf, firstFormatWith, killUpgrades, NO_SIGNAL } from './upgrading';

test('an upgrade shows how far it is, and a first or a later launch shows nothing', async () => {
  const device = (await firstFormatWith(1200))();
  const shown = watchLongWork(device);
  await device.launch(NO_SIGNAL);
  expectSteadyProgress(shown, 'updating');
  for (const other of [device, new Device()]) {
    const later = watchLongWork(other);
    await other.launch(NO_SIGNAL);
    expect(later.filter(Boolean)).toEqual([]);
  }
});

test('the keys are rebuilt once, however many migrations ask for it', async () => {
  const newDevice = await firstFormatWith(20);
  const [once, thrice] = [newDevice(), newDevice()];
  await once.launch(NO_SIGNAL);
  MIGRATIONS.push(FORGET_KEYS, FORGET_KEYS);
  onTestFinished(() => void (MIGRATIONS.length -= 2));
  const rebuilds = [];
  await thrice.launch(NO_SIGNAL, (sql) => void (sql.includes('INTO match_keys') && rebuilds.push(sql)));
  expect(rebuilds).toHaveLength(1);
  expect(contentsOf(thrice)).toEqual(contentsOf(once));
});

test('after a kill in an upgrade, the next launch finishes it', () => killUpgrades(13));
