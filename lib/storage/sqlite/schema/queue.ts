import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Status } from '@/lib/domain/uploadState';

import type { UploadLogEntry } from '../../repository/uploadLog';

export const statusCounts = sqliteTable('status_counts', {
  status: text().$type<Status>().notNull(),
  hasRetry: integer({ mode: 'boolean' }).notNull(),
  total: integer().notNull(),
});

export const withdrawals = sqliteTable('withdrawals', { localId: text().primaryKey() });

export const uploadLog = sqliteTable('upload_log', {
  seq: integer().primaryKey(),
  at: text().notNull(),
  code: text().$type<UploadLogEntry['code']>().notNull(),
  shortIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});
