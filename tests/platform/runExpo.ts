import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { CHECKOUT } from '../support/processes';

/** Runs Expo's command, and gives what it prints. `settings` are those of a build. */
export async function runExpo(args: string[], { cwd = CHECKOUT, settings = {} } = {}): Promise<string> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SENTRY_DSN: '', ...settings };
  const cli = path.join(CHECKOUT, 'node_modules/expo/bin/cli');
  return (await promisify(execFile)(process.execPath, [cli, ...args], { cwd, env })).stdout;
}

/** A temporary copy of what `prebuild` reads, since it changes package.json. */
export function copyOfProject(): string {
  const project = mkdtempSync(path.join(tmpdir(), 'native-'));
  for (const source of ['package.json', 'app.json', 'app.config.js', 'plugins', 'assets']) {
    cpSync(path.join(CHECKOUT, source), path.join(project, source), { recursive: true });
  }
  symlinkSync(path.join(CHECKOUT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  return project;
}

/** Generates the native projects. Nothing compiles them. */
export async function prebuild(project: string, options: string[], settings = {}): Promise<void> {
  const template = path.join(CHECKOUT, 'node_modules/expo/template.tgz');
  await runExpo(['prebuild', '--no-install', '--template', template, ...options], { cwd: project, settings });
}
