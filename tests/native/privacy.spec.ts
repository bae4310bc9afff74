import { expect, jest, test } from '@jest/globals';

import appJson from '../../app.json';
import { freshWorld } from './support/app';
import { PLATFORM } from './support/device';
import { until } from './support/time';

const world = freshWorld();
const { Response } = globalThis.outside;

const HIDDEN = { secure: true, blurred: PLATFORM === 'ios' };

test('a release build is kept out of screenshots and the app switcher, and a development build is not', async () => {
  const { device } = world;
  device.start();
  await until(() => expect(device.window).toEqual(HIDDEN));
  device.start({ development: true });
  expect(device.window).toEqual({ secure: false, blurred: false });
});

test('so is a window that comes after a background launch, and one that replaces another', async () => {
  const { device } = world;
  device.start({ appState: 'background' });
  for (let windows = 0; windows < 2; windows++) {
    device.window.secure = false;
    device.setAppState('active');
    await until(() => expect(device.window).toEqual(HIDDEN));
    device.setAppState('background');
  }
});

test('a crash report has the release, dist and columns of the build’s source maps, and no patient', async () => {
  const { device, logged } = world;
  const sent = [];
  device.radio.intercept = async ({ body }) => {
    sent.push(Buffer.from(body).toString());
    return Response.json({});
  };
  device.start({ dsn: 'https://public@sentry.test/1' });

  const { version, android, ios } = appJson.expo;
  const [id, build, bundle, folder] = {
    android: [android.package, android.versionCode, 'index.android.bundle', ''],
    ios: [ios.bundleIdentifier, ios.buildNumber, 'main.jsbundle', '/var/containers/Registry.app/'],
  }[PLATFORM];
  const error = new TypeError('Nalwoga');
  error.stack = `TypeError: Nalwoga\n    at save (address at ${folder}${bundle}:1:4200)`;
  jest.requireActual('@/lib/platform/crashReports').reportError(error);

  await until(() => expect(sent).toHaveLength(1));
  expect(sent[0]).not.toContain('Nalwoga');
  const event = JSON.parse(sent[0].split('\n').at(-1));
  expect(event).toMatchObject({ release: `${id}@${version}+${build}`, dist: `${build}` });
  expect(event.exception.values[0].stacktrace.frames).toEqual([
    { filename: `app:///${bundle}`, function: 'save', lineno: 1, colno: 4201 },
  ]);
  expect(logged.splice(0)).toEqual([error]);
  // Its native side would send events that pass no filter of ours.
  expect(jest.requireActual('@sentry/react-native').getClient().getOptions().enableNative).toBe(false);
});
