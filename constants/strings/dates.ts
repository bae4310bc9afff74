import type { Age } from '@/lib/domain/people/age';
import { dateParts, localDate, type CalendarDate } from '@/lib/domain/time/calendar';
import type { Timestamp } from '@/lib/domain/time/moments';

// prettier-ignore
const MONTHS = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];

export function formatDate(date: CalendarDate): string {
  const { day, month, year } = dateParts(date);
  return `${day} ${MONTHS[month - 1]} ${year}`;
}

/** In the phone's time zone: "Today 14:05", or "5 Jan 2027 14:05". */
export function formatMoment(moment: Timestamp, today: CalendarDate): string {
  const date = localDate(moment);
  const { day, month, year } = dateParts(date);
  const time = new Date(moment).toTimeString().slice(0, 5);
  return date === today ? `Today ${time}` : `${day} ${MONTHS[month - 1]?.slice(0, 3)} ${year} ${time}`;
}

/** As short as a row needs: "14:05" today, "5 Jan 14:05" this year, and else "5 Jan 2026". */
export function formatMomentBriefly(moment: Timestamp, today: CalendarDate): string {
  const date = localDate(moment);
  const { day, month, year } = dateParts(date);
  const time = new Date(moment).toTimeString().slice(0, 5);
  if (date === today) return time;
  return `${day} ${MONTHS[month - 1]?.slice(0, 3)} ${year === dateParts(today).year ? time : year}`;
}

export function formatAge({ years, months, days, estimated, inMonths }: Age): string {
  if (inMonths && years < 2) return months === 0 ? 'under 1 mo' : `about ${months} mo`;
  if (estimated) return years === 0 ? 'under 1 y' : `about ${years} y`;
  if (months === 0) return `${days} d`;
  return years < 2 ? `${months} mo` : `${years} y`;
}
