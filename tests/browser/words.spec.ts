import { TRANSLATIONS, wordsIn } from '@/constants/languages';

import { PASSWORD, REGISTRAR, SECOND_REGISTRAR } from '../support/accounts';
import { patient } from './support/app';
import { expect, test } from './support/fixtures';

const [en, fr, sw, bn] = (['en', 'fr', 'sw', 'bn'] as const).map(wordsIn);
const SLOW = { tag: '@slow' };

async function chooseLanguage(app, t, language) {
  await app.tap(t('common.language'));
  await app.radio(TRANSLATIONS[language].name).click();
  await expect(app.dialog()).toHaveCount(0);
}

async function signIn(app, t, email) {
  await app.field(t('signIn.email')).fill(email);
  await app.page.getByLabel(t('signIn.password'), { exact: true }).fill(PASSWORD);
  await app.tap(t('signIn.title'));
}

async function openSwitchUser(app, t) {
  await app.tab(t('tabs.Settings')).click();
  await app.tap(t('settings.switchUser'));
}

const firstChoice = (app, group) => app.page.getByRole('radiogroup', { name: group }).getByRole('radio').first();

for (const [locale, language] of [
  ['fr-SN', 'fr'],
  ['es-419', 'es'],
  ['sw-TZ', 'sw'],
  ['bn-BD', 'bn'],
  ['ar-EG', 'en'],
]) {
  test.describe(`a phone set to ${locale}`, () => {
    test.use({ locale });

    test(`starts in ${language}, and uploads the same record as any other`, SLOW, async ({ app, server }) => {
      const t = wordsIn(language);
      await app.open();
      await signIn(app, t, REGISTRAR);
      await expect(app.page.locator('html')).toHaveAttribute('lang', language);
      await firstChoice(app, t('sitePicker.sites')).click();
      await app.tap(t('list.register'));
      const typed = { givenName: 'Amina', familyName: '-', birthDay: '১৪', birthMonth: '8', birthYear: '١٩٩٢' };
      for (const [name, text] of Object.entries(typed))
        await app
          .field(t(`fields.${name}`))
          .first()
          .fill(text);
      await firstChoice(app, t('fields.sexCode')).click();
      await app.picker(t('fields.villageCode')).click();
      await app.search(t('pickList.search'), 'Zyzzyva');
      await app.answer(t('pickList.putInNotes'));
      await app.tab(t('steps.vitals')).click();
      await app.field(t('fields.temperatureC')).fill('৩৭,২');
      await app.tab(t('steps.administrative')).click();
      await firstChoice(app, t('fields.visitTypeCode')).click();
      await app.tap(t('form.submit'));
      await expect(app.text(t('saved.headlines.new', { name: 'Amina' }))).toBeVisible();
      await app.leaveAndReturn();
      await expect(app.row('Amina')).toContainText(t('statuses.uploaded'));
      expect(await server.exportPatients()).toMatchObject([
        {
          sexCode: 'F',
          dateOfBirth: '1992-08-14',
          visitTypeCode: 'NEW',
          notes: 'Village: Zyzzyva',
          vitals: { temperatureC: 37.2 },
        },
      ]);
    });
  });
}

test('"Language" works at once with no signal, and keeps what was typed', async ({ app }) => {
  await app.open();
  await app.field('E-mail').fill('half@');
  await chooseLanguage(app, en, 'bn');
  await expect(app.field(bn('signIn.email'))).toHaveValue('half@');
  await signIn(app, bn, 'nobody@example.org');
  await expect(app.text(bn('signIn.wrongCredentials'))).toBeVisible();
  await app.goOffline();
  await chooseLanguage(app, bn, 'fr');
  await expect(app.text(fr('signIn.wrongCredentials'))).toBeVisible();
});

test('each user of a shared phone keeps their own language', SLOW, async ({ app }) => {
  await app.open();
  await chooseLanguage(app, en, 'fr');
  await signIn(app, fr, REGISTRAR);
  await firstChoice(app, fr('sitePicker.sites')).click();

  await openSwitchUser(app, fr);
  await chooseLanguage(app, fr, 'bn');
  await app.tap(bn('common.back'));
  await openSwitchUser(app, fr);
  await signIn(app, fr, SECOND_REGISTRAR);
  await app.pickSite();

  await app.search('Search patients', 'Zyzzyva');
  await app.tab('Settings').click();
  await chooseLanguage(app, en, 'sw');
  await app.tab(sw('tabs.Patients')).click();
  await expect(app.field(sw('list.search'))).toHaveValue('Zyzzyva');
  await expect(app.text(sw('list.noMatch'))).toBeVisible();
  await openSwitchUser(app, sw);
  await signIn(app, sw, REGISTRAR);
  await expect(app.text(fr('list.empty'))).toBeVisible();
});

test('a choice on Switch user is the next user’s, after a kill and with no database', SLOW, async ({ app }) => {
  await app.start();
  await openSwitchUser(app, en);
  await chooseLanguage(app, en, 'sw');
  await signIn(app, sw, SECOND_REGISTRAR);
  await firstChoice(app, sw('sitePicker.sites')).click();
  await expect(app.text(sw('list.empty'))).toBeVisible();
  await app.killAndReopen();
  await expect(app.text(sw('list.empty'))).toBeVisible();

  const second = await app.context.newPage();
  await second.goto(app.url);
  await expect(second.getByText(sw('launchTroubles.open_elsewhere'))).toBeVisible();
  await second.close();

  await openSwitchUser(app, sw);
  await signIn(app, sw, REGISTRAR);
  await expect(app.text(en('list.empty'))).toBeVisible();
});

test('Submit with no signal says that the record is on the phone, and what it waits for', SLOW, async ({ app }) => {
  await app.start();
  await app.tab('Settings').click();
  await app.radio('On Wi-Fi only').click();
  await app.tab('Patients').click();
  await app.goOffline();
  await app.register(patient('Amina'));
  const bar = app.page.getByTestId('saved-bar');
  await expect(bar).toContainText('Amina Testperson is saved');
  await expect(bar).toContainText('It is on this phone. It uploads when there is signal.');
  await expect(bar).not.toContainText('30');
  await app.goOnline();
  await expect(bar).toContainText('It uploads when there is Wi-Fi.');
  await app.row('Amina').click();
  await expect(app.text('It uploads when there is Wi-Fi.')).toBeVisible();
});
