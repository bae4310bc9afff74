const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// expo-localization tells only React Native, and only once its module has started. Android's own views go by this flag.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$;
    application['android:supportsRtl'] = 'false';
    // Otherwise a library whose manifest says true would fail the build.
    application['tools:replace'] = 'android:supportsRtl';
    return mod;
  });
