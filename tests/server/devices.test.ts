import { expect, test } from 'vitest';

import { listUsers } from '@/server/accounts/users';
import { noteDeviceContact } from '@/server/devices/contacts';

import { bundledCommand } from './command';
import { demoRegistry, ENGINES, REGISTRAR } from './harness';

const commandFor = bundledCommand();

test.each(ENGINES)('devices list on %s shows the longest silent first, and its text as text', async (engine) => {
  const { db, location } = await demoRegistry(engine);
  const { run } = commandFor(location, { TZ: 'Asia/Jakarta' });
  expect((await run(['devices', 'list'])).stdout).toBe('No phone has reported yet.\n');

  const userId = (await listUsers(db)).find(({ email }) => email === REGISTRAR)!.id;
  await noteDeviceContact(db, { deviceId: 'busy', userId: 'someone', appVersion: '0.1.0', waiting: 9, drafts: 0 });
  await noteDeviceContact(db, { deviceId: 'busy', userId, appVersion: '\u001B[2J\n\u202E', waiting: 0, drafts: 3 });
  await noteDeviceContact(db, { deviceId: 'silent', userId, appVersion: '0.2.0', waiting: 14, drafts: null });
  await db
    .updateTable('devices')
    .set({ contactedAt: '2020-12-31T22:00:00.000Z' })
    .where('deviceId', '=', 'silent')
    .execute();

  const lines = (await run(['devices', 'list'])).stdout.trimEnd().split('\n');
  expect(lines.map((line) => line.split(/ {2,}/))).toEqual([
    ['Phone', 'Last user', 'Last contact', 'Days silent', 'App version', 'Waiting', 'Drafts'],
    ['silent', REGISTRAR, '2021-01-01 05:00', expect.stringMatching(/^\d{4}$/), '0.2.0', '14', '?'],
    ['busy', REGISTRAR, expect.any(String), '0', '\\u001b[2J\\u000a\\u202e', '0', '3'],
  ]);
});
