import { and, count, gte, inArray, lt, ne, type SQL } from 'drizzle-orm';

import type { OverviewRepository, TimeSpan } from '../repository/overview';
import type { Database } from './connection';
import { isAmong } from './each';
import { shownTo } from './ownerFilter';
import { selectPatients } from './patientRows';
import { patients, vitalSigns } from './schema/patients';
import { statusCounts } from './schema/queue';

export function sqliteOverview(db: Database): OverviewRepository {
  /** As a subquery, so that SQLite starts from the span and never from the viewer's records. */
  function takenIn({ from, to }: TimeSpan): SQL {
    const inSpan = and(gte(vitalSigns.takenAt, from), lt(vitalSigns.takenAt, to));
    return inArray(patients.seq, db.select({ seq: vitalSigns.patientSeq }).from(vitalSigns).where(inSpan));
  }

  return {
    async counts(viewer) {
      const counts = { draft: 0, pending: 0, uploading: 0, failed: 0, uploaded: 0 };
      const rows = await db.select().from(statusCounts).where(shownTo(viewer));
      for (const { status, total } of rows) counts[status] += total;
      return counts;
    },

    measuredIn: (viewer, span) => selectPatients(db, takenIn(span), shownTo(viewer)),

    async countSubmittedIn(viewer, span) {
      const submitted = and(takenIn(span), shownTo(viewer), ne(patients.status, 'draft'));
      return (await db.select({ total: count() }).from(patients).where(submitted))[0]?.total ?? 0;
    },

    among: (viewer, localIds) => selectPatients(db, isAmong(patients.localId, localIds), shownTo(viewer)),
  };
}
