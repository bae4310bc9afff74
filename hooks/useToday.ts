import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { localDate, type CalendarDate } from '@/lib/domain/calendar';

/** Changes when the day does, so that ages and "Today" don't go stale on a screen left open overnight. */
export function useToday(): CalendarDate {
  const { changes, now } = useServices();
  return useSyncExternalStore(changes.subscribe, () => localDate(now()));
}
