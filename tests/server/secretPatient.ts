import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import { aPatient } from './harness';

export const SECRETS = ['Aaformername', 'Aalatername', 'Aaofficename', '0700999888', 'Confidential'];

export function secretPatient(fields = {}) {
  return aPatient({
    givenName: 'Aaformername',
    phone: '0700999888',
    notes: 'Confidential. '.repeat(100).trim(),
    ...fields,
  });
}

/** On PostgreSQL, the files of the database's own folder. Its write-ahead log is not among them. */
export async function secretsInFiles({ db, location }, secrets = SECRETS) {
  let files: Buffer[];
  if (location.databaseUrl) {
    await sql`checkpoint`.execute(db);
    const { rows } = await sql<{ bytes: Buffer | null }>`
      select pg_read_binary_file('base/' || oid || '/' || name, 0, 1000000000, true) as bytes
      from pg_database, pg_ls_dir('base/' || oid) as name where datname = current_database()`.execute(db);
    files = rows.flatMap(({ bytes }) => bytes ?? []);
  } else {
    files = readdirSync(location.dataDir).map((name) => readFileSync(path.join(location.dataDir, name)));
  }
  return secrets.filter((secret) => files.some((bytes) => bytes.includes(secret)));
}
