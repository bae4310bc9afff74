import { expect, jest, test } from '@jest/globals';

import { freshWorld } from './support/app';
import { tick, until } from './support/time';

const world = freshWorld();
const { Response } = globalThis.outside;

test('from sign-in to upload', async () => {
  const { app, uploaded } = world;
  await app.start();
  await app.register('Amina');
  jest.advanceTimersByTime(30_000);
  await app.seesRow('Amina', 'Uploaded');
  expect(await uploaded()).toEqual(['Amina']);
});

test('with Wi-Fi only, a record waits on mobile data and goes on Wi-Fi', async () => {
  const { app, device, uploaded } = world;
  await app.start();
  await app.chooseWifiOnly();
  device.setNetwork('CELLULAR');
  await app.register('Amina');
  jest.advanceTimersByTime(60_000);
  await app.sees(/Wi-Fi/);
  await app.seesRow('Amina', 'Pending');
  expect(await uploaded()).toEqual([]);

  device.setNetwork('WIFI');
  await app.seesRow('Amina', 'Uploaded');
});

test('a cold start with no network shows the records and registers more, and mobile data sends them', async () => {
  const { app, device, uploaded } = world;
  await app.startWithPending('Amina');
  app.open();
  await app.seesRow('Amina', 'Pending');
  await app.sees(/Offline/);
  await app.register('Baraka');

  jest.advanceTimersByTime(30_000);
  device.setNetwork('CELLULAR');
  await app.seesRow('Baraka', 'Uploaded');
  expect(await uploaded()).toEqual(['Amina', 'Baraka']);
});

test('a network that came back while the app was behind is noticed on its return', async () => {
  const { app, device } = world;
  await app.startWithPending('Amina');
  device.setAppState('background');
  device.radio.type = 'WIFI';
  device.setAppState('active');
  await app.seesRow('Amina', 'Uploaded');
});

test('a link lost between a reply’s headers and its body fails that batch, and the queue goes on', async () => {
  const { app, device, uploaded } = world;
  await app.startWithPending('Amina');
  jest.advanceTimersByTime(30_000);
  device.radio.dropAfterHeaders('/patients/batch');
  device.setNetwork('WIFI');
  await until(async () => expect(await uploaded()).toEqual(['Amina']));
  await app.seesRow('Amina', 'Uploading');
  await tick();
  jest.advanceTimersByTime(60_000);
  await app.seesRow('Amina', 'Failed');

  await app.register('Baraka');
  jest.advanceTimersByTime(2 * 60_000);
  await app.seesRow('Baraka', 'Uploaded');
  await app.seesRow('Amina', 'Uploaded');
  expect(await uploaded()).toEqual(['Amina', 'Baraka']);
});

test('a redirect is not followed, so the password goes to nobody else', async () => {
  const { app, device } = world;
  device.radio.intercept = async ({ url }) =>
    url.includes('registry.test') ? Response.redirect('https://elsewhere.test/login', 307) : null;
  app.open();
  await app.signIn();
  await app.sees(/307|No connection/);
  expect(device.radio.requests.map(({ url }) => url)).toEqual(['https://registry.test/auth/login']);
});

test.each(['http://registry.test', 'registry.test', ''])(
  'a release build refuses the address "%s"',
  async (address) => {
    const { app, logged } = world;
    app.open({ address });
    await app.sees(/has no HTTPS server address/);
    expect(logged.splice(0)).toEqual(['bad_server_address']);
  },
);
