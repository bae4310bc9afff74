import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { matchKeysOf } from '@/lib/domain/duplicates';
import { searchTextOf } from '@/lib/domain/search';
import { ownerShownTo, type Viewer } from '@/lib/domain/session';

import type { Announce } from '../change';
import type { PatientRepository } from '../repository/patients';
import type { Database } from './connection';
import { selectPatients } from './patientRows';
import { patients, statusEvents, vitalSigns } from './schema/patients';
import { addToSearchIndex, matchingRecords, removeFromSearchIndex } from './searchIndex';
import { selectSummaries } from './summaries';

function visibleTo(viewer: Viewer): SQL | undefined {
  const owner = ownerShownTo(viewer);
  return owner === null ? undefined : eq(patients.createdBy, owner);
}

export function sqlitePatients(db: Database, announce: Announce): PatientRepository {
  /** Takes a record's old text out of the search index. */
  async function unindex(localId: string): Promise<void> {
    const [old] = await db
      .select({ seq: patients.seq, createdBy: patients.createdBy, searchText: patients.searchText })
      .from(patients)
      .where(eq(patients.localId, localId));
    if (old) await removeFromSearchIndex(db, { ...old, localId });
  }

  return {
    async get(viewer, localId) {
      const [row] = await selectPatients(db, and(eq(patients.localId, localId), visibleTo(viewer)));
      if (!row) return null;
      const { seq: _seq, ...patient } = row;
      return patient;
    },

    async page(viewer, { terms, status, before, limit, localIds }) {
      const found = matchingRecords({
        terms,
        owner: ownerShownTo(viewer),
        before: before ?? Number.MAX_SAFE_INTEGER,
        source: sql.raw(`patients INDEXED BY ${status ? 'patients_listed_by_status' : 'patients_listed'}`),
        filter: and(
          visibleTo(viewer),
          status ? eq(patients.status, status) : undefined,
          localIds &&
            sql`seq IN (SELECT seq FROM patients WHERE local_id IN (SELECT value FROM json_each(${JSON.stringify(localIds)})))`,
        ),
      });
      return selectSummaries(db, sql`${found} LIMIT ${limit}`);
    },

    near: async () => [],

    history: (viewer, localId) =>
      db
        .select(getTableColumns(statusEvents))
        .from(statusEvents)
        .innerJoin(patients, eq(patients.localId, statusEvents.patientLocalId))
        .where(and(eq(patients.localId, localId), visibleTo(viewer)))
        .orderBy(sql`status_events.seq`),

    async save({ details, vitals, birth, upload, draftText, ...rest }) {
      const { nameKey, idKey } = matchKeysOf(details, birth);
      const searchText = searchTextOf(details);
      const born = { bornOn: birth?.bornOn ?? null, bornEstimated: birth?.estimated ?? null };
      const row = {
        ...rest,
        draftText: draftText && JSON.stringify(draftText),
        ...details,
        ...upload,
        ...born,
        nameKey,
        idKey,
        searchText,
      };
      await unindex(rest.localId);
      const saved = await db
        .insert(patients)
        .values(row)
        .onConflictDoUpdate({ target: patients.localId, set: row })
        .returning({ seq: patients.seq })
        .get();
      await db
        .insert(vitalSigns)
        .values({ ...vitals, patientSeq: saved.seq })
        .onConflictDoUpdate({ target: vitalSigns.patientSeq, set: vitals });
      await addToSearchIndex(db, { ...row, seq: saved.seq });
      announce({ topic: 'records', localIds: [rest.localId] });
    },

    async addEvents(events) {
      if (events.length > 0) await db.insert(statusEvents).values(events);
    },

    async remove(localId) {
      await unindex(localId);
      await db.delete(patients).where(eq(patients.localId, localId));
      announce({ topic: 'records', localIds: [localId] });
    },
  };
}
