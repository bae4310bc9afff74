import { LIMITS } from '../limits';
import { tidyNumeral } from '../text/tidy';
import {
  dateParts,
  isRealDate,
  toCalendarDate,
  yearsBefore,
  type CalendarDate,
  type DateParts,
} from '../time/calendar';
import { takesMonths } from './fieldRules';
import { BIRTH_FIELDS, type BirthField, type FormText } from './formText';
import { parseNumber, rangeProblem, type Parsed } from './numbers';
import { presentProblems, type Problem, type Problems } from './problems';

export interface BirthDateReading {
  /** Whether any part of a date was typed. */
  begun: boolean;
  date: CalendarDate | null;
  problems: Problems<BirthField>;
}

function readPart(typed: string, check: (value: number) => Problem | undefined): Parsed<number> {
  const parsed = parseNumber(typed);
  const problem = parsed.problem ?? (parsed.value === null ? { code: 'required' as const } : check(parsed.value));
  return problem ? { value: null, problem } : parsed;
}

/** Years before this are the Hijri calendars'. Nepal's and Thailand's lie in the future. */
const EARLIEST_GREGORIAN_YEAR = 1800;

function yearProblem(year: number, thisYear: number): Problem | undefined {
  // "88" could be 1988, and "24" either century, so a year needs all its digits.
  if (!Number.isInteger(year) || year < 1000 || year > 9999) return { code: 'short_year' };
  if (year > thisYear || year < EARLIEST_GREGORIAN_YEAR) return { code: 'not_gregorian', thisYear };
  return year < thisYear - LIMITS.ageYears ? { code: 'born_too_long_ago' } : undefined;
}

/** Asking for the day would invite an invented one. */
function offerOfEstimate(year: number, month: number | null, today: DateParts): Problem {
  if (month === null) {
    const years = today.year - year;
    // The birthday may be still to come. For a baby, a year more or less changes what is normal.
    return takesMonths(years - 1) ? { code: 'needs_month' } : { code: 'year_only', years, months: null };
  }
  const months = 12 * (today.year - year) + today.month - month;
  if (months < 0) return { code: 'born_in_future' };
  const years = Math.floor(months / 12);
  return { code: 'year_only', years, months: takesMonths(years) ? months % 12 : null };
}

function dateProblems(date: CalendarDate, today: CalendarDate): Problems<BirthField> {
  if (date > today) return { birthYear: { code: 'born_in_future' } };
  if (date < yearsBefore(today, LIMITS.ageYears)) return { birthYear: { code: 'born_too_long_ago' } };
  return isRealDate(date) ? {} : { birthDay: { code: 'no_such_date' } };
}

export function readBirthDate(text: Pick<FormText, BirthField>, today: CalendarDate): BirthDateReading {
  if (BIRTH_FIELDS.every((field) => tidyNumeral(text[field]) === '')) return { begun: false, date: null, problems: {} };
  const day = readPart(text.birthDay, (value) => rangeProblem(value, { min: 1, max: 31, whole: true }));
  const month = readPart(text.birthMonth, (value) => rangeProblem(value, { min: 1, max: 12, whole: true }));
  const year = readPart(text.birthYear, (value) => yearProblem(value, dateParts(today).year));
  const lacks = ({ problem }: Parsed<number>): boolean => problem?.code === 'required';
  if (lacks(day) && !lacks(year) && (lacks(month) || !month.problem)) {
    const birthYear = year.value === null ? year.problem : offerOfEstimate(year.value, month.value, dateParts(today));
    return { begun: true, date: null, problems: { birthYear } };
  }
  if (day.value === null || month.value === null || year.value === null) {
    const problems = presentProblems({ birthDay: day.problem, birthMonth: month.problem, birthYear: year.problem });
    return { begun: true, date: null, problems };
  }
  const date = toCalendarDate({ day: day.value, month: month.value, year: year.value });
  const problems = dateProblems(date, today);
  return { begun: true, date: Object.keys(problems).length === 0 ? date : null, problems };
}
