import { buildPreview } from './build.mjs';
import { ensureChromium } from './chromium.mjs';
import { run } from './run.mjs';
import { buildSqlCipher } from './sqlcipher.mjs';

ensureChromium();
const sqlCipher = { env: { TEST_SQLCIPHER: buildSqlCipher() ?? '' } };
const leftOut = [];

run('npx', ['vitest', 'run'], { env: { TEST_SQLCIPHER: '' } });
if (!process.env.TEST_DATABASE_URL) leftOut.push('the server on PostgreSQL. Run scripts/with-postgres.sh npm test');
if (sqlCipher.env.TEST_SQLCIPHER) run('npx', ['vitest', 'run'], sqlCipher);
else leftOut.push('the phone’s database on SQLCipher, which needs Python, a C++ compiler and OpenSSL’s headers');
run('npx', ['jest'], sqlCipher);
// A DSN is fixed when the app is built, so the crash-report tests need a build of their own.
await buildPreview('web-with-sentry', { EXPO_PUBLIC_SENTRY_DSN: 'http://public@sentry.test/1' });
run('npx', ['playwright', 'test']);

for (const part of leftOut) console.log(`Left out: ${part}.`);
