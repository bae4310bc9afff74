import type { Failure } from '@/lib/domain/queue/uploadState';
import type { Timestamp } from '@/lib/domain/time/moments';

export interface UploadLogEntry {
  at: Timestamp;
  code:
    | Failure['code']
    | 'uploaded'
    | 'interrupted'
    | 'withdrawn'
    | 'withdrawal_unsupported'
    | 'server_unreachable'
    | 'server_restored'
    | 'other_registry'
    | 'sent_again'
    | 'corrected'
    | 'erased'
    | 'reported'
    | 'unknown_code';
  shortIds: string[];
}

export const UPLOAD_LOG_LENGTH = 100;

export interface UploadLogRepository {
  /** Drops the oldest entries past `UPLOAD_LOG_LENGTH`. */
  add(entry: UploadLogEntry): Promise<void>;
  /** Newest first. */
  latest(limit: number): Promise<UploadLogEntry[]>;
}
