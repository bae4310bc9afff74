// What each kind of entry says, and the commands that settle it.
import { english } from '@/constants/words/english';
import { describeMatch } from '@/constants/words/matching';
import { valueProblems } from '@/lib/domain/form/fieldRules';
import type { DayOf } from '@/lib/domain/people/visitDay';

import type { PatientRow } from '../database/tables/patients';
import type { Mistake } from '../mistakes/open';
import { correctionOf, fieldsIn, valuesOf, type Correctable } from '../patients/corrections';
import type { Cell } from '../patients/export/records';
import { assignmentOf } from '../patients/typedCorrection';
import { countedDay } from '../patients/visitDay';
import { patientsCommand } from '../terminal';
import { keyOf, type Concern } from './concerns';
import type { LikelyDuplicate } from './duplicates';

export interface Wording {
  summary: string;
  /** The summary's facts, for a program. */
  facts: Record<string, Cell | string[]>;
  commands: { if: string; run: string }[];
}

export interface Zone {
  dayOf: DayOf;
  /** Undefined for the machine's own. */
  timeZone?: string;
}

interface Remedies {
  correct: (...assignments: string[]) => string;
  dismiss: string;
}

export function wordDuplicate({ localIds, reasons }: LikelyDuplicate): Wording {
  return {
    summary: describeMatch(english, reasons),
    facts: { reasons },
    commands: [
      { if: 'One person', run: patientsCommand('link', ...localIds) },
      { if: 'Two people', run: patientsCommand('dismiss', ...localIds) },
    ],
  };
}

function wordReport(mistake: Mistake, dayOf: DayOf, { correct, dismiss }: Remedies): Wording {
  const { text, receivedAt } = mistake;
  const reportedBy = mistake.reporterEmail ?? mistake.reportedBy;
  return {
    summary: `"${text}" (from ${reportedBy}, received ${dayOf(receivedAt)})`,
    facts: { text, reportedBy, receivedAt },
    commands: [
      { if: 'A value is wrong', run: correct('FIELD=VALUE') },
      { if: 'It is dealt with', run: dismiss },
    ],
  };
}

/** Adds the remedy for a wrong link to a report's commands, before the one that closes it. */
export function withUnlink(commands: Wording['commands'], localId: string): Wording['commands'] {
  const unlink = { if: 'It is someone else', run: patientsCommand('unlink', localId) };
  return [...commands.slice(0, -1), unlink, ...commands.slice(-1)];
}

function wordDispute(row: PatientRow, field: Correctable, dayOf: DayOf, { correct, dismiss }: Remedies): Wording {
  const sent = correctionOf(row)?.sent ?? {};
  const isDay = field === 'takenAt';
  const [officeValue = null, phoneValue = null] = [row, sent].map((values) => values[field]);
  const shown = (value: Cell): string => (value === null ? 'blank' : `"${isDay ? dayOf(String(value)) : value}"`);
  // One value may need another of the phone's, as an estimated age needs a blank date of birth.
  const needed = [[field], ...fieldsIn(sent).map((other) => [field, other])].find(
    (fields) => Object.keys(valueProblems({ ...row, ...valuesOf(sent, fields) })).length === 0,
  );
  const assignments = (needed ?? fieldsIn(sent)).map((name) => assignmentOf(name, sent[name] ?? null));
  return {
    summary: `${isDay ? 'day' : field} is ${shown(officeValue)} by the office's correction, and the phone has since sent ${shown(phoneValue)}`,
    facts: { field, officeValue, phoneValue },
    commands: [
      { if: 'The phone is right', run: correct(...assignments) },
      { if: 'The office is right', run: dismiss },
    ],
  };
}

function wordDay(row: PatientRow, dayOf: DayOf, { correct, dismiss }: Remedies): Wording {
  const [phoneDay, day] = [dayOf(row.takenAt), countedDay(row, dayOf)];
  return {
    summary: `The phone's clock said ${phoneDay}, so the visit counts on ${day}, when it arrived`,
    facts: { phoneDay, countedDay: day },
    commands: [
      { if: 'It was another day', run: correct('day=YYYY-MM-DD') },
      { if: `It was ${day}`, run: dismiss },
    ],
  };
}

export function wordConcern(concern: Concern, { dayOf, timeZone }: Zone): Wording {
  const zone = timeZone === undefined ? [] : ['--time-zone', timeZone];
  const remedies: Remedies = {
    correct: (...assignments) => patientsCommand('correct', concern.localId, ...assignments, ...zone),
    dismiss: patientsCommand('dismiss', concern.localId, '--entry', keyOf(concern), ...zone),
  };
  if (concern.kind === 'reported') return wordReport(concern.mistake, dayOf, remedies);
  if (concern.kind === 'disputed') return wordDispute(concern.row, concern.field, dayOf, remedies);
  return wordDay(concern.row, dayOf, remedies);
}

export const KIND_NAMES = {
  reported: 'Reported mistake',
  disputed: 'Disputed correction',
  doubtful_day: 'Doubtful day',
  duplicate: 'Likely duplicate',
};
