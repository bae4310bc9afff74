import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Says whether the command succeeded. */
export function attempt(command, args, { env, stdio = 'inherit' } = {}) {
  // On Windows npm is a batch file, which needs a shell.
  const shell = process.platform === 'win32';
  return (
    spawnSync(command, args, { cwd: ROOT, stdio, shell, env: { ...process.env, ...QUIET_EXPO, ...env } }).status === 0
  );
}

/** Ends this script if the command fails. */
export function run(command, args, options) {
  if (attempt(command, args, options)) return;
  console.error(`Failed: ${command} ${args.join(' ')}`);
  process.exit(1);
}
