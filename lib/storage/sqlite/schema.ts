import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { FormText } from '@/lib/domain/formText';
import type { ListType } from '@/lib/domain/master';
import type { StatusEvent } from '@/lib/domain/patient';
import type { Failure, Status } from '@/lib/domain/uploadState';

import type { UploadLogEntry } from '../repository';

// The columns as queries see them. Keys, indexes and triggers are in migrations.ts.

export type Database = SqliteRemoteDatabase;

export const patients = sqliteTable('patients', {
  seq: integer().primaryKey(),
  localId: text().notNull(),
  siteId: text().notNull(),
  givenName: text().notNull(),
  familyName: text().notNull(),
  sexCode: text().notNull(),
  dateOfBirth: text(),
  estimatedAgeYears: integer(),
  phone: text(),
  villageCode: text(),
  idDocTypeCode: text(),
  idDocNumber: text(),
  visitTypeCode: text().notNull(),
  programCode: text(),
  payerCode: text(),
  notes: text(),
  ageEnteredOn: text().notNull(),
  draftText: text({ mode: 'json' }).$type<FormText>(),
  masterVersion: integer().notNull(),
  createdBy: text().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  status: text().$type<Status>().notNull(),
  attemptCount: integer().notNull(),
  lastError: text({ mode: 'json' }).$type<Failure>(),
  retryAt: integer(),
  claim: text(),
  everClaimed: integer({ mode: 'boolean' }).notNull(),
  serverId: text(),
  uploadedAt: text(),
  bornOn: text(),
  bornEstimated: integer({ mode: 'boolean' }),
  nameKey: text().notNull(),
  idKey: text(),
  searchText: text().notNull(),
});

export const vitalSigns = sqliteTable('vital_signs', {
  patientSeq: integer().primaryKey(),
  id: text().notNull(),
  weightKg: real(),
  heightCm: real(),
  temperatureC: real(),
  systolic: integer(),
  diastolic: integer(),
  pulseBpm: integer(),
  spo2Pct: integer(),
  respRate: integer(),
  bmi: real(),
  takenAt: text().notNull(),
});

export const statusEvents = sqliteTable('status_events', {
  id: text().notNull(),
  patientLocalId: text().notNull(),
  fromStatus: text().$type<Status>(),
  toStatus: text().$type<Status>().notNull(),
  at: text().notNull(),
  message: text().$type<NonNullable<StatusEvent['message']>>(),
});

export const statusCounts = sqliteTable('status_counts', {
  status: text().$type<Status>().notNull(),
  hasRetry: integer({ mode: 'boolean' }).notNull(),
  total: integer().notNull(),
});

export const withdrawals = sqliteTable('withdrawals', { localId: text().primaryKey() });

export const unsavedForms = sqliteTable('unsaved_forms', {
  userId: text().notNull(),
  localId: text().notNull(),
  siteId: text().notNull(),
  editedVersion: text(),
  holdsUpload: integer({ mode: 'boolean' }).notNull(),
  json: text().notNull(),
  typedAt: text().notNull(),
});

export const sites = sqliteTable('sites', {
  id: text().primaryKey(),
  code: text().notNull(),
  name: text().notNull(),
  region: text().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  updatedAt: text().notNull(),
});

export const masterItems = sqliteTable('master_items', {
  id: text().notNull(),
  listType: text().$type<ListType>().notNull(),
  code: text().notNull(),
  label: text().notNull(),
  sortOrder: integer().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  updatedAt: text().notNull(),
  searchText: text().notNull(),
});

export const uploadLog = sqliteTable('upload_log', {
  seq: integer().primaryKey(),
  at: text().notNull(),
  code: text().$type<UploadLogEntry['code']>().notNull(),
  shortIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const storedValues = sqliteTable('stored_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
