import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Status } from '@/lib/domain/queue/uploadState';

import type { UploadLogEntry } from '../../repository/uploadLog';

export const statusCounts = sqliteTable('status_counts', {
  createdBy: text().notNull(),
  status: text().$type<Status>().notNull(),
  /** Whether the records have a retry time, or are in their grace period. */
  hasTimer: integer({ mode: 'boolean' }).notNull(),
  total: integer().notNull(),
});

export const withdrawals = sqliteTable('withdrawals', { localId: text().primaryKey() });

export const uploadLog = sqliteTable('upload_log', {
  seq: integer().primaryKey(),
  at: text().notNull(),
  code: text().$type<UploadLogEntry['code']>().notNull(),
  shortIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const receipts = sqliteTable('receipts', {
  localId: text().primaryKey(),
  /** Null for a withdrawal. */
  patientSeq: integer(),
  /** As it was at upload: a later sign-in can move the record to another user ID. */
  author: text(),
  registryId: text(),
  /** Null while the registry is owed it. */
  number: integer(),
  attemptCount: integer().notNull(),
  retryAt: integer(),
  refused: integer({ mode: 'boolean' }).notNull(),
});
