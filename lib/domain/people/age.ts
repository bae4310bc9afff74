import type { AgeGroup } from '@/data/vitals';

import { takesMonths } from '../form/fieldRules';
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

/** The estimate that an estimated birth has grown to. Null for any other birth. */
export function estimateOn(birth: Birth | null, day: CalendarDate): Omit<GivenAge, 'dateOfBirth'> | null {
  const age = ageOn(birth, day);
  if (!age?.estimated) return null;
  const months = age.inMonths && takesMonths(age.years) ? age.months % 12 : null;
  return { estimatedAgeYears: age.years, estimatedAgeMonths: months };
}

export function isSameEstimate(a: Omit<GivenAge, 'dateOfBirth'>, b: Omit<GivenAge, 'dateOfBirth'>): boolean {
  return a.estimatedAgeYears === b.estimatedAgeYears && a.estimatedAgeMonths === b.estimatedAgeMonths;
}

/**
 * An estimate that only repeats what an `earlier` one has grown to keeps that one's birth. Starting afresh would drop
 * the part of a year or month that has passed, and someone who came often would never grow older.
 */
export function birthAfter(earlier: Birth | null, given: GivenAge, estimatedOn: CalendarDate): Birth | null {
  const birth = birthFrom(given, estimatedOn);
  const grown = estimateOn(earlier, estimatedOn);
  return earlier && grown && birth?.estimated && isSameEstimate(grown, given)
    ? { ...birth, bornOn: earlier.bornOn }
    : birth;
}

/** An estimate is taken as the age at measurement, whichever day it was entered. */
export function ageAtMeasurement(given: GivenAge, measuredOn: CalendarDate): Age | null {
  return ageOn(birthFrom(given, measuredOn), measuredOn);
}

export function groupFor<Group extends AgeGroup>(groups: readonly Group[], age: Age): Group | undefined {
  return groups.find(({ under: [count, unit] }) => age[unit] < count);
}
