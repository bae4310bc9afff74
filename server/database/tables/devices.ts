import type { Timestamp } from '@/lib/domain/time/moments';

export interface DeviceRow {
  deviceId: string;
  userId: string;
  appVersion: string;
  /** Submitted records that the office lacked, those that a restore lost included. */
  waiting: number;
  /** Null if the app didn't say. */
  drafts: number | null;
  contactedAt: Timestamp;
}
