import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { expect, jest, test } from '@jest/globals';

import { freshWorld } from './support/app';
import { until } from './support/time';

const world = freshWorld();

const NOT_JUST_NOW = /can’t unlock the records now/;
const files = ({ disk }) => readdirSync(disk.folder).map((name) => path.join(disk.folder, name));

test.each([
  ['refuses', 'broken'],
  ['deletes the key as it fails to read it, as Android’s can', 'glitch'],
])('a keystore that %s costs no record', async (_fault, state) => {
  const { app, device, logged } = world;
  await app.startWithPending('Amina');
  device.keystore.state = state;
  app.open();
  await app.sees(NOT_JUST_NOW);
  // The user tries again while the fault lasts, and so does the background task.
  await app.tap('Try again');
  await until(() => expect(logged).toHaveLength(2));
  await device.wake();
  app.open();
  await app.sees(NOT_JUST_NOW);
  await app.seesNo('Start again');

  device.keystore.state = 'working';
  await app.tap('Try again');
  await app.seesRow('Amina', 'Pending');
  expect(new Set(logged.splice(0))).toEqual(new Set(['key_unavailable']));
});

test('a phone from before there was a spare key gets one at its next launch', async () => {
  const { app, device, logged } = world;
  await app.startWithPending('Amina');
  expect(device.keystore.entries.delete('spare/databaseKey')).toBe(true);
  app.open();
  await app.seesRow('Amina', 'Pending');

  device.keystore.entries.delete('app/databaseKey');
  app.open();
  await app.tap('Try again');
  await app.seesRow('Amina', 'Pending');
  expect(logged.splice(0)).toEqual(['key_unavailable']);
});

test('with both keys gone, as after a restore to another phone, the user may start again and the old file stays', async () => {
  const { app, device, logged } = world;
  await app.startWithPending('Amina');
  device.kill();
  const file = path.join(device.disk.folder, 'patients.db');
  const before = readFileSync(file);
  device.keystore.entries.clear();

  app.open();
  await app.tap('Try again');
  await app.sees(/The phone has lost the key/);
  await app.tap('Start again');
  await app.tap('Yes, start again');
  await app.field('E-mail');
  expect(readFileSync(file).equals(before)).toBe(true);
  expect(logged.splice(0)).toEqual(['key_unavailable', 'key_lost']);
});

test.each(['patients.db', 'patients-copy.db'])('with %s gone, a launch still has the unsent record', async (name) => {
  const { app, device } = world;
  await app.startWithPending('Amina');
  device.kill();
  rmSync(path.join(device.disk.folder, name));
  app.open();
  await app.seesRow('Amina', 'Pending');
});

test('a keystore that refuses the first key leaves no database, and a second try works', async () => {
  const { app, device, logged } = world;
  device.keystore.state = 'broken';
  app.open();
  await app.sees(NOT_JUST_NOW);
  expect(files(device).filter((file) => file.endsWith('.db'))).toEqual([]);
  device.keystore.state = 'working';
  await app.tap('Try again');
  await app.field('E-mail');
  expect(logged.splice(0)).toEqual(['key_unavailable']);
});

test('a lost token pauses uploads, and keeps the user at work', async () => {
  const { app, device } = world;
  await app.startWithPending('Amina');
  expect(device.keystore.entries.delete('app/token')).toBe(true);
  device.radio.type = 'WIFI';
  jest.advanceTimersByTime(30_000);
  app.open();
  await app.sees(/Sign in to upload/);
  await app.seesRow('Amina', 'Pending');
});

test('a keystore that outlives a reinstall, as iOS’s does, keeps no token', async () => {
  const { app, device } = world;
  await app.start();
  device.kill();
  for (const file of files(device)) rmSync(file);
  app.open();
  await app.field('E-mail');
  expect(device.keystore.entries.has('app/token')).toBe(false);
});

test('a development build makes its key from the system’s random bytes too', async () => {
  const { app, device } = world;
  const random = Math.random;
  // expo-crypto's getRandomBytes falls back to Math.random there.
  jest.spyOn(Math, 'random').mockImplementation(() => (/expo-crypto/.test(new Error().stack) ? 0 : random()));
  app.open({ development: true });
  await app.field('E-mail');
  expect(device.keystore.entries.get('app/databaseKey')).toMatch(/^(?!0+$)[\da-f]{64}$/);
});
