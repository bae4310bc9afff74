const resolve = require('react-native-worklets/jest/resolver');

const isUnused = require('../../../metro.unused');

// What Metro leaves out of the app is left out here too.
module.exports = (request, options) => {
  const file = resolve(request, options);
  return isUnused(file) ? require.resolve('metro-runtime/src/modules/empty-module') : file;
};
