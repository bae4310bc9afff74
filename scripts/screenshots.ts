// Redraws the pictures in docs/images from the built preview.
import { chromium } from '@playwright/test';

import { App, patient } from '@/tests/browser/support/app';
import { startTestServer } from '@/tests/support/server';

import { findChromium } from './chromium.mjs';

async function main(): Promise<void> {
  const server = await startTestServer();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const context = await browser.newContext({ viewport: { width: 360, height: 640 }, deviceScaleFactor: 1.5 });
  const app = new App(await context.newPage(), server.url);

  async function shoot(name: string): Promise<void> {
    // Long enough for a dialog to fade in.
    await app.page.waitForTimeout(600);
    await app.page.screenshot({ path: `docs/images/${name}.png` });
  }

  await app.start();
  await app.register(patient('Baraka', { 'Family name': 'Example', Sex: 'Male', 'Estimated age': '62' }));
  await app.row('Baraka').filter({ hasText: 'Uploaded' }).waitFor();
  await app.goOffline();
  await app.begin({
    'Given name': 'Amina',
    'Family name': 'Testperson',
    Sex: 'Female',
    Day: '1',
    Month: '3',
    Year: '1988',
  });
  await shoot('identity');
  await app.fill({ Weight: '70', Height: '175', Temperature: '38.4' });
  await shoot('vitals');
  await app.submit();
  await shoot('list');
  await app.row('Amina').click();
  await shoot('detail');
  await app.tap('Back');
  await app.begin({ 'Given name': 'Chipo', 'Family name': 'Sample' });
  await app.page.waitForTimeout(1000);
  await app.cutApi();
  await app.goOnline();
  await app.killAndReopen();
  await app.button('Resume').waitFor();
  await shoot('resume');
  await app.restoreApi();
  await app.tab('Sync').click();
  await app.tap('Upload now');
  await shoot('sync');

  await browser.close();
  await server.close();
}

void main();
