import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const officeLinks = sqliteTable('office_links', { localId: text().primaryKey(), personId: text().notNull() });

export const officeSeals = sqliteTable('office_seals', { localId: text().primaryKey(), seal: text().notNull() });
