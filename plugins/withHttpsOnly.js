const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Android before 9 allows plain HTTP unless told otherwise. Debug builds override this, to reach Metro.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });
