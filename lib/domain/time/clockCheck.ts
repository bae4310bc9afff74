import { DAY, MINUTE } from './moments';

/** The two clocks at the last contact with the server. */
export interface ClockReading {
  serverTime: number;
  deviceTime: number;
}

/** What the phone has seen of its own clock since then. */
export interface ClockWatch {
  seenAt: number;
  /** The sum of the jumps that were noticed. Negative if the clock went back. */
  aheadBy: number;
}

const TOLERANCE = 10 * MINUTE;
// After this long the phone may have been set right without our seeing it.
const READING_HOLDS_FOR = 20 * MINUTE;
/** A smaller jump is most likely the network setting the clock right, and barely changes a date. */
const JUMP = 1 * DAY;
/** Time spent asleep or switched off can't be measured. More than this is taken for a jump. */
const LONGEST_REST = 60 * DAY;

export function watchFrom({ serverTime, deviceTime }: ClockReading): ClockWatch {
  const aheadBy = deviceTime - serverTime;
  return { seenAt: deviceTime, aheadBy: Math.abs(aheadBy) > JUMP ? aheadBy : 0 };
}

/** `elapsed` is the true time since `seenAt`, or null if the phone may have slept. */
export function watchedAgain({ seenAt, aheadBy }: ClockWatch, now: number, elapsed: number | null): ClockWatch {
  const unexplained = now - seenAt - (elapsed ?? 0);
  const explainable = elapsed === null ? LONGEST_REST : JUMP;
  const total = aheadBy + unexplained;
  if (Math.abs(unexplained) <= JUMP || (aheadBy > 0 && unexplained > 0 && unexplained <= explainable)) {
    return { seenAt: now, aheadBy };
  }
  return { seenAt: now, aheadBy: total > explainable || total < -JUMP ? total : 0 };
}

export function clockLooksWrong(reading: ClockReading | null, watch: ClockWatch | null, now: number): boolean {
  if (watch && watch.aheadBy > 0) return true;
  if (!reading) return false;
  if (now < reading.serverTime - TOLERANCE) return true;
  const recent = now >= reading.deviceTime && now - reading.deviceTime < READING_HOLDS_FOR;
  return recent && Math.abs(reading.deviceTime - reading.serverTime) > TOLERANCE;
}
