import { jest } from '@jest/globals';

import appJson from '../../../app.json';
import { NativeSide } from './nativeSide';
import { SERVER_ADDRESS } from './serverAddress';

export const PLATFORM = process.env.EXPO_OS;

const load = (name) => jest.requireActual(name);

/** Runs the app and its libraries' own JavaScript in Jest, as a release build. Nothing is laid out. */
export class Device extends NativeSide {
  /** What a screen reader has been told to say. */
  spoken = [];
  #appStateListeners = new Set();

  constructor(serverUrl) {
    super(PLATFORM, serverUrl);
  }

  #mockLibraries() {
    jest.dontMock('expo-file-system');
    jest.doMock('expo-constants', () => ({ expoConfig: appJson.expo }));
    jest.doMock('react-native-keyboard-controller', () => load('react-native-keyboard-controller/jest'));
    jest.doMock('react-native-safe-area-context', () => load('react-native-safe-area-context/jest/mock').default);
    jest.doMock('@react-native-async-storage/async-storage', () => ({
      getItem: async (key) => this.preferences.get(key) ?? null,
      setItem: async (key, value) => void this.preferences.set(key, value),
      removeItem: async (key) => void this.preferences.delete(key),
    }));
    // As metro.config.js does.
    if (process.env.EXPO_PUBLIC_SENTRY_DSN) jest.dontMock('@sentry/react-native');
    else jest.doMock('@sentry/react-native', () => ({}));
  }

  /** Starts a new process and runs the entry file, as the system does for the screens and for the task alike. */
  start({ appState = 'active', development = false, address = SERVER_ADDRESS, dsn = '' } = {}) {
    this.kill();
    globalThis.__DEV__ = development;
    Object.assign(process.env, { EXPO_PUBLIC_API_URL: address, EXPO_PUBLIC_SENTRY_DSN: dsn });
    this.#mockLibraries();

    const modules = { ...this.expoModules(globalThis.expo), ExpoGo: null };
    const core = jest.requireMock('expo-modules-core');
    const { requireNativeModule } = core;
    core.requireNativeModule = (name) => (name in modules ? modules[name] : requireNativeModule(name));

    this.native = load('react-native');
    const { AccessibilityInfo, AppState } = this.native;
    AccessibilityInfo.announceForAccessibility = (message) => void this.spoken.push(message);
    AppState.currentState = this.appState = appState;
    AppState.addEventListener = (_event, listener) => {
      this.#appStateListeners.add(listener);
      return { remove: () => this.#appStateListeners.delete(listener) };
    };

    // The phone's own fetch, Request and AbortController, in place of Node's.
    load('react-native/Libraries/Core/setUpXHR');
    load('expo/src/winter');
    load('@/index');
  }

  /** Ends the process with no warning. */
  kill() {
    this.disk.closeAll();
    // Screens left mounted would wake in a later run, among its modules. With the disk closed, they can save nothing.
    this.screen?.unmount();
    this.screen = undefined;
    jest.clearAllTimers();
    // Twice, because the first looks at each global, and so loads the modules behind the lazy ones.
    jest.resetModules().resetModules();
    this.#appStateListeners.clear();
    this.awake.clear();
    this.window = { secure: false, blurred: false };
  }

  /** The system starts the app for its task alone, some minutes later. Resolves to the task's result. */
  wake() {
    this.kill();
    jest.advanceTimersByTime(15 * 60_000);
    this.start({ appState: 'background' });
    return this.scheduler.run();
  }

  setAppState(state) {
    this.native.AppState.currentState = this.appState = state;
    for (const listener of [...this.#appStateListeners]) listener(state);
  }

  discard() {
    this.kill();
    this.disk.discard();
  }
}
