import { MAX_AUTOMATIC_ATTEMPTS, GRACE_PERIOD } from '@/lib/domain/queue/uploadState';
import { SECOND } from '@/lib/domain/time/moments';

import { counted, inSentence } from './common';

export const list = {
  search: 'Search patients',
  searchPlaceholder: 'Name, phone or ID',
  filters: 'Show',
  all: 'All',
  register: 'Register patient',
  empty: 'No patients registered yet — tap + to register the first.',
  noMatch: 'No patient matches.',
  noMatchWithStatus: 'No patient with this status matches. Choose All to search the rest.',
  noneWithStatus: 'No records with this status. Choose All to see the rest.',
  registerNamed: 'Register this name',
  near: 'Near spellings',
  flags: (count: number): string => counted(count, 'flag'),
  readyToSubmit: 'Ready to submit',
};

export const saved = {
  headlines: {
    new: (name: string): string => `${name} is saved`,
    edited: (name: string): string => `Changes to ${name} are saved`,
    draft: (name: string): string => `Draft saved: ${name}`,
  },
  waits: `Upload waits ${GRACE_PERIOD / SECOND} seconds`,
  registerNext: 'Register next',
  sameHousehold: 'Same household',
};

export const tally = {
  today: 'Today',
  earlier: 'Earlier day',
  later: 'Later day',
  total: (count: number, everyones: boolean): string =>
    `${counted(count, 'patient')} registered ${everyones ? 'on this phone' : 'by you'}`,
  drafts: (count: number): string => `${counted(count, 'draft')}, not counted`,
  ageBand: 'Age in years',
  flagged: 'Flagged',
  nobodyFlagged: 'Nobody was flagged.',
};

export const detail = {
  title: 'Patient',
  edit: 'Edit',
  delete: 'Delete',
  newVisit: 'New visit',
  deleteTitle: 'Delete this record?',
  deleteBody: (name: string): string =>
    `The record of ${name} is removed, with its vitals and history. This can’t be undone.`,
  keep: 'Keep',
  deleteRefused: 'Not deleted. The upload began first.',
  gone: 'This record is no longer on this phone.',
  locked: {
    uploading: 'Uploading now, so it can’t be changed.',
    uploaded: 'The office has this record. It is read-only.',
  },
  waits: `Upload waits ${GRACE_PERIOD / SECOND} seconds after saving, so that a slip can be mended.`,
  lastError: 'Last upload error',
  attempts: (count: number): string => `Attempts: ${count}`,
  nextTry: (when: string): string => `Next try: ${when}`,
  stalled: `After ${MAX_AUTOMATIC_ATTEMPTS} attempts it waits for “Upload now” in Sync.`,
  registered: 'Registered',
  by: 'By',
  editedBy: 'Edited by',
  measured: 'Vitals taken',
  unknownStaff: 'A colleague',
  localId: 'Local ID',
  notGiven: (labels: string[]): string => `Not given: ${labels.map(inSentence).join(', ')}`,
  otherVisits: 'Other visits',
  history: 'History',
};
