import { dateParts, localDate, type CalendarDate } from '@/lib/domain/time/calendar';
import type { Timestamp } from '@/lib/domain/time/moments';

import type { Words } from './translator';

export function formatDate(t: Words, date: CalendarDate): string {
  return t('dates.full', { ...dateParts(date) });
}

/** In the phone's time zone, as all of these are: "14:05". */
export function formatTime(moment: Timestamp | number): string {
  return new Date(moment).toTimeString().slice(0, 5);
}

/** "Today 14:05", or "5 Jan 2027 14:05". */
export function formatMoment(t: Words, moment: Timestamp, today: CalendarDate): string {
  const date = localDate(moment);
  const time = formatTime(moment);
  return date === today ? t('dates.todayWithTime', { time }) : t('dates.shortWithTime', { ...dateParts(date), time });
}

/** As short as a row needs: "14:05" today, "5 Jan 14:05" this year, and else "5 Jan 2026". */
export function formatMomentBriefly(t: Words, moment: Timestamp, today: CalendarDate): string {
  const date = localDate(moment);
  const parts = { ...dateParts(date), time: formatTime(moment) };
  if (date === today) return parts.time;
  return parts.year === dateParts(today).year ? t('dates.thisYearWithTime', parts) : t('dates.short', parts);
}

/** "14:05" today, and else "5 Jan". */
export function formatTimeOrDay(t: Words, moment: Timestamp, today: CalendarDate): string {
  const date = localDate(moment);
  return date === today ? formatTime(moment) : t('dates.thisYear', { ...dateParts(date) });
}
