import { expect, onTestFinished, test } from 'vitest';

import { MIGRATIONS } from '@/lib/storage/sqlite/migrations';

import { clinicOnDisk } from './support';

const LATER = `
  ALTER TABLE patients DROP COLUMN spare;
  ALTER TABLE patients ADD COLUMN occupation TEXT;
  UPDATE patients SET notes = upper(notes), occupation = 'Unknown'`;

function install(migration) {
  const { length } = MIGRATIONS;
  MIGRATIONS.push(migration);
  onTestFinished(() => void (MIGRATIONS.length = Math.min(MIGRATIONS.length, length)));
}

test.each([false, true])(
  'the copy follows a later release’s migration (launched once before the loss: %s)',
  async (launched) => {
    install('ALTER TABLE patients ADD COLUMN spare TEXT');
    const clinic = await clinicOnDisk();
    await clinic.registerMany(1);
    install(LATER);
    if (launched) await clinic.relaunch();
    await clinic.relaunchWithout('main');
    expect(clinic.device.database.prepare('SELECT notes, occupation FROM patients').all()).toEqual([
      { notes: 'NUMBER 1', occupation: 'Unknown' },
    ]);
  },
);

test('a copy from a newer app is refused and kept, even with no main file', async () => {
  install('SELECT 1');
  const clinic = await clinicOnDisk();
  await clinic.register();
  const newest = MIGRATIONS.pop();
  await expect(clinic.relaunchWithout('main')).rejects.toMatchObject({ code: 'newer_format' });
  MIGRATIONS.push(newest);
  await clinic.relaunch();
  expect(await clinic.counts()).toMatchObject({ pending: 1 });
});
