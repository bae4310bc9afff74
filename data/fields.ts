export const STEPS = ['identity', 'vitals', 'administrative'] as const;
export type Step = (typeof STEPS)[number];

export const LIST_TYPES = ['sex', 'village', 'id_doc_type', 'visit_type', 'program', 'payer'] as const;
export type ListType = (typeof LIST_TYPES)[number];

/** Each language's file says how these are written. */
export type Unit = 'years' | 'months' | 'kg' | 'cm' | 'celsius' | 'mmHg' | 'perMinute' | 'percent';

export interface NumberRange {
  min: number;
  max: number;
  whole: boolean;
}

export type FieldKind =
  /** `max` counts letters. With `mayBeAbsent`, a lone "-" says that the patient has no such name. */
  | { kind: 'name'; max: number; mayBeAbsent?: true }
  /** `max` counts characters. */
  | { kind: 'line' | 'paragraphs'; max: number }
  | { kind: 'phone' }
  /** Typed as a day, a month and a year. */
  | { kind: 'birthDate' }
  | { kind: 'code'; list: ListType }
  | ({ kind: 'number'; unit: Unit } & NumberRange);

export type FieldRow = FieldKind & {
  /** On the wire, in the export and, in snake case, in both databases. */
  name: string;
  step: Step;
  required?: true;
  /** Every backend stores these. Never set it on a new field: a server must say that it stores the others. */
  everyBackend?: true;
};

/** What staff enter about a patient, in the order in which it is asked. docs/architecture.md says how to add a row. */
// prettier-ignore
export const FIELDS = [
  { name: 'givenName',          step: 'identity',       kind: 'name', max: 60, required: true, everyBackend: true },
  { name: 'familyName',         step: 'identity',       kind: 'name', max: 60, mayBeAbsent: true, required: true, everyBackend: true },
  { name: 'sexCode',            step: 'identity',       kind: 'code', list: 'sex', required: true, everyBackend: true },
  { name: 'dateOfBirth',        step: 'identity',       kind: 'birthDate', everyBackend: true },
  { name: 'estimatedAgeYears',  step: 'identity',       kind: 'number', min: 0, max: 120, whole: true, unit: 'years', everyBackend: true },
  { name: 'estimatedAgeMonths', step: 'identity',       kind: 'number', min: 0, max: 11, whole: true, unit: 'months' },
  { name: 'phone',              step: 'identity',       kind: 'phone', everyBackend: true },
  { name: 'villageCode',        step: 'identity',       kind: 'code', list: 'village', everyBackend: true },
  { name: 'idDocTypeCode',      step: 'identity',       kind: 'code', list: 'id_doc_type', everyBackend: true },
  { name: 'idDocNumber',        step: 'identity',       kind: 'line', max: 64, everyBackend: true },
  { name: 'weightKg',           step: 'vitals',         kind: 'number', min: 0.5, max: 300, whole: false, unit: 'kg', everyBackend: true },
  { name: 'heightCm',           step: 'vitals',         kind: 'number', min: 30, max: 250, whole: false, unit: 'cm', everyBackend: true },
  { name: 'temperatureC',       step: 'vitals',         kind: 'number', min: 30, max: 45, whole: false, unit: 'celsius', everyBackend: true },
  { name: 'systolic',           step: 'vitals',         kind: 'number', min: 50, max: 260, whole: true, unit: 'mmHg', everyBackend: true },
  { name: 'diastolic',          step: 'vitals',         kind: 'number', min: 30, max: 160, whole: true, unit: 'mmHg', everyBackend: true },
  { name: 'pulseBpm',           step: 'vitals',         kind: 'number', min: 20, max: 250, whole: true, unit: 'perMinute', everyBackend: true },
  { name: 'spo2Pct',            step: 'vitals',         kind: 'number', min: 50, max: 100, whole: true, unit: 'percent', everyBackend: true },
  { name: 'respRate',           step: 'vitals',         kind: 'number', min: 5, max: 80, whole: true, unit: 'perMinute', everyBackend: true },
  { name: 'visitTypeCode',      step: 'administrative', kind: 'code', list: 'visit_type', required: true, everyBackend: true },
  { name: 'programCode',        step: 'administrative', kind: 'code', list: 'program', everyBackend: true },
  { name: 'payerCode',          step: 'administrative', kind: 'code', list: 'payer', everyBackend: true },
  { name: 'notes',              step: 'administrative', kind: 'paragraphs', max: 2000, everyBackend: true },
] as const satisfies readonly FieldRow[];
