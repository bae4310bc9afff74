import type { DayOf } from '@/lib/domain/people/visitDay';
import type { CalendarDate } from '@/lib/domain/time/calendar';
import { MINUTE, type Timestamp } from '@/lib/domain/time/moments';

import type { PatientRow } from '../database/tables/patients';
import { CLOCK_SLACK } from '../limits';
import { correctionOf } from './corrections';

export type VisitTimes = Pick<PatientRow, 'takenAt' | 'arrivedAt' | 'correction'>;

/**
 * The app did not exist before this. A record's age on arrival is no sign of a wrong clock: a device can be offline for
 * months, and sends years of records again to a new registry.
 */
export const EARLIEST_VISIT: CalendarDate = '2026-01-01';

/** Two good clocks can differ by this much. */
const CLOCK_DRIFT = 10 * MINUTE;

function isTimeCorrected(row: VisitTimes): boolean {
  return row.takenAt !== (correctionOf(row)?.sent.takenAt ?? row.takenAt);
}

/** When the vitals were taken or, if the device's clock can't have been right, when the record first arrived. */
export function visitTime(row: VisitTimes): Timestamp {
  const { takenAt, arrivedAt } = row;
  const isPossible = takenAt >= EARLIEST_VISIT && Date.parse(takenAt) <= Date.parse(arrivedAt) + CLOCK_DRIFT;
  return isPossible || isTimeCorrected(row) ? takenAt : arrivedAt;
}

/** The day on which the office counts a visit. */
export function countedDay(row: VisitTimes, dayOf: DayOf): CalendarDate {
  return dayOf(visitTime(row));
}

/** Whether the visit counts on another day than its device gave. */
export function hasDoubtfulDay(row: VisitTimes, dayOf: DayOf): boolean {
  const time = visitTime(row);
  return time !== row.takenAt && dayOf(time) !== dayOf(row.takenAt);
}

/** While the server's own clock is set back its stamps stand still, and are no evidence against a device's time. */
export function arrivalTime(takenAt: Timestamp, storedAt: Timestamp): Timestamp {
  const isServerBehind = Date.parse(storedAt) > Date.now() + CLOCK_SLACK;
  return isServerBehind && takenAt > storedAt ? takenAt : storedAt;
}
