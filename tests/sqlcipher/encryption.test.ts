import { readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';

import { scratchFolder } from '../server/harness';
import { saveAll } from '../storage/support';
import { openDeviceDatabase, openUnkeyed } from '../support/deviceDatabase';
import { storedPatient } from '../support/patients';
import { nodeConnection, openSqliteStore } from '../support/sqlite';

const NAME = 'Secretgiven';

/** A database with one patient in the main file, and another still in the log. */
async function used(open) {
  const file = path.join(scratchFolder(), 'patients.db');
  const database = open(file);
  onTestFinished(() => void database.close());
  const store = await openSqliteStore(nodeConnection(database));
  await saveAll(store, [storedPatient({ givenName: NAME })]);
  database.pragma('wal_checkpoint(TRUNCATE)');
  await saveAll(store, [storedPatient({ givenName: NAME })]);
  return file;
}

const readable = (file) => ['', '-wal'].map((end) => RegExp(NAME, 'i').test(readFileSync(file + end, 'latin1')));

test('neither the file nor its log holds a readable name, as both do without the key', async () => {
  expect(readable(await used(openDeviceDatabase))).toEqual([false, false]);
  expect(readable(await used(openUnkeyed))).toEqual([true, true]);
});

test('plain SQLite and another key can’t open it', async () => {
  const file = await used(openDeviceDatabase);
  const wronglyKeyed = openUnkeyed(file).exec(`PRAGMA key = "x'${'00'.repeat(32)}'"`);
  for (const database of [new Sqlite(file), wronglyKeyed]) {
    onTestFinished(() => void database.close());
    expect(() => database.exec('SELECT * FROM patients')).toThrow('file is not a database');
  }
});

test('a test that asks for a database in memory gets an encrypted one too', () => {
  expect(openDeviceDatabase().pragma('cipher_salt', { simple: true })).toMatch(/^[\da-f]{32}$/);
});
