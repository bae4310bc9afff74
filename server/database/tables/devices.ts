import type { Timestamp } from '@/lib/domain/time/moments';

export interface DeviceRow {
  deviceId: string;
  userId: string;
  appVersion: string;
  /** Records that the phone had still to upload. */
  waiting: number;
  contactedAt: Timestamp;
}
