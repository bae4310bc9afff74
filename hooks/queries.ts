import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { ListType } from '@/lib/domain/master';
import type { StaffSession } from '@/lib/domain/session';
import { MINUTE } from '@/lib/domain/time';
import type { MasterItem, Site } from '@/lib/domain/wire';
import type { UnsavedForm } from '@/lib/registration/forms';
import type { Options } from '@/lib/registration/lists';
import type { OpenedRecord } from '@/lib/registration/records';
import type { UploadLogEntry } from '@/lib/storage/repository';
import type { SyncStatus } from '@/lib/sync/syncStatus';

// Each hook gives undefined until its first read ends, and reads again when the store announces a change.

export function useStoredSession(): StaffSession | null | undefined {
  const { sessions } = useServices();
  return useQuery({ queryKey: ['session'], queryFn: () => sessions.current() }).data;
}

export function useSyncStatus(): SyncStatus | undefined {
  const { syncStatus } = useServices();
  return useQuery({ queryKey: ['syncStatus'], queryFn: () => syncStatus() }).data;
}

export function useClockWrong(): boolean {
  const { syncStatus } = useServices();
  const select = (status: SyncStatus): boolean => status.clockWrong;
  return useQuery({ queryKey: ['syncStatus'], queryFn: () => syncStatus(), select }).data ?? false;
}

export function useUploadLog(): UploadLogEntry[] | undefined {
  const { uploadLog } = useServices();
  return useQuery({ queryKey: ['uploadLog'], queryFn: () => uploadLog() }).data;
}

export function useWifiOnly(): boolean | undefined {
  const { settings } = useServices();
  return useQuery({ queryKey: ['wifiOnly'], queryFn: () => settings.wifiOnly() }).data;
}

export function useSites(): Site[] | undefined {
  const { lists } = useServices();
  return useQuery({ queryKey: ['sites'], queryFn: () => lists.sites() }).data;
}

export function useCurrentSite(): Site | null | undefined {
  const { settings } = useServices();
  const { userId } = useSession();
  return useQuery({ queryKey: ['site', userId], queryFn: () => settings.site(userId) }).data;
}

export function useMasterItem(listType: ListType, code: string): MasterItem | null | undefined {
  const { lists } = useServices();
  const queryFn = async (): Promise<MasterItem | null> => (code ? lists.item(listType, code) : null);
  // Kept a while, so that a label doesn't blink each time its row or step comes back.
  return useQuery({ queryKey: ['item', listType, code], queryFn, gcTime: 10 * MINUTE }).data;
}

export function useOptions(listType: ListType, search = ''): Options | undefined {
  const { lists } = useServices();
  const { userId } = useSession();
  return useQuery({
    queryKey: ['options', userId, listType, search],
    queryFn: () => lists.options(userId, listType, search),
    placeholderData: keepPreviousData,
  }).data;
}

export function useRecord(localId: string): OpenedRecord | null | undefined {
  const { records } = useServices();
  const viewer = useSession();
  return useQuery({ queryKey: ['record', viewer.userId, localId], queryFn: () => records.open(viewer, localId) }).data;
}

export function useUnsavedForms(): UnsavedForm[] | undefined {
  const { forms } = useServices();
  const viewer = useSession();
  return useQuery({ queryKey: ['unsaved', viewer.userId], queryFn: () => forms.unsaved(viewer) }).data;
}
