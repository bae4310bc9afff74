// How one person's details pass from an earlier record into a form.
import { takesMonths } from '../form/fieldRules';
import {
  AGE_FIELDS,
  FIELDS_OF_STEP,
  FORM_FIELDS,
  formTextOf,
  isTyped,
  type FormField,
  type FormText,
} from '../form/formText';
import { isEditable } from '../queue/uploadState';
import { localDate, type CalendarDate } from '../time/calendar';
import { ageOn } from './age';
import type { Patient } from './patient';

/** A person keeps these. The rest of the identity, such as a phone, may be newer as typed today. */
const LASTING_FIELDS: readonly FormField[] = ['givenName', 'familyName', 'sexCode'];
const ID_FIELDS = ['idDocTypeCode', 'idDocNumber'] as const;
const HOUSEHOLD_FIELDS = ['familyName', 'phone', 'villageCode'] as const;
const VISIT_FIELDS = [...FIELDS_OF_STEP.vitals, ...FIELDS_OF_STEP.administrative];

function only(fields: readonly FormField[], text: FormText): Partial<FormText> {
  return Object.fromEntries(fields.map((field) => [field, text[field]]));
}

export function textOf({ draftText, details, vitals }: Patient): FormText {
  return draftText ?? formTextOf(details, vitals);
}

export function personIdOf({ personId, localId }: Pick<Patient, 'personId' | 'localId'>): string {
  return personId ?? localId;
}

export function householdOf(record: Patient): Partial<FormText> {
  return only(HOUSEHOLD_FIELDS, textOf(record));
}

/** An estimate has grown since it was entered. */
export function identityTextOf(record: Patient, today: CalendarDate): Partial<FormText> {
  const identity = only(FIELDS_OF_STEP.identity, textOf(record));
  const age = ageOn(record.birth, today);
  if (!age?.estimated) return identity;
  const months = age.inMonths && takesMonths(age.years) ? String(age.months % 12) : '';
  return { ...identity, estimatedAgeYears: String(age.years), estimatedAgeMonths: months };
}

/** The form for someone whom staff have recognised: what was typed, completed and spelt from what is `known`. */
export function withKnownIdentity(typed: FormText, known: FormText): FormText {
  const merged = { ...typed };
  for (const field of FORM_FIELDS) {
    if (!isTyped(typed[field]) || (LASTING_FIELDS.includes(field) && isTyped(known[field])))
      merged[field] = known[field];
  }
  // An age and an ID document each come whole from one side, and a date beats an estimate.
  const ageFrom =
    [known, typed].find((text) => isTyped(text.birthDay)) ??
    [known, typed].find((text) => isTyped(text.estimatedAgeYears)) ??
    typed;
  const idFrom = isTyped(typed.idDocNumber) && typed.idDocNumber !== known.idDocNumber ? typed : merged;
  return { ...merged, ...only(AGE_FIELDS, ageFrom), ...only(ID_FIELDS, idFrom) };
}

/** Whether the typed form can go on in `record`, which is still the same visit, with no reading or choice lost. */
export function canContinueIn(record: Patient, typed: FormText, today: CalendarDate): boolean {
  const { status } = record.upload;
  const stored = textOf(record);
  const agrees = (field: FormField): boolean =>
    !isTyped(typed[field]) || !isTyped(stored[field]) || typed[field] === stored[field];
  return (
    (status === 'draft' || (isEditable(status) && localDate(record.createdAt) === today)) && VISIT_FIELDS.every(agrees)
  );
}
