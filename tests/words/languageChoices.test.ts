import { expect, test } from 'vitest';

import { createLanguageChoices, firstKnownLanguage } from '@/lib/session/languageChoices';

const AMINA = { email: 'amina@example.org', signInId: 'first' };
const BARAKA = { email: 'baraka@example.org', signInId: 'second' };

function newDevice() {
  const stored = new Map();
  const reported = [];
  const preferences = {
    getItem: async (key) => stored.get(key) ?? null,
    setItem: async (key, value) => void stored.set(key, value),
  };
  async function launch(signedIn) {
    const choices = createLanguageChoices({ preferences, report: (error) => reported.push(error) });
    await choices.load();
    if (signedIn) await choices.noteSignIn(signedIn);
    return choices;
  }
  return { stored, reported, preferences, launch };
}

test.each([
  [['fr'], 'fr'],
  [['ar', null, 'sw', 'en'], 'sw'],
  [['en', 'bn'], 'en'],
  [['ar'], 'en'],
])('a device with the languages %j starts in %s', (codes, language) => {
  expect(firstKnownLanguage(codes)).toBe(language);
});

test('each user keeps their own, and one who never chose has the device’s', async () => {
  const { launch } = newDevice();
  const choices = await launch(AMINA);
  await choices.choose('fr');
  await choices.noteSignIn(BARAKA);
  expect(choices.current()).toBeNull();
  await choices.choose('sw');
  expect((await launch({ email: 'Amina@Example.org', signInId: 'third' })).current()).toBe('fr');
  expect((await launch({ ...BARAKA, signInId: 'fourth' })).current()).toBe('sw');
});

test('before the database says who is signed in, the last user’s applies', async () => {
  const { launch } = newDevice();
  await (await launch(AMINA)).choose('bn');
  expect((await launch()).current()).toBe('bn');
});

test('a choice on Sign-in outlasts a restart, and goes to whoever signs in and to nobody else', async () => {
  const { launch } = newDevice();
  await (await launch(AMINA)).choose('fr');
  await (await launch()).chooseAtSignIn('es');
  expect((await launch()).current()).toBe('es');
  expect((await launch(BARAKA)).current()).toBe('es');
  expect((await launch({ ...AMINA, signInId: 'third' })).current()).toBe('fr');
});

test('a choice on Switch user is dropped if the app is killed before anyone signs in', async () => {
  const { launch } = newDevice();
  const choices = await launch(AMINA);
  await choices.choose('fr');
  await choices.chooseAtSignIn('bn');
  expect((await launch(AMINA)).current()).toBe('fr');
});

test('a choice that can’t be stored is shown all the same, and says that it failed', async () => {
  const { launch, preferences } = newDevice();
  const choices = await launch(AMINA);
  preferences.setItem = () => Promise.reject(new Error('full'));
  await expect(choices.choose('sw')).rejects.toThrow('full');
  expect(choices.current()).toBe('sw');
});

test('a language that this release lacks, or damaged choices, give the device’s', async () => {
  const { launch, stored, reported } = newDevice();
  await (await launch(AMINA)).choose('fr');
  await (await launch(BARAKA)).choose('sw');
  stored.set('languages', stored.get('languages').replace('"sw"', '"am"'));
  expect([(await launch(BARAKA)).current(), (await launch(AMINA)).current(), reported]).toEqual([null, 'fr', []]);
  stored.set('languages', '{"users":');
  expect([(await launch(AMINA)).current(), reported.length]).toEqual([null, 1]);
});
