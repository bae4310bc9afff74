// The whole app under each phone's preset. Every other test runs in Vitest or Playwright.
function project(platform) {
  const { watchPlugins: _notForProjects, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  // Compiled as Metro compiles it, React Compiler and all.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes', supportsReactCompiler: true };
  return {
    ...preset,
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', { caller }] },
    roots: ['<rootDir>/tests/native'],
    testEnvironment: '<rootDir>/tests/native/support/environment.js',
    // tests/native/support/time.ts moves the app's clock on.
    fakeTimers: { doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    // These come as TypeScript or ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|@noble|@sentry|'),
    ),
  };
}

// With no cache, the first test compiles all of React Native.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 600_000 };
