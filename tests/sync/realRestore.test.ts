import { copyFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test } from 'vitest';

import { registryId } from '@/server/receipts/receipts';

import { frozenFile, frozenJson } from '../released/frozen';
import { frozenServer } from '../released/frozenServer';
import { demoRegistry, ENGINES, scratchFolder } from '../server/harness';
import { PASSWORD, REGISTRAR } from '../support/accounts';
import { openClinic } from '../support/clinic';
import { Device } from '../support/device';
import { apiOver } from '../support/link';
import { serverOn } from '../support/restorableServer';

test.each(ENGINES)('%s: back up at 7, upload 30 more, correct one, delete one, restore, sync', async (engine) => {
  const server = await serverOn(engine);
  const clinic = await openClinic(REGISTRAR, server);
  await clinic.registerMany(5);
  await clinic.sync();
  // Only a record whose reply was lost is on the server and can still be changed.
  const [corrected, deleted] = await clinic.registerMany(2);
  clinic.loseBatchReplies();
  await clinic.sync();
  clinic.faults.clear();
  await server.backUp();

  await clinic.registerMany(30);
  await clinic.edit(corrected, { pulseBpm: '92' });
  await clinic.app.records.remove(clinic.viewer, deleted);
  await clinic.sync();
  const contents = async () =>
    (await server.exportPatients())
      .map(({ localId, notes, vitals }) => `${localId} ${notes} ${vitals.pulseBpm}`)
      .sort();
  const whole = await contents();
  expect(whole).toHaveLength(36);

  await server.restore();
  expect(await contents()).toHaveLength(7);
  await clinic.app.uploader.run('automatic');
  expect(await contents()).toEqual(whole);
  expect(await clinic.queueState()).toBe('all_sent');
});

test.each(ENGINES)('a released %s backup is the same registry each time that it is upgraded', async (engine) => {
  const [first, second] = [await frozenServer(engine), await frozenServer(engine)];
  expect(await registryId(first.db)).toBe(await registryId(second.db));
  expect(await registryId(first.db)).not.toBe(await registryId((await demoRegistry(engine)).db));
});

describe('what a phone uploaded before receipts existed', () => {
  const { time, keystore, shown } = frozenJson('device.json');
  const uploaded = shown.users
    .flatMap(({ records }) => records.map(({ patient }) => patient))
    .filter(({ upload }) => upload.status === 'uploaded')
    .map(({ localId }) => localId);
  const oldRecordsIn = async (server) =>
    (await server.exportPatients()).filter(({ localId }) => uploaded.includes(localId)).length;

  function upgradedDevice(server) {
    const file = path.join(scratchFolder(), 'patients.db');
    copyFileSync(frozenFile('device.db'), file);
    const device = new Device(new Sqlite(file));
    onTestFinished(() => void device.database.close());
    device.time = time;
    device.secrets.set('token', keystore.token);
    return device.launch(apiOver((request) => request.deliver(), server));
  }

  test('goes again to the registry that lost it', async () => {
    const server = await frozenServer('SQLite');
    await server.db.deleteFrom('patients').execute();
    await (await upgradedDevice(server)).uploader.run('automatic');
    expect(await oldRecordsIn(server)).toBe(new Set(uploaded).size);
  });

  test('doesn’t go to another registry, though that has accounts with the same e-mails', async () => {
    const server = await serverOn('SQLite');
    const app = await upgradedDevice(server);
    expect(await app.sessions.signIn(REGISTRAR, PASSWORD)).toBeNull();
    await app.uploader.run('manual');
    expect(await oldRecordsIn(server)).toBe(0);
    expect((await app.syncStatus()).elsewhere).toBe(new Set(uploaded).size);
  });
});
