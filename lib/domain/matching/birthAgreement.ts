// Compares two births, either of which may be a guess.
import { AGE_TOLERANCE } from '@/data/matchWeights';

import type { Birth } from '../people/age';
import { editsBetween } from '../text/spelling';
import { daysBetween, type CalendarDate } from '../time/calendar';

export interface AgedBirth extends Birth {
  days: number;
  years: number;
}

export interface BirthAgreement {
  /** `guessed` if either is an estimate or 1 January. */
  dates: 'same' | 'slip' | 'mostly_same' | 'other' | 'guessed';
  /** Within a year; within half the tolerance, within it, or within twice it; or beyond. */
  ages: 'same' | 'very_near' | 'near' | 'doubtful' | 'distant';
}

const DAYS_PER_YEAR = 365.25;
/** Estimates of 40 and 41 may lie only 365 days apart. */
const NEARLY_A_YEAR = 0.99;

/** An estimate of 30 means 30 and some months. */
function atAge({ bornOn, estimated }: Birth, days: number): AgedBirth {
  return { bornOn, estimated, days, years: days / DAYS_PER_YEAR + (estimated ? 0.5 : 0) };
}

export const withAge = (birth: Birth, today: CalendarDate): AgedBirth => atAge(birth, daysBetween(birth.bornOn, today));
export const olderBy = (birth: AgedBirth, days: number): AgedBirth => atAge(birth, birth.days + days);

/** Where births go unrecorded, papers say 1 January. */
const isGuessed = ({ bornOn, estimated }: Birth): boolean => estimated || bornOn.endsWith('-01-01');

function compareDates(a: CalendarDate, b: CalendarDate): BirthAgreement['dates'] {
  if (a === b) return 'same';
  const [ours, theirs] = [a.split('-'), b.split('-')];
  const [year, month, day] = ours;
  if (b === `${year}-${day}-${month}` || editsBetween(ours.join(''), theirs.join(''), 1) === 1) return 'slip';
  return ours.filter((part, at) => part === theirs[at]).length === 2 ? 'mostly_same' : 'other';
}

function compareAges(a: number, b: number): BirthAgreement['ages'] {
  const gap = Math.abs(a - b);
  const tolerance = AGE_TOLERANCE.years + AGE_TOLERANCE.share * Math.max(0, a, b);
  if (gap > 2 * tolerance) return 'distant';
  if (gap > tolerance) return 'doubtful';
  if (gap > tolerance / 2) return 'near';
  return gap < NEARLY_A_YEAR ? 'same' : 'very_near';
}

export function compareBirths(a: AgedBirth, b: AgedBirth): BirthAgreement {
  return {
    dates: isGuessed(a) || isGuessed(b) ? 'guessed' : compareDates(a.bornOn, b.bornOn),
    ages: compareAges(a.years, b.years),
  };
}
