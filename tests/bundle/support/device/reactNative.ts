import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import reanimatedFlags from 'react-native-reanimated/src/featureFlags/staticFlags.json';

import { lenient } from './lenient';
import { WINDOW } from './screen';

const ERROR_LEVEL = 3;
/** Libraries look for these, and do without. Expo's own modules are not found this way. */
const NOT_INSTALLED = /^(Expo|EXDev|NativeUnimoduleProxy|PlatformLocalStorage|RNC_AsyncSQLite|RNEdgeToEdge|RNSentry)/;

const bootedAt = Date.now();
const uptime = () => Date.now() - bootedAt;

/** As React Native's native side is compiled. */
function featureFlags() {
  const header = 'node_modules/react-native/ReactCommon/react/featureflags/ReactNativeFeatureFlagsDefaults.h';
  const defaults = [...readFileSync(header, 'utf8').matchAll(/(\w+)\(\) override \{\s+return (.+);/g)];
  return Object.fromEntries(defaults.map(([, name, value]) => [name, () => JSON.parse(value)]));
}

function coreModules({ platform, appState, errors }) {
  const reactNativeVersion = { major: 0, minor: 86, patch: 3 };
  const scriptURL = platform === 'ios' ? 'file:///app/main.jsbundle' : 'assets://index.android.bundle';
  const withConstants = (constants) => ({ getConstants: () => constants });
  return {
    PlatformConstants: withConstants({ Version: 35, osVersion: '18.0', interfaceIdiom: 'phone', reactNativeVersion }),
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW }, isEdgeToEdge: true }),
    SourceCode: withConstants({ scriptURL }),
    AppState: withConstants({ initialAppState: appState }),
    Appearance: { getColorScheme: () => 'light' },
    ExceptionsManager: { reportException: ({ message }) => errors.push(message) },
    NativeReactNativeFeatureFlagsCxx: featureFlags(),
    NativeMicrotasksCxx: { queueMicrotask: (task) => void Promise.resolve().then(task) },
    NativePerformanceCxx: { now: uptime, timeOrigin: () => 0, getSupportedPerformanceEntryTypes: () => [] },
    NativeDOMCxx: { linkRootNode: () => ({}), isConnected: () => true, getBoundingClientRect: () => [0, 0, 0, 0] },
  };
}

/** Nothing runs on the UI thread, so worklets are taken and dropped. */
function animationModules() {
  const installing = (name, proxy) => ({ installTurboModule: () => Boolean((globalThis[name] = proxy)) });
  const answer = (method) => (/^create|Holder$/.test(method) ? {} : false);
  return {
    WorkletsModule: installing('__workletsModuleProxy', new Proxy({}, { get: (_, method) => () => answer(method) })),
    ReanimatedModule: installing(
      '__reanimatedModuleProxy',
      lenient({ getStaticFeatureFlag: (name) => reanimatedFlags[name], getSettledUpdates: () => [] }),
    ),
    RNGestureHandlerModule: { install: () => true },
  };
}

function asyncStorage({ preferences }) {
  return {
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, preferences.get(key) ?? null]),
      ),
    multiSet(entries, done) {
      for (const [key, value] of entries) preferences.set(key, value);
      done();
    },
    multiRemove(keys, done) {
      for (const key of keys) preferences.delete(key);
      done();
    },
  };
}

/** The globals that React Native's host and Hermes set up, with its native modules behind them. */
export function installReactNative(device) {
  const modules = { ...coreModules(device), ...animationModules(), RNCAsyncStorage: asyncStorage(device) };
  const findModule = (name) => (typeof name !== 'string' || NOT_INSTALLED.test(name) ? null : lenient(modules[name]));

  Object.assign(globalThis, {
    global: globalThis,
    window: globalThis,
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {}, getRuntimeProperties: () => ({}) },
    TextEncoder: class {
      encode = (text) => Uint8Array.from(Buffer.from(text));
    },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: new Proxy({}, { get: (_, name) => findModule(name) }),
    nativeFabricUIManager: device.screen.uiManager,
    nativePerformanceNow: uptime,
    nativeLoggingHook: (message, level) => level >= ERROR_LEVEL && device.errors.push(message),
  });
}
