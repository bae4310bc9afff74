import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { LinkedPerson } from '@/lib/registration/people';

import { newQueryKey, useDeviceQuery } from './useDeviceQuery';

const linkedPersonKey = newQueryKey();

/** Whom the record `localId` is linked to by `personId`. Null if that is null. */
export function useLinkedPerson(localId: string, personId: string | null): LinkedPerson | null | undefined {
  const { forms } = useServices();
  const viewer = useSession();
  return useDeviceQuery(linkedPersonKey(viewer.userId, viewer.role, localId, personId), ['records'], async () =>
    personId === null ? null : forms.linkedPerson({ viewer, localId }, personId),
  );
}
