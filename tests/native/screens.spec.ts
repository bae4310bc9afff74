import { expect, jest, test } from '@jest/globals';

import { freshWorld } from './support/app';
import { until } from './support/time';

const world = freshWorld();

test('the screen stays on in the form, and may sleep after it', async () => {
  const { app, device } = world;
  await app.start();
  expect(device.awake.size).toBe(0);
  await app.begin('Amina');
  await until(() => expect(device.awake.size).toBe(1));
  await app.tap('Save draft');
  await until(() => expect(device.awake.size).toBe(0));
});

test('typing is kept as the app goes behind, though its timers stop and it is then killed', async () => {
  const { app, device } = world;
  await app.start();
  await app.begin('Nalwoga');
  jest.clearAllTimers();
  device.setAppState('background');
  const [database] = device.disk.connections;
  await until(() => expect(database.prepare('SELECT count(*) FROM unsaved_forms').pluck().get()).toBe(1));
  await until(() => expect(database.inTransaction).toBe(false));
  app.open();
  await app.tap('Resume');
  expect((await app.field('Given name')).props.value).toBe('Nalwoga');
});

test('a screen reader hears a field’s error, and that a record is saved', async () => {
  const { app, device } = world;
  await app.start();
  await app.register('Amina');
  await until(() => expect(device.spoken).toContainEqual('Amina Testperson is saved'));

  await app.begin('Ruma2');
  await app.tap('Submit');
  await until(() => expect(device.spoken).toContainEqual(expect.stringContaining('“2”')));
});

test('a screen reader can’t reach what a sheet or a dialog covers, the tabs and Submit included', async () => {
  const { app } = world;
  await app.start();
  await app.register('Amina');
  await app.tap(/^Today/);
  await app.find('button', 'Close');
  expect(['Sync', 'Register patient'].filter(app.canReach)).toEqual([]);
  await app.tap('Close');
  await until(() => expect(app.canReach('Sync')).toBe(true));

  await app.begin('Baraka');
  expect(app.canReach('Submit')).toBe(true);
  await app.tap('Back');
  await app.find('button', 'Keep draft');
  expect(app.canReach('Submit')).toBe(false);
});

test('a dialog’s height is limited in dp, since iOS would measure a percentage against the dialog itself', async () => {
  const { app, device } = world;
  await app.start();
  await app.begin('Amina');
  await app.tap('Back');
  const limits = [];
  for (let view = await app.find('button', 'Discard'); view; view = view.parent) {
    if (typeof view.type === 'string') limits.push(device.native.StyleSheet.flatten(view.props.style)?.maxHeight);
  }
  expect(limits.filter(Boolean)).toEqual([expect.any(Number)]);
});

test('the second half of a double tap presses nothing, and a later or farther tap does', async () => {
  const { app } = world;
  await app.start();
  await app.touch('Register patient', { pageX: 300, pageY: 600, timestamp: 1000 });
  await app.type('Given name', 'Amina');
  await app.touch('Next', { pageX: 305, pageY: 598, timestamp: 1200 });
  await app.field('Given name');
  await app.goTo('Vitals');
  await app.touch('Next', { pageX: 305, pageY: 598, timestamp: 1700 });
  await app.field('Notes');
  await app.touch('Back', { pageX: 40, pageY: 598, timestamp: 1800 });
  await app.field('Temperature');
});
