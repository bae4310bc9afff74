// Builds better-sqlite3 on the SQLCipher source that goes into the phone's app, and prints where the addon is.
import { cpSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { attempt, ROOT } from './run.mjs';

// From expo-sqlite's android/build.gradle. The OpenSSL is the one in Node.
const DEFINES = [
  'SQLITE_HAS_CODEC 1',
  'SQLITE_EXTRA_INIT sqlcipher_extra_init',
  'SQLITE_EXTRA_SHUTDOWN sqlcipher_extra_shutdown',
  'SQLCIPHER_CRYPTO_OPENSSL',
  'SQLITE_TEMP_STORE 2',
  // The phones' system headers bring stdint.h in unasked.
  'HAVE_STDINT_H 1',
  'SQLITE_ENABLE_MATH_FUNCTIONS 1',
];

const inPackage = (name, file) => path.join(ROOT, 'node_modules', name, file);
const versionOf = (name) => JSON.parse(readFileSync(inPackage(name, 'package.json'), 'utf8')).version;

function copySources(folder) {
  for (const part of ['package.json', 'binding.gyp', 'src', 'deps']) {
    cpSync(inPackage('better-sqlite3', part), path.join(folder, part), { recursive: true });
  }
  mkdirSync(path.join(folder, 'cipher'), { recursive: true });
  const defines = DEFINES.map((define) => `#define ${define}\n`).join('');
  for (const file of ['sqlite3.c', 'sqlite3.h']) {
    // Expo renames SQLite's functions, so that they can't clash with the system's.
    const source = readFileSync(inPackage('expo-sqlite', `vendor/sqlcipher/${file}`), 'utf8');
    writeFileSync(path.join(folder, 'cipher', file), defines + source.replaceAll('exsqlite3', 'sqlite3'));
  }
}

/** Returns the addon's path, or null where it can't be compiled. */
export function buildSqlCipher() {
  const versions = [versionOf('expo-sqlite'), versionOf('better-sqlite3'), process.versions.modules];
  const folder = path.join(ROOT, 'dist', `sqlcipher-${versions.join('-')}`);
  const addon = path.join(folder, 'build/Release/better_sqlite3.node');
  if (existsSync(addon)) return addon;

  console.error('Compiling SQLCipher. This takes a minute or two, once.');
  copySources(folder);
  const command = ['run', '-s', 'build-release', '--prefix', folder, '--', `--sqlite3=${path.join(folder, 'cipher')}`];
  const options = { env: { CXXFLAGS: '-w', JOBS: 'max' }, stdio: ['ignore', 'ignore', 2] };
  return attempt('npm', command, options) ? addon : null;
}

if (import.meta.url === pathToFileURL(process.argv[1]).href) console.log(buildSqlCipher() ?? process.exit(1));
