import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { SignOutReason, StaffSession } from '@/lib/domain/session';
import type { Site } from '@/lib/domain/wire/master';

import { useDeviceQuery } from './useDeviceQuery';

export function useStoredSession(): StaffSession | null | undefined {
  return useDeviceQuery(['session'], ['session'], useServices().sessions.current);
}

export function useSignOutReason(): SignOutReason | null | undefined {
  return useDeviceQuery(['signOutReason'], ['signOutReason'], useServices().sessions.signOutReason);
}

/** Of those who can sign in with no connection. */
export function useOfflineEmails(): string[] | undefined {
  return useDeviceQuery(['offlineEmails'], ['knownAccounts', 'network'], useServices().sessions.offlineEmails);
}

/** Null for someone whom this phone doesn't know. */
export function useStaffEmail(userId: string): string | null | undefined {
  const { sessions } = useServices();
  return useDeviceQuery(['staffEmail', userId], ['staffEmails'], () => sessions.emailOf(userId));
}

export function useWifiOnly(): boolean | undefined {
  return useDeviceQuery(['wifiOnly'], ['settings'], useServices().settings.wifiOnly);
}

export function useCurrentSite(): Site | null | undefined {
  const { settings } = useServices();
  const { userId } = useSession();
  return useDeviceQuery(['site', userId], ['settings', 'master'], () => settings.site(userId));
}

/** True once the lists have come and hold no site to choose. */
export function useNoOpenSite(): boolean | undefined {
  const { lists, masterSync } = useServices();
  return useDeviceQuery(['noOpenSite'], ['master', 'masterState'], async () => {
    const { lastSyncedAt } = await masterSync.state();
    return lastSyncedAt !== null && (await lists.siteOptions('')).items.length === 0;
  });
}
