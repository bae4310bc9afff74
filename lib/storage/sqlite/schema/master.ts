import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ListType } from '@/data/fields';

export const sites = sqliteTable('sites', {
  id: text().primaryKey(),
  code: text().notNull(),
  name: text().notNull(),
  region: text().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  updatedAt: text().notNull(),
  searchText: text().notNull(),
});

export const masterItems = sqliteTable('master_items', {
  id: text().notNull(),
  listType: text().$type<ListType>().notNull(),
  code: text().notNull(),
  label: text().notNull(),
  region: text().notNull(),
  sortOrder: integer().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  updatedAt: text().notNull(),
  searchText: text().notNull(),
});

/** The staged pages of a pull. */
export const masterPages = sqliteTable('master_pages', {
  sites: text({ mode: 'json' }).notNull(),
  items: text({ mode: 'json' }).notNull(),
});
