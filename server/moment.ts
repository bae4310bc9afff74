import * as z from 'zod';

import { tidyNumeral } from '@/lib/domain/text/tidy';
import { isRealDate, toCalendarDate, type CalendarDate } from '@/lib/domain/time/calendar';
import { MINUTE, timestamp, type Timestamp } from '@/lib/domain/time/moments';
import { timestampSchema } from '@/lib/domain/wire/common';

/** A UTC day, or an ISO time with its zone, as a timestamp that compares with the stored ones. */
export const momentSchema = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })])
  .transform((text) => timestamp(Date.parse(text)))
  .pipe(timestampSchema);

/** Null unless it is a real day with its year first: 01/03/1988 is January in some countries and March in others. */
export function typedDay(typed: string): CalendarDate | null {
  const parts = /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$/.exec(tidyNumeral(typed));
  const [year = 0, month = 0, day = 0] = parts?.slice(1).map(Number) ?? [];
  const date = toCalendarDate({ year, month, day });
  return isRealDate(date) ? date : null;
}

/** Gives the day that a moment falls on in a time zone, by default the machine's. Throws on an unknown zone. */
export function daysIn(timeZone: string | undefined): (moment: Timestamp) => CalendarDate {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' });
  return (moment) => {
    const [month = 0, day = 0, year = 0] = format.format(Date.parse(moment)).split('/').map(Number);
    return toCalendarDate({ year, month, day });
  };
}

/** Noon in the time zone, to within an hour. */
export function middleOf(day: CalendarDate, timeZone: string | undefined): Timestamp {
  const dayOf = daysIn(timeZone);
  // No zone is a whole day from UTC.
  const around = Array.from({ length: 72 }, (_, hour) => timestamp(Date.parse(day) + (hour - 24) * 60 * MINUTE));
  return around.filter((moment) => dayOf(moment) >= day)[12] as Timestamp;
}

/** Such as "East Africa Time". */
export function machineZoneName(): string {
  const parts = new Intl.DateTimeFormat('en-US', { timeZoneName: 'long' }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? '';
}
