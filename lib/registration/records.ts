import type { Dependencies } from '@/lib/dependencies';
import type { Viewer } from '@/lib/domain/accounts/session';
import {
  summaryOf,
  type Patient,
  type PatientSummary,
  type Sequenced,
  type StatusEvent,
} from '@/lib/domain/people/patient';
import { isEditable, type Status } from '@/lib/domain/queue/uploadState';
import { parseSearch } from '@/lib/domain/search/search';
import type { CalendarDate } from '@/lib/domain/time/calendar';
import type { PageQuery } from '@/lib/storage/repository/patients';
import type { Holds } from '@/lib/sync/holds';

import { readDaysWork, spanOf, type DayFilter, type DaysWork } from './daysWork';
import { recordsJoinedTo } from './people';

export const PAGE_SIZE = 45;
/** Few, since each keystroke reads them. Scrolling brings the rest. */
export const FIRST_NEAR = 10;

export interface ListFilter {
  search: string;
  status: Status | null;
}

export interface OpenedRecord {
  patient: Patient;
  history: StatusEvent[];
  /** The person's other records, oldest first. */
  otherVisits: PatientSummary[];
  /** The record that staff linked it to, unless the office has parted the two. */
  linkedId: string | null;
}

export type ListRow = Sequenced<PatientSummary>;

export interface Records {
  /** Newest first. `before` is the `seq` of the last row already shown. */
  page(viewer: Viewer, filter: ListFilter, before?: number | null): Promise<ListRow[]>;
  /** Those of these records that pass the filter. */
  rows(viewer: Viewer, filter: ListFilter, localIds: string[]): Promise<ListRow[]>;
  /** Names spelt nearly like the search, which `page` doesn't find. Best first. */
  near(viewer: Viewer, filter: ListFilter, limit?: number): Promise<ListRow[]>;
  counts(viewer: Viewer): Promise<Record<Status, number>>;
  /** Leaves out drafts. */
  visitsOn(viewer: Viewer, day: CalendarDate): Promise<number>;
  daysWork(viewer: Viewer, filter: DayFilter): Promise<DaysWork>;
  open(viewer: Viewer, localId: string): Promise<OpenedRecord | null>;
  /** Keeps a record from uploading while staff decide about it. Returns the function that lets go. */
  hold(localId: string): () => void;
  /** False if the record is being uploaded, or has been. */
  remove(viewer: Viewer, localId: string): Promise<boolean>;
}

export function createRecords({ store }: Dependencies, holds: Holds): Records {
  const find = (
    viewer: Viewer,
    { search, status }: ListFilter,
    range: Omit<PageQuery, 'terms' | 'status'>,
  ): Promise<ListRow[]> =>
    store.read(({ patients }) => patients.page(viewer, { terms: parseSearch(search), status, ...range }));

  return {
    page: (viewer, filter, before = null) => find(viewer, filter, { before, limit: PAGE_SIZE }),
    rows: (viewer, filter, localIds) => find(viewer, filter, { before: null, limit: localIds.length, localIds }),
    near: (viewer, filter, limit = FIRST_NEAR) =>
      store.read(({ patients }) => patients.near(viewer, { ...filter, limit })),
    counts: (viewer) => store.read(({ overview }) => overview.counts(viewer)),
    visitsOn: (viewer, day) => store.read(({ overview }) => overview.countSubmittedIn(viewer, spanOf(day))),
    daysWork: (viewer, filter) => store.read((repository) => readDaysWork(repository, viewer, filter)),
    hold: holds.hold,

    open: (viewer, localId) =>
      store.read(async (repository) => {
        const { patients } = repository;
        const patient = await patients.get(viewer, localId);
        if (!patient) return null;
        const joined = await recordsJoinedTo(repository, localId);
        const visits = await repository.overview.among(viewer, joined);
        const otherVisits = visits.filter((visit) => visit.localId !== localId).map(summaryOf);
        const linkedId = joined.find((id) => id === patient.personId) ?? null;
        return { patient, history: await patients.history(viewer, localId), otherVisits, linkedId };
      }),

    async remove(viewer, localId) {
      const removed = await store.write(async ({ patients, links, unsaved, values, withdrawals }) => {
        const patient = await patients.get(viewer, localId);
        if (!patient || !isEditable(patient.upload.status)) return false;
        await patients.remove(localId);
        await unsaved.remove(localId, null);
        await values.set(`notDuplicate:${localId}`, null);
        // The office must hear of a link that other visits are joined through, though it never had the record.
        const joinsOthers = patient.personId !== null && (await links.keepIfNeeded(localId, patient.personId));
        if (patient.upload.everClaimed || joinsOthers) await withdrawals.add(localId);
        return true;
      });
      if (removed) holds.released.emit();
      return removed;
    },
  };
}
