import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { CalendarDate } from '@/lib/domain/calendar';
import type { DayTally } from '@/lib/domain/dayTally';
import type { Status } from '@/lib/domain/uploadState';
import type { UnsavedForm } from '@/lib/registration/forms';
import type { OpenedRecord } from '@/lib/registration/records';

import { useDeviceQuery } from './useDeviceQuery';

export function useRecord(localId: string): OpenedRecord | null | undefined {
  const { records } = useServices();
  const viewer = useSession();
  // Any record may be another visit of this person.
  return useDeviceQuery(['record', viewer.userId, viewer.role, localId], ['records'], () =>
    records.open(viewer, localId),
  );
}

export function useOwnCounts(): Record<Status, number> | undefined {
  const { records } = useServices();
  const viewer = useSession();
  return useDeviceQuery(['counts', viewer.userId, viewer.role], ['records'], () => records.counts(viewer));
}

export function useSubmittedOn(day: CalendarDate): number | undefined {
  const { records } = useServices();
  const viewer = useSession();
  return useDeviceQuery(['submittedOn', viewer.userId, viewer.role, day], ['records'], () =>
    records.submittedOn(viewer, day),
  );
}

export function useTally(day: CalendarDate): DayTally | undefined {
  const { records } = useServices();
  const viewer = useSession();
  return useDeviceQuery(['tally', viewer.userId, viewer.role, day], ['records'], () => records.tally(viewer, day));
}

export function useUnsavedForms(): UnsavedForm[] | undefined {
  const { forms } = useServices();
  const viewer = useSession();
  return useDeviceQuery(['unsaved', viewer.userId], ['unsaved', 'holds', 'records'], () => forms.unsaved(viewer));
}
