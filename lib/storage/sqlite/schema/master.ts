import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ListType } from '@/data/fields';

/** An entry as one pull brought it: see masterVersions.ts. A site's `code` is its id, which records refer to. */
export const masterItems = sqliteTable('master_items', {
  listType: text().$type<ListType | 'site'>().notNull(),
  code: text().notNull(),
  pull: integer().notNull(),
  id: text().notNull(),
  siteCode: text(),
  label: text().notNull(),
  region: text().notNull(),
  sortOrder: integer().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  updatedAt: text().notNull(),
  searchText: text().notNull(),
});

/** Such an entry's label in one language. */
export const masterLabels = sqliteTable('master_labels', {
  listType: text().$type<ListType | 'site'>().notNull(),
  code: text().notNull(),
  pull: integer().notNull(),
  language: text().notNull(),
  label: text().notNull(),
  searchText: text().notNull(),
});
