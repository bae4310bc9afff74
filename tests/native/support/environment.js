const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { require: requireTypeScript } = require('tsx/cjs/api');

let outside;

/** React Native's environment, with a way out to Node, whose globals the app's polyfills leave alone. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    outside ??= requireTypeScript('./outside.ts', module.filename);
    this.global.outside = outside;
  }
};
