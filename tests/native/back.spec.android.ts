import { expect, test } from '@jest/globals';

import { freshWorld } from './support/app';

const world = freshWorld();

test('Back goes one step back, then asks about a draft, then closes only the question', async () => {
  const { app } = world;
  await app.start();
  await app.begin('Amina');
  await app.goTo('Vitals');
  await app.field('Temperature');

  expect(app.pressBack()).toBe(true);
  expect((await app.field('Given name')).props.value).toBe('Amina');
  expect(app.pressBack()).toBe(true);
  await app.sees('Keep as a draft?');
  expect(app.pressBack()).toBe(true);
  await app.seesNo('Keep as a draft?');
  expect((await app.field('Given name')).props.value).toBe('Amina');

  app.pressBack();
  await app.tap('Keep draft');
  await app.seesRow('Amina', 'Draft');
  expect(app.pressBack()).toBe(false);
});

test('Back closes a sheet, and leaves the form as it is', async () => {
  const { app } = world;
  await app.start();
  await app.begin('Amina');
  await app.tap(/^Village/);
  await app.find('button', 'Close');

  expect(app.pressBack()).toBe(true);
  await app.seesNo('Close');
  await app.seesNo('Keep as a draft?');
  expect((await app.field('Given name')).props.value).toBe('Amina');
});
