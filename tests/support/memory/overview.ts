import { ownerShownTo, type Viewer } from '@/lib/domain/accounts/session';
import type { OverviewRepository, TimeSpan } from '@/lib/storage/repository/overview';

import type { MemoryState } from './state';

export function memoryOverview(state: MemoryState): OverviewRepository {
  const shownTo = (viewer: Viewer) =>
    state.rows
      .map(({ patient }) => patient)
      .filter(({ createdBy }) => [null, createdBy].includes(ownerShownTo(viewer)));
  const takenIn = (viewer: Viewer, { from, to }: TimeSpan) =>
    shownTo(viewer).filter(({ vitals: { takenAt } }) => takenAt >= from && takenAt < to);
  return {
    async counts(viewer) {
      const counts = { draft: 0, pending: 0, uploading: 0, failed: 0, uploaded: 0 };
      for (const { upload } of shownTo(viewer)) counts[upload.status] += 1;
      return counts;
    },
    measuredIn: async (viewer, span) => takenIn(viewer, span),
    countSubmittedIn: async (viewer, span) =>
      takenIn(viewer, span).filter(({ upload }) => upload.status !== 'draft').length,
    among: async (viewer, localIds) => shownTo(viewer).filter(({ localId }) => localIds.includes(localId)),
  };
}
