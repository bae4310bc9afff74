import type { AgeGroup } from '@/data/vitals';

import type { PatientDetails } from '../form/fields';
import { daysBetween, monthsBefore, wholeMonthsBetween, yearsBefore, type CalendarDate } from '../time/calendar';

/** What is known of a birth: its date, or the day that an estimated age points back to. */
export interface Birth {
  bornOn: CalendarDate;
  estimated: boolean;
  /** Set if the estimate gave months too. */
  inMonths?: true;
}

export interface Age extends Omit<Birth, 'bornOn'> {
  years: number;
  months: number;
  days: number;
}

export type GivenAge = Pick<PatientDetails, 'dateOfBirth' | 'estimatedAgeYears' | 'estimatedAgeMonths'>;

export function birthFrom(given: GivenAge, estimatedOn: CalendarDate): Birth | null {
  const { dateOfBirth, estimatedAgeYears: years, estimatedAgeMonths: months } = given;
  if (dateOfBirth !== null) return { bornOn: dateOfBirth, estimated: false };
  if (years === null) return null;
  if (months === null) return { bornOn: yearsBefore(estimatedOn, years), estimated: true };
  return { bornOn: monthsBefore(estimatedOn, 12 * years + months), estimated: true, inMonths: true };
}

/** Null when the birth is unknown, or lies after `day` because the phone's clock is wrong. */
export function ageOn(birth: Birth | null, day: CalendarDate): Age | null {
  if (!birth || birth.bornOn > day) return null;
  const { bornOn, ...precision } = birth;
  const months = wholeMonthsBetween(bornOn, day);
  return { years: Math.floor(months / 12), months, days: daysBetween(bornOn, day), ...precision };
}

/** An estimate is taken as the age at measurement, whichever day it was entered. */
export function ageAtMeasurement(given: GivenAge, measuredOn: CalendarDate): Age | null {
  return ageOn(birthFrom(given, measuredOn), measuredOn);
}

export function groupFor<Group extends AgeGroup>(groups: readonly Group[], age: Age): Group | undefined {
  return groups.find(({ under: [count, unit] }) => age[unit] < count);
}
