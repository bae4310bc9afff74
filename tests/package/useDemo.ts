// Run by check.sh with a folder that has the package installed: registers a patient there, and exports them.
import { execFileSync, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { chromium, expect } from '@playwright/test';

import { findChromium } from '../../scripts/chromium.mjs';
import { App, patient } from '../browser/support/app';

const COMMAND = ['--no', 'patient-registry'];

async function addressPrintedBy(output: Readable) {
  for await (const line of createInterface(output)) {
    const url = /http:\/\/\S+/.exec(line)?.[0];
    if (url) return url;
  }
  throw new Error('The demo ended without printing its address');
}

async function registerInBrowser(url: string) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const context = await browser.newContext({ viewport: { width: 360, height: 640 } });
    const app = new App(await context.newPage(), url);
    await app.start();
    await app.register(patient('Amina'));
    await expect(app.row('Amina Testperson')).toContainText('Uploaded', { timeout: 60_000 });
  } finally {
    await browser.close();
  }
}

async function checkDemoIn(cwd: string) {
  const env = { ...process.env, PORT: '0' };
  // In a process group of its own, so that the server stops along with npx.
  const demo = spawn('npx', [...COMMAND, 'demo'], { cwd, env, detached: true, stdio: ['ignore', 'pipe', 'inherit'] });
  const url = await addressPrintedBy(demo.stdout);
  try {
    await registerInBrowser(url);
    const exported = execFileSync('npx', [...COMMAND, 'patients', 'export', '--format', 'json'], { cwd });
    expect(JSON.parse(exported.toString())).toMatchObject([{ givenName: 'Amina', vitals: { temperatureC: 37.2 } }]);
  } finally {
    process.kill(-demo.pid!);
  }
}

void checkDemoIn(process.argv[2]!);
