import { and, eq, ne, sql } from 'drizzle-orm';

import type { Announce } from '../change';
import type { UnsavedFormRepository } from '../repository/unsavedForms';
import type { Database } from './connection';
import { unsavedForms } from './schema/unsavedForms';

export function sqliteUnsavedForms(db: Database, announce: Announce): UnsavedFormRepository {
  return {
    async put(row) {
      await db
        .insert(unsavedForms)
        .values(row)
        .onConflictDoUpdate({ target: [unsavedForms.userId, unsavedForms.localId], set: row });
      announce({ topic: 'unsaved' });
    },
    ofUser: (userId) =>
      db
        .select()
        .from(unsavedForms)
        .where(eq(unsavedForms.userId, userId))
        .orderBy(sql`rowid DESC`),
    linkedTo: (personId) => db.select().from(unsavedForms).where(eq(unsavedForms.personId, personId)),
    async heldIds() {
      const rows = await db
        .select({ localId: unsavedForms.localId })
        .from(unsavedForms)
        .where(eq(unsavedForms.holdsUpload, true));
      return rows.map((row) => row.localId);
    },
    async endHoldsOfOthers(userId) {
      await db.update(unsavedForms).set({ holdsUpload: false }).where(ne(unsavedForms.userId, userId));
      announce({ topic: 'unsaved' });
    },
    async remove(localId, userId, options) {
      const ofUser = userId === null ? undefined : eq(unsavedForms.userId, userId);
      const removed = await db
        .delete(unsavedForms)
        .where(and(eq(unsavedForms.localId, localId), ofUser))
        .returning({ localId: unsavedForms.localId });
      if (removed.length === 0) return;
      announce({ topic: 'unsaved' });
      if (!options?.saved) announce({ topic: 'erased' });
    },
  };
}
