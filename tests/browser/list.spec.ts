import Sqlite from 'better-sqlite3';

import { openSqliteStore } from '@/lib/storage/sqlite/sqliteStore';

import { storedPatient } from '../support/patients';
import { nodeConnection } from '../support/sqlite';
import { patient } from './support/app';
import { expect, test } from './support/fixtures';

test('search and chips narrow the list, and a save clears them', async ({ app }) => {
  await app.start();
  await app.register(patient('Chebet', { 'Family name': 'Ng’etich', Phone: '0700 123456' }));
  await app.begin({ 'Given name': 'Ruma', 'Family name': '-' });
  await app.tap('Save draft');
  const shortId = (await app.row('Chebet').textContent()).slice(-8);
  for (const search of ["ng'etich CHEB", '+256 700 123456', shortId]) {
    await app.field('Search patients').fill('%');
    await expect(app.text('No patient matches')).toBeVisible();
    await app.field('Search patients').fill(search);
    await expect(app.rows()).toHaveText([/^Chebet Ng’etich/]);
  }
  await app.tap('Clear search');
  await app.radio('Draft').click();
  await expect(app.rows()).toHaveText([/^RumaDraft/]);
  await app.register(patient('Amina'));
  await expect(app.rows()).toHaveCount(3);
});

async function startWithLongList(app) {
  await app.start();
  await app.cutApi();
  await app.reopenAfterChanging(async (file) => {
    const database = new Sqlite(file);
    const store = await openSqliteStore(nodeConnection(database));
    await store.write(async ({ patients, values }) => {
      const createdBy = (await values.get('session')).userId;
      for (const givenName of ['Oldest', ...Array(196).fill('Other'), 'Third', 'Other', 'Other'])
        await patients.save(storedPatient({ givenName }, { createdBy }));
    });
    database.close();
  });
}

test('a long list pages to its end, and draws only a few rows at a time', async ({ app }) => {
  await startWithLongList(app);
  await app.rows().first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.row('Oldest')).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await app.rows().count()).toBeLessThan(45);
});

test('rows that come and go faster than they are measured don’t crash the list', async ({ app }) => {
  await startWithLongList(app);
  await expect(app.rows().first()).toBeVisible();
  // Each row reports its size late, as on a slow phone, by when a search has moved it up a shorter list.
  await app.page.evaluate(() => {
    const promptly = window.setTimeout;
    window.setTimeout = (job, delay) => promptly(job, /isConnected/.test(job) ? 1000 : delay);
  });
  for (const search of ['nobody', '', 'third']) {
    await app.field('Search patients').fill(search);
    await app.page.waitForTimeout(300);
  }
  await app.page.waitForTimeout(1200);
  await expect(app.rows()).toHaveText([/^Third/]);
});
