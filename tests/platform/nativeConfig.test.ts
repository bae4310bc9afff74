import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { CHECKOUT } from '../support/processes';

const project = mkdtempSync(path.join(tmpdir(), 'native-'));
const generated = (file) => readFileSync(path.join(project, file), 'utf8');
const androidMain = (file) => generated(`android/app/src/main/${file}`);

function expo(args, dsn = '') {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SENTRY_DSN: dsn };
  const cli = path.join(CHECKOUT, 'node_modules/expo/bin/cli');
  return execFileSync(process.execPath, [cli, ...args], { cwd: project, env, stdio: 'pipe' });
}

const introspect = (dsn) => JSON.parse(expo(['config', '--type', 'introspect', '--json'], dsn))._internal;

// The native projects are generated, not compiled. That changes package.json, so it happens in a copy.
let config;
beforeAll(() => {
  for (const source of ['package.json', 'app.json', 'app.config.js', 'plugins', 'assets']) {
    cpSync(path.join(CHECKOUT, source), path.join(project, source), { recursive: true });
  }
  symlinkSync(path.join(CHECKOUT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  config = introspect();
  const template = path.join(CHECKOUT, 'node_modules/expo/template.tgz');
  expo(['prebuild', '--platform', 'android', '--no-install', '--template', template]);
});
afterAll(() => rmSync(project, { recursive: true }));

test('Android has no backup and no plain HTTP', () => {
  expect(androidMain('AndroidManifest.xml')).toContain('android:allowBackup="false"');
  expect(androidMain('AndroidManifest.xml')).toContain('android:usesCleartextTraffic="false"');
});

test('the app doesn’t install on Android 7.0, which can’t trust Let’s Encrypt', () => {
  expect(generated('android/gradle.properties')).toMatch(/^android.minSdkVersion=25$/m);
});

test('Android asks only for the permissions that the app uses, its libraries’ included', () => {
  const { dependencies, devDependencies } = JSON.parse(generated('package.json'));
  const modules = Object.keys({ ...dependencies, ...devDependencies }).filter((name) => name.startsWith('expo-'));
  const manifests = modules
    .map((name) => path.join(project, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
  const entries = [androidMain('AndroidManifest.xml'), ...manifests].join().match(/<uses-permission[^>]+>/g);
  const nameOf = (entry) => /permission\.(\w+)/.exec(entry)[1];
  const blocked = entries.filter((entry) => entry.includes('tools:node="remove"')).map(nameOf);
  expect([...new Set(entries.map(nameOf))].filter((name) => !blocked.includes(name)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    // expo-screen-capture uses this as it starts, so it can't be blocked.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('Android’s keyboard is asked not to learn what is typed', () => {
  expect(androidMain('java/org/example/patientregistry/MainActivity.kt')).toMatch(
    /super\.onCreate\(null\)[^}]+addOnGlobalFocusChangeListener[^}]+IME_FLAG_NO_PERSONALIZED_LEARNING/,
  );
});

test('iOS refuses plain HTTP, may fetch in the background, and doesn’t ask for Face ID', () => {
  const { infoPlist } = config.modResults.ios;
  expect(infoPlist).toMatchObject({
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    UIBackgroundModes: ['fetch'],
  });
  expect(infoPlist).not.toHaveProperty('NSFaceIDUsageDescription');
});

test('both platforms build SQLite with SQLCipher', () => {
  expect(generated('android/gradle.properties')).toMatch(/^expo.sqlite.useSQLCipher=true$/m);
  expect(config.modResults.ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
});

test('Sentry’s plugin runs only with a DSN', () => {
  expect(config.pluginHistory).not.toHaveProperty('@sentry/react-native');
  expect(introspect('https://public@sentry.example.org/1').pluginHistory).toHaveProperty('@sentry/react-native');
});
