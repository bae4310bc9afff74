import { DAY, MINUTE, SECOND, type Timestamp } from '../time/moments';
import type { Account } from '../wire/accounts';

/** What the server said when it last accepted someone's password on this phone. */
export interface CheckedAccount extends Account {
  tokenExpiresAt: Timestamp;
  lastOnlineAuthAt: Timestamp;
}

export interface StaffSession extends CheckedAccount {
  /** New at each sign-in. */
  signInId: string;
  deviceId: string;
  /** Uploads wait, because the server refused the user's token or the phone has none. */
  tokenRefused: boolean;
}

export interface PasswordHash {
  salt: string;
  hash: string;
}

/** Someone whose password the phone can check by itself. */
export interface KnownAccount {
  account: CheckedAccount;
  password: PasswordHash;
  /** Since the last right one. */
  wrongTries: number;
}

/** One draft that its owner gave to the next user. */
export interface Handover {
  localId: string;
  from: string;
  /** The receiver's sign-in. */
  signInId: string;
}

/** Why the phone signed someone out. */
export type SignOutReason = 'account_disabled' | 'wrong_password';

export type Pause = 'sign_in';

export type Viewer = Pick<StaffSession, 'userId' | 'role'>;

export const OFFLINE_DAYS = 30;

const FREE_TRIES = 5;
const FIRST_WAIT = 30 * SECOND;
const LONGEST_WAIT = 5 * MINUTE;

/** Whose records the viewer sees: their own, or with null everyone's. */
export function ownerShownTo({ userId, role }: Viewer): string | null {
  return role === 'supervisor' ? null : userId;
}

/** For the app's own work on the records, whoever is signed in. */
export const SEES_ALL: Viewer = { userId: '', role: 'supervisor' };

export function hasExpired({ lastOnlineAuthAt, tokenExpiresAt }: CheckedAccount, now: number): boolean {
  const age = now - Date.parse(lastOnlineAuthAt);
  // `tokenExpiresAt` is by the server's clock, and on a phone that runs ahead it would end every fresh sign-in.
  // So it counts only once the phone's clock has been set far back, which leaves the age unknown.
  return age < -OFFLINE_DAYS * DAY ? now > Date.parse(tokenExpiresAt) : age > OFFLINE_DAYS * DAY;
}

export function pauseOf(session: StaffSession | null, now: number): Pause | null {
  return !session || session.tokenRefused || hasExpired(session, now) ? 'sign_in' : null;
}

/** How long the phone refuses to check another password by itself. */
export function waitAfter(wrongTries: number): number {
  return wrongTries < FREE_TRIES ? 0 : Math.min(FIRST_WAIT * 2 ** (wrongTries - FREE_TRIES), LONGEST_WAIT);
}
