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

/** An entry's label in one language. A site's `list` is "site", and its `code` is the site's id. */
export const masterLabels = sqliteTable('master_labels', {
  list: text().notNull(),
  code: text().notNull(),
  language: text().notNull(),
  label: text().notNull(),
  /** The entry's, when this label came with it. */
  updatedAt: text().notNull(),
  searchText: text().notNull(),
});

/** The staged pages of a pull. */
export const masterPages = sqliteTable('master_pages', {
  sites: text({ mode: 'json' }).notNull(),
  items: text({ mode: 'json' }).notNull(),
  labels: text({ mode: 'json' }).notNull(),
});
