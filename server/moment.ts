import * as z from 'zod';

import { toCalendarDate, type CalendarDate } from '@/lib/domain/time/calendar';
import { timestamp, type Timestamp } from '@/lib/domain/time/moments';
import { timestampSchema } from '@/lib/domain/wire/common';

/** A UTC day, or an ISO time with its zone, as a timestamp that compares with the stored ones. */
export const momentSchema = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })])
  .transform((text) => timestamp(Date.parse(text)))
  .pipe(timestampSchema);

/** Gives the day that a moment falls on in a time zone, by default the machine's. Throws on an unknown zone. */
export function daysIn(timeZone: string | undefined): (moment: Timestamp) => CalendarDate {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' });
  return (moment) => {
    const [month = 0, day = 0, year = 0] = format.format(Date.parse(moment)).split('/').map(Number);
    return toCalendarDate({ year, month, day });
  };
}
