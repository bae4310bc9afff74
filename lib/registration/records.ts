import type { Patient, PatientSummary, Sequenced, StatusEvent } from '@/lib/domain/patient';
import { parseSearch } from '@/lib/domain/search';
import type { Viewer } from '@/lib/domain/session';
import { isEditable, type Status } from '@/lib/domain/uploadState';
import type { Dependencies } from '@/lib/platform/dependencies';
import type { Holds } from '@/lib/sync/holds';

export const PAGE_SIZE = 45;

export interface ListFilter {
  search: string;
  status: Status | null;
}

export interface OpenedRecord {
  patient: Patient;
  history: StatusEvent[];
}

export interface Records {
  /** Newest first. `before` is the `seq` of the last row already shown. */
  page(viewer: Viewer, filter: ListFilter, before?: number | null): Promise<Sequenced<PatientSummary>[]>;
  open(viewer: Viewer, localId: string): Promise<OpenedRecord | null>;
  /** False if the record is being uploaded, or has been. */
  remove(viewer: Viewer, localId: string): Promise<boolean>;
}

export function createRecords({ store }: Dependencies, holds: Holds): Records {
  return {
    page: (viewer, { search, status }, before = null) =>
      store.read(({ patients }) =>
        patients.page(viewer, { terms: parseSearch(search), status, before, limit: PAGE_SIZE }),
      ),

    open: (viewer, localId) =>
      store.read(async ({ patients }) => {
        const patient = await patients.get(viewer, localId);
        return patient && { patient, history: await patients.history(viewer, localId) };
      }),

    async remove(viewer, localId) {
      const removed = await store.write(async ({ patients, unsaved, withdrawals }) => {
        const patient = await patients.get(viewer, localId);
        if (!patient || !isEditable(patient.upload.status)) return false;
        await patients.remove(localId);
        await unsaved.remove(localId, null);
        if (patient.upload.everClaimed) await withdrawals.add(localId);
        return true;
      });
      if (removed) holds.released.emit();
      return removed;
    },
  };
}
