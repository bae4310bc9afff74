// Adds the service worker to a built preview.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from './run.mjs';

const FOLDERS_NAMED_BY_CONTENT = ['_expo', 'assets'];

/** With `integrity`, the browser refuses a file of another build. */
function entryFor(previewDir, file) {
  return {
    url: `/${path.relative(previewDir, file).replaceAll(path.sep, '/')}`,
    integrity: `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`,
  };
}

/** The worker holds the list of the build's files, so a new build is also a new worker. */
export async function addServiceWorker(previewDir) {
  const page = entryFor(previewDir, path.join(previewDir, 'index.html'));
  const files = FOLDERS_NAMED_BY_CONTENT.flatMap((folder) =>
    readdirSync(path.join(previewDir, folder), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => ({ ...entryFor(previewDir, path.join(parentPath, name)), revision: null })),
  );
  // Not at the top, since setup.mjs loads this file before it has installed anything.
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['lib/platform/serviceWorker.web.ts'],
    outfile: path.join(previewDir, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: {
      BUILD_FILES: JSON.stringify([{ ...page, revision: page.integrity }, ...files]),
      'process.env.NODE_ENV': '"production"',
    },
  });
}
