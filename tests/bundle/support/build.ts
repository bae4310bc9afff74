import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { APP_SOURCES, buildIfChanged } from '../../../scripts/build.mjs';
import { SERVER_ADDRESS } from '../../native/support/serverAddress';
import { runExpo } from '../../platform/runExpo';
import { CHECKOUT } from '../../support/processes';

const COMPILERS = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const HERMESC = path.join(CHECKOUT, 'node_modules/hermes-compiler/hermesc', COMPILERS[process.platform]);

const settings = { EXPO_PUBLIC_API_URL: SERVER_ADDRESS, NODE_ENV: 'production' };

/**
 * Bundles the app and compiles it to bytecode, as Gradle and Xcode do for a release. That fails on imports and syntax
 * which only the web accepts. Gives the path of the JavaScript, which has the bytecode beside it.
 */
export async function buildReleaseBundle(platform: string): Promise<string> {
  const bundle = path.join(CHECKOUT, 'dist', platform, 'index.js');
  await buildIfChanged(platform, [...APP_SOURCES, 'tests/bundle/support/build.ts'], settings, async () => {
    const options = `--platform ${platform} --dev false --minify false --entry-file index.ts`.split(' ');
    await runExpo(['export:embed', ...options, '--bundle-output', bundle], { settings });
    await promisify(execFile)(HERMESC, [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      `${bundle}.hbc`,
      bundle,
    ]);
  });
  return bundle;
}
