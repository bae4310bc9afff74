import { useServices } from '@/contexts/ServicesContext';
import type { Topic } from '@/lib/changes';
import { toWire, type Patient } from '@/lib/domain/people/patient';
import { isQueued } from '@/lib/domain/queue/uploadState';
import { addedFieldsIn } from '@/lib/domain/wire/addedFields';
import type { UploadLogEntry } from '@/lib/storage/repository/uploadLog';
import type { QueueState, SyncStatus } from '@/lib/sync/syncStatus';

import { newQueryKey, useDeviceQuery } from './useDeviceQuery';

const STATUS_TOPICS: Topic[] = [
  'records',
  'withdrawals',
  'unsaved',
  'mistakes',
  'server',
  'keptFrom',
  'session',
  'clockReading',
  'clockWatch',
  'masterState',
  'settings',
  'holds',
  'syncActivity',
  'network',
];

const syncStatusKey = newQueryKey();

export function useSyncStatus(): SyncStatus | undefined {
  return useDeviceQuery(syncStatusKey(), STATUS_TOPICS, useServices().syncStatus);
}

export function useClockWrong(): boolean {
  const select = (status: SyncStatus): boolean => status.clockWrong;
  return useDeviceQuery(syncStatusKey(), STATUS_TOPICS, useServices().syncStatus, { select }) ?? false;
}

export function useQueueState(): QueueState | undefined {
  const select = (status: SyncStatus): QueueState => status.queueState;
  return useDeviceQuery(syncStatusKey(), STATUS_TOPICS, useServices().syncStatus, { select });
}

/** Whether the record waits because the server would drop one of its values. */
export function useAwaitsUpgrade(patient: Patient): boolean {
  const dropped = useSyncStatus()?.dropped ?? [];
  return isQueued(patient.upload.status) && addedFieldsIn(toWire(patient), dropped).length > 0;
}

const uploadLogKey = newQueryKey();

export function useUploadLog(): UploadLogEntry[] | undefined {
  return useDeviceQuery(uploadLogKey(), ['log'], useServices().uploadLog);
}
