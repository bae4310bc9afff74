import { daysBetween, wholeMonthsBetween, yearsBefore, type CalendarDate } from './calendar';

/** What is known of a birth: its date, or the day that an estimated age points back to. */
export interface Birth {
  bornOn: CalendarDate;
  estimated: boolean;
}

export interface Age {
  years: number;
  months: number;
  days: number;
  estimated: boolean;
}

export function birthFrom(
  given: { dateOfBirth: CalendarDate | null; estimatedAgeYears: number | null },
  estimatedOn: CalendarDate,
): Birth | null {
  if (given.dateOfBirth !== null) return { bornOn: given.dateOfBirth, estimated: false };
  if (given.estimatedAgeYears === null) return null;
  return { bornOn: yearsBefore(estimatedOn, given.estimatedAgeYears), estimated: true };
}

/** Null when the birth is unknown, or lies after `day` because the phone's clock is wrong. */
export function ageOn(birth: Birth | null, day: CalendarDate): Age | null {
  if (!birth || birth.bornOn > day) return null;
  const months = wholeMonthsBetween(birth.bornOn, day);
  return { years: Math.floor(months / 12), months, days: daysBetween(birth.bornOn, day), estimated: birth.estimated };
}
