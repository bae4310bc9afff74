// The table of fields as types and look-ups.
import { FIELDS, type FieldRow, type ListType } from '@/data/fields';

type Row = (typeof FIELDS)[number];
type VitalRow = Extract<Row, { step: 'vitals' }>;
type DetailRow = Exclude<Row, VitalRow>;

type ValueOf<Of extends Row> = Of extends { kind: 'number' }
  ? number | null
  : Of extends { required: true }
    ? string
    : string | null;

export type FieldName = Row['name'];
export type VitalName = VitalRow['name'];
export type DetailName = DetailRow['name'];
export type CodedField = Extract<Row, { kind: 'code' }>['name'];

export type Field<Name extends FieldName = FieldName> = FieldRow & { name: Name };

/** What staff enter about a patient, vitals aside. A required text that a draft lacks is ''. */
export type PatientDetails = { [Of in DetailRow as Of['name']]: ValueOf<Of> };
export type Measurements = Record<VitalName, number | null>;
export type FieldValues = PatientDetails & Measurements;

export const ALL_FIELDS: readonly Field[] = FIELDS;
export const VITAL_FIELDS = FIELDS.filter((row) => row.step === 'vitals') satisfies Field<VitalName>[];
export const DETAIL_FIELDS: Field<DetailName>[] = FIELDS.filter((row) => row.step !== 'vitals');
export const CODED_FIELDS: { name: CodedField; list: ListType }[] = FIELDS.filter((row) => row.kind === 'code');

export const VITAL_NAMES: VitalName[] = VITAL_FIELDS.map(({ name }) => name);

/** One value for each of `fields`, under the field's name. */
export function byField<Of extends { name: string }, Value>(
  fields: readonly Of[],
  valueOf: (field: Of) => Value,
): Record<Of['name'], Value> {
  const values = {} as Record<Of['name'], Value>;
  for (const field of fields) values[field.name as Of['name']] = valueOf(field);
  return values;
}

export const FIELD = byField(ALL_FIELDS, (field) => field);
export const LIST_OF_FIELD = byField(CODED_FIELDS, ({ list }) => list);

export function isCodedField(name: string): name is CodedField {
  return Object.hasOwn(LIST_OF_FIELD, name);
}

export function isVitalName(name: string): name is VitalName {
  return VITAL_NAMES.some((vital) => vital === name);
}

export function detailsIn(values: PatientDetails): PatientDetails {
  return byField(DETAIL_FIELDS, ({ name }) => values[name]) as PatientDetails;
}

export function measurementsIn(values: Measurements): Measurements {
  return byField(VITAL_FIELDS, ({ name }) => values[name]);
}
