import { eq, inArray, notInArray, sql, type SQL } from 'drizzle-orm';

import type { Announce } from '../change';
import { NO_COUNTS, type QueueEntry, type QueueRepository } from '../repository/queue';
import type { Database } from './connection';
import { selectPatients, uploadColumns } from './patientRows';
import { patients } from './schema/patients';
import { statusCounts } from './schema/queue';

export function sqliteQueue(db: Database, announce: Announce): QueueRepository {
  const entriesWhere = (where: SQL): Promise<QueueEntry[]> =>
    db.select({ localId: patients.localId, upload: uploadColumns }).from(patients).where(where);

  return {
    waiting({ afterSeq, excluding, backingOff, limit }) {
      const free = sql`seq > ${afterSeq} AND ${notInArray(patients.localId, excluding)}`;
      const due = backingOff ? sql`(retry_at <= ${backingOff.from} OR retry_at > ${backingOff.to})` : sql`1`;
      const oldest = sql`(
        SELECT seq FROM patients WHERE status = 'pending' AND ${free}
        UNION ALL
        SELECT seq FROM patients INDEXED BY patients_failed WHERE status = 'failed' AND ${due} AND ${free}
        ORDER BY seq LIMIT ${limit})`;
      return selectPatients(db, inArray(patients.seq, oldest));
    },

    uploading: () => entriesWhere(eq(patients.status, 'uploading')),

    entries: (localIds) => entriesWhere(inArray(patients.localId, localIds)),

    // One statement for the batch: on a phone each one is several calls into native code.
    async update(entries) {
      const changes = Object.keys(uploadColumns).map((field) => [field, sql.raw(`entry.value->>'$.upload.${field}'`)]);
      await db
        .update(patients)
        .set(Object.fromEntries(changes))
        .from(sql`json_each(${JSON.stringify(entries)}) AS entry`)
        .where(eq(patients.localId, sql`entry.value->>'localId'`));
      announce({ topic: 'records', localIds: entries.map(({ localId }) => localId) });
    },

    async counts() {
      const counts = { ...NO_COUNTS };
      for (const { status, hasRetry, total } of await db.select().from(statusCounts)) {
        counts[status] += total;
        if (status === 'failed' && !hasRetry) counts.stalled = total;
      }
      return counts;
    },
  };
}
