import { wordsIn } from '@/constants/languages';

import { patient } from './support/app';
import { expect, test } from './support/fixtures';

test(
  'a change of language changes the labels with no signal, and nothing that the office gets',
  { tag: '@slow' },
  async ({ app, server }) => {
    const t = wordsIn('fr');
    await server.importMaster('list,code,label,label_fr\nvillage,V1,Acacia Bridge,Pont des Acacias');
    await app.start();
    await app.goOffline();
    await app.tab('Settings').click();
    await app.picker('Language').click();
    await app.radio('Français').click();
    await expect(app.text('Dispensaire de Riverbend').last()).toBeVisible();

    await app.page.getByRole('tab').first().click();
    await app.tap(t('list.register'));
    await app.field(t('fields.givenName')).fill('Amina');
    await app.field(t('fields.familyName')).fill('Testperson');
    await app.radio('Femme').click();
    await app.field(t('fields.estimatedAgeYears')).fill('30');
    await app.picker(t('fields.villageCode')).click();
    for (const [search, found] of [
      ['pont des', 'Pont des Acacias'],
      ['neem hill', 'Neem Hill'],
      ['acacia bridge', 'Pont des Acacias'],
    ]) {
      await app.search(t('pickList.search'), search);
      await expect(app.dialog().getByRole('radio')).toHaveText([new RegExp(found)]);
    }
    await app.dialog().getByRole('radio').click();
    await app.tab(t('steps.vitals')).click();
    await app.settled();
    await app.field(t('fields.temperatureC')).fill('37');
    await app.tab(t('steps.administrative')).click();
    await app.radio('Suivi').click();
    await app.tap(t('form.submit'));
    await expect(app.row('Amina')).toContainText(/Femme.*Pont des Acacias/);

    await app.goOnline();
    await app.leaveAndReturn();
    await expect
      .poll(() => server.exportPatients())
      .toMatchObject([{ sexCode: 'F', villageCode: 'V1', visitTypeCode: 'FOLLOW_UP' }]);
    expect(JSON.stringify(await server.exportPatients())).not.toMatch(/Femme|Pont|Suivi|Dispensaire/);
  },
);

test('an Arabic name or label leaves its line in order', { tag: '@slow' }, async ({ app, server }) => {
  /** The words, as they stand from left to right. */
  const asDrawn = (line, words) =>
    line.evaluate(({ firstChild: text }, wanted) => {
      const leftOf = (word) => {
        const range = new Range();
        range.setStart(text, text.data.indexOf(word));
        range.setEnd(text, text.data.indexOf(word) + word.length);
        return range.getBoundingClientRect().left;
      };
      return wanted.sort((a, b) => leftOf(a) - leftOf(b));
    }, words);

  await server.importMaster('list,code,label\nsex,F,أنثى\nvillage,V1,قرية النخيل');
  await app.start();
  await app.goOffline();
  await app.register(patient('فاطمة', { 'Family name': 'المثال', Sex: 'أنثى', Village: 'قرية النخيل' }));
  expect(await asDrawn(app.text(/المثال.* is saved/), ['فاطمة', 'المثال', 'saved'])).toEqual([
    'المثال',
    'فاطمة',
    'saved',
  ]);
  expect(await asDrawn(app.text(/أنثى.*30/), ['قرية', '30', 'أنثى'])).toEqual(['أنثى', '30', 'قرية']);
});
