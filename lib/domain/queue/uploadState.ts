import { MINUTE, SECOND, timestamp, type Timestamp } from '../time/moments';

export const STATUSES = ['draft', 'pending', 'uploading', 'failed', 'uploaded'] as const;
export type Status = (typeof STATUSES)[number];

export interface Failure {
  code:
    | 'no_connection'
    | 'timeout'
    | 'unreadable'
    | 'unauthorized'
    | 'forbidden'
    | 'rate_limited'
    | 'bad_request'
    | 'not_found'
    | 'server_error'
    | 'unexpected_status'
    | 'rejected'
    | 'unanswered';
  /** The HTTP status, or the server's reason for rejecting a record. It stays out of logs. */
  detail?: string;
}

export interface UploadState {
  status: Status;
  attemptCount: number;
  lastError: Failure | null;
  /** When a Failed record is retried; null once it has used its attempts and waits for "Upload now". */
  retryAt: number | null;
  /** Set while a Pending record is in its grace period. */
  graceEndsAt: number | null;
  /** Names the batch that holds an Uploading record. */
  claim: string | null;
  /** Once true, the server may hold a copy even if it never said so. */
  everClaimed: boolean;
  serverId: string | null;
  uploadedAt: Timestamp | null;
}

const MAX_AUTOMATIC_ATTEMPTS = 10;
export const LONGEST_BACKOFF = 60 * MINUTE;
const FIRST_BACKOFFS = [1 * MINUTE, 5 * MINUTE, 15 * MINUTE];

export const DRAFT_STATE: UploadState = {
  status: 'draft',
  attemptCount: 0,
  lastError: null,
  retryAt: null,
  graceEndsAt: null,
  claim: null,
  everClaimed: false,
  serverId: null,
  uploadedAt: null,
};

export function isEditable(status: Status): boolean {
  return status === 'draft' || status === 'pending' || status === 'failed';
}

/** Submitted, and not yet known to be on the server. */
export function isQueued(status: Status): boolean {
  return status === 'pending' || status === 'uploading' || status === 'failed';
}

export function queuedCount(counts: Record<Status, number>): number {
  return STATUSES.filter(isQueued).reduce((sum, status) => sum + counts[status], 0);
}

export function asPending(state: UploadState): UploadState {
  return { ...state, status: 'pending', retryAt: null, graceEndsAt: null, claim: null };
}

/** Automatic upload waits this long after a Submit or an edit, so that the record can still be edited. */
export const GRACE_PERIOD = 30 * SECOND;

export function asSubmitted(state: UploadState, now: number): UploadState {
  // A refusal was of the values that this save replaces.
  const lastError = state.lastError?.code === 'rejected' ? null : state.lastError;
  return { ...asPending(state), lastError, graceEndsAt: now + GRACE_PERIOD };
}

export function asUploading(state: UploadState, claim: string): UploadState {
  return { ...state, status: 'uploading', retryAt: null, graceEndsAt: null, claim, everClaimed: true };
}

export function asUploaded(state: UploadState, serverId: string, now: number): UploadState {
  return { ...state, status: 'uploaded', claim: null, lastError: null, serverId, uploadedAt: timestamp(now) };
}

export function backoffAfter(attemptCount: number): number {
  return FIRST_BACKOFFS[attemptCount - 1] ?? LONGEST_BACKOFF;
}

export function asFailed(state: UploadState, lastError: Failure, now: number): UploadState {
  const attemptCount = state.attemptCount + 1;
  const retryAt = attemptCount < MAX_AUTOMATIC_ATTEMPTS ? now + backoffAfter(attemptCount) : null;
  return { ...state, status: 'failed', claim: null, attemptCount, lastError, retryAt };
}
