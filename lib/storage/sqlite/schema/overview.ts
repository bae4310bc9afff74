import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Status } from '@/lib/domain/uploadState';

export const ownerCounts = sqliteTable('owner_counts', {
  createdBy: text().notNull(),
  status: text().$type<Status>().notNull(),
  total: integer().notNull(),
});
