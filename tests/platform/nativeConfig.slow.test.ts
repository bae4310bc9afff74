import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { copyOfProject, prebuild, runExpo } from './runExpo';

async function pluginsWith(settings) {
  return JSON.parse(await runExpo(['config', '--type', 'introspect', '--json'], { settings }))._internal.pluginHistory;
}

test('Sentry’s plugin runs only with a DSN', async () => {
  expect(await pluginsWith({})).not.toHaveProperty('@sentry/react-native');
  const withDsn = { EXPO_PUBLIC_SENTRY_DSN: 'https://public@sentry.example.org/1' };
  expect(await pluginsWith(withDsn)).toHaveProperty('@sentry/react-native');
});

describe('the release key’s plugin', () => {
  const project = copyOfProject();
  const buildScriptPath = path.join(project, 'android/app/build.gradle');
  const buildScript = () => readFileSync(buildScriptPath, 'utf8');
  const generateAndroid = (option) => prebuild(project, ['--platform', 'android', option]);

  beforeEach(() => generateAndroid('--clean'));
  afterAll(() => rmSync(project, { recursive: true }));

  test('gives the same script when the project is updated, or generated anew', async () => {
    const first = buildScript();
    expect(first).toContain('releaseKey.gradle');
    await generateAndroid('--no-clean');
    expect(buildScript()).toBe(first);
    await generateAndroid('--clean');
    expect(buildScript()).toBe(first);
  });

  test('stops at a template that signs in another way, and leaves a project that can’t be built', async () => {
    const otherTemplate = buildScript()
      .replace(/apply from: .*releaseKey.*/, '')
      .replace('release {', 'release {\n signingConfig = signingConfigs.getByName("debug")');
    writeFileSync(buildScriptPath, otherTemplate);
    await expect(generateAndroid('--no-clean')).rejects.toThrow('cannot find where android/app/build.gradle signs');
    expect(buildScript()).toMatch(/\nthrow new GradleException\(.+\)\n$/);
  });
});
