import type { Status } from '@/lib/domain/queue/uploadState';

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function firstFew(items: string[], most: number): string {
  return `${items.slice(0, most).join(', ')}${items.length > most ? ` and ${items.length - most} more` : ''}`;
}

/** A label as it reads inside a sentence, where "ID" and "SpO₂" keep their capitals. */
export function inSentence(label: string): string {
  return /^.[^A-Z]*$/.test(label) ? label.toLowerCase() : label;
}

/** The parts that are there, on one line. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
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
  deviceError: 'The phone could not store that. Try again, or restart the app.',
  tabs: { Patients: 'Patients', Sync: 'Sync', Settings: 'Settings' },
};

export const statusNames: Record<Status, string> = {
  draft: 'Draft',
  pending: 'Pending',
  uploading: 'Uploading',
  failed: 'Failed',
  uploaded: 'Uploaded',
};
