import type { OpenTerm } from '@/lib/domain/accounts/lock';
import type { Handover, KnownAccount, SignOutReason, StaffSession } from '@/lib/domain/accounts/session';

export interface AccountValues {
  session: StaffSession;
  openTerm: OpenTerm;
  /** The `signInId` of a session from before the phone kept password hashes. */
  signInWithoutHash: string;
  /** Oldest first. */
  handovers: Handover[];
  /** Kept until the next sign-in. */
  signOutReason: SignOutReason;
  deviceId: string;
  /** One for each e-mail. */
  knownAccounts: KnownAccount[];
  /** By user ID, for everyone who has ever signed in on this phone. */
  staffEmails: Record<string, string>;
}
