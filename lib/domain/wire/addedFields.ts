import { ADDED_FIELDS, fieldValuesOf, type WirePatient } from './patient';
import type { Registry } from './uploads';

export type AddedField = (typeof ADDED_FIELDS)[number];

/** The fields that a server would silently drop. One that says nothing of itself stores only the spec's. */
export function fieldsDroppedBy(registry: Registry | null): AddedField[] {
  return ADDED_FIELDS.filter((field) => !registry?.fields.includes(field));
}

/** Those of `fields` in which the record has a value. */
export function addedFieldsIn(patient: WirePatient, fields: AddedField[]): AddedField[] {
  const values = { ...fieldValuesOf(patient), personId: patient.personId };
  return fields.filter((field) => values[field] !== null);
}
