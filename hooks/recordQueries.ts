import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { Change } from '@/lib/changes';
import type { UnsavedForm } from '@/lib/registration/forms';
import type { OpenedRecord } from '@/lib/registration/records';

import { useDeviceQuery } from './useDeviceQuery';

export function useRecord(localId: string): OpenedRecord | null | undefined {
  const { records } = useServices();
  const viewer = useSession();
  const isAboutIt = (change: Change): boolean => change.topic === 'records' && change.localIds.includes(localId);
  return useDeviceQuery(['record', viewer.userId, localId], isAboutIt, () => records.open(viewer, localId));
}

export function useUnsavedForms(): UnsavedForm[] | undefined {
  const { forms } = useServices();
  const viewer = useSession();
  return useDeviceQuery(['unsaved', viewer.userId], ['unsaved', 'holds', 'records'], () => forms.unsaved(viewer));
}
