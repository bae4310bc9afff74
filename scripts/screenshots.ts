// Redraws the pictures in docs/images from the built preview.
import { chromium } from '@playwright/test';

import { App, patient } from '@/tests/browser/support/app';
import { startTestServer } from '@/tests/support/server';

import { findChromium } from './chromium.mjs';

const PETER = {
  'Given name': 'Peter',
  'Family name': 'Example',
  Sex: 'Male',
  Day: '14',
  Month: '3',
  Year: '1968',
  Village: 'Cedar Hill',
};

async function main(): Promise<void> {
  const server = await startTestServer();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const context = await browser.newContext({ viewport: { width: 360, height: 640 }, deviceScaleFactor: 1.5 });
  const app = new App(await context.newPage(), server.url);

  async function shoot(name: string): Promise<void> {
    await app.page.waitForTimeout(600);
    await app.page.screenshot({ path: `docs/images/${name}.png` });
  }

  await app.start();
  await app.registerAndSend(
    patient('Joseph', { 'Family name': 'Specimen', Sex: 'Male', 'Estimated age': '41', Village: 'Cedar Hill' }),
  );
  await app.row('Joseph').filter({ hasText: 'Uploaded' }).waitFor();
  await app.goOffline();
  await app.register(patient('Amina', { 'Estimated age': '24', Village: 'Acacia Bridge' }));
  await app.begin(patient('Baraka', { Sex: 'Male', 'Estimated age': '0', 'Plus months': '5', Temperature: '' }));
  await app.tap('Save draft');

  await app.begin(PETER);
  await shoot('identity');
  await app.fill({ Weight: '61', Height: '170', Temperature: '38.4', Systolic: '165', Diastolic: '85', Pulse: '88' });
  await shoot('vitals');
  await app.fill({ 'Visit type': 'New visit' });
  await shoot('summary');
  await app.submit();
  await shoot('list');
  await app.row('Peter').click();
  await shoot('detail');
  await app.tap('Back');
  await app.begin({
    'Given name': 'Josef',
    'Family name': 'Specimen',
    Sex: 'Male',
    'Estimated age': '40',
    Village: 'Cedar Hill',
  });
  await app.tap('Next');
  await app.dialog().waitFor();
  await shoot('duplicate');

  await browser.close();
  await server.close();
}

void main();
