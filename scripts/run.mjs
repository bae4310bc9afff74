import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function optionsWith(env) {
  // On Windows npm is a batch file, which needs a shell.
  return { cwd: ROOT, shell: process.platform === 'win32', env: { ...process.env, ...QUIET_EXPO, ...env } };
}

/** Says whether the command succeeded. */
export function attempt(command, args, { env, stdio = 'inherit' } = {}) {
  return spawnSync(command, args, { ...optionsWith(env), stdio }).status === 0;
}

/** The same while other commands run, so each line of its output starts with `label`. */
export async function attemptBeside(label, command, args, env) {
  const child = spawn(command, args, { ...optionsWith(env), stdio: ['ignore', 'pipe', 'pipe'] });
  for (const output of [child.stdout, child.stderr]) {
    createInterface(output).on('line', (line) => console.log(`[${label}] ${line}`));
  }
  const [code] = await once(child, 'close');
  return code === 0;
}

/** Ends this script if the command fails. */
export function run(command, args, options) {
  if (attempt(command, args, options)) return;
  console.error(`Failed: ${command} ${args.join(' ')}`);
  process.exit(1);
}
