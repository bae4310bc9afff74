import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

/** The addon that scripts/sqlcipher.mjs builds. With it, the phone's database is encrypted as it is on a phone. */
export const SQLCIPHER = process.env.TEST_SQLCIPHER || undefined;

const KEY = `"x'${'5e'.repeat(32)}'"`;

/** SQLCipher encrypts only files. This one is unlinked while open, so it leaves nothing behind. */
function openNameless() {
  const folder = mkdtempSync(path.join(tmpdir(), 'cipher-'));
  const database = openDeviceDatabase(path.join(folder, 'patients.db'));
  database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA user_version = 0');
  rmSync(folder, { recursive: true });
  return database;
}

/** For the app's own code to key. */
export function openUnkeyed(file: string) {
  // A phone's SQLite is not in defensive mode either. SQLCipher would print each page that a test has damaged.
  return new Sqlite(file, { nativeBinding: SQLCIPHER }).unsafeMode().exec('PRAGMA cipher_log_level = NONE');
}

export function openDeviceDatabase(file = ':memory:'): Sqlite.Database {
  if (SQLCIPHER && file === ':memory:') return openNameless();
  const database = openUnkeyed(file);
  if (SQLCIPHER) database.exec(`PRAGMA key = ${KEY}`);
  return database;
}

/** Copies a plain database to `file`, and opens it as a phone would hold it. */
export function openDeviceCopy(plainFile: string, file: string) {
  if (SQLCIPHER) {
    copyFileSync(plainFile, `${file}.plain`);
    const plain = openUnkeyed(`${file}.plain`);
    plain.prepare(`ATTACH DATABASE ? AS copy KEY ${KEY}`).run(file);
    // The export leaves out the schema's version.
    const version = plain.pragma('user_version', { simple: true });
    plain.exec(`SELECT sqlcipher_export('copy'); PRAGMA copy.user_version = ${version}`).close();
    rmSync(`${file}.plain`);
  } else {
    copyFileSync(plainFile, file);
  }
  return openDeviceDatabase(file);
}
