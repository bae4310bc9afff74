import { MAX_AUTOMATIC_ATTEMPTS } from '@/lib/domain/uploadState';

export const list = {
  search: 'Search patients',
  searchPlaceholder: 'Search name, phone or ID',
  clearSearch: 'Clear search',
  filters: 'Show',
  all: 'All',
  register: 'Register patient',
  registerNext: 'Register next',
  empty: 'No patients registered yet — tap + to register the first.',
  noMatch: 'No patient matches. Try fewer letters, or choose All.',
  noneWithStatus: 'No records with this status. Choose All to see the rest.',
  confirmations: { submitted: 'Saved on this phone', edited: 'Changes saved', draft: 'Draft saved' },
  id: (shortId: string): string => `ID ${shortId}`,
};

export const detail = {
  title: 'Patient',
  edit: 'Edit',
  delete: 'Delete',
  deleteTitle: 'Delete this record?',
  deleteBody: 'The patient, the vitals and the history are removed. This can’t be undone.',
  keep: 'Keep',
  deleteRefused: 'Not deleted. The upload began first.',
  gone: 'This record is no longer on this phone.',
  locked: {
    uploading: 'Uploading now, so it can’t be changed.',
    uploaded: 'The office has this record. It is read-only.',
  },
  lastError: 'Last upload error',
  attempts: (count: number): string => `Attempts: ${count}`,
  nextTry: (when: string): string => `Next try: ${when}`,
  stalled: `After ${MAX_AUTOMATIC_ATTEMPTS} attempts it waits for “Upload now” in Sync.`,
  site: 'Site',
  history: 'History',
};
