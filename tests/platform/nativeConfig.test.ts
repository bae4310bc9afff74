import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { LANGUAGES } from '@/data/languages';

import { copyOfProject, prebuild } from './runExpo';

const project = copyOfProject();
const generated = (file) => readFileSync(path.join(project, file), 'utf8');
const androidMain = (file) => generated(`android/app/src/main/${file}`);
const infoPlist = () => generated('ios/PatientRegistry/Info.plist').replace(/>\s+</g, '><');
const KEY_PASSWORD = 'a-password-from-the-environment';

beforeAll(() => prebuild(project, ['--clean'], { ORG_GRADLE_PROJECT_REGISTRY_KEYSTORE_PASSWORD: KEY_PASSWORD }));
afterAll(() => rmSync(project, { recursive: true }));

test('Android has no backup and no plain HTTP', () => {
  expect(androidMain('AndroidManifest.xml')).toContain('android:allowBackup="false"');
  expect(androidMain('AndroidManifest.xml')).toContain('android:usesCleartextTraffic="false"');
});

test('the app doesn’t install on Android 7.0, which can’t trust Let’s Encrypt', () => {
  expect(generated('android/gradle.properties')).toMatch(/^android.minSdkVersion=25$/m);
});

test('only a debug build has the debug key, and the programme’s key is applied last', () => {
  const buildScript = generated('android/app/build.gradle');
  expect(buildScript.match(/\w+ \{[^{]*signingConfigs\.debug/g)).toEqual([expect.stringMatching(/^debug /)]);
  const [, applied] = /\napply from: new File\(rootDir, "(.+)"\)\n$/.exec(buildScript);
  expect(generated(path.join('android', applied))).toContain("getByName('release').signingConfig = programmeKey");
});

test('no generated file holds the key’s password', () => {
  const files = readdirSync(path.join(project, 'android'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  expect(files).toContain(path.join(project, 'android', 'gradle.properties'));
  expect(files.filter((file) => readFileSync(file).includes(KEY_PASSWORD))).toEqual([]);
});

// `expo run:android` overrides this for a development build, with the architecture of the phone or emulator.
test('the APK has 32-bit and 64-bit Arm, and no emulator’s architecture', () => {
  expect(generated('android/gradle.properties')).toMatch(/^reactNativeArchitectures=armeabi-v7a,arm64-v8a$/m);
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

// By `enableSceneSupport` in app.json. A background launch has no scene, so React Native doesn't start for it.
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
