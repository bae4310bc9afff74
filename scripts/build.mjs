// Builds the web preview and the server's command into dist/, each only if its sources have changed.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { ROOT, run } from './run.mjs';
import { addServiceWorker } from './serviceWorker.mjs';

const COMMON_SOURCES = ['package-lock.json', 'scripts/build.mjs', 'constants', 'data', 'lib', 'utils'];
// prettier-ignore
export const APP_SOURCES = [
  ...COMMON_SOURCES, 'index.ts', 'app.json', 'app.config.js', 'babel.config.js', 'metro.config.js',
  'app', 'assets', 'components', 'contexts', 'hooks',
];

function filesUnder(source) {
  if (!statSync(source).isDirectory()) return [source];
  return readdirSync(source)
    .sort()
    .flatMap((name) => filesUnder(path.join(source, name)));
}

export async function buildIfChanged(name, sources, settings, build) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of sources.flatMap((source) => filesUnder(path.join(ROOT, source)))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const output = path.join(ROOT, 'dist', name);
  const stamp = `${output}.stamp`;
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, '');
  await build(`dist/${name}`);
  writeFileSync(stamp, digest);
}

/** `env` holds the build's settings, such as a Sentry DSN. */
function buildPreview(name, env) {
  return buildIfChanged(name, [...APP_SOURCES, 'scripts/serviceWorker.mjs'], env, async (output) => {
    // To standard error, so that `npm pack` and `npm run -s` print only their own result.
    run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', output], { env, stdio: ['ignore', 2, 2] });
    await addServiceWorker(path.join(ROOT, output));
  });
}

function buildServer() {
  return buildIfChanged('server', [...COMMON_SOURCES, 'server'], {}, async (output) => {
    const { build } = await import('esbuild');
    await build({
      absWorkingDir: ROOT,
      entryPoints: ['server/main.ts'],
      outdir: output,
      bundle: true,
      packages: 'external',
      platform: 'node',
      target: 'node20',
      banner: { js: '#!/usr/bin/env node' },
    });
  });
}

export async function buildAll() {
  await buildServer();
  await buildPreview('web', { EXPO_PUBLIC_SENTRY_DSN: '' });
}

if (import.meta.url === pathToFileURL(process.argv[1]).href) {
  // A DSN is fixed when the app is built, so the crash-report tests need a build of their own.
  const sentryDsn = process.argv[2];
  await (sentryDsn ? buildPreview('web-with-sentry', { EXPO_PUBLIC_SENTRY_DSN: sentryDsn }) : buildAll());
}
