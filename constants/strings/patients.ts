import type { FlaggedReading } from '@/lib/domain/people/patient';
import type { Count } from '@/lib/domain/people/tally';
import { MAX_AUTOMATIC_ATTEMPTS, GRACE_PERIOD } from '@/lib/domain/queue/uploadState';
import { SECOND } from '@/lib/domain/time/moments';

import { counted, inSentence } from './common';
import { fieldLabels, form } from './form';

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
  noneOfThese: 'None of these?',
  noneOfTheseWithStatus: 'None of these? Choose All to search the rest.',
  registerNamed: 'Register this name',
  near: 'Near spellings',
  flags: (count: number): string => counted(count, 'flag'),
  readyToSubmit: 'Ready to submit',
};

export const flagged = {
  reading: ({ name, value }: FlaggedReading): string => `${fieldLabels[name]} ${value}`,
  spoken: (reading: FlaggedReading): string => `${flagged.reading(reading)}: ${form.flag(reading)}`,
};

export const discarding = {
  title: 'Discard this form?',
  body: 'What was typed in it will be gone. This can’t be undone.',
  keep: 'Keep',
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
  people: 'People',
  visits: 'Visits',
  peopleNoun: (count: number): string => (count === 1 ? 'person' : 'people'),
  visitsNoun: (count: number): string => (count === 1 ? 'visit' : 'visits'),
  flaggedNoun: 'flagged',
  visitCount: (count: number): string => `${count} ${tally.visitsNoun(count)}`,
  count: ({ people, visits }: Count): string => `${people} ${tally.peopleNoun(people)}, ${tally.visitCount(visits)}`,
  yours: 'Your records',
  everyones: 'All records on this phone',
  drafts: (count: number): string => `${counted(count, 'draft')} not counted`,
  none: 'No submitted visits on this day.',
  allSites: 'All sites',
  ageBand: 'Age in years',
  flagged: 'Flagged',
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
