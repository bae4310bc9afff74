import { inventPlaces, placesCsv } from '../support/places';
import { expect, test } from './support/fixtures';

test(
  'Sync Center shows how far a long pull has come, and it outlives a dropped page',
  { tag: '@slow' },
  async ({ app, server }) => {
    await app.start();
    await server.importMaster(placesCsv('village', inventPlaces(2500)));
    let pages = 0;
    let dropPage;
    await app.context.route(/\/master/, (route) =>
      ++pages === 2 ? (dropPage = () => route.abort()) : route.continue(),
    );
    await app.page.getByRole('tab', { name: 'Sync' }).click();
    await app.leaveAndReturn();
    await expect(app.text('Downloading the lists… 40%')).toBeVisible();
    await expect.poll(() => pages).toBe(2);
    await dropPage();
    await expect(app.text('Version 2')).toBeVisible();
    await expect(app.text('Downloading the lists')).toHaveCount(0);
  },
);
