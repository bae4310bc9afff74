import type { ColumnBuilderBaseConfig, ColumnDataType } from 'drizzle-orm';
import { integer, real, sqliteTable, text, type SQLiteColumnBuilderBase } from 'drizzle-orm/sqlite-core';

import {
  byField,
  DETAIL_FIELDS,
  VITAL_FIELDS,
  type Field,
  type Measurements,
  type PatientDetails,
} from '@/lib/domain/form/fields';
import type { StatusEvent } from '@/lib/domain/people/patient';
import type { Failure, Status } from '@/lib/domain/queue/uploadState';

type FieldColumns<Values> = {
  [Name in keyof Values]: SQLiteColumnBuilderBase<
    ColumnBuilderBaseConfig<ColumnDataType, string> & {
      data: NonNullable<Values[Name]>;
      notNull: null extends Values[Name] ? false : true;
    }
  >;
};

function columnFor(field: Field): SQLiteColumnBuilderBase {
  if (field.kind === 'number') return field.whole ? integer() : real();
  return field.required ? text().notNull() : text();
}

export const patients = sqliteTable('patients', {
  seq: integer().primaryKey(),
  localId: text().notNull(),
  siteId: text().notNull(),
  personId: text(),
  ...(byField(DETAIL_FIELDS, columnFor) as FieldColumns<PatientDetails>),
  ageEnteredOn: text().notNull(),
  draftText: text(),
  origins: text(),
  masterVersion: integer().notNull(),
  createdBy: text().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  status: text().$type<Status>().notNull(),
  attemptCount: integer().notNull(),
  lastError: text({ mode: 'json' }).$type<Failure>(),
  retryAt: integer(),
  graceEndsAt: integer(),
  claim: text(),
  everClaimed: integer({ mode: 'boolean' }).notNull(),
  serverId: text(),
  uploadedAt: text(),
  bornOn: text(),
  bornEstimated: integer({ mode: 'boolean' }),
  nameKey: text().notNull(),
  idKey: text(),
  phoneKey: text(),
  searchText: text().notNull(),
  joinedNames: text().notNull(),
});

export const vitalSigns = sqliteTable('vital_signs', {
  patientSeq: integer().primaryKey(),
  id: text().notNull(),
  ...(byField(VITAL_FIELDS, columnFor) as FieldColumns<Measurements>),
  bmi: real(),
  takenAt: text().notNull(),
});

export const statusEvents = sqliteTable('status_events', {
  id: text().notNull(),
  patientLocalId: text().notNull(),
  fromStatus: text().$type<Status>(),
  toStatus: text().$type<Status>().notNull(),
  at: text().notNull(),
  userId: text(),
  message: text().$type<NonNullable<StatusEvent['message']>>(),
});

export const deletedLinks = sqliteTable('deleted_links', { localId: text().primaryKey(), personId: text().notNull() });
