import type { Status } from '@/lib/domain/uploadState';

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export const common = {
  appName: 'Patient Registry',
  preview: 'Web preview – not for real patients',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  clearSearch: 'Clear search',
  tryAgain: 'Try again',
  loading: 'Loading',
  noName: 'No name yet',
  notGiven: 'Not given',
  needsInternet: 'Needs internet',
  clockWrong: 'This phone’s clock looks wrong. Set the date and time in the phone’s settings.',
  diskFull: 'The phone’s storage is full. Delete some photos or videos, then try again.',
  deviceError: 'The phone could not store that. Check that it has free storage, then try again.',
  tabs: { Patients: 'Patients', Sync: 'Sync', Settings: 'Settings' },
};

export const statusNames: Record<Status, string> = {
  draft: 'Draft',
  pending: 'Pending',
  uploading: 'Uploading',
  failed: 'Failed',
  uploaded: 'Uploaded',
};
