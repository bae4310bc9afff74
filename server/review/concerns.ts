// What can be in question about one record: a reported mistake, a disputed field, or its day.
import { hash } from 'node:crypto';

import type { DayOf } from '@/lib/domain/people/visitDay';

import type { PatientRow } from '../database/tables/patients';
import type { Mistake } from '../mistakes/open';
import { correctionOf, type Correctable } from '../patients/corrections';
import { hasDoubtfulDay } from '../patients/visitDay';

export type Concern = { localId: string } & (
  | { kind: 'reported'; mistake: Mistake }
  | { kind: 'disputed'; row: PatientRow; field: Correctable }
  | { kind: 'doubtful_day'; row: PatientRow }
);

const KEY_LENGTH = 6;

export function reported(mistake: Mistake): Concern {
  return { kind: 'reported', localId: mistake.localId, mistake };
}

export function disputes(row: PatientRow, fields = correctionOf(row)?.disputed ?? []): Concern[] {
  return fields.map((field) => ({ kind: 'disputed', localId: row.localId, row, field }));
}

export function doubtfulDay(row: PatientRow, dayOf: DayOf): Concern[] {
  return hasDoubtfulDay(row, dayOf) ? [{ kind: 'doubtful_day', localId: row.localId, row }] : [];
}

/** Names a concern among its record's. It changes with what the phone says, so an old command can't dismiss news. */
export function keyOf(concern: Concern): string {
  const version =
    concern.kind === 'reported'
      ? [concern.mistake.id, concern.mistake.text]
      : [concern.localId, concern.row.updatedAt, concern.kind === 'disputed' && concern.field];
  return hash('sha256', version.join()).slice(0, KEY_LENGTH);
}
