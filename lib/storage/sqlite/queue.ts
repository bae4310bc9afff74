import { count, eq, inArray, sql, type Column, type SQL } from 'drizzle-orm';

import { isVitalName } from '@/lib/domain/form/fields';
import type { AddedField } from '@/lib/domain/wire/addedFields';

import type { Announce } from '../change';
import { NO_COUNTS, type DueQuery, type QueueDelays, type QueueEntry, type QueueRepository } from '../repository/queue';
import type { Database } from './connection';
import { each, isAmong } from './each';
import { selectPatients, uploadColumns } from './patientRows';
import { patients, vitalSigns } from './schema/patients';
import { statusCounts } from './schema/queue';

const QUEUED = sql`status IN ('pending', 'uploading', 'failed')`;
const REFUSED = sql`seq IN (
  SELECT seq FROM patients INDEXED BY patients_refused WHERE status = 'failed' AND instr(last_error, '"code":"rejected"'))`;

export function isDue(at: Column, { from, to }: { from: number; to: number }): SQL {
  return sql`(${at} <= ${from} OR ${at} > ${to})`;
}

export function hasValueIn(fields: AddedField[]): SQL {
  const tests = fields.map((field) =>
    isVitalName(field)
      ? sql`(SELECT ${vitalSigns[field]} FROM vital_signs WHERE patient_seq = patients.seq) IS NOT NULL`
      : sql`${patients[field]} IS NOT NULL`,
  );
  return sql`(${sql.join([sql`0`, ...tests], sql` OR `)})`;
}

function dueSeqs({ afterSeq, excluding, backingOff, takesInGrace, dropped, limit }: DueQuery): SQL {
  const free = sql`seq > ${afterSeq} AND NOT ${isAmong(patients.localId, excluding)} AND NOT ${hasValueIn(dropped)}`;
  const ready = takesInGrace ? sql`1` : sql`grace_ends_at IS NULL`;
  const due = backingOff ? isDue(patients.retryAt, backingOff) : sql`1`;
  return sql`(
    SELECT seq FROM patients WHERE status = 'pending' AND ${ready} AND ${free}
    UNION ALL
    SELECT seq FROM patients INDEXED BY patients_failed WHERE status = 'failed' AND ${due} AND ${free}
    ORDER BY seq LIMIT ${limit})`;
}

export function sqliteQueue(db: Database, announce: Announce): QueueRepository {
  const entriesWhere = (where: SQL): Promise<QueueEntry[]> =>
    db.select({ localId: patients.localId, upload: uploadColumns }).from(patients).where(where);

  return {
    waiting: (query) => selectPatients(db, inArray(patients.seq, dueSeqs(query))),

    countWaiting: (query) => db.$count(dueSeqs(query)),

    pastGrace: (span) =>
      entriesWhere(sql`seq IN (
        SELECT seq FROM patients INDEXED BY patients_in_grace
        WHERE grace_ends_at IS NOT NULL AND ${isDue(patients.graceEndsAt, span)})`),

    uploading: () => entriesWhere(eq(patients.status, 'uploading')),

    refused: () => entriesWhere(REFUSED),

    refusedByAuthor: () =>
      db
        .select({ createdBy: patients.createdBy, total: count() })
        .from(patients)
        .where(REFUSED)
        .groupBy(patients.createdBy),

    entries: (localIds) => entriesWhere(isAmong(patients.localId, localIds)),

    // One statement for the batch: on a phone each one is several calls into native code.
    async update(entries) {
      const changes = Object.keys(uploadColumns).map((field) => [field, sql.raw(`entry.value->>'$.upload.${field}'`)]);
      await db
        .update(patients)
        .set(Object.fromEntries(changes))
        .from(sql`${each(entries)} AS entry`)
        .where(eq(patients.localId, sql`entry.value->>'localId'`));
      announce({ topic: 'records', localIds: entries.map(({ localId }) => localId) });
    },

    async counts() {
      const counts = { ...NO_COUNTS };
      for (const { status, hasTimer, total } of await db.select().from(statusCounts)) {
        counts[status] += total;
        if (status === 'failed' && !hasTimer) counts.stalled += total;
        if (status === 'pending' && hasTimer) counts.inGrace += total;
      }
      return counts;
    },

    delays: (dropped, notBefore) =>
      db
        .select({
          awaitingUpgrade:
            dropped.length > 0 ? db.$count(patients, sql`${QUEUED} AND ${hasValueIn(dropped)}`) : sql<number>`0`,
          nextRetryAt: sql<number | null>`(SELECT min(retry_at) FROM patients INDEXED BY patients_by_retry
            WHERE status = 'failed' AND retry_at IS NOT NULL)`,
          waitingSince: sql<string | null>`(SELECT min(updated_at) FROM patients INDEXED BY patients_queued_since
            WHERE ${QUEUED} AND updated_at >= ${notBefore})`,
        })
        .from(sql`(SELECT 1)`)
        .get() as Promise<QueueDelays>,
  };
}
