import { keepPreviousData } from '@tanstack/react-query';

import { useLanguage } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { SignOutReason, StaffSession } from '@/lib/domain/accounts/session';
import type { PatientSummary } from '@/lib/domain/people/patient';
import { siteIn } from '@/lib/domain/text/listLabels';
import type { Site } from '@/lib/domain/wire/master';
import type { LockState } from '@/lib/session/lock';

import { newQueryKey, useDeviceQuery } from './useDeviceQuery';
import { useToday } from './useToday';

const sessionKey = newQueryKey();

export function useStoredSession(): StaffSession | null | undefined {
  return useDeviceQuery(sessionKey(), ['session'], useServices().sessions.current);
}

const lockKey = newQueryKey();

/** Read again when the app comes to the front, and when the date changes on a screen that stays on. */
export function useLockState(signInId: string): LockState | undefined {
  return useDeviceQuery(lockKey(signInId, useToday()), ['openTerm', 'network'], useServices().sessions.lockState, {
    placeholderData: keepPreviousData,
  });
}

const ownDraftsKey = newQueryKey();

export function useOwnDrafts(): PatientSummary[] | undefined {
  const { sessions } = useServices();
  const { userId } = useSession();
  return useDeviceQuery(ownDraftsKey(userId), ['records'], () => sessions.draftsOf(userId));
}

const handedOverKey = newQueryKey();

export function useHandedOverDrafts(): PatientSummary[] | undefined {
  const { sessions } = useServices();
  const { userId } = useSession();
  return useDeviceQuery(handedOverKey(userId), ['handovers', 'records'], () => sessions.draftsHandedOverBy(userId));
}

const signOutReasonKey = newQueryKey();

export function useSignOutReason(): SignOutReason | null | undefined {
  return useDeviceQuery(signOutReasonKey(), ['signOutReason'], useServices().sessions.signOutReason);
}

const offlineEmailsKey = newQueryKey();

/** Of those who can sign in with no connection. */
export function useOfflineEmails(): string[] | undefined {
  return useDeviceQuery(offlineEmailsKey(), ['knownAccounts'], useServices().sessions.offlineEmails);
}

const staffEmailKey = newQueryKey();

/** Null for someone whom this phone doesn't know. */
export function useStaffEmail(userId: string): string | null | undefined {
  const { sessions } = useServices();
  return useDeviceQuery(staffEmailKey(userId), ['staffEmails'], () => sessions.emailOf(userId));
}

const wifiOnlyKey = newQueryKey();

export function useWifiOnly(): boolean | undefined {
  return useDeviceQuery(wifiOnlyKey(), ['settings'], useServices().settings.wifiOnly);
}

const currentSiteKey = newQueryKey();

export function useCurrentSite(): Site | null | undefined {
  const { settings } = useServices();
  const { userId } = useSession();
  const language = useLanguage();
  const site = useDeviceQuery(currentSiteKey(userId), ['settings', 'master'], () => settings.site(userId));
  return site && siteIn(language, site);
}

const noOpenSiteKey = newQueryKey();

/** True once the lists have come and hold no site to choose. */
export function useNoOpenSite(): boolean | undefined {
  const { lists, masterSync } = useServices();
  return useDeviceQuery(noOpenSiteKey(), ['master', 'masterState'], async () => {
    const { lastSyncedAt } = await masterSync.state();
    return lastSyncedAt !== null && (await lists.siteOptions('')).items.length === 0;
  });
}
