/** A moment as UTC ISO text with milliseconds. Two of them compare as text. */
export type Timestamp = string;

/** Milliseconds since 1970, by the phone's clock, which may be wrong and may jump. */
export type Clock = () => number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const DAY = 24 * 60 * MINUTE;

export function timestamp(ms: number): Timestamp {
  return new Date(ms).toISOString();
}
