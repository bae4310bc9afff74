import { execFile, execFileSync } from 'node:child_process';
import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { CHECKOUT } from '../support/processes';
import { copyOfProject, prebuild } from './runExpo';

// The path of a `gradle` of the version in the template's wrapper. It runs the generated script over a stand-in.
const TEST_GRADLE = process.env.TEST_GRADLE;
const PASSWORD = 'correct horse $battery';
const REFUSAL = "A release needs the programme's own key.";

describe.runIf(TEST_GRADLE)('the generated Android project, in Gradle', () => {
  let project: string;
  let home: string;
  const inAndroid = (file) => path.join(project, 'android', file);
  const inHome = (file) => path.join(home, file);

  function makeKey(file, options) {
    const key = ['-alias', 'registry', '-keyalg', 'RSA', '-dname', 'CN=Programme', '-storepass', PASSWORD];
    execFileSync('keytool', ['-genkeypair', '-keystore', inHome(file), ...key, ...options], { stdio: 'pipe' });
  }

  /** Runs Gradle with these settings in the user's gradle.properties. */
  function gradle(args: string[], settings = {}) {
    const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
    writeFileSync(inHome('gradle.properties'), lines.join(''));
    const options = ['--offline', '--quiet', '--configure-on-demand', '--gradle-user-home', home];
    return new Promise((resolve) =>
      execFile(TEST_GRADLE, [...options, ...args], { cwd: inAndroid('.') }, (error, stdout, stderr) =>
        resolve({ status: error ? error.code : 0, stdout: stdout.trim(), stderr }),
      ),
    );
  }

  const goodKey = () => ({
    REGISTRY_KEYSTORE: inHome('key.p12'),
    REGISTRY_KEYSTORE_PASSWORD: PASSWORD,
    REGISTRY_KEY_ALIAS: 'registry',
  });

  function expectRefusal(result, reason) {
    expect(result.stderr).toContain(REFUSAL);
    expect(result.stderr).toContain(reason);
    expect(result.stderr).not.toContain(PASSWORD);
    expect(result).toMatchObject({ status: 1, stdout: '' });
  }

  beforeAll(async () => {
    project = copyOfProject();
    home = mkdtempSync(path.join(tmpdir(), 'gradle-home-'));
    await prebuild(project, ['--platform', 'android']);
    const buildScript = readFileSync(inAndroid('app/build.gradle'), 'utf8');
    writeFileSync(inAndroid('app/build.gradle'), buildScript.replace(/^apply plugin: .*/gm, ''));
    writeFileSync(inAndroid('settings.gradle'), "include ':app'\n");
    appendFileSync(inAndroid('gradle.properties'), '\nexpo.gif.enabled=false\nexpo.webp.enabled=false\n');
    cpSync(path.join(CHECKOUT, 'tests/platform/androidStandIn.gradle'), inAndroid('build.gradle'));

    makeKey('key.p12', []);
    makeKey('older.jks', ['-storetype', 'JKS', '-keypass', 'its-own-password']);
    cpSync(inHome('key.p12'), path.join(project, 'key.p12'));
    symlinkSync(path.join(project, 'key.p12'), inHome('link.p12'));
    cpSync(inAndroid('app/debug.keystore'), inHome('debug.keystore'));
  });

  afterAll(async () => {
    await gradle(['--stop']);
    for (const folder of [project, home]) rmSync(folder, { recursive: true, maxRetries: 5 });
  });

  test.each(['app:assembleRelease', 'bundleRelease'])('%s signs with the programme’s key', async (task) => {
    const stdout = `Signed with ${inHome('key.p12')} ${PASSWORD} registry ${PASSWORD}`;
    expect(await gradle([task], goodKey())).toMatchObject({ status: 0, stdout });
  });

  test('a key may have a password of its own', async () => {
    const olderKey = { ...goodKey(), REGISTRY_KEYSTORE: inHome('older.jks') };
    expectRefusal(await gradle(['assembleRelease'], olderKey), 'Set REGISTRY_KEY_PASSWORD');
    const { stdout } = await gradle(['assembleRelease'], { ...olderKey, REGISTRY_KEY_PASSWORD: 'its-own-password' });
    expect(stdout).toBe(`Signed with ${inHome('older.jks')} ${PASSWORD} registry its-own-password`);
  });

  test.each(['app:assembleRelease', 'aR', 'bundleRelease', 'installRelease', 'build', 'packageReleaseUniversalApk'])(
    'with no key, %s stops before any task has run',
    async (task) =>
      expectRefusal(await gradle([task]), 'Set REGISTRY_KEYSTORE, REGISTRY_KEYSTORE_PASSWORD, REGISTRY_KEY_ALIAS in'),
  );

  test('a task that the check doesn’t know has no key to sign with', async () => {
    expect((await gradle(['unforeseenTask'])).stdout).toBe('Signed with null null null null');
  });

  test('debug builds, cleaning and tests work with no key, or a faulty one', async () => {
    for (const settings of [{}, { ...goodKey(), REGISTRY_KEYSTORE_PASSWORD: 'wrong' }]) {
      const result = await gradle(['clean', 'test', 'assembleDebug'], settings);
      expect(result).toMatchObject({ status: 0, stdout: expect.stringContaining('debug.keystore') });
    }
  });

  test.each([
    ['a blank password', () => ({ REGISTRY_KEYSTORE_PASSWORD: '' }), 'Set REGISTRY_KEYSTORE_PASSWORD in'],
    ['a wrong password', () => ({ REGISTRY_KEYSTORE_PASSWORD: `${PASSWORD}!` }), "doesn't open"],
    ['a wrong alias', () => ({ REGISTRY_KEY_ALIAS: 'upload' }), 'one of: registry.'],
    ['a path with ~', () => ({ REGISTRY_KEYSTORE: '~/key.p12' }), 'must be a full path'],
    ['a missing file', () => ({ REGISTRY_KEYSTORE: inHome('gone.p12') }), 'There is no file at'],
    ['a file of another kind', () => ({ REGISTRY_KEYSTORE: inHome('gradle.properties') }), 'is not a keystore'],
    ['a key in the checkout', () => ({ REGISTRY_KEYSTORE: path.join(project, 'key.p12') }), 'out of the checkout'],
    ['a link into the checkout', () => ({ REGISTRY_KEYSTORE: inHome('link.p12') }), 'out of the checkout'],
    [
      'a copy of the debug key',
      () => ({
        REGISTRY_KEYSTORE: inHome('debug.keystore'),
        REGISTRY_KEYSTORE_PASSWORD: 'android',
        REGISTRY_KEY_ALIAS: 'androiddebugkey',
      }),
      'holds a debug key',
    ],
    [
      'a key from Android Studio',
      () => ({ 'android.injected.signing.store.file': inHome('debug.keystore') }),
      'signing dialog',
    ],
  ])('a release is refused with %s', async (_, fault, reason) => {
    expectRefusal(await gradle(['assembleRelease'], { ...goodKey(), ...fault() }), reason);
  });

  test('a release is refused if a later script puts the debug key back', async () => {
    const file = inAndroid('app/build.gradle');
    const buildScript = readFileSync(file, 'utf8');
    onTestFinished(() => writeFileSync(file, buildScript));
    appendFileSync(file, 'android.buildTypes.release.signingConfig = android.signingConfigs.debug\n');
    expectRefusal(await gradle(['assembleRelease'], goodKey()), 'has replaced it');
  });
});
