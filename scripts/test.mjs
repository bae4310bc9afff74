// Runs the `quick` or the `slow` tests. docs/testing.md says which are which.
import { ensureChromium } from './chromium.mjs';
import { attemptBeside } from './run.mjs';
import { buildSqlCipher } from './sqlcipher.mjs';

// A suite's lanes run side by side, since a browser test spends much of its time waiting.
const SUITES = {
  quick: [
    ['vitest run --project=quick --project=encryption'],
    ['jest --selectProjects Android'],
    ['playwright test --grep-invert @slow'],
  ],
  slow: [
    ['vitest run --project=slow --project=sqlcipher --project=postgres', 'jest --selectProjects iOS'],
    ['playwright test --grep @slow'],
  ],
};

const suite = process.argv[2];
ensureChromium();
const env = { TEST_SQLCIPHER: buildSqlCipher() ?? '' };
const summary = [];

async function runLane(commands) {
  for (const command of commands) {
    const [args, started] = [command.split(' '), performance.now()];
    const passed = await attemptBeside(args[0], 'npx', args, env);
    summary.push(
      `${passed ? 'Passed' : 'FAILED'} in ${Math.round((performance.now() - started) / 1000)} s: ${command}`,
    );
    if (!passed) process.exitCode = 1;
  }
}

await Promise.all(SUITES[suite].map(runLane));

if (!env.TEST_SQLCIPHER) {
  summary.push(
    'Left out: the device’s database on SQLCipher, which needs Python, a C++ compiler and OpenSSL’s headers.',
  );
}
if (suite === 'slow' && !process.env.TEST_DATABASE_URL) {
  summary.push('Left out: the server on PostgreSQL. Run scripts/with-postgres.sh npm run test:slow');
}
if (suite === 'slow' && !process.env.TEST_GRADLE) {
  summary.push('Left out: the release key’s script in Gradle. Set TEST_GRADLE to the path of Gradle 9.');
}
console.log(`\n${summary.join('\n')}`);
