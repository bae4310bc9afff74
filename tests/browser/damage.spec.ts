import { readFileSync, writeFileSync } from 'node:fs';

import { App, patient } from './support/app';
import { changeDatabaseFile, zeroingRootOf } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';

const overwriteStart = (text) => (file) => writeFileSync(file, readFileSync(file).fill(text, 0, 6));

const reopenAfterChangingBoth = (app, change) =>
  app.closeAndReopen(async () => {
    for (const which of ['main', 'copy']) await changeDatabaseFile(app.context, app.url, change, which);
  });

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

test(
  'with a spoilt or emptied file, unsent records come back and uploaded ones are counted',
  { tag: '@slow' },
  async ({ app, server }) => {
    await app.start();
    await app.register(patient('Amina'));
    await app.leaveAndReturn();
    await expect(app.row('Amina')).toContainText('Uploaded');
    await app.cutApi();
    await app.register(patient('Baraka'));
    await app.reopenAfterChanging(zeroingRootOf('patients'));
    await expect(app.row('Baraka')).toContainText('Pending');
    await expect(app.text('This phone can’t read 1 uploaded record')).toBeVisible();
    await app.tap('I understand');
    await expect(app.text('can’t read')).toHaveCount(0);

    await app.reopenAfterChanging((file) => writeFileSync(file, ''));
    await app.register(patient('Chipo'));
    await app.restoreApi();
    await app.leaveAndReturn();
    await expect(app.row('Chipo')).toContainText('Uploaded');
    expect((await server.exportPatients()).map(({ givenName }) => givenName).sort()).toEqual([
      'Amina',
      'Baraka',
      'Chipo',
    ]);
  },
);

test('if neither file opens, that is explained, and nothing is recreated', { tag: '@slow' }, async ({ app }) => {
  await app.start();
  await app.cutApi();
  await app.register(patient('Amina'));
  await reopenAfterChangingBoth(app, overwriteStart('Broken'));
  await expect(app.text('The file was not changed')).toBeVisible();
  await app.tap('Try again');
  await expect(app.text('The file was not changed')).toBeVisible();
  await app.closeAndReopen(() => changeDatabaseFile(app.context, app.url, overwriteStart('SQLite'), 'copy'));
  await expect(app.row('Amina')).toContainText('Pending');
});

test('files that won’t open can be set aside, again and again', { tag: '@slow' }, async ({ app }) => {
  await app.start();
  for (let number = 1; number <= 5; number += 1) {
    await reopenAfterChangingBoth(app, overwriteStart('Broken'));
    await app.tap('Start again');
    await app.answer('Yes, start again');
    await app.signIn();
    await expect(app.button('Register patient')).toBeVisible();
  }
  await app.register(patient('Amina'));
  await app.killAndReopen();
  await expect(app.row('Amina')).toBeVisible();
});
