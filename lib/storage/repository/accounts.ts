import type { KnownAccount, SignOutReason, StaffSession } from '@/lib/domain/accounts/session';

export interface AccountValues {
  session: StaffSession;
  /** Kept until the next sign-in. */
  signOutReason: SignOutReason;
  deviceId: string;
  /** One for each e-mail. */
  knownAccounts: KnownAccount[];
  /** By user ID, for everyone who has ever signed in on this phone. */
  staffEmails: Record<string, string>;
}
