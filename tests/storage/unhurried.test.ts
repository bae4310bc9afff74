import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { openDeviceDatabase } from '../support/deviceDatabase';
import { nodeConnection, openSqliteStore } from '../support/sqlite';

/** As on a device, each statement is answered in a later task. */
async function storeWithLog() {
  const store = await openSqliteStore(nodeConnection(openDeviceDatabase(), () => setImmediate()));
  const ran: string[] = [];
  const job = (name: string) => async (repository) => {
    await repository.values.get('deviceId');
    ran.push(name);
    return name;
  };
  return { store, ran, job };
}

test('unhurried jobs keep their order, and let later jobs go first', async () => {
  const { store, ran, job } = await storeWithLog();
  const results = await Promise.all([
    store.unhurried.write(job('claim')),
    store.unhurried.read(job('banner')),
    store.write(job('save')),
    store.read(job('search')),
  ]);
  expect(ran).toEqual(['save', 'search', 'claim', 'banner']);
  expect(results).toEqual(['claim', 'banner', 'save', 'search']);
});

test('an unhurried job does not come between two jobs of one caller', async () => {
  const { store, ran, job } = await storeWithLog();
  const search = store.read(job('exact')).then(() => store.read(job('near')));
  await Promise.all([search, store.unhurried.write(job('claim'))]);
  expect(ran).toEqual(['exact', 'near', 'claim']);
});

test('an unhurried write that fails changes nothing, and holds up no other job', async () => {
  const { store } = await storeWithLog();
  const failing = store.unhurried.write(async ({ values }) => {
    await values.set('deviceId', 'phone');
    throw new Error('Stop');
  });
  const next = store.unhurried.read(({ values }) => values.get('deviceId'));
  await expect(failing).rejects.toMatchObject({ code: 'failed' });
  expect(await next).toBeNull();
});
