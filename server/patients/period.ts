import type { DayOf } from '@/lib/domain/people/visitDay';
import type { CalendarDate } from '@/lib/domain/time/calendar';

import { InputError } from '../inputError';
import { countedDay, type VisitTimes } from './visitDay';

/** The days that an export or a report covers, the first and the last included. */
export interface Period {
  from?: CalendarDate;
  to?: CalendarDate;
  /** Decides a visit's day, and with it the ages and flags. By default the machine's. */
  timeZone?: string;
}

export function checkPeriod({ from, to }: Period): void {
  if (from && to && from > to) throw new InputError(`--from ${from} is after --to ${to}.`);
}

export function isInPeriod(row: VisitTimes, { from, to }: Period, dayOf: DayOf): boolean {
  if (!from && !to) return true;
  const day = countedDay(row, dayOf);
  return (!from || day >= from) && (!to || day <= to);
}
