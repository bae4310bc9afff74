import { SQLiteStorage } from 'expo-sqlite/kv-store';

import type { Secret } from '@/lib/dependencies';

// A browser has no keystore, and its localStorage can lose the last write on a kill.
const storage = new SQLiteStorage('preview-secrets.db');

export function secret(name: string): Secret {
  return {
    read: () => storage.getItemAsync(name),
    write: (value) => storage.setItemAsync(name, value),
    clear: async () => void (await storage.removeItemAsync(name)),
  };
}
