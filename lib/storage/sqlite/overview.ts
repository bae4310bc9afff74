import { and, count, gte, inArray, lt, ne, type SQL } from 'drizzle-orm';

import type { OverviewRepository, TimeSpan } from '../repository/overview';
import type { Database } from './connection';
import { shownTo } from './ownerFilter';
import { selectPatients } from './patientRows';
import { patients } from './schema/patients';
import { statusCounts } from './schema/queue';

function createdIn({ from, to }: TimeSpan): SQL | undefined {
  return and(gte(patients.createdAt, from), lt(patients.createdAt, to));
}

export function sqliteOverview(db: Database): OverviewRepository {
  return {
    async counts(viewer) {
      const counts = { draft: 0, pending: 0, uploading: 0, failed: 0, uploaded: 0 };
      const rows = await db.select().from(statusCounts).where(shownTo(viewer));
      for (const { status, total } of rows) counts[status] += total;
      return counts;
    },

    registeredIn: (viewer, span) => selectPatients(db, and(createdIn(span), shownTo(viewer))),

    async countSubmittedIn(viewer, span) {
      const submitted = and(createdIn(span), shownTo(viewer), ne(patients.status, 'draft'));
      return (await db.select({ total: count() }).from(patients).where(submitted))[0]?.total ?? 0;
    },

    among: (viewer, localIds) => selectPatients(db, and(inArray(patients.localId, localIds), shownTo(viewer))),
  };
}
