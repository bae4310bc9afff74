import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { localDate, type CalendarDate } from '@/lib/domain/time/calendar';
import { SECOND } from '@/lib/domain/time/moments';
import { createSignal } from '@/utils/signal';

/** Often enough for midnight, and for a clock that someone has just set. */
const LOOK_EVERY = 15 * SECOND;

const tick = createSignal();
let watchers = 0;
let timer: ReturnType<typeof setInterval> | undefined;

/** One timer serves every row. */
function watchClock(listener: () => void): () => void {
  const unsubscribe = tick.subscribe(listener);
  if ((watchers += 1) === 1) timer = setInterval(tick.emit, LOOK_EVERY);
  return () => {
    unsubscribe();
    if ((watchers -= 1) === 0) clearInterval(timer);
  };
}

/** Changes when the day does, so that ages and "Today" don't go stale on a screen left open overnight. */
export function useToday(): CalendarDate {
  const { now } = useServices();
  return useSyncExternalStore(watchClock, () => localDate(now()));
}
