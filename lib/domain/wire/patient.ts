import * as z from 'zod';

import { valueProblems } from '../form/fieldRules';
import {
  ALL_FIELDS,
  byField,
  DETAIL_FIELDS,
  detailsIn,
  measurementsIn,
  VITAL_FIELDS,
  type Field,
  type FieldName,
  type FieldValues,
  type Measurements,
  type PatientDetails,
} from '../form/fields';
import { optional, reference, timestampSchema } from './common';

export const localIdSchema = z.guid();

function schemaOf({ kind, required }: Field): z.ZodType {
  const schema = kind === 'number' ? z.number() : kind === 'code' ? reference : z.string();
  return required ? schema : optional<unknown>(schema);
}

type Shape<Values> = { [Name in keyof Values]: z.ZodType<Values[Name]> };

export const wirePatientSchema = z.object({
  localId: localIdSchema,
  siteId: reference,
  personId: optional(localIdSchema),
  ...(byField(DETAIL_FIELDS, schemaOf) as Shape<PatientDetails>),
  masterVersion: z.int32().min(0),
  createdBy: reference,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  vitals: z.object({
    id: z.guid(),
    ...(byField(VITAL_FIELDS, schemaOf) as Shape<Measurements>),
    bmi: optional(z.number()),
    takenAt: timestampSchema,
  }),
});
export type WirePatient = z.infer<typeof wirePatientSchema>;

/** A record that is sent again after a restore carries the seal of the office's correction, if it has one. */
const sealedPatientSchema = wirePatientSchema.extend({ seal: z.string().optional() });
export type SealedPatient = z.infer<typeof sealedPatientSchema>;

export function fieldValuesOf(patient: WirePatient): FieldValues {
  return Object.assign(detailsIn(patient), measurementsIn(patient.vitals));
}

/** The values that a backend would silently drop unless it says that it stores them. */
export const ADDED_FIELDS: (FieldName | 'personId')[] = [
  'personId',
  ...ALL_FIELDS.filter(({ everyBackend }) => !everyBackend).map(({ name }) => name),
];

/** Checks one uploaded record by the fixed rules. An error names fields and codes, never values. */
export function checkWirePatient(item: unknown): { ok: true; patient: SealedPatient } | { ok: false; error: string } {
  const shape = sealedPatientSchema.safeParse(item);
  const faults = shape.success
    ? Object.entries(valueProblems(fieldValuesOf(shape.data))).map(([field, problem]) => `${field}: ${problem.code}`)
    : shape.error.issues.map((issue) => `${issue.path.join('.') || 'record'}: ${issue.code}`);
  return shape.success && faults.length === 0
    ? { ok: true, patient: shape.data }
    : { ok: false, error: faults.join('; ') };
}
