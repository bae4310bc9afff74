import { isCodedField } from '@/lib/domain/fields';
import type { StatusEvent } from '@/lib/domain/patient';
import { rejectedFields, type RejectedField } from '@/lib/domain/rejection';
import type { Failure } from '@/lib/domain/uploadState';

import { counted } from './common';
import { fieldLabels } from './form';

const rejectedNames: Record<RejectedField, string> = { ...fieldLabels, dateOfBirth: 'Date of birth', siteId: 'Site' };

const failures: Record<Failure['code'], string> = {
  no_connection: 'The connection dropped',
  timeout: 'The server took too long to answer',
  unreadable: 'The server’s answer could not be read',
  unauthorized: 'The server asked for a new sign-in',
  forbidden: 'The account is disabled',
  rate_limited: 'The server is busy',
  bad_request: 'The server would not accept the request',
  not_found: 'The server’s address is wrong',
  server_error: 'The server had an error',
  unexpected_status: 'The server gave an unexpected answer',
  rejected: 'The server refused this record',
  unanswered: 'The server did not confirm this record',
};

function whatToChange(fields: RejectedField[]): string {
  const names = fields.map((field) => rejectedNames[field]).join(', ');
  return fields.every((field) => field === 'siteId' || isCodedField(field))
    ? `The office doesn’t have what was chosen for ${names}. Tap Edit and choose another.`
    : `The office can’t accept what was entered for ${names}. Tap Edit and correct it.`;
}

export function failureMessage(failure: Failure): string {
  const { code, detail } = failure;
  const fields = rejectedFields(failure);
  if (fields.length > 0) return whatToChange(fields);
  return detail ? `${failures[code]} (${detail}).` : `${failures[code]}.`;
}

export const eventNames = {
  ...failures,
  edited: 'Edited',
  damaged: 'Needs repair',
  interrupted: 'The upload was interrupted',
  postponed: 'Put off until the next upload',
  uploaded: 'Uploaded',
  withdrawn: 'Deletion sent to the office',
  withdrawal_unsupported: 'This server can’t take deletions. Tell the office',
  server_unreachable: 'The server could not be reached',
} satisfies Record<NonNullable<StatusEvent['message']>, string> & Record<string, string>;

/** Whether the work is safe, and what to do if it isn't moving. */
export const queueStateMessages = {
  all_sent: 'Nothing is waiting to upload.',
  uploading: 'Uploading…',
  waiting: 'Safe on this phone. Uploads by itself.',
  offline: 'Safe on this phone. Uploads when there is signal.',
  needs_wifi: 'Safe on this phone. Waiting for Wi-Fi.',
  unreachable: 'Safe on this phone. The server can’t be reached yet.',
  server_busy: 'Safe on this phone. The server is busy, so it will try again.',
  retrying: 'Safe on this phone. An upload failed, so it will try again.',
  stalled: 'Safe on this phone, but some records need “Upload now” in Sync.',
  device_error: 'Can’t upload. Check that the phone has free storage.',
  sign_in: 'Sign in to upload',
  account_disabled: 'Account disabled',
};

export const banner = {
  online: 'Online',
  offline: 'Offline',
  pending: (count: number): string => `${count} pending`,
  listsSynced: (when: string): string => `Lists synced: ${when}`,
  never: 'never',
  progress: (done: number, total: number): string => `Uploading… ${done} of ${total}`,
  progressBar: 'Upload progress',
  held: (count: number): string => `${counted(count, 'record')} held back until an edit is finished or discarded.`,
  withdrawals: (count: number): string => `${counted(count, 'deletion')} still to send.`,
  pausedAdvice: {
    sign_in: 'Your records are safe on this phone.',
    account_disabled: 'Your records are safe on this phone. Ask the office, or let a colleague sign in.',
  },
};

export const syncCenter = {
  title: 'Sync Center',
  records: 'Records on this phone',
  uploadNow: 'Upload now',
  passTally: (uploaded: number, failed: number): string => `${uploaded} uploaded${failed ? `, ${failed} failed` : ''}.`,
  stopped: (why: string): string => `Upload stopped. ${why}`,
  nothingToUpload: 'There was nothing to upload.',
  master: 'Master data',
  version: 'Version',
  lastSynced: 'Last synced',
  refresh: 'Refresh master data',
  refreshed: 'The lists are up to date.',
  supervisorOnly: 'The lists update by themselves. Only a supervisor can refresh them by hand.',
  pullFailed: (cause: string): string => `The last refresh failed, so the old lists stay. ${cause}`,
  log: 'Upload log',
  emptyLog: 'Nothing has been sent yet.',
  showAll: 'Show the whole log',
};
