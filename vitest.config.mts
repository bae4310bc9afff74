import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const ROOT = path.dirname(fileURLToPath(import.meta.url));
const SLOW = 'tests/**/*.slow.test.ts';
const ONLY_ON_SQLCIPHER = 'tests/sqlcipher/**/*.test.ts';
const ONLY_ON_POSTGRES = 'tests/server/postgres.test.ts';
const DEVICE_DATABASE = [
  'tests/sqlcipher/**/*.slow.test.ts',
  'tests/storage/**/*.test.ts',
  'tests/released/device*.test.ts',
  'tests/platform/database*.test.ts',
];

const { TEST_SQLCIPHER = '', TEST_DATABASE_URL = '' } = process.env;

function filesThatMention(word: string): string[] {
  return readdirSync(path.join(ROOT, 'tests'), { recursive: true, encoding: 'utf8' })
    .map((file) => `tests/${file.replaceAll(path.sep, '/')}`)
    .filter((file) => file.endsWith('.test.ts') && readFileSync(path.join(ROOT, file), 'utf8').includes(word));
}

/** A project is on plain SQLite, unless its `env` says otherwise. */
function project(name: string, include: string[], { exclude = [] as string[], env = {} } = {}) {
  const test = { name, include, exclude, env: { TEST_SQLCIPHER: '', TEST_DATABASE_URL: '', ...env } };
  return { extends: true as const, test };
}

const onSqlite = [
  project('quick', ['tests/**/*.test.ts'], { exclude: [SLOW, ONLY_ON_SQLCIPHER, ONLY_ON_POSTGRES] }),
  project('slow', [SLOW], { exclude: [ONLY_ON_SQLCIPHER] }),
];
const onSqlCipher = [
  project('encryption', [ONLY_ON_SQLCIPHER], { exclude: [SLOW], env: { TEST_SQLCIPHER } }),
  project('sqlcipher', DEVICE_DATABASE, { env: { TEST_SQLCIPHER } }),
];
const onPostgres = [
  project('postgres', [ONLY_ON_POSTGRES, ...filesThatMention('ENGINES')], { env: { TEST_DATABASE_URL } }),
];

export default defineConfig({
  resolve: { alias: { '@': ROOT } },
  test: {
    projects: [...onSqlite, ...(TEST_SQLCIPHER ? onSqlCipher : []), ...(TEST_DATABASE_URL ? onPostgres : [])],
    // A worker loads the libraries once. The setup file still gives each test file its own copy of our modules.
    isolate: false,
    setupFiles: ['tests/support/eachFile.ts'],
    maxWorkers: '100%',
    // These end a test that hangs. None is meant to be reached, however busy the machine.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 60_000, interval: 10 } },
  },
});
