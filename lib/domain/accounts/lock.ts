import { DAY } from '../time/moments';
import { hasExpired, OFFLINE_DAYS, type CheckedAccount } from './session';

/** The time for which a password has opened the app. All in milliseconds, by the phone's clock. */
export interface OpenTerm {
  from: number;
  length: number;
  /** The clock's last reading. */
  seenAt: number;
  /** Never falls, so setting the clock back neither reopens the app nor keeps it open for good. */
  used: number;
}

export const FULL_TERM = OFFLINE_DAYS * DAY;
/** Once the server's 30 days are over, the password is asked for daily. */
export const SHORT_TERM = 1 * DAY;

export function termFrom(from: number, length: number): OpenTerm {
  return { from, length, seenAt: from, used: 0 };
}

/** A password that the phone checks by itself doesn't start the 30 days again. */
export function offlineTerm(account: CheckedAccount, now: number): OpenTerm {
  const left = hasExpired(account, now) ? 0 : Date.parse(account.lastOnlineAuthAt) + FULL_TERM - now;
  return termFrom(now, Math.min(Math.max(left, SHORT_TERM), FULL_TERM));
}

export function termAt(term: OpenTerm, now: number): OpenTerm {
  const { from, seenAt, used } = term;
  // A clock that had reset itself and is set right again has not run through the years between.
  const setRight = seenAt < from && now >= from;
  return { ...term, seenAt: now, used: setRight ? Math.max(used, now - from) : used + Math.max(now - seenAt, 0) };
}

export function isOver({ used, length }: OpenTerm): boolean {
  return used > length;
}
