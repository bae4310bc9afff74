import { localDate, type CalendarDate } from '../time/calendar';
import type { Timestamp } from '../time/moments';

/** The day on which a moment falls in some time zone. */
export type DayOf = (moment: Timestamp) => CalendarDate;

/** A visit's day is the day on which its vitals were taken, whenever its form was begun or submitted. */
export function visitDay({ takenAt }: { takenAt: Timestamp }, dayOf: DayOf = localDate): CalendarDate {
  return dayOf(takenAt);
}
