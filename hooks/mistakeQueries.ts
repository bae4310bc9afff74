import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { Mistake } from '@/lib/domain/queue/mistake';
import type { NamedMistake } from '@/lib/registration/mistakes';

import { newQueryKey, useDeviceQuery } from './useDeviceQuery';

const offeredKey = newQueryKey();

export function useMistakesOffered(): boolean {
  return useDeviceQuery(offeredKey(), ['server'], useServices().mistakes.offered) ?? false;
}

const reportedKey = newQueryKey();

export function useReportedMistakes(localId: string): Mistake[] {
  const { mistakes } = useServices();
  const viewer = useSession();
  const read = (): Promise<Mistake[]> => mistakes.ofRecord(viewer, localId);
  return useDeviceQuery(reportedKey(viewer.userId, viewer.role, localId), ['mistakes', 'erased'], read) ?? [];
}

const halfTypedKey = newQueryKey();

export function useHalfTypedMistakes(): NamedMistake[] {
  const { mistakes } = useServices();
  const viewer = useSession();
  const read = (): Promise<NamedMistake[]> => mistakes.halfTyped(viewer);
  return useDeviceQuery(halfTypedKey(viewer.userId, viewer.role), ['mistakes', 'erased'], read) ?? [];
}
