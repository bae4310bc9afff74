const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** expo-secure-store's native side, with the faults that its source has. */
export class Keystore {
  entries = new Map();
  /** `broken`: every call throws. `locked`: an iPhone's screen is. `glitch`: Android can't find its keys. */
  state = 'working';

  #use(name, options, action) {
    const whileLocked = options.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (this.state === 'broken' || (this.state === 'locked' && !whileLocked)) throw new Error('Keystore refused');
    return action(`${options.keychainService ?? 'app'}/${name}`);
  }

  module = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    getValueWithKeyAsync: async (name, options) =>
      this.#use(name, options, (entry) => {
        if (this.state === 'glitch') this.entries.delete(entry);
        return this.entries.get(entry) ?? null;
      }),
    setValueWithKeyAsync: async (value, name, options) =>
      void this.#use(name, options, (entry) => this.entries.set(entry, value)),
    deleteValueWithKeyAsync: async (name, options) =>
      void this.#use(name, options, (entry) => this.entries.delete(entry)),
  };
}
