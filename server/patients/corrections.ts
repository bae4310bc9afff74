import { randomUUID } from 'node:crypto';

import { valueProblems } from '@/lib/domain/form/fieldRules';
import { ALL_FIELDS, type FieldName } from '@/lib/domain/form/fields';
import type { Timestamp } from '@/lib/domain/time/moments';
import { bmiOf } from '@/lib/domain/vitals/bmi';

import type { PatientRow } from '../database/tables/patients';

export type Correctable = FieldName | 'siteId' | 'takenAt';
export type CorrectableValues = Partial<Pick<PatientRow, Correctable>>;

export const CORRECTABLE: Correctable[] = ['siteId', 'takenAt', ...ALL_FIELDS.map(({ name }) => name)];

export interface Correction {
  at: Timestamp;
  /** The fields where the office's value stands, each with what the phone last sent. */
  sent: CorrectableValues;
  /** Those that the phone has changed since, to something else. The export shows them until the office chooses. */
  disputed: Correctable[];
  /** The fields of each command that has corrected the record, under a random ID. Earlier releases kept none. */
  commands?: Record<string, Correctable[]>;
}

export function correctionOf({ correction }: Pick<PatientRow, 'correction'>): Correction | null {
  return correction === null ? null : JSON.parse(correction);
}

export function fieldsIn(values: CorrectableValues): Correctable[] {
  return CORRECTABLE.filter((field) => field in values);
}

export function valuesOf(source: CorrectableValues, fields: Correctable[]): CorrectableValues {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

function rowWith(row: PatientRow, values: CorrectableValues, correction: Correction): PatientRow {
  const changed = { ...row, ...values };
  return { ...changed, bmi: bmiOf(changed), correction: JSON.stringify(correction) };
}

/** The record with the office's values, which settle any dispute over those fields. */
export function withCorrection(row: PatientRow, values: CorrectableValues, at: Timestamp): PatientRow {
  const earlier = correctionOf(row);
  const sent = { ...valuesOf(row, fieldsIn(values)), ...earlier?.sent };
  const disputed = earlier?.disputed.filter((field) => !(field in values)) ?? [];
  const commands = { ...earlier?.commands, [randomUUID()]: fieldsIn(values) };
  return rowWith(row, values, { at, sent, disputed, commands });
}

/** All of `fields` if the rules allow it, and otherwise each that they do. */
function fieldsThatFit(stored: PatientRow, incoming: CorrectableValues, fields: Correctable[]): Correctable[] {
  const fits = (taken: Correctable[]): boolean =>
    Object.keys(valueProblems({ ...stored, ...valuesOf(incoming, taken) })).length === 0;
  if (fits(fields)) return fields;
  return fields.reduce<Correctable[]>((taken, field) => (fits([...taken, field]) ? [...taken, field] : taken), []);
}

/**
 * Lays the office's correction over a phone's newer version. The phone's other edits apply, unless one would
 * break a rule with a corrected value, as an estimated age does beside a date of birth.
 */
export function keepingCorrection(stored: PatientRow, incoming: PatientRow, earlier: Correction): PatientRow {
  const edited = CORRECTABLE.filter((field) => !(field in earlier.sent) && incoming[field] !== stored[field]);
  const taken = fieldsThatFit(stored, incoming, edited);
  const standing = [...fieldsIn(earlier.sent), ...edited.filter((field) => !taken.includes(field))];
  const disputed = standing.filter(
    (field) =>
      incoming[field] !== stored[field] &&
      (incoming[field] !== earlier.sent[field] || earlier.disputed.includes(field)),
  );
  const correction = { ...earlier, sent: valuesOf(incoming, standing), disputed };
  return rowWith(incoming, valuesOf(stored, standing), correction);
}

/** The fields of the commands that `correction` knows of and `other` doesn't. */
function correctedOnlyIn(correction: Correction | null, other: Correction | null): Correctable[] {
  return Object.entries(correction?.commands ?? {}).flatMap(([id, fields]) => (other?.commands?.[id] ? [] : fields));
}

/**
 * The record with a correction that a restore had undone, or null if it lacks nothing of it. A command that `given`
 * doesn't know of came later, whatever the clock said, so that command's values stand.
 */
export function withGivenBack(row: PatientRow, given: Correction, values: CorrectableValues): PatientRow | null {
  const present = correctionOf(row);
  const correctedSince = correctedOnlyIn(present, given);
  const fields = fieldsIn(values).filter((field) => !correctedSince.includes(field));
  const taken = fieldsThatFit(row, values, fields);
  const isKnown = present !== null && correctedOnlyIn(given, present).length === 0;
  if (isKnown && taken.every((field) => row[field] === values[field])) return null;
  return rowWith(row, valuesOf(values, taken), {
    at: present && correctedSince.length > 0 ? present.at : given.at,
    sent: { ...given.sent, ...present?.sent },
    disputed: CORRECTABLE.filter((field) => (taken.includes(field) ? given : present)?.disputed.includes(field)),
    commands: { ...given.commands, ...present?.commands },
  });
}
