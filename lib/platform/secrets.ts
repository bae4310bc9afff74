import * as SecureStore from 'expo-secure-store';

import type { Secret } from './dependencies';

// Readable while the phone is locked, so that background uploads work, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function secret(name: string): Secret {
  return {
    read: () => SecureStore.getItemAsync(name, OPTIONS),
    write: (value) => SecureStore.setItemAsync(name, value, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(name, OPTIONS),
  };
}
