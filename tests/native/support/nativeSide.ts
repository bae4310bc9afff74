import { randomFillSync, randomUUID } from 'node:crypto';

import { Disk } from './disk';
import { Keystore } from './keystore';
import { NativeCalls } from './nativeCalls';
import { Radio } from './radio';
import { Scheduler } from './scheduler';

/**
 * Stand-ins for the native modules that the app uses, for Jest and for the release bundles alike. They are written
 * from the modules' source, so they show how our side behaves, not that a phone agrees.
 */
export class NativeSide {
  keystore = new Keystore();
  scheduler = new Scheduler();
  preferences = new Map();
  awake = new Set();
  window = { secure: false, blurred: false };
  appState = 'active';
  /** As in the system's settings, the preferred one first. */
  languages = ['en-GB'];
  #calls = new NativeCalls();
  #networkModule;

  constructor(platform, serverUrl) {
    this.platform = platform;
    this.disk = new Disk(platform, this.#calls);
    this.radio = new Radio(serverUrl, this.#calls);
  }

  get busy() {
    return this.#calls.underWay > 0;
  }

  /** The Expo modules of one launch, by their native names. */
  expoModules(expo) {
    const emitting = (members) => Object.assign(new expo.NativeModule(), members);
    this.#networkModule = emitting({ getNetworkStateAsync: async () => this.radio.state() });
    return {
      ...this.scheduler.modules(emitting),
      ExpoSQLite: this.disk.sqlite(),
      FileSystem: this.disk.fileSystem(),
      ExpoSecureStore: this.keystore.module,
      ExpoNetwork: this.#networkModule,
      ExpoFetchModule: this.radio.fetchModule(expo),
      ExpoCrypto: { randomUUID, getRandomValues: randomFillSync },
      ExpoLocalization: emitting({
        getLocales: () => this.languages.map((tag) => ({ languageTag: tag, languageCode: tag.split('-')[0] })),
      }),
      ExpoKeepAwake: {
        activate: async (tag) => this.awake.add(tag),
        deactivate: async (tag) => this.awake.delete(tag),
      },
      ExpoScreenCapture: {
        preventScreenCapture: async () => {
          if (this.appState !== 'active') throw new Error('There is no window');
          this.window.secure = true;
        },
        enableAppSwitcherProtection: this.platform === 'ios' ? async () => (this.window.blurred = true) : undefined,
      },
    };
  }

  /** `type` is WIFI, CELLULAR or NONE. */
  setNetwork(type) {
    this.radio.type = type;
    this.#networkModule?.emit('onNetworkStateChanged', this.radio.state());
  }
}
