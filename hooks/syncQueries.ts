import { useServices } from '@/contexts/ServicesContext';
import type { Topic } from '@/lib/changes';
import type { UploadLogEntry } from '@/lib/storage/repository/uploadLog';
import type { SyncStatus } from '@/lib/sync/syncStatus';

import { useDeviceQuery } from './useDeviceQuery';

const STATUS_TOPICS: Topic[] = [
  'records',
  'withdrawals',
  'session',
  'clockReading',
  'masterState',
  'settings',
  'holds',
  'syncActivity',
  'network',
];

export function useSyncStatus(): SyncStatus | undefined {
  return useDeviceQuery(['syncStatus'], STATUS_TOPICS, useServices().syncStatus);
}

export function useClockWrong(): boolean {
  const select = (status: SyncStatus): boolean => status.clockWrong;
  return useDeviceQuery(['syncStatus'], STATUS_TOPICS, useServices().syncStatus, { select }) ?? false;
}

export function useUploadLog(): UploadLogEntry[] | undefined {
  return useDeviceQuery(['uploadLog'], ['log'], useServices().uploadLog);
}
