import { DAY, type Timestamp } from './time';
import type { Role } from './wire/accounts';

export interface StaffSession {
  /** New at each sign-in, so that a late refusal of an old token can be told apart. */
  signInId: string;
  userId: string;
  email: string;
  role: Role;
  tokenExpiresAt: Timestamp;
  lastOnlineAuthAt: Timestamp;
  deviceId: string;
  /** Set when the server refused this sign-in's token. */
  refusal: Pause | null;
}

export type Pause = 'sign_in' | 'account_disabled';

export type Viewer = Pick<StaffSession, 'userId' | 'role'>;

export const OFFLINE_DAYS = 30;

/** Whose records the viewer sees: their own, or with null everyone's. */
export function ownerShownTo({ userId, role }: Viewer): string | null {
  return role === 'supervisor' ? null : userId;
}

// `tokenExpiresAt` is by the server's clock, so the server judges it: against a phone that runs ahead
// it would make every fresh sign-in look expired.
export function hasExpired(session: StaffSession, now: number): boolean {
  return now - Date.parse(session.lastOnlineAuthAt) > OFFLINE_DAYS * DAY;
}

export function pauseOf(session: StaffSession | null, now: number): Pause | null {
  if (!session) return 'sign_in';
  return session.refusal ?? (hasExpired(session, now) ? 'sign_in' : null);
}
