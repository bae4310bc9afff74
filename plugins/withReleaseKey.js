const { appendFileSync } = require('node:fs');

const { withAppBuildGradle } = require('expo/config-plugins');

const DEBUG_KEY_IN_RELEASE = /(\brelease \{\s+)(?:\/\/.*\s+)*signingConfig signingConfigs\.debug\s+/;
const APPLY_RELEASE_KEY = 'apply from: new File(rootDir, "../plugins/releaseKey.gradle")';
const UNKNOWN_TEMPLATE =
  'plugins/withReleaseKey.js cannot find where android/app/build.gradle signs a release. ' +
  'Run npx expo prebuild --clean. If this comes again, adapt the plugin to the new template.';

// The template signs releases with a key that is public, so anyone could make an "update" that reads the records.
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    const { contents, path } = mod.modResults;
    if (contents.includes(APPLY_RELEASE_KEY)) return mod;
    if (!DEBUG_KEY_IN_RELEASE.test(contents)) {
      // A failed prebuild leaves android/ behind, and `expo run:android` would build it as it is.
      appendFileSync(path, `\nthrow new GradleException("${UNKNOWN_TEMPLATE}")\n`);
      throw new Error(UNKNOWN_TEMPLATE);
    }
    mod.modResults.contents = `${contents.replace(DEBUG_KEY_IN_RELEASE, '$1')}\n${APPLY_RELEASE_KEY}\n`;
    return mod;
  });
