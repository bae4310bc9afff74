/** `YYYY-MM-DD`. It names a day, not a moment, so it never passes through a time zone. */
export type CalendarDate = string;

export interface DateParts {
  year: number;
  month: number;
  day: number;
}

const MS_PER_DAY = 86_400_000;

function pad(value: number, width: number): string {
  return String(value).padStart(width, '0');
}

export function toCalendarDate({ year, month, day }: DateParts): CalendarDate {
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
}

export function dateParts(date: CalendarDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8)) };
}

function utcMidnight(date: CalendarDate): Date {
  const { year, month, day } = dateParts(date);
  return new Date(Date.UTC(year, month - 1, day));
}

export function isRealDate(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  // An impossible day or month rolls over, so it comes back as another date.
  const date = utcMidnight(text);
  const back = { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
  return toCalendarDate(back) === text;
}

/** The day that a moment falls on where the phone is. */
export function localDate(moment: number | string): CalendarDate {
  const date = new Date(moment);
  return toCalendarDate({ year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() });
}

/** For comparing: 29 February stays so in any year, and sorts between its neighbours. */
export function yearsBefore(date: CalendarDate, years: number): CalendarDate {
  const parts = dateParts(date);
  return toCalendarDate({ ...parts, year: parts.year - years });
}

/** For comparing, like `yearsBefore`: the day of the month stays, even where that month is shorter. */
export function monthsBefore(date: CalendarDate, months: number): CalendarDate {
  const { year, month, day } = dateParts(date);
  const count = 12 * year + month - 1 - months;
  return toCalendarDate({ year: Math.floor(count / 12), month: (count % 12) + 1, day });
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (utcMidnight(to).getTime() - utcMidnight(from).getTime()) / MS_PER_DAY;
}

export function wholeMonthsBetween(from: CalendarDate, to: CalendarDate): number {
  const start = dateParts(from);
  const end = dateParts(to);
  return (end.year - start.year) * 12 + end.month - start.month - (end.day < start.day ? 1 : 0);
}

/** The moment at which a day begins where the phone is, or one so many days later. */
export function localMidnight(date: CalendarDate, daysLater = 0): number {
  const { year, month, day } = dateParts(date);
  return new Date(year, month - 1, day + daysLater).getTime();
}
