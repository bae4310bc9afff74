import damerauLevenshtein from 'damerau-levenshtein';

import { ageOn, type Birth } from './age';
import { isRealDate, yearsBefore, type CalendarDate } from './calendar';
import type { PatientDetails } from './fields';
import { fold } from './fold';

/** What the duplicate check compares, in the form in which it is stored. */
export interface MatchKeys {
  /** Folded given and family name, with one space between them and none inside. */
  nameKey: string;
  sexCode: string;
  birth: Birth | null;
  idKey: string | null;
}

/** A record can match only if it meets one of these, which lets the store use its indexes. */
export interface CandidateQuery {
  sexCode: string;
  /** The same sex, and born on one of these days. */
  bornOn: CalendarDate[];
  /** The same sex, one of these name keys, and born in this span. */
  nameKeys: string[];
  bornBetween: [CalendarDate, CalendarDate];
  idKey: string | null;
}

/** In order of strength. */
export const MATCH_REASONS = [
  'same_id',
  'same_names_and_birth',
  'near_names_and_birth',
  'same_names_near_age',
] as const;
export type MatchReason = (typeof MATCH_REASONS)[number];

const AGE_TOLERANCE_YEARS = 2;

export function matchKeysOf(details: PatientDetails, birth: Birth | null): MatchKeys {
  const squeeze = (text: string): string => fold(text).replace(/[ ./]/g, '');
  const idNumber = squeeze(details.idDocNumber ?? '');
  return {
    nameKey: `${squeeze(details.givenName)} ${squeeze(details.familyName)}`,
    sexCode: details.sexCode,
    birth,
    idKey: idNumber ? `${details.idDocTypeCode ?? ''} ${idNumber}` : null,
  };
}

type Identified = { details: PatientDetails; birth: Birth | null };

/** Whether the duplicate check would read the two alike. */
export function sameIdentity(a: Identified, b: Identified): boolean {
  return JSON.stringify(matchKeysOf(a.details, a.birth)) === JSON.stringify(matchKeysOf(b.details, b.birth));
}

function swapNames(nameKey: string): string {
  return nameKey.split(' ').reverse().join(' ');
}

/** The date itself, and the dates one slip away: a wrong digit, two digits swapped, or day and month swapped. */
function nearDates(date: CalendarDate): CalendarDate[] {
  const digits = date.replace(/-/g, '');
  const slips = new Set([digits.slice(0, 4) + digits.slice(6) + digits.slice(4, 6)]);
  for (let at = 0; at < digits.length; at += 1) {
    const before = digits.slice(0, at);
    for (const digit of '0123456789') slips.add(before + digit + digits.slice(at + 1));
    slips.add(before + digits.charAt(at + 1) + digits.charAt(at) + digits.slice(at + 2));
  }
  return [...slips].map((slip) => `${slip.slice(0, 4)}-${slip.slice(4, 6)}-${slip.slice(6)}`).filter(isRealDate);
}

function isNearName(a: string, b: string): boolean {
  if (a === b) return true;
  const length = Math.max(a.length, b.length);
  // In a name of one or two characters, as in Chinese, one edit makes another name.
  const allowed = length <= 2 ? 0 : length <= 5 ? 1 : 2;
  return Math.abs(a.length - b.length) <= allowed && damerauLevenshtein(a, b).steps <= allowed;
}

function areNearNames(aKey: string, bKey: string): boolean {
  const [aGiven = '', aFamily = ''] = aKey.split(' ');
  const [bGiven = '', bFamily = ''] = bKey.split(' ');
  return (
    (isNearName(aGiven, bGiven) && isNearName(aFamily, bFamily)) ||
    (isNearName(aGiven, bFamily) && isNearName(aFamily, bGiven))
  );
}

function areNearAges(a: Birth, b: Birth, today: CalendarDate): boolean {
  const years = (birth: Birth): number => ageOn(birth, today)?.years ?? 0;
  return Math.abs(years(a) - years(b)) <= AGE_TOLERANCE_YEARS;
}

export function candidateQueryFor({ nameKey, sexCode, idKey }: MatchKeys, birth: Birth): CandidateQuery {
  // Ages in whole years that differ by two can be born nearly three years apart.
  const span = AGE_TOLERANCE_YEARS + 1;
  return {
    sexCode,
    bornOn: birth.estimated ? [] : nearDates(birth.bornOn),
    nameKeys: [nameKey, swapNames(nameKey)],
    bornBetween: [yearsBefore(birth.bornOn, span), yearsBefore(birth.bornOn, -span)],
    idKey,
  };
}

export function matchReason(
  entered: MatchKeys,
  query: CandidateQuery,
  other: MatchKeys,
  today: CalendarDate,
): MatchReason | null {
  if (entered.idKey !== null && entered.idKey === other.idKey) return 'same_id';
  if (entered.sexCode !== other.sexCode || !entered.birth || !other.birth) return null;
  if (entered.birth.estimated || other.birth.estimated) {
    const near = query.nameKeys.includes(other.nameKey) && areNearAges(entered.birth, other.birth, today);
    return near ? 'same_names_near_age' : null;
  }
  if (entered.nameKey === other.nameKey && entered.birth.bornOn === other.birth.bornOn) return 'same_names_and_birth';
  const near = query.bornOn.includes(other.birth.bornOn) && areNearNames(entered.nameKey, other.nameKey);
  return near ? 'near_names_and_birth' : null;
}
