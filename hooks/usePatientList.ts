import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { reportError } from '@/lib/platform/crashReports';
import { createPatientList, type ListState } from '@/lib/registration/patientList';
import type { ListFilter } from '@/lib/registration/records';

interface ShownList {
  /** Undefined until the first read ends. */
  state: ListState | undefined;
  loadMore(): void;
}

export function usePatientList(filter: ListFilter): ShownList {
  const { records, changes } = useServices();
  const { userId, role } = useSession();
  const list = useMemo(() => createPatientList(records, { userId, role }), [records, userId, role]);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    const show = (): void => void list.show(filter).catch((error: unknown) => setFailure({ error }));
    show();
    return changes.subscribe((change) => {
      if (change.topic === 'records') list.refresh(change.localIds).catch(reportError);
      if (change.topic === 'repaired') show();
    });
  }, [list, filter, changes]);

  const state = useSyncExternalStore(list.changed.subscribe, list.state);
  // Rows that answer another search would mislead, so this goes to the crash screen, which reports it.
  if (failure) throw failure.error;
  return { state, loadMore: () => void list.loadMore().catch(reportError) };
}
