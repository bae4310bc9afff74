import { and, desc, eq, inArray, lte, ne, sql } from 'drizzle-orm';

import {
  UPLOAD_LOG_LENGTH,
  type StoredValues,
  type UnsavedFormRepository,
  type UploadLogRepository,
  type ValueRepository,
  type WithdrawalRepository,
} from '../repository';
import { storedValues, unsavedForms, uploadLog, withdrawals, type Database } from './schema';

export function sqliteWithdrawals(db: Database): WithdrawalRepository {
  return {
    add: async (localId) => void (await db.insert(withdrawals).values({ localId }).onConflictDoNothing()),
    all: async () =>
      (
        await db
          .select()
          .from(withdrawals)
          .orderBy(sql`rowid`)
      ).map((row) => row.localId),
    remove: async (localIds) => void (await db.delete(withdrawals).where(inArray(withdrawals.localId, localIds))),
  };
}

export function sqliteUnsavedForms(db: Database): UnsavedFormRepository {
  return {
    async put(row) {
      await db
        .insert(unsavedForms)
        .values(row)
        .onConflictDoUpdate({ target: [unsavedForms.userId, unsavedForms.localId], set: row });
    },
    ofUser: (userId) =>
      db
        .select()
        .from(unsavedForms)
        .where(eq(unsavedForms.userId, userId))
        .orderBy(sql`rowid DESC`),
    async heldIds() {
      const rows = await db
        .select({ localId: unsavedForms.localId })
        .from(unsavedForms)
        .where(eq(unsavedForms.holdsUpload, true));
      return rows.map((row) => row.localId);
    },
    async endHoldsOfOthers(userId) {
      await db.update(unsavedForms).set({ holdsUpload: false }).where(ne(unsavedForms.userId, userId));
    },
    async remove(localId, userId) {
      const ofUser = userId === null ? undefined : eq(unsavedForms.userId, userId);
      await db.delete(unsavedForms).where(and(eq(unsavedForms.localId, localId), ofUser));
    },
  };
}

export function sqliteUploadLog(db: Database): UploadLogRepository {
  return {
    async add(entry) {
      const { seq } = await db.insert(uploadLog).values(entry).returning({ seq: uploadLog.seq }).get();
      await db.delete(uploadLog).where(lte(uploadLog.seq, seq - UPLOAD_LOG_LENGTH));
    },
    latest: (limit) =>
      db
        .select({ at: uploadLog.at, code: uploadLog.code, shortIds: uploadLog.shortIds })
        .from(uploadLog)
        .orderBy(desc(uploadLog.seq))
        .limit(limit),
  };
}

export function sqliteValues(db: Database): ValueRepository {
  return {
    async get(key) {
      const [row] = await db.select().from(storedValues).where(eq(storedValues.key, key));
      return (row?.value ?? null) as StoredValues[typeof key] | null;
    },
    async set(key, value) {
      await (value === null
        ? db.delete(storedValues).where(eq(storedValues.key, key))
        : db
            .insert(storedValues)
            .values({ key, value })
            .onConflictDoUpdate({ target: storedValues.key, set: { value } }));
    },
  };
}
