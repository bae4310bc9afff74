import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { afterAll, beforeAll, onTestFinished } from 'vitest';

import type { DatabaseLocation } from '@/server/database/open';

import { bundle, environmentFor, startServerProcess } from '../support/processes';

function settingsFor({ dataDir, databaseUrl = '' }: DatabaseLocation) {
  return { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
}

/** Bundles `patient-registry` once for a test file, and runs it as separate processes. */
export function bundledCommand() {
  let folder: string;
  let main: string;
  beforeAll(async () => {
    folder = mkdtempSync(path.join(tmpdir(), 'registry-command-'));
    main = await bundle('server/main.ts', path.join(folder, 'dist/server'));
  });
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  return (location: DatabaseLocation, settings: Record<string, string> = {}) => ({
    run: async (args: string[], input = '') => {
      const env = environmentFor({ ...settingsFor(location), ...settings });
      const child = spawn(process.execPath, [main, ...args], { env, cwd: folder });
      child.stdin.end(input);
      const [stdout, stderr] = await Promise.all([buffer(child.stdout), buffer(child.stderr), once(child, 'close')]);
      return { code: child.exitCode, stdout: stdout.toString(), stderr: stderr.toString() };
    },
    start: async (command: 'serve' | 'demo') => {
      const server = await startServerProcess([main, command], { ...settingsFor(location), ...settings });
      onTestFinished(async () => void (await server.stop('SIGKILL')));
      return server;
    },
  });
}
