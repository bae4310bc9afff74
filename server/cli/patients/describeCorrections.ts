import type { DayOf } from '@/lib/domain/people/visitDay';

import type { Database } from '../../database/tables';
import type { PatientRow } from '../../database/tables/patients';
import { openMistakes } from '../../mistakes/open';
import { daysIn } from '../../moment';
import type { Corrected } from '../../patients/correct';
import { correctionOf, type Correctable } from '../../patients/corrections';
import { otherVisitsOf } from '../../patients/find';
import { assignmentOf } from '../../patients/typedCorrection';
import { countedDay, hasDoubtfulDay } from '../../patients/visitDay';
import { keyOf, reported } from '../../review/concerns';
import { printable } from '../../terminal';
import { commandLine, describe, otherVisitsNote, visitTable } from './describe';

function shown(value: unknown): string {
  return value === null ? 'blank' : printable(JSON.stringify(value));
}

function changeOf({ before, after }: Corrected, field: Correctable, dayOf: DayOf): string {
  const day = (row: PatientRow): string => countedDay(row, dayOf) + (hasDoubtfulDay(row, dayOf) ? ' (doubtful)' : '');
  const change =
    field === 'takenAt'
      ? `day: ${day(before)} -> ${day(after)}`
      : `${field}: ${shown(before[field])} -> ${shown(after[field])}`;
  const earlier = correctionOf(before);
  return earlier?.disputed.includes(field) ? `${change} (the phone said ${shown(earlier.sent[field])})` : change;
}

function outcomeOf(record: Corrected, dayOf: DayOf): string[] {
  const { after, fields } = record;
  if (fields.length === 0) return [`Record ${after.localId} has those values already.`];
  return [describe([after]), ...fields.map((field) => `    ${changeOf(record, field, dayOf)}`)];
}

/** One command for each set of old values. */
function wayBack(corrected: Corrected[]): string[] {
  const groups = new Map<string, { ids: string[]; assignments: string[] }>();
  for (const { before, after, fields } of corrected) {
    const changed = fields.filter((field) => before[field] !== after[field]);
    if (changed.length === 0) continue;
    const assignments = changed.map((field) => assignmentOf(field, before[field]));
    const key = JSON.stringify(assignments);
    groups.set(key, { ids: [...(groups.get(key)?.ids ?? []), before.localId], assignments });
  }
  const commands = [...groups.values()].map(({ ids, assignments }) => commandLine('correct', ...ids, ...assignments));
  return commands.length > 0 ? ['', 'To take this back:', ...commands] : [];
}

async function otherVisits(db: Database, records: PatientRow[], named: Set<string>): Promise<string[]> {
  const visits = new Map<string, PatientRow>();
  for (const record of records) {
    if (visits.has(record.localId)) continue;
    for (const visit of await otherVisitsOf(db, record)) visits.set(visit.localId, visit);
  }
  const others = [...visits.values()].filter(({ localId }) => !named.has(localId));
  if (others.length === 0) return [];
  return ['', otherVisitsNote(await visitTable(db, others), 'Correct each that needs it.')];
}

/** A report may be about another field, so a correction doesn't settle it. */
async function openReports(db: Database, named: Set<string>): Promise<string[]> {
  const reports = (await openMistakes(db)).filter(({ localId }) => named.has(localId));
  if (reports.length === 0) return [];
  const lines = reports.flatMap((mistake) => [
    `  ${shown(mistake.text)}`,
    commandLine('dismiss', mistake.localId, '--entry', keyOf(reported(mistake))),
  ]);
  return ['', 'These reported mistakes are still open. Close each that is dealt with:', ...lines];
}

export async function describeCorrections(db: Database, corrected: Corrected[], timeZone?: string): Promise<string> {
  const dayOf = daysIn(timeZone);
  const named = new Set(corrected.map(({ after }) => after.localId));
  const changed = corrected.filter(({ fields }) => fields.length > 0);
  const unchanged = corrected.filter(({ fields }) => fields.length === 0);
  const changedRows = changed.map(({ after }) => after);
  return [
    ...(changed.length > 0 ? ['Corrected:'] : []),
    ...[...changed, ...unchanged].flatMap((record) => outcomeOf(record, dayOf)),
    ...wayBack(changed),
    ...(await otherVisits(db, changedRows, named)),
    ...(await openReports(db, named)),
  ].join('\n');
}
