import { keepPreviousData } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { Status } from '@/lib/domain/queue/uploadState';
import type { CalendarDate } from '@/lib/domain/time/calendar';
import type { DayFilter, DaysWork } from '@/lib/registration/daysWork';
import type { UnsavedForm } from '@/lib/registration/forms';
import type { OpenedRecord } from '@/lib/registration/records';

import { newQueryKey, useDeviceQuery } from './useDeviceQuery';

const recordKey = newQueryKey();

export function useRecord(localId: string): OpenedRecord | null | undefined {
  const { records } = useServices();
  const viewer = useSession();
  // Any record may be another visit of this person.
  return useDeviceQuery(recordKey(viewer.userId, viewer.role, localId), ['records'], () =>
    records.open(viewer, localId),
  );
}

const countsKey = newQueryKey();

export function useOwnCounts(): Record<Status, number> | undefined {
  const { records } = useServices();
  const viewer = useSession();
  return useDeviceQuery(countsKey(viewer.userId, viewer.role), ['records'], () => records.counts(viewer));
}

const visitsOnKey = newQueryKey();

export function useVisitsOn(day: CalendarDate): number | undefined {
  const { records } = useServices();
  const viewer = useSession();
  return useDeviceQuery(visitsOnKey(viewer.userId, viewer.role, day), ['records'], () => records.visitsOn(viewer, day));
}

const daysWorkKey = newQueryKey();

export function useDaysWork({ day, siteId }: DayFilter): DaysWork | undefined {
  const { records } = useServices();
  const viewer = useSession();
  const read = (): Promise<DaysWork> => records.daysWork(viewer, { day, siteId });
  return useDeviceQuery(daysWorkKey(viewer.userId, viewer.role, day, siteId), ['records'], read, {
    placeholderData: keepPreviousData,
  });
}

const unsavedKey = newQueryKey();

export function useUnsavedForms(): UnsavedForm[] | undefined {
  const { forms } = useServices();
  const viewer = useSession();
  return useDeviceQuery(unsavedKey(viewer.userId), ['unsaved', 'holds', 'records'], () => forms.unsaved(viewer));
}
