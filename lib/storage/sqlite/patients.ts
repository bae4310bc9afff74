import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { storedOrigins } from '@/lib/domain/people/origins';

import type { Announce } from '../change';
import type { PatientRepository } from '../repository/patients';
import { columnList, upsertBy } from './columnList';
import type { Database } from './connection';
import { each } from './each';
import { shownTo } from './ownerFilter';
import { addKeys, hasSameKeys, keyColumnsOf, keyedRow, removeKeys } from './patientKeys';
import { selectPatients } from './patientRows';
import { patients, statusEvents, vitalSigns } from './schema/patients';
import { exactPage, nearRecords } from './search';
import { changeOwnerInSearchIndex } from './searchIndex';
import { selectSummaries } from './summaries';

const { seq: _seq, ...savedColumns } = getTableColumns(patients);
const upsertPatient = upsertBy(patients.localId, columnList(savedColumns));
const upsertVitals = upsertBy(vitalSigns.patientSeq, columnList(getTableColumns(vitalSigns)));

export function sqlitePatients(db: Database, announce: Announce): PatientRepository {
  return {
    async get(viewer, localId) {
      const [row] = await selectPatients(db, eq(patients.localId, localId), shownTo(viewer));
      if (!row) return null;
      const { seq: _seq, ...patient } = row;
      return patient;
    },

    page: (viewer, query) => selectSummaries(db, exactPage(viewer, query)),

    async near(viewer, query) {
      const bestFirst = await nearRecords(db, viewer, query);
      if (bestFirst.length === 0) return [];
      const rows = await selectSummaries(db, sql`SELECT value FROM ${each(bestFirst)}`);
      return rows.sort((a, b) => bestFirst.indexOf(a.seq) - bestFirst.indexOf(b.seq));
    },

    history: (viewer, localId) =>
      db
        .select(getTableColumns(statusEvents))
        .from(statusEvents)
        .innerJoin(patients, eq(patients.localId, statusEvents.patientLocalId))
        .where(and(eq(patients.localId, localId), shownTo(viewer)))
        .orderBy(sql`status_events.seq`),

    async save({ details, vitals, birth, upload, draftText, origins, ...rest }) {
      const born = { bornOn: birth?.bornOn ?? null, bornEstimated: birth?.estimated ?? null };
      const row = {
        ...rest,
        draftText: draftText && JSON.stringify(draftText),
        origins: storedOrigins(origins),
        ...details,
        ...upload,
        ...born,
        ...keyColumnsOf({ details, draftText }),
      };
      const old = await keyedRow(db, rest.localId);
      const [seq] = await db.get<[number]>(sql`${upsertPatient(row)} RETURNING seq`);
      await db.run(upsertVitals({ ...vitals, patientSeq: seq }));
      const keyed = { ...row, seq };
      if (!old || !hasSameKeys(old, keyed)) {
        if (old) await removeKeys(db, old);
        await addKeys(db, [keyed]);
      }
      announce({ topic: 'records', localIds: [rest.localId] });
    },

    async addEvents(events) {
      if (events.length > 0) await db.insert(statusEvents).values(events);
    },

    async remove(localId) {
      const old = await keyedRow(db, localId);
      if (old) await removeKeys(db, old);
      await db.delete(patients).where(eq(patients.localId, localId));
      announce({ topic: 'records', localIds: [localId] });
      announce({ topic: 'erased' });
    },

    async changeOwner(from, to) {
      const changed = await db
        .update(patients)
        .set({ createdBy: to })
        .where(eq(patients.createdBy, from))
        .returning({ localId: patients.localId });
      if (changed.length === 0 || from === to) return;
      await changeOwnerInSearchIndex(db, from, to);
      announce({ topic: 'records', localIds: changed.map(({ localId }) => localId) });
    },
  };
}
