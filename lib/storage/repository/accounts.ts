import type { StaffSession } from '@/lib/domain/session';

export interface AccountValues {
  session: StaffSession;
  deviceId: string;
  /** By user ID, for everyone who has ever signed in on this phone. */
  staffEmails: Record<string, string>;
}
