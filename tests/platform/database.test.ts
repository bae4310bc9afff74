import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { openUnkeyed } from '../support/phoneDatabase';
import { fakePhone } from './fakePhone';

const database = () => import('@/lib/platform/database');
const open = async () => (await database()).openDeviceStore();
const setAside = async () => (await database()).setDeviceStoreAside();
const storedValue = async () => (await open()).read(({ values }) => values.get('deviceId'));
const failsWith = (code) => expect(open()).rejects.toMatchObject({ code });

async function usedPhone() {
  const phone = fakePhone();
  await (await open()).write(({ values }) => values.set('deviceId', 'kept'));
  phone.restart();
  phone.keystoreReads.length = 0;
  return phone;
}

test('a first launch makes a random key and a spare, applies the key first, and discards an old token', async () => {
  const phone = fakePhone();
  phone.keystore.set('token', 'from before a reinstall');
  await open();
  const key = phone.keystore.get('databaseKey');
  expect(Object.fromEntries(phone.keystore)).toEqual({ databaseKey: key, 'spare/databaseKey': key });
  expect(key).toMatch(/^[\da-f]{64}$/);
  expect(new Set(key).size).toBeGreaterThan(4);
  expect(phone.statements[0]).toBe(`PRAGMA key = "x'${key}'"`);
  expect([...phone.accessibleWhen]).toEqual(['after first unlock, this device only']);
});

test('a later launch keeps the key and the token, and doesn’t read the spare', async () => {
  const phone = await usedPhone();
  const before = new Map(phone.keystore.set('token', 'current'));
  expect(await storedValue()).toBe('kept');
  expect(phone.keystore).toEqual(before);
  expect(phone.keystoreReads).toEqual(['databaseKey']);
});

test('a phone from before there was a spare gets one', async () => {
  const phone = await usedPhone();
  phone.keystore.delete('spare/databaseKey');
  await open();
  expect(phone.keystore.get('spare/databaseKey')).toBe(phone.keystore.get('databaseKey'));
});

test.each(['locked', 'glitch'])('a keystore that is %s for three launches costs nothing', async (state) => {
  const phone = await usedPhone();
  const key = phone.keystore.get('databaseKey');
  phone.keystoreState = state;
  for (let launches = 0; launches < 3; launches += 1) {
    await failsWith('key_unavailable');
    phone.restart();
  }
  phone.keystoreState = 'working';
  expect(await storedValue()).toBe('kept');
  expect(phone.keystore.get('databaseKey')).toBe(key);
});

test('the spare is read on the try after each miss, never on the same one', async () => {
  const phone = await usedPhone();
  for (let misses = 0; misses < 2; misses += 1) {
    phone.keystore.delete('databaseKey');
    phone.keystoreReads.length = 0;
    await failsWith('key_unavailable');
    expect(phone.keystoreReads).toEqual(['databaseKey']);
    expect(await storedValue()).toBe('kept');
  }
});

test('with both keys gone no new one is made, and the file is set aside whole only when asked', async () => {
  const phone = await usedPhone();
  const content = readFileSync(phone.file);
  for (let times = 0; times < 2; times += 1) {
    phone.keystore.clear();
    await failsWith('key_unavailable');
    await failsWith('key_lost');
    await failsWith('key_lost');
    expect([...phone.keystore.keys()]).toEqual(['check/check']);
    await setAside();
    expect(await storedValue()).toBeNull();
    phone.restart();
  }
  expect(readdirSync(phone.folder).filter((name) => name.endsWith('.db'))).toHaveLength(3);
  expect(readFileSync(phone.file).equals(content)).toBe(true);
});

test('a file that won’t open is set aside as it is, and its key and spare are never written over', async () => {
  const phone = await usedPhone();
  const keys = Object.fromEntries(phone.keystore);
  const content = readFileSync(phone.file).fill(0, 0, 4096);
  writeFileSync(phone.file, content);
  writeFileSync(phone.file.replace('.db', '-2.db'), 'Half a copy, from a repair that was killed');
  await failsWith('damaged');
  await setAside();
  expect(await storedValue()).toBeNull();
  expect(Object.fromEntries(phone.keystore)).toMatchObject(keys);
  expect(readFileSync(phone.file).equals(content)).toBe(true);
});

test('a repaired copy has a key and a spare of its own, and the token stays', async () => {
  const phone = await usedPhone();
  phone.keystore.set('token', 'current');
  const old = openUnkeyed(phone.file).exec(`PRAGMA key = "x'${phone.keystore.get('databaseKey')}'"`);
  const page = old.prepare("SELECT rootpage FROM sqlite_master WHERE name = 'upload_log'").pluck().get();
  old.close();
  writeFileSync(phone.file, readFileSync(phone.file).fill(0, (page - 1) * 4096, page * 4096));
  expect(await (await open()).read(({ log }) => log.latest(1))).toEqual([]);
  phone.restart();
  phone.keystore.delete('databaseKey.2');
  await failsWith('key_unavailable');
  expect(await storedValue()).toBe('kept');
  expect(phone.keystore.get('token')).toBe('current');
});

test.each([[[]], [[['']]]])('cipher_version %j stores nothing', async (rows) => {
  const phone = fakePhone();
  phone.cipherVersion = rows;
  await failsWith('no_encryption');
  expect(statSync(phone.file).size).toBe(0);
});
