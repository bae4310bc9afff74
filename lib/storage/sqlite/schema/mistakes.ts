import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Mistake } from '@/lib/domain/queue/mistake';

export const mistakes = sqliteTable('mistakes', {
  seq: integer().primaryKey(),
  localId: text().notNull(),
  patientLocalId: text().notNull(),
  createdBy: text().notNull(),
  updatedAt: text().notNull(),
  status: text().$type<Mistake['status']>().notNull(),
  everClaimed: integer({ mode: 'boolean' }).notNull(),
  attemptCount: integer().notNull(),
  retryAt: integer(),
  graceEndsAt: integer(),
  registryId: text(),
  receipt: integer(),
  text: text(),
  typing: text(),
});
