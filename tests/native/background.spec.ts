import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { expect, jest, test } from '@jest/globals';

import { freshWorld } from './support/app';
import { PLATFORM } from './support/device';
import { until } from './support/time';

const world = freshWorld();
const { ReadableStream, Response } = globalThis.outside;

// The numbers are each library's own.
const { registered, results, deadline, systemLimit } = {
  ios: {
    registered: { taskType: 'backgroundFetch', options: { minimumInterval: 900 } },
    results: { uploaded: 2, idle: 1, failed: 3 },
    deadline: 25_000,
    systemLimit: 30_000,
  },
  android: {
    registered: { taskType: 'expo-background-task', options: { minimumInterval: 15 } },
    results: { uploaded: 1, idle: 1, failed: 2 },
    deadline: 8 * 60_000,
    systemLimit: 10 * 60_000,
  },
}[PLATFORM];

test('the task is scheduled with this system’s library, also on a phone that has the first release’s task', async () => {
  const { app, device } = world;
  const taskName = 'upload-patients';
  device.scheduler.tasks.set(taskName, { taskName, taskType: 'backgroundFetch', options: { startOnBoot: true } });
  app.open();
  await until(() => expect([...device.scheduler.tasks.values()]).toEqual([{ taskName, ...registered }]));
});

test('with the app closed and the screen locked, the task uploads once there is a network', async () => {
  const { app, device, uploaded } = world;
  await app.startWithPending('Amina');
  device.keystore.state = 'locked';
  expect([await device.wake(), await uploaded()]).toEqual([results.idle, []]);
  device.radio.type = 'CELLULAR';
  expect([await device.wake(), await uploaded()]).toEqual([results.uploaded, ['Amina']]);
});

test('with Wi-Fi only, the task leaves mobile data alone', async () => {
  const { app, device, uploaded } = world;
  await app.startWithPending('Amina');
  await app.chooseWifiOnly();
  device.radio.type = 'CELLULAR';
  expect([await device.wake(), await uploaded()]).toEqual([results.idle, []]);
  device.radio.type = 'WIFI';
  expect([await device.wake(), await uploaded()]).toEqual([results.uploaded, ['Amina']]);
});

test('at its deadline the task aborts its request, and ends only once the record is Pending again', async () => {
  const { app, device, uploaded } = world;
  await app.startWithPending('Amina');
  device.radio.type = 'WIFI';
  let batch, reply;
  device.radio.intercept = async (request) => {
    if (!request.url.endsWith('/patients/batch')) return null;
    batch = request;
    return new Response(new ReadableStream({ start: (controller) => void (reply = controller) }));
  };
  const result = device.wake();
  const started = Date.now();
  await until(() => expect(batch).toBeDefined());
  // The reply drips in, so that nothing but the deadline can end it.
  while (!batch.signal.aborted && Date.now() - started < systemLimit) {
    reply.enqueue(Buffer.from(' '));
    await nextTurn();
    jest.advanceTimersByTime(1000);
  }
  expect(Date.now() - started).toBeGreaterThanOrEqual(deadline - 1000);
  expect(batch.signal.aborted).toBe(true);

  expect(await result).toBe(results.idle);
  const [database] = device.disk.connections;
  expect(database.inTransaction).toBe(false);
  expect(database.prepare('SELECT status, attempt_count FROM patients').raw().all()).toEqual([['pending', 0]]);

  device.radio.intercept = async () => null;
  expect([await device.wake(), await uploaded()]).toEqual([results.uploaded, ['Amina']]);
});

test('the task and the screens share one connection to each file, and send a record once', async () => {
  const { app, device } = world;
  await app.startWithPending('Amina');
  device.setAppState('background');
  device.setNetwork('WIFI');
  await device.scheduler.run();
  await app.seesRow('Amina', 'Uploaded');
  const openFiles = device.disk.connections.filter(({ open }) => open).map(({ name }) => path.basename(name));
  expect(openFiles).toEqual(['patients.db', 'patients-copy.db']);
  expect(device.radio.requests.filter(({ url }) => url.endsWith('/patients/batch'))).toHaveLength(1);
});

test('a task that meets a broken keystore fails, and the next one works', async () => {
  const { app, device, uploaded, logged } = world;
  await app.startWithPending('Amina');
  device.radio.type = 'WIFI';
  device.keystore.state = 'broken';
  expect([await device.wake(), logged.splice(0)]).toEqual([results.failed, ['key_unavailable']]);
  device.keystore.state = 'working';
  expect([await device.wake(), await uploaded()]).toEqual([results.uploaded, ['Amina']]);
});
