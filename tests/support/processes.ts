import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { build } from 'esbuild';

import { clockSettings } from './clock.cjs';

export const CHECKOUT = path.resolve(__dirname, '../..');

/** Bundles a program as the package's build does, so that no TypeScript loader is measured with it. */
export async function bundle(entry: string, folder: string): Promise<string> {
  const outfile = path.join(folder, `${path.parse(entry).name}.js`);
  const entryPoints = [path.join(CHECKOUT, entry)];
  await build({ entryPoints, outfile, bundle: true, platform: 'node', format: 'cjs', packages: 'external' });
  return outfile;
}

/** Only the date is inherited, so a DATABASE_URL in the caller's shell is never written to. */
export function environmentFor(settings: Record<string, string>): NodeJS.ProcessEnv {
  const defaults = { NODE_ENV: 'production', NODE_PATH: path.join(CHECKOUT, 'node_modules'), PORT: '0' } as const;
  return { ...defaults, ...settings, ...clockSettings(settings.NODE_OPTIONS) };
}

export interface RunningServer {
  url: string;
  /** All that it has printed so far. */
  output: () => string;
  /** Resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Starts a program, and waits for it to print its address. */
export function startServerProcess(args: string[], settings: Record<string, string>): Promise<RunningServer> {
  const child = spawn(process.execPath, args, { env: environmentFor(settings) });
  const closed = once(child, 'close');
  const lines: string[] = [];
  const output = (): string => lines.join('\n');
  const stop: RunningServer['stop'] = async (signal) => {
    child.kill(signal);
    await closed;
    return child.exitCode;
  };
  return new Promise((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) => lines.push(line));
    createInterface(child.stdout).on('line', (line) => {
      lines.push(line);
      const url = /http:\/\/\S+/.exec(line)?.[0];
      if (url) resolve({ url, output, stop });
    });
    closed.then(() => reject(new Error(`The server ended before it listened:\n${output()}`)), reject);
  });
}
