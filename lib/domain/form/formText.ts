import * as z from 'zod';

import { STEPS, type Step } from '@/data/fields';

import { dateParts } from '../time/calendar';
import { ALL_FIELDS, FIELD, type Field, type FieldName, type Measurements, type PatientDetails } from './fields';

export const BIRTH_FIELDS = ['birthDay', 'birthMonth', 'birthYear'] as const;
export type BirthField = (typeof BIRTH_FIELDS)[number];

/** One input of the form. Each field is one, except the date of birth, which is three. */
export type FormField = Exclude<FieldName, 'dateOfBirth'> | BirthField;

export const AGE_FIELDS: readonly FormField[] = [...BIRTH_FIELDS, 'estimatedAgeYears', 'estimatedAgeMonths'];

export function inputsOf(name: FieldName): readonly FormField[] {
  return name === 'dateOfBirth' ? BIRTH_FIELDS : [name];
}

export function fieldOfInput(input: FormField): Field {
  return input === 'birthDay' || input === 'birthMonth' || input === 'birthYear' ? FIELD.dateOfBirth : FIELD[input];
}

/** Each step's inputs, in the order in which they are shown. */
export const FIELDS_OF_STEP = Object.fromEntries(
  STEPS.map((step) => [step, ALL_FIELDS.filter((field) => field.step === step).flatMap(({ name }) => inputsOf(name))]),
) as Record<Step, FormField[]>;

export const FORM_FIELDS: FormField[] = STEPS.flatMap((step) => FIELDS_OF_STEP[step]);

/** The form exactly as typed. A field that was left alone is ''. */
export type FormText = Record<FormField, string>;

export const BLANK_FORM = Object.fromEntries(FORM_FIELDS.map((field) => [field, ''])) as FormText;

// Text that was stored before a field existed lacks it.
const formTextSchema = z.object(Object.fromEntries(FORM_FIELDS.map((field) => [field, z.string().default('')])));

/** Reads a draft or recovered typing. Null if what was stored is damaged. */
export function parseStoredForm(json: string): FormText | null {
  try {
    return formTextSchema.parse(JSON.parse(json)) as FormText;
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
    ...measured,
    birthDay: born?.day,
    birthMonth: born?.month,
    birthYear: born?.year,
  };
  return Object.fromEntries(FORM_FIELDS.map((field) => [field, String(values[field] ?? '')])) as FormText;
}

export function isTyped(text: string): boolean {
  return text.trim() !== '';
}

export function hasTypedVital(text: FormText): boolean {
  return FIELDS_OF_STEP.vitals.some((field) => isTyped(text[field]));
}
