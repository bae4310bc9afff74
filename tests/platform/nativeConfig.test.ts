import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { LANGUAGES } from '@/data/languages';

import { CHECKOUT } from '../support/processes';
import { runExpo } from './runExpo';

const project = mkdtempSync(path.join(tmpdir(), 'native-'));
const generated = (file) => readFileSync(path.join(project, file), 'utf8');
const androidMain = (file) => generated(`android/app/src/main/${file}`);
const infoPlist = () => generated('ios/PatientRegistry/Info.plist').replace(/>\s+</g, '><');

// The native projects are generated, not compiled. That changes package.json, so it happens in a copy.
beforeAll(async () => {
  for (const source of ['package.json', 'app.json', 'app.config.js', 'plugins', 'assets']) {
    cpSync(path.join(CHECKOUT, source), path.join(project, source), { recursive: true });
  }
  symlinkSync(path.join(CHECKOUT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  const template = path.join(CHECKOUT, 'node_modules/expo/template.tgz');
  await runExpo(['prebuild', '--no-install', '--template', template], { cwd: project });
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
  expect(infoPlist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  expect(infoPlist()).toContain('<key>UIBackgroundModes</key><array><string>fetch</string></array>');
  expect(infoPlist()).not.toContain('NSFaceIDUsageDescription');
});

test('iOS starts the app from a scene, without which iOS 27 ends it at launch', () => {
  expect(infoPlist()).toMatch(/UIApplicationSceneManifest[^]+EXExpoAppSceneDelegate/);
  const appDelegate = generated('ios/PatientRegistry/AppDelegate.swift');
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('startReactNative');
});

test('neither system mirrors the layout on an Arabic phone', () => {
  expect(androidMain('AndroidManifest.xml')).toContain('android:supportsRtl="false"');
  expect(androidMain('res/values/strings.xml')).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</);
  expect(infoPlist()).toContain('<key>ExpoLocalization_supportsRTL</key><false/>');
  // On iOS expo-localization allows mirroring if this key is there at all, even as false.
  expect(infoPlist()).not.toContain('ExpoLocalization_forcesRTL');
});

test('iOS is told each of the app’s languages', () => {
  const languages = LANGUAGES.map((language) => `<string>${language}</string>`).join('');
  expect(infoPlist()).toContain(`<key>CFBundleLocalizations</key><array>${languages}</array>`);
});

test('both platforms build SQLite with SQLCipher', () => {
  expect(generated('android/gradle.properties')).toMatch(/^expo.sqlite.useSQLCipher=true$/m);
  expect(JSON.parse(generated('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe('true');
});
