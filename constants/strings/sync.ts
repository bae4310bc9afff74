import { isCodedField } from '@/lib/domain/form/fields';
import type { StatusEvent } from '@/lib/domain/people/patient';
import { rejectedFields, type RejectedField } from '@/lib/domain/queue/rejection';
import { GRACE_PERIOD, type Failure } from '@/lib/domain/queue/uploadState';
import { SECOND } from '@/lib/domain/time/moments';

import { common, counted } from './common';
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

/** The same, said of any number of records. */
const batchFailures = {
  ...failures,
  rejected: 'The office refused what was entered',
  unanswered: 'The server did not confirm the upload',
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
  handed_over: 'Handed over to',
  damaged: 'Some values were lost',
  interrupted: 'The upload was interrupted',
  postponed: 'Put off until the next upload',
  uploaded: 'Uploaded',
  withdrawn: 'Deletion sent to the office',
  withdrawal_unsupported: 'This server can’t take deletions. Tell the office',
  server_unreachable: 'The server could not be reached, or could not store',
  server_restored: 'The server had lost records that it was sent',
  other_registry: 'This is not the registry that got the earlier records',
  sent_again: 'Sent again',
  unknown_code: 'The office’s lists lack a village, site or other choice',
} satisfies Record<NonNullable<StatusEvent['message']>, string> & Record<string, string>;

export const awaitsUpgradeMessage =
  'The office must upgrade its server before this record can upload. It is safe on this phone until then.';

const records = (count: number): string => counted(count, 'record');

/** The parts of the banner's one line. */
export const banner = {
  online: 'Online',
  offline: 'Offline',
  pending: (count: number): string => `${count} pending`,
  allAColleagues: '(a colleague’s)',
  someAColleagues: (count: number): string => `(${count} a colleague’s)`,
  drafts: (count: number): string => counted(count, 'draft'),
  deletions: (count: number): string => `${counted(count, 'deletion')} to send`,
  progress: (done: number, total: number): string => `Uploading… ${done} of ${total}`,
  inGrace: `Uploads within ${GRACE_PERIOD / SECOND} s`,
  needsWifi: 'Waiting for Wi-Fi',
  unreachable: 'Server not available',
  serverBusy: 'Server busy',
  nextTry: (time: string): string => `Next try ${time}`,
  lists: (when: string): string => `Lists ${when}`,
  never: 'never',
  held: (count: number): string => `${records(count)} held back until an edit is finished or discarded.`,
  withdrawals: (count: number): string => `${counted(count, 'deletion')} still to send.`,
};

/** Under the line, when something needs doing or knowing. */
export const notes = {
  signIn: 'Sign in to upload',
  diskFull: 'Can’t upload. The phone’s storage is full: delete some photos or videos.',
  deviceError: 'Can’t upload. The phone can’t read or store its records: restart the app.',
  stalled: (count: number): string => `Automatic tries have run out for ${records(count)}. Tap “Upload now” in Sync.`,
  refused: (count: number): string => `The office refused ${records(count)}. Look under Failed to see what to change.`,
  colleaguesRefused: (count: number, email: string | null): string =>
    `The office refused ${records(count)} made by ${email ?? 'a colleague'}. That person or a supervisor must sign in to see what to change.`,
  awaitingUpgrade: (count: number): string => `${records(count)} can’t upload until the office upgrades its server.`,
  resending: (count: number): string => `Sending ${records(count)} again, to be sure that the office has a copy.`,
  resendingSome: 'Some records are being sent again.',
  toResend: (count: number): string => `${records(count)} will be sent again, to be sure that the office has a copy.`,
  resendRefused: (count: number): string =>
    `The office has lost ${records(count)} that it now refuses. Ask it to check its lists of sites and villages.`,
  elsewhere: (count: number): string =>
    `${records(count)} went to a different registry. A supervisor decides, in Sync.`,
  waitedLong: (days: number): string => `A record has waited ${counted(days, 'day')} to upload.`,
  signInEnds: (days: number): string =>
    `Your sign-in ends in ${counted(days, 'day')}. Sign in again where there is signal.`,
  clockWrong: (today: string): string => `${common.clockWrong} It says that today is ${today}.`,
  clockIsRight: 'The clock is right',
};

export const syncCenter = {
  title: 'Sync Center',
  records: 'Records on this phone',
  uploadNow: 'Upload now',
  passTally: (uploaded: number, failed: number): string => `${uploaded} uploaded${failed ? `, ${failed} failed` : ''}.`,
  whyFailed: (code: Failure['code']): string => `${batchFailures[code]}.`,
  allSent: 'Nothing is waiting to upload.',
  notSent: (count: number): string => `${records(count)} still to send.`,
  whyNotSent: {
    sign_in: 'Uploads are paused until you sign in.',
    offline: 'There is no connection.',
    unreachable: 'The server is not available.',
    server_busy: 'The server is busy, and asked the phone to wait.',
    disk_full: 'The phone’s storage is full.',
    device_error: 'The phone can’t read or store its records.',
  },
  otherRegistry: 'A different registry',
  wentElsewhere: (count: number): string =>
    `This server is not the one that got ${records(count)} from this phone. None is sent to it unless a supervisor says so.`,
  sendEverythingAgain: 'Send everything again',
  sendEverythingBody:
    'Every uploaded record on this phone goes to this server, practice records too. The phone can’t take them back.',
  send: 'Send',
  keepThemBack: 'Don’t send them',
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
