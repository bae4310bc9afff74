import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';

import type { DatabaseLocation } from '@/server/database/open';

import { bundle, environmentFor, startServerProcess } from '../support/processes';

function settingsFor({ dataDir, databaseUrl = '' }: DatabaseLocation) {
  return { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
}

const SLOW_TERMINAL = `data:text/javascript,
  process.stdin.isTTY = process.stderr.isTTY = true;
  let now = 0;
  performance.now = () => (now += 1000);`;

async function outcomeOf(child: ChildProcessWithoutNullStreams, input = '') {
  child.stdin.end(input);
  const [stdout, stderr] = await Promise.all([buffer(child.stdout), buffer(child.stderr), once(child, 'close')]);
  return { code: child.exitCode, stdout: stdout.toString(), stderr: stderr.toString() };
}

export const refusal = (cause: string) => ({ code: 1, stdout: '', stderr: expect.stringContaining(cause) });
export const permissionsOf = (file: string) => (statSync(file).mode & 0o777).toString(8);

/** Bundles `patient-registry` once for a test file, and runs it as separate processes. */
export function bundledCommand() {
  let folder: string;
  let main: string;
  beforeAll(async () => {
    folder = mkdtempSync(path.join(tmpdir(), 'registry-command-'));
    main = await bundle('server/main.ts', path.join(folder, 'dist/server'));
  });
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  return (location: DatabaseLocation, settings: Record<string, string> = {}) => {
    const env = environmentFor({ ...settingsFor(location), ...settings });
    const launch = (args: string[], nodeOptions: string[] = []) =>
      spawn(process.execPath, [...nodeOptions, main, ...args], { env, cwd: folder });
    return {
      launch,
      run: (args: string[], input = '') => outcomeOf(launch(args), input),
      /** As if standard input and standard error were a terminal, and each glance at the clock took a second. */
      runOnTerminal: (args: string[], input = '') => outcomeOf(launch(args, ['--import', SLOW_TERMINAL]), input),
      /** `line` is a shell's, with "$@" for the command. */
      runInShell: (line: string, args: string[]) =>
        outcomeOf(spawn('sh', ['-c', line, 'sh', process.execPath, main, ...args], { env, cwd: folder })),
      start: async (command: 'serve' | 'demo') => {
        const server = await startServerProcess([main, command], { ...settingsFor(location), ...settings });
        onTestFinished(async () => void (await server.stop('SIGKILL')));
        return server;
      },
    };
  };
}
