import { MINUTE } from './time';

/** The two clocks at the last contact with the server. */
export interface ClockReading {
  serverTime: number;
  phoneTime: number;
}

const TOLERANCE = 10 * MINUTE;
// After this long the phone may have been set right without our seeing it.
const READING_HOLDS_FOR = 20 * MINUTE;

export function clockLooksWrong(reading: ClockReading | null, now: number): boolean {
  if (!reading) return false;
  if (now < reading.serverTime - TOLERANCE) return true;
  const recent = now >= reading.phoneTime && now - reading.phoneTime < READING_HOLDS_FOR;
  return recent && Math.abs(reading.phoneTime - reading.serverTime) > TOLERANCE;
}
