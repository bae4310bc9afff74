import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { openUnkeyed } from '../support/deviceDatabase';
import { fakeDevice } from './fakeDevice';

const database = () => import('@/lib/platform/database');
const open = async () => (await database()).openDeviceStore();
const setAside = async () => (await database()).setDeviceStoreAside();
const storedValue = async () => (await open()).read(({ values }) => values.get('deviceId'));
const failsWith = (code) => expect(open()).rejects.toMatchObject({ code });

async function usedDevice() {
  const device = fakeDevice();
  await (await open()).write(({ values }) => values.set('deviceId', 'kept'));
  device.restart();
  device.keystoreReads.length = 0;
  return device;
}

test('a first launch makes a random key and a spare for each file, applies the key first, and discards an old token', async () => {
  const device = fakeDevice();
  device.keystore.set('token', 'from before a reinstall');
  await open();
  const key = device.keystore.get('databaseKey');
  const copyKey = device.keystore.get('databaseKey.copy');
  expect(Object.fromEntries(device.keystore)).toEqual({
    databaseKey: key,
    'spare/databaseKey': key,
    'databaseKey.copy': copyKey,
    'spare/databaseKey.copy': copyKey,
  });
  expect(copyKey).not.toBe(key);
  expect(device.statements).toContain(`PRAGMA key = "x'${copyKey}'"`);
  expect(key).toMatch(/^[\da-f]{64}$/);
  expect(new Set(key).size).toBeGreaterThan(4);
  expect(device.statements[0]).toBe(`PRAGMA key = "x'${key}'"`);
  expect([...device.accessibleWhen]).toEqual(['after first unlock, this device only']);
});

test('a later launch keeps the key and the token, and doesn’t read the spare', async () => {
  const device = await usedDevice();
  const before = new Map(device.keystore.set('token', 'current'));
  expect(await storedValue()).toBe('kept');
  expect(device.keystore).toEqual(before);
  expect(device.keystoreReads).toEqual(['databaseKey', 'databaseKey.copy']);
});

test('a phone from before there was a spare gets one', async () => {
  const device = await usedDevice();
  device.keystore.delete('spare/databaseKey');
  await open();
  expect(device.keystore.get('spare/databaseKey')).toBe(device.keystore.get('databaseKey'));
});

test.each(['locked', 'glitch'])('a keystore that is %s for three launches costs nothing', async (state) => {
  const device = await usedDevice();
  const key = device.keystore.get('databaseKey');
  device.keystoreState = state;
  for (let launches = 0; launches < 3; launches += 1) {
    await failsWith('key_unavailable');
    device.restart();
  }
  device.keystoreState = 'working';
  expect(await storedValue()).toBe('kept');
  expect(device.keystore.get('databaseKey')).toBe(key);
});

test('the spare is read on the try after each miss, never on the same one', async () => {
  const device = await usedDevice();
  for (let misses = 0; misses < 2; misses += 1) {
    device.keystore.delete('databaseKey');
    device.keystoreReads.length = 0;
    await failsWith('key_unavailable');
    expect(device.keystoreReads).toEqual(['databaseKey']);
    expect(await storedValue()).toBe('kept');
  }
});

test('with every key gone no new one is made, and the file is set aside whole only when asked', async () => {
  const device = await usedDevice();
  const content = readFileSync(device.file);
  for (let times = 0; times < 2; times += 1) {
    device.keystore.clear();
    await failsWith('key_unavailable');
    await failsWith('key_lost');
    await failsWith('key_lost');
    expect([...device.keystore.keys()]).toEqual(['check/check']);
    await setAside();
    expect(await storedValue()).toBeNull();
    device.restart();
  }
  expect(readdirSync(device.folder).filter((name) => name.endsWith('.db'))).toHaveLength(4);
  expect(readFileSync(device.file).equals(content)).toBe(true);
});

test('with the main file gone, the copy gives it back and the token stays', async () => {
  const device = await usedDevice();
  device.keystore.set('token', 'current');
  rmSync(device.file);
  expect(await storedValue()).toBe('kept');
  expect(device.keystore.get('token')).toBe('current');
});

test('the copy stands in for a main file whose key and spare are gone', async () => {
  const device = await usedDevice();
  for (const name of ['databaseKey', 'spare/databaseKey']) device.keystore.delete(name);
  await failsWith('key_unavailable');
  expect(await storedValue()).toBe('kept');
});

test.each([[['databaseKey.copy']], [['databaseKey.copy', 'spare/databaseKey.copy']]])(
  'losing %j asks nothing of the user, and leaves a copy that works',
  async (names) => {
    const device = await usedDevice();
    for (const name of names) device.keystore.delete(name);
    await open();
    device.restart();
    rmSync(device.file);
    expect(await storedValue()).toBe('kept');
  },
);

test('a file that won’t open and has no copy is set aside as it is, and its key and spare are never written over', async () => {
  const device = await usedDevice();
  const keys = Object.fromEntries(device.keystore);
  const content = readFileSync(device.file).fill(0, 0, 4096);
  writeFileSync(device.file, content);
  rmSync(device.file.replace('.db', '-copy.db'));
  writeFileSync(device.file.replace('.db', '-2.db'), 'Half a copy, from a repair that was killed');
  await failsWith('damaged');
  await setAside();
  expect(await storedValue()).toBeNull();
  expect(Object.fromEntries(device.keystore)).toMatchObject(keys);
  expect(readFileSync(device.file).equals(content)).toBe(true);
});

test('a repaired file has a key and a spare of its own, and the token stays', async () => {
  const device = await usedDevice();
  device.keystore.set('token', 'current');
  const old = openUnkeyed(device.file).exec(`PRAGMA key = "x'${device.keystore.get('databaseKey')}'"`);
  const page = old.prepare("SELECT rootpage FROM sqlite_master WHERE name = 'upload_log'").pluck().get();
  old.close();
  writeFileSync(device.file, readFileSync(device.file).fill(0, (page - 1) * 4096, page * 4096));
  expect(await (await open()).read(({ log }) => log.latest(1))).toEqual([]);
  device.restart();
  device.keystore.delete('databaseKey.2');
  await failsWith('key_unavailable');
  expect(await storedValue()).toBe('kept');
  expect(device.keystore.get('token')).toBe('current');
});

test.each([[[]], [[['']]]])('cipher_version %j stores nothing', async (rows) => {
  const device = fakeDevice();
  device.cipherVersion = rows;
  await failsWith('no_encryption');
  expect(statSync(device.file).size).toBe(0);
});
