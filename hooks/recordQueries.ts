import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { DayTally } from '@/lib/domain/people/dayTally';
import type { Status } from '@/lib/domain/queue/uploadState';
import type { CalendarDate } from '@/lib/domain/time/calendar';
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

const submittedOnKey = newQueryKey();

export function useSubmittedOn(day: CalendarDate): number | undefined {
  const { records } = useServices();
  const viewer = useSession();
  return useDeviceQuery(submittedOnKey(viewer.userId, viewer.role, day), ['records'], () =>
    records.submittedOn(viewer, day),
  );
}

const tallyKey = newQueryKey();

export function useTally(day: CalendarDate): DayTally | undefined {
  const { records } = useServices();
  const viewer = useSession();
  return useDeviceQuery(tallyKey(viewer.userId, viewer.role, day), ['records'], () => records.tally(viewer, day));
}

const unsavedKey = newQueryKey();

export function useUnsavedForms(): UnsavedForm[] | undefined {
  const { forms } = useServices();
  const viewer = useSession();
  return useDeviceQuery(unsavedKey(viewer.userId), ['unsaved', 'holds', 'records'], () => forms.unsaved(viewer));
}
