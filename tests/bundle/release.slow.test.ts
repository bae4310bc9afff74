import { beforeAll, describe, expect, test } from 'vitest';

import { formatDate } from '@/constants/words/dates';
import { LANGUAGES } from '@/data/languages';
import { GRACE_PERIOD } from '@/lib/domain/queue/uploadState';
import { MINUTE } from '@/lib/domain/time/moments';

import { tick, until } from '../native/support/time';
import { startsWith } from '../native/support/user';
import { install } from './support/app';
import { buildReleaseBundle } from './support/build';

const namesAt = async (server) => (await server.exportPatients()).map(({ givenName }) => givenName);

describe.each(['android', 'ios'])('the release bundle for %s', (platform) => {
  let bundle: string;
  beforeAll(async () => void (bundle = await buildReleaseBundle(platform)), 20 * MINUTE);

  test('goes from launch to an upload, and on through the other screens', async () => {
    const { app, device, server, clock } = await install(platform, bundle);
    await app.start();
    await app.register('Ámina');
    clock.tick(GRACE_PERIOD);
    await app.seesRow('Ámina', 'Uploaded');
    expect(await server.exportPatients()).toMatchObject([{ givenName: 'Ámina', familyName: 'Testperson' }]);
    expect([device.window.secure, device.scheduler.tasks.size]).toEqual([true, 1]);

    await app.goTo('Sync');
    await app.find('button', 'Upload now');
    await app.chooseWifiOnly();
    await app.type('Search patients', 'amnia');
    await app.sees(/Similar names/);
    await app.tap(/^Ámina/);
    await app.sees(/37\.2/);
  });

  test.each(LANGUAGES)('starts, counts and names months in %s, with no Intl.PluralRules', async (language) => {
    const { app, device, engine } = await install(platform, bundle);
    app.language = language;
    const { t } = app;
    // By Node's own rules. Without any, i18next would count as in English, which is wrong for 0 in French.
    const seesCount = (key, count) => app.sees({ test: (text) => text?.split(/\n| · /).includes(t(key, { count })) });
    expect(engine.global.Intl.PluralRules).toBeUndefined();
    device.languages = ['am-ET', `${language}-001`];
    await app.start();
    await app.tap(startsWith(t('tally.today')));
    await seesCount('tally.peopleTile', 0);
    await app.tap(t('common.close'));

    for (const [before, name] of ['Amina', 'Baraka'].entries()) {
      await app.begin(name);
      await app.type(t('fields.birthDay'), '14/8/1992');
      await app.sees(startsWith(formatDate(t, '1992-08-14')));
      await app.tap(t('form.saveDraft'));
      await seesCount('banner.drafts', before + 1);
    }
  });

  test('fails a batch whose link drops after the headers, and goes on with the queue', async () => {
    const { app, device, server, clock } = await install(platform, bundle);
    await app.startWithPending('Amina');
    clock.tick(GRACE_PERIOD);
    device.radio.dropAfterHeaders('/patients/batch');
    device.setNetwork('WIFI');
    await until(async () => expect(await namesAt(server)).toEqual(['Amina']));
    await app.seesRow('Amina', 'Uploading');
    await tick();
    clock.tick(MINUTE);
    await app.seesRow('Amina', 'Failed');

    await app.register('Baraka');
    clock.tick(2 * MINUTE);
    await app.seesRow('Baraka', 'Uploaded');
    await app.seesRow('Amina', 'Uploaded');
    expect(await namesAt(server)).toEqual(['Amina', 'Baraka']);
  });

  test('keeps a screen reader inside an open sheet or dialog', async () => {
    const { app } = await install(platform, bundle);
    const reachable = () =>
      app.views.map(({ name }) => name).filter((name) => /^(Sync|Register patient|Submit)$/.test(name));
    await app.start();
    await app.register('Amina');
    await app.tap(/^Today/);
    await app.find('button', 'Close');
    expect(reachable()).toEqual([]);
    await app.tap('Close');

    await app.begin('Baraka');
    await app.tap('Back');
    await app.find('button', 'Keep draft');
    expect(reachable()).toEqual([]);
    await app.tap('Keep draft');
    await app.goTo('Sync');
  });
});
