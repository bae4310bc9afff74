import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Status } from '@/lib/domain/queue/uploadState';

import type { LostPart } from '../../repository/damage';

export const losses = sqliteTable('losses', {
  /** Null if the row stands for one record. */
  part: text().$type<LostPart>(),
  localId: text(),
  name: text(),
  createdBy: text(),
  status: text().$type<Status>(),
});
