import { and, eq, gt, isNotNull, isNull, lt, max, or, sql, type SQL } from 'drizzle-orm';

import { DUE_AT_ONCE } from '@/lib/domain/queue/mistake';

import type { Announce } from '../change';
import type { ReceiptCounts, ReceiptRepository } from '../repository/receipts';
import type { Database } from './connection';
import { each, isAmong } from './each';
import { selectPatients } from './patientRows';
import { hasValueIn, isDue } from './queue';
import { mistakes } from './schema/mistakes';
import { patients } from './schema/patients';
import { receipts } from './schema/queue';
import { sqliteWithdrawals } from './withdrawals';

const isRecord = isNotNull(receipts.patientSeq);
const owedTo = (registryId: string): SQL | undefined =>
  and(eq(receipts.registryId, registryId), isNull(receipts.number));
const unplaced = and(isNull(receipts.registryId), isNull(receipts.number));

export function sqliteReceipts(db: Database, announce: Announce): ReceiptRepository {
  async function owe(registryId: string, where?: SQL): Promise<void> {
    await db
      .update(receipts)
      .set({ registryId, number: null, attemptCount: 0, retryAt: null, refused: false })
      .where(where);
    // A withdrawal holds nothing but an ID, so one whose registry is unknown is simply sent too.
    for (const owed of [owedTo(registryId), unplaced]) {
      const taken = await db
        .delete(receipts)
        .where(and(owed, isNull(receipts.patientSeq)))
        .returning({ localId: receipts.localId });
      for (const { localId } of taken) await sqliteWithdrawals(db, announce).add(localId);
    }
    announce({ topic: 'server' });
  }

  async function oweMistakes(where: SQL | undefined): Promise<void> {
    await db.update(mistakes).set(DUE_AT_ONCE).where(where);
    announce({ topic: 'mistakes' });
  }

  return {
    async keep(localIds, { registryId, number }) {
      await db.run(sql`
        INSERT OR REPLACE INTO receipts (local_id, patient_seq, author, registry_id, number)
        SELECT id.value, seq, created_by, ${registryId}, ${number}
        FROM ${each(localIds)} AS id LEFT JOIN patients ON local_id = id.value`);
      announce({ topic: 'server' });
    },

    async last(registryId) {
      const [row] = await db
        .select({ number: max(receipts.number) })
        .from(receipts)
        .where(eq(receipts.registryId, registryId));
      const [reported] = await db
        .select({ number: max(mistakes.receipt) })
        .from(mistakes)
        .where(eq(mistakes.registryId, registryId));
      return Math.max(row?.number ?? 0, reported?.number ?? 0);
    },

    async isHeldBy(registryId, localId) {
      const [row] = await db.select().from(receipts).where(eq(receipts.localId, localId));
      return row?.registryId === registryId && row.number !== null;
    },

    async voidAfter(registryId, number) {
      await owe(registryId, and(eq(receipts.registryId, registryId), gt(receipts.number, number)));
      await oweMistakes(and(eq(mistakes.registryId, registryId), gt(mistakes.receipt, number)));
    },

    async unplacedAuthors(limit) {
      const rows = await db
        .selectDistinct({ author: sql<string>`author` })
        .from(receipts)
        .where(and(unplaced, isRecord))
        .limit(limit);
      return rows.map(({ author }) => author);
    },

    place: (authors, registryId) => owe(registryId, and(unplaced, isAmong(receipts.author, authors))),

    async oweAll(registryId) {
      await owe(registryId);
      await oweMistakes(eq(mistakes.status, 'uploaded'));
    },

    async owed(registryId, { afterSeq, backingOff, dropped, limit }) {
      const due = backingOff ? or(isNull(receipts.retryAt), isDue(receipts.retryAt, backingOff)) : undefined;
      const rows = await db
        .select({ seq: patients.seq, attemptCount: receipts.attemptCount })
        .from(receipts)
        .innerJoin(patients, eq(patients.seq, receipts.patientSeq))
        .where(and(owedTo(registryId), gt(receipts.patientSeq, afterSeq), due, sql`NOT ${hasValueIn(dropped)}`))
        .orderBy(receipts.patientSeq)
        .limit(limit);
      const attempts = new Map(rows.map(({ seq, attemptCount }) => [seq, attemptCount]));
      const records = await selectPatients(db, isAmong(patients.seq, [...attempts.keys()]));
      return records.map((patient) => ({ patient, attemptCount: attempts.get(patient.seq) ?? 0 }));
    },

    async noteFailed({ localId, ...state }) {
      await db.update(receipts).set(state).where(eq(receipts.localId, localId));
      announce({ topic: 'server' });
    },

    async forgetRefusals() {
      await db.run(sql`UPDATE receipts INDEXED BY receipts_refused SET refused = 0, retry_at = NULL WHERE refused`);
      announce({ topic: 'server' });
    },

    counts(registryId) {
      const total = (where: SQL | undefined): SQL<number> => db.$count(receipts, where);
      // Two ranges, since "not equal" would read this registry's rows too.
      const [before, after] = [lt, gt].map((side) => total(and(side(receipts.registryId, registryId), isRecord)));
      return db
        .select({
          owed: total(and(owedTo(registryId), isRecord)),
          refused: total(sql`registry_id = ${registryId} AND refused`),
          elsewhere: sql<number>`${before} + ${after}`,
        })
        .from(sql`(SELECT 1)`)
        .get() as Promise<ReceiptCounts>;
    },
  };
}
