import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { expect, onTestFinished } from 'vitest';

import { MIGRATIONS } from '@/lib/storage/sqlite/migrations';
import { KEY_TABLES } from '@/lib/storage/sqlite/rebuildKeys';

import { scratchFolder } from '../server/harness';
import { Device } from '../support/device';
import { openDeviceCopy } from '../support/deviceDatabase';
import { writeFirstFormat } from '../support/firstFormat';
import { apiOver } from '../support/link';
import { inventPatients } from '../support/people';

export const NO_SIGNAL = apiOver(async () => null, null);

/** Resolves to a function that gives a new device on the same database of format 1. */
export async function firstFormatWith(count) {
  const original = path.join(scratchFolder(), 'original.db');
  await writeFirstFormat(original, inventPatients(count));
  return () => {
    const device = new Device(openDeviceCopy(original, path.join(scratchFolder(), 'patients.db')));
    onTestFinished(device.files.close);
    return device;
  };
}

export const contentsOf = ({ database }) =>
  ['patients', 'vital_signs', 'unsaved_forms', ...KEY_TABLES].map((table) =>
    database.prepare(`SELECT * FROM ${table}`).safeIntegers().raw().all().join('\n'),
  );

/** Kills an upgrade at a statement. The next launch must finish it. */
export async function killUpgrades(stride) {
  const newDevice = await firstFormatWith(20);
  const undisturbed = newDevice();
  let statements = 0;
  await undisturbed.launch(NO_SIGNAL, () => void (statements += 1));
  expect(statements).toBeGreaterThan(2 * MIGRATIONS.length);
  for (let killAt = 0; killAt < statements; killAt += stride) {
    await setImmediate();
    const device = newDevice();
    let count = 0;
    await new Promise((killed) =>
      device.launch(NO_SIGNAL, () => (count++ === killAt ? new Promise(killed) : undefined)),
    );
    device.files.close();
    await device.launch(NO_SIGNAL);
    expect(contentsOf(device), `Statement ${killAt}`).toEqual(contentsOf(undisturbed));
    device.files.close();
  }
}
