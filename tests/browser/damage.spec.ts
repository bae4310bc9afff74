import { readFileSync, writeFileSync } from 'node:fs';

import { App, patient } from './support/app';
import { runningSql, zeroingRootOf } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';

const overwriteStart = (text) => (file) => writeFileSync(file, readFileSync(file).fill(text, 0, 6));

test('a second tab says why it can’t open, and opens once the first is closed', async ({ app }) => {
  await app.start();
  const second = new App(await app.context.newPage(), app.url);
  await second.open();
  await expect(second.text('open in another tab')).toBeVisible();
  await app.page.close();
  await second.tap('Try again');
  await expect(second.button('Register patient')).toBeVisible();
});

test('a slow launch asks for the app to be kept open', async ({ app }) => {
  let goOn;
  const waiting = new Promise((resolve) => (goOn = resolve));
  await app.context.route('**/*.wasm', (route) => waiting.then(() => route.continue()));
  await app.open();
  await expect(app.text('Keep the app open')).toBeVisible();
  goOn();
  await expect(app.button('Sign in')).toBeVisible();
});

test('a store that won’t open is explained, and never recreated', async ({ app }) => {
  await app.start();
  await app.cutApi();
  await app.register(patient('Amina'));
  await app.reopenAfterChanging(overwriteStart('Broken'));
  await expect(app.text('It has been left as it is')).toBeVisible();
  await app.tap('Try again');
  await expect(app.text('It has been left as it is')).toBeVisible();
  await app.reopenAfterChanging(overwriteStart('SQLite'));
  await expect(app.row('Amina')).toContainText('Pending');
});

test('a store that won’t open can be set aside, again and again', async ({ app }) => {
  await app.start();
  for (let number = 1; number <= 5; number += 1) {
    await app.reopenAfterChanging(overwriteStart('Broken'));
    await app.tap('Start again');
    await app.answer('Set aside');
    await app.signIn();
    await expect(app.button('Register patient')).toBeVisible();
  }
  await app.register(patient('Amina'));
  await app.killAndReopen();
  await expect(app.row('Amina')).toBeVisible();
});

test('records on a bad page are named until that is noted, and work goes on', async ({ app, server }) => {
  await app.start();
  await app.cutApi();
  await app.register(patient('Amina'));
  await app.reopenAfterChanging(zeroingRootOf('patients'));
  await expect(app.text('has been repaired. 1 record can’t be read')).toBeVisible();
  await app.register(patient('Baraka'));
  await app.restoreApi();
  await app.killAndReopen();
  await expect(app.row('Baraka')).toBeVisible();
  await app.leaveAndReturn();
  await expect(app.row('Baraka')).toContainText('Uploaded');
  expect(await server.exportPatients()).toMatchObject([{ givenName: 'Baraka' }]);
  await app.tap('See details');
  await expect(app.dialog()).toContainText('Amina');
  await app.answer('I have noted this');
  await expect(app.text('can’t be read')).toHaveCount(0);
});

for (const [what, damage] of [
  ['no row', runningSql('DELETE FROM vital_signs')],
  ['a bad page', zeroingRootOf('vital_signs')],
]) {
  test(`a record with ${what} of vitals needs repair until it is submitted again`, async ({ app }) => {
    await app.start();
    await app.cutApi();
    await app.register(patient('Amina'));
    await app.reopenAfterChanging(damage);
    await expect(app.text('1 record needs repair: some')).toBeVisible();
    await app.picker('Open Amina').click();
    await app.tap('Edit');
    await app.fill({ Pulse: '72' });
    await app.submit();
    await expect(app.row('Amina')).toContainText('Pending');
    await expect(app.text('needs repair')).toHaveCount(0);
  });
}
