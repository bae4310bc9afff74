// Runs the `quick` or the `slow` tests. docs/testing.md says which are which.
import { buildPreview } from './build.mjs';
import { ensureChromium } from './chromium.mjs';
import { run } from './run.mjs';
import { buildSqlCipher } from './sqlcipher.mjs';

ensureChromium();
const env = { TEST_SQLCIPHER: buildSqlCipher() ?? '' };
const npx = (...args) => run('npx', args, { env });
const vitest = (...projects) => npx('vitest', 'run', ...projects.map((name) => `--project=${name}`));

const suites = {
  quick() {
    vitest('quick', 'encryption');
    npx('jest', '--selectProjects', 'Android');
    npx('playwright', 'test', '--grep-invert', '@slow');
  },
  async slow() {
    vitest('slow', 'sqlcipher', 'postgres');
    npx('jest', '--selectProjects', 'iOS');
    // A DSN is fixed when the app is built, so the crash-report tests need a build of their own.
    await buildPreview('web-with-sentry', { EXPO_PUBLIC_SENTRY_DSN: 'http://public@sentry.test/1' });
    npx('playwright', 'test', '--grep', '@slow');
    if (!process.env.TEST_DATABASE_URL) {
      console.log('Left out: the server on PostgreSQL. Run scripts/with-postgres.sh npm run test:slow');
    }
  },
};

await suites[process.argv[2]]();
if (!env.TEST_SQLCIPHER) {
  console.log(
    'Left out: the device’s database on SQLCipher, which needs Python, a C++ compiler and OpenSSL’s headers.',
  );
}
