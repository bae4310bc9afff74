import appJson from '../../../../app.json';

class EventEmitter {
  #listeners = new Map();

  #of(event) {
    if (!this.#listeners.has(event)) this.#listeners.set(event, new Set());
    return this.#listeners.get(event);
  }

  addListener(event, listener) {
    this.#of(event).add(listener);
    return { remove: () => this.removeListener(event, listener) };
  }

  removeListener(event, listener) {
    this.#of(event).delete(listener);
  }

  removeAllListeners(event) {
    this.#of(event).clear();
  }

  emit(event, ...args) {
    for (const listener of [...this.#of(event)]) listener(...args);
  }
}

class NativeModule extends EventEmitter {}
class SharedObject extends EventEmitter {}
class SharedRef extends SharedObject {}

/** Expo's core, the shared stand-ins, and the modules for which Jest's preset has mocks of its own. */
export function installExpo(device) {
  const expo = { EventEmitter, NativeModule, SharedObject, SharedRef };
  const modules = {
    ...device.expoModules(expo),
    ExponentConstants: { manifest: appJson.expo, executionEnvironment: 'bare' },
    ExpoAsset: { downloadAsync: async () => 'file:///asset' },
    ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: async () => undefined },
    ExpoFontUtils: {},
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoHaptics: { impactAsync: async () => undefined },
  };
  globalThis.expo = { ...expo, modules };
}
