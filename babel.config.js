module.exports = (api) => {
  api.cache(true);
  // Metro doesn't drop unused exports, so Paper's plugin rewrites imports to just the components used.
  return { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
};
