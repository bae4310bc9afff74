import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const unsavedForms = sqliteTable('unsaved_forms', {
  userId: text().notNull(),
  localId: text().notNull(),
  siteId: text().notNull(),
  personId: text(),
  origins: text(),
  takenAt: text(),
  editedVersion: text(),
  holdsUpload: integer({ mode: 'boolean' }).notNull(),
  json: text().notNull(),
  typedAt: text().notNull(),
});
