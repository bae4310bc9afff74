import * as z from 'zod';

import { VITAL_NAMES } from '@/data/vitals';

import { dateParts } from './calendar';
import type { PatientDetails } from './details';
import { mapVitals, type Measurements } from './vitals';

export const STEPS = ['identity', 'vitals', 'administrative'] as const;
export type Step = (typeof STEPS)[number];

/** Each step's fields, in the order in which they are shown. */
export const FIELDS_OF_STEP = {
  identity: [
    'givenName',
    'familyName',
    'sexCode',
    'birthDay',
    'birthMonth',
    'birthYear',
    'estimatedAgeYears',
    'phone',
    'villageCode',
    'idDocTypeCode',
    'idDocNumber',
  ],
  vitals: VITAL_NAMES,
  administrative: ['visitTypeCode', 'programCode', 'payerCode', 'notes'],
} as const satisfies Record<Step, readonly string[]>;

export type FormField = (typeof FIELDS_OF_STEP)[Step][number];

export const FORM_FIELDS: FormField[] = STEPS.flatMap((step) => FIELDS_OF_STEP[step]);

/** The form exactly as typed. A field that was left alone is ''. */
export type FormText = Record<FormField, string>;

export const BLANK_FORM = Object.fromEntries(FORM_FIELDS.map((field) => [field, ''])) as FormText;

const formTextSchema = z.record(z.enum(FORM_FIELDS), z.string());

/** Null if what was stored is damaged. */
export function parseStoredForm(json: string): FormText | null {
  try {
    return formTextSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function sameText(a: FormText, b: FormText): boolean {
  return FORM_FIELDS.every((field) => a[field] === b[field]);
}

export function formTextOf(details: PatientDetails, measured: Measurements): FormText {
  const { dateOfBirth, ...rest } = details;
  const born = dateOfBirth === null ? null : dateParts(dateOfBirth);
  const values = {
    ...rest,
    ...mapVitals((name) => measured[name]),
    birthDay: born?.day,
    birthMonth: born?.month,
    birthYear: born?.year,
  };
  return Object.fromEntries(FORM_FIELDS.map((field) => [field, String(values[field] ?? '')])) as FormText;
}
