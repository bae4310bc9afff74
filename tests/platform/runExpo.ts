import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { CHECKOUT } from '../support/processes';

/** Runs Expo's command, and gives what it prints. `settings` are those of a build. */
export async function runExpo(args: string[], { cwd = CHECKOUT, settings = {} } = {}): Promise<string> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SENTRY_DSN: '', ...settings };
  const cli = path.join(CHECKOUT, 'node_modules/expo/bin/cli');
  return (await promisify(execFile)(process.execPath, [cli, ...args], { cwd, env })).stdout;
}
