import * as SecureStore from 'expo-secure-store';

import type { Secret } from '@/lib/dependencies';

// Readable while the phone is locked, so that background uploads work, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** On Android all the values of one `keychainService` depend on one keystore entry. */
export function secret(name: string, keychainService?: string): Secret {
  const options = keychainService ? { ...OPTIONS, keychainService } : OPTIONS;
  return {
    read: () => SecureStore.getItemAsync(name, options),
    write: (value) => SecureStore.setItemAsync(name, value, options),
    clear: () => SecureStore.deleteItemAsync(name, options),
  };
}
