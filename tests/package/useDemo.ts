// Run by check.sh with a folder that has the package installed. On the demo, and then on a practice registry, it
// registers a patient offline, restarts the app, and exports them.
import { execFileSync, spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { chromium, expect as expectWithin } from '@playwright/test';

import { findChromium } from '../../scripts/chromium.mjs';
import { App, patient } from '../browser/support/app';
import { clearHttpCache, untilKeptForOffline } from '../browser/support/offline';
import { PASSWORD, REGISTRAR } from '../support/accounts';

const COMMAND = ['--no', '--', 'patient-registry'];
const LISTS = 'list,code,label\nsite,LAK,Lakeside Post\nsex,F,Female\nvisit_type,NEW,New visit';
const cwd = process.argv[2]!;
const expect = expectWithin.configure({ timeout: 60_000 });

interface Trainee {
  email: string;
  password: string;
  site: string;
}

const settingsFor = (DATA_DIR: string) => ({ cwd, env: { ...process.env, DATA_DIR, PORT: '0' } });

function run(dataDir: string, args: string[], input?: string) {
  return execFileSync('npx', [...COMMAND, ...args], { ...settingsFor(dataDir), input, encoding: 'utf8' });
}

async function addressPrintedBy(output: Readable) {
  for await (const line of createInterface(output)) {
    const url = /http:\/\/\S+/.exec(line)?.[0];
    if (url) return url;
  }
  throw new Error('The server ended without printing its address');
}

async function registerInBrowser(url: string, { email, password, site }: Trainee) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const context = await browser.newContext({ viewport: { width: 360, height: 640 } });
    const app = new App(await context.newPage(), url);
    await app.open();
    await app.signIn(email, password);
    await app.radio(site).click();
    await untilKeptForOffline(app);
    await clearHttpCache(app);
    await app.goOffline();
    await app.register(patient('Amina'));
    await app.page.reload();
    await expect(app.row('Amina Testperson')).toContainText('Pending');
    await app.goOnline();
    await expect(app.row('Amina Testperson')).toContainText('Uploaded');
  } finally {
    await browser.close();
  }
}

async function checkServer(dataDir: string, args: string[], trainee: Trainee) {
  // In a process group of its own, so that the server stops along with npx.
  const server = spawn('npx', [...COMMAND, ...args], {
    ...settingsFor(dataDir),
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await addressPrintedBy(server.stdout);
  server.stdout.resume();
  try {
    await registerInBrowser(url, trainee);
    const exported = run(dataDir, ['patients', 'export', '--format', 'json']);
    expect(JSON.parse(exported)).toMatchObject([{ givenName: 'Amina', vitals: { temperatureC: 37.2 } }]);
  } finally {
    process.kill(-server.pid!);
  }
}

/** As an office does: with the real registry's lists, and accounts of its own. */
function setUpPractice({ email, password }: Trainee) {
  writeFileSync(path.join(cwd, 'lists.csv'), LISTS);
  run('real', ['master', 'import', 'lists.csv']);
  writeFileSync(path.join(cwd, 'current-lists.csv'), run('real', ['master', 'export']));
  run('practice', ['master', 'import', 'current-lists.csv']);
  run('practice', ['user', 'add', email, '--role', 'registrar'], password);
}

async function main() {
  await checkServer('demo', ['demo'], { email: REGISTRAR, password: PASSWORD, site: 'Riverbend Clinic' });

  const trainee = { email: 'trainee@example.org', password: 'only for practice', site: 'Lakeside Post' };
  setUpPractice(trainee);
  await checkServer('practice', ['serve', '--preview'], trainee);
  expect(JSON.parse(run('real', ['patients', 'export', '--format', 'json']))).toEqual([]);
}

void main();
