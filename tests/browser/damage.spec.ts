import { readFileSync, writeFileSync } from 'node:fs';

import { App, patient } from './support/app';
import { expect, test } from './support/fixtures';

test('a second tab says why it can’t open, and opens once the first is closed', async ({ app }) => {
  await app.start();
  const second = new App(await app.context.newPage(), app.url);
  await second.open();
  await expect(second.text('open in another tab')).toBeVisible();
  await app.page.close();
  await second.tap('Try again');
  await expect(second.button('Register patient')).toBeVisible();
});

test('a store that won’t open is explained, and never recreated', async ({ app }) => {
  await app.start();
  await app.cutApi();
  await app.register(patient('Amina'));
  const overwriteStart = (text) => (file) => writeFileSync(file, readFileSync(file).fill(text, 0, 6));
  await app.reopenAfterChanging(overwriteStart('Broken'));
  await expect(app.text('It has been left as it is')).toBeVisible();
  await app.tap('Try again');
  await expect(app.text('It has been left as it is')).toBeVisible();
  await app.reopenAfterChanging(overwriteStart('SQLite'));
  await expect(app.row('Amina')).toContainText('Pending');
});
