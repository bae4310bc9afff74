import type { Dependencies } from '@/lib/dependencies';
import type { Site } from '@/lib/domain/wire/master';
import { createSignal, type Source } from '@/utils/signal';

export interface Settings {
  /** The site that the user chose, which the office may have closed since. */
  site(userId: string): Promise<Site | null>;
  chooseSite(userId: string, siteId: string): Promise<void>;
  /** For an account that has a new ID. */
  moveSite(fromUserId: string, toUserId: string): Promise<void>;
  wifiOnly(): Promise<boolean>;
  setWifiOnly(wifiOnly: boolean): Promise<void>;
  changed: Source;
}

const WIFI_ONLY = 'wifiOnly';

// Per user, so that nobody registers at a colleague's site without having chosen it.
const siteKey = (userId: string): string => `site:${userId}`;

export function createSettings({ store, preferences }: Dependencies): Settings {
  const changed = createSignal();
  return {
    changed,
    async site(userId) {
      const siteId = await preferences.getItem(siteKey(userId));
      return siteId === null ? null : store.read(({ master }) => master.site(siteId));
    },
    async chooseSite(userId, siteId) {
      await preferences.setItem(siteKey(userId), siteId);
      changed.emit();
    },
    async moveSite(fromUserId, toUserId) {
      const siteId = await preferences.getItem(siteKey(fromUserId));
      if (siteId === null) return;
      await preferences.setItem(siteKey(toUserId), siteId);
      await preferences.removeItem(siteKey(fromUserId));
    },
    wifiOnly: async () => (await preferences.getItem(WIFI_ONLY)) === 'true',
    async setWifiOnly(wifiOnly) {
      await preferences.setItem(WIFI_ONLY, String(wifiOnly));
      changed.emit();
    },
  };
}
