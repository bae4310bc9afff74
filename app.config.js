// Sentry's plugin makes the native build upload source maps, and fail if it can't, so it comes only with a DSN.
// A crash report finds its map by `versionCode` or `buildNumber`, which SENTRY_RELEASE and SENTRY_DIST would override.
module.exports = ({ config }) => ({
  ...config,
  plugins: process.env.EXPO_PUBLIC_SENTRY_DSN ? [...config.plugins, '@sentry/react-native/expo'] : config.plugins,
});
