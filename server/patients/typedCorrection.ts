import { english } from '@/constants/words/english';
import { problemMessage } from '@/constants/words/problems';
import { valueProblems } from '@/lib/domain/form/fieldRules';
import { CODED_FIELDS, detailsIn, measurementsIn } from '@/lib/domain/form/fields';
import { formTextOf, inputsOf, type FormText } from '@/lib/domain/form/formText';
import type { Problem } from '@/lib/domain/form/problems';
import { readForm, type ProblemPlace } from '@/lib/domain/form/readForm';
import { LIMITS } from '@/lib/domain/limits';
import { tidyLine } from '@/lib/domain/text/tidy';
import { localDate } from '@/lib/domain/time/calendar';

import type { Database } from '../database/tables';
import type { MasterList } from '../database/tables/master';
import type { PatientRow } from '../database/tables/patients';
import { InputError } from '../inputError';
import { looseName } from '../master/lists';
import { daysIn, typedDay } from '../moment';
import { unmarkedText } from '../spreadsheet';
import { quoted } from '../terminal';
import { CORRECTABLE, valuesOf, type Correctable, type CorrectableValues } from './corrections';
import { visitTimeReader } from './typedVisitTime';
import { countedDay } from './visitDay';

// The form's own words for a date speak of its three inputs and of the phone's clock.
const BAD_BIRTH_DATE = `Give a day of the Gregorian calendar, within the last ${LIMITS.ageYears} years`;

export const TYPED_FIELDS = CORRECTABLE.map((field) => (field === 'takenAt' ? 'day' : field)).join(', ');

const LISTED: { name: Correctable; list: MasterList }[] = [{ name: 'siteId', list: 'site' }, ...CODED_FIELDS];

/** What was typed can mean something else for each record. */
type Reader<Value> = (trx: Database, row: PatientRow) => Promise<Value>;

/** "villageCode", "Village" and "village_label" are one field. */
function fieldNamed(typed: string): Correctable {
  const stem = (name: string): string => looseName(name).replace(/(code|id|label)$/, '');
  if (/^(local|visit)?(day|date)$/.test(stem(typed))) return 'takenAt';
  const field = CORRECTABLE.find((name) => stem(name) === stem(typed));
  if (!field) throw new InputError(`${quoted(typed)} is not one of the fields ${TYPED_FIELDS}.`);
  return field;
}

function readAssignments(assignments: string[]): Map<Correctable, string> {
  const typed = new Map<Correctable, string>();
  for (const assignment of assignments) {
    const [name = '', ...value] = assignment.split('=');
    if (value.length === 0) {
      throw new InputError(`${quoted(assignment)} is not FIELD=VALUE. Put a value that has spaces in quotes.`);
    }
    const field = fieldNamed(name);
    if (typed.has(field)) throw new InputError(`${field} is given twice.`);
    // It may have been copied from a CSV export.
    typed.set(field, unmarkedText(value.join('=')));
  }
  return typed;
}

/** What to type to give a field this value. */
export function assignmentOf(field: Correctable, value: string | number | null): string {
  const text = String(value ?? '');
  return `${field}=${unmarkedText(text) === text ? '' : "'"}${text}`;
}

async function hasHeld(db: Database, row: PatientRow, field: Correctable, code: string): Promise<boolean> {
  const earlier = db.selectFrom('supersededPatients').select('localId').where('localId', '=', row.localId);
  return row[field] === code || (await earlier.where(field, '=', code).executeTakeFirst()) !== undefined;
}

/** Like the form, it takes only an active entry, unless the record has that one or has had it. */
async function codeReader(
  db: Database,
  { name, list }: (typeof LISTED)[number],
  typed: string,
): Promise<Reader<string>> {
  const entries = await db.selectFrom('masterEntries').selectAll().where('list', '=', list).execute();
  const isTyped = (text: string): boolean => text.toLowerCase() === typed.toLowerCase();
  const byCode = entries.find(({ code }) => code === typed) ?? entries.find(({ code }) => isTyped(code));
  const named = byCode ? [byCode] : entries.filter(({ label }) => isTyped(label));
  const refusal = (cause: string): InputError =>
    new InputError(`The ${list} ${quoted(typed)} ${cause}. "master export" shows them all.`);
  if (named.length === 0) throw refusal('is not in the lists');

  return async (trx, row) => {
    const codes: string[] = [];
    for (const { active, code } of named) if (active || (await hasHeld(trx, row, name, code))) codes.push(code);
    if (codes[0] === undefined) throw refusal('is retired');
    if (codes.length > 1) {
      throw new InputError(`More than one ${list} is called ${quoted(typed)}. Give its code: ${codes.join(', ')}.`);
    }
    return codes[0];
  };
}

function birthText(typed: string): Partial<FormText> {
  const day = tidyLine(typed) && typedDay(typed);
  if (day === null)
    throw new InputError(`dateOfBirth: ${quoted(typed)} must be a real year, month and day, like 1988-03-01.`);
  const [birthYear = '', birthMonth = '', birthDay = ''] = day.split('-');
  return { birthYear, birthMonth, birthDay };
}

function refuse(problems: [string, Problem | undefined][]): void {
  const lines = new Set(
    problems.flatMap(([field, problem]) => {
      if (!problem) return [];
      return [
        `${field}: ${field === 'dateOfBirth' ? BAD_BIRTH_DATE : problemMessage(english, field as ProblemPlace, problem)}.`,
      ];
    }),
  );
  if (lines.size > 0) {
    throw new InputError([...lines, 'To clear a field, give FIELD= with no value.'].join('\n'));
  }
}

type Inputs = FormText & Pick<PatientRow, 'siteId' | 'takenAt'>;

async function inputReader(
  db: Database,
  field: Correctable,
  typed: string,
  timeZone?: string,
): Promise<Reader<Partial<Inputs>>> {
  if (field === 'takenAt') {
    const timeFor = visitTimeReader(typed, Date.now(), timeZone);
    return async (_trx, row) => ({ takenAt: timeFor(row) });
  }
  const [listed, line] = [LISTED.find(({ name }) => name === field), tidyLine(typed)];
  if (listed && (line || field === 'siteId')) {
    const codeFor = await codeReader(db, listed, line);
    return async (trx, row) => ({ [field]: await codeFor(trx, row) });
  }
  const inputs = field === 'dateOfBirth' ? birthText(typed) : { [field]: listed ? line : typed };
  return async () => inputs;
}

function checkedValues(row: PatientRow, inputs: Inputs, fields: Correctable[]): CorrectableValues {
  const { siteId, takenAt, ...text } = inputs;
  const { details, measured, problems } = readForm(text, localDate(Date.now()));
  refuse(
    fields
      .filter((field) => field !== 'siteId' && field !== 'takenAt')
      .flatMap((field) => inputsOf(field).map((input): [string, Problem | undefined] => [field, problems[input]])),
  );
  const values = valuesOf({ siteId, takenAt, ...details, ...measured }, fields);
  // A new value can also break a rule with one that stays.
  refuse(Object.entries(valueProblems({ ...row, ...values })));
  return values;
}

/** Reads FIELD=VALUE arguments as the form reads typing. Fields that aren't named are not read again. */
export async function correctionReader(
  db: Database,
  assignments: string[],
  timeZone?: string,
): Promise<Reader<CorrectableValues>> {
  const typed = readAssignments(assignments);
  const readers: Reader<Partial<Inputs>>[] = [];
  for (const [field, value] of typed) readers.push(await inputReader(db, field, value, timeZone));
  const dayOf = daysIn(timeZone);

  return async (trx, row) => {
    const inputs = { ...formTextOf(detailsIn(row), measurementsIn(row)), siteId: row.siteId, takenAt: row.takenAt };
    for (const read of readers) Object.assign(inputs, await read(trx, row));
    const values = checkedValues(row, inputs, [...typed.keys()]);
    const corrected = { ...row, ...values };
    if (typed.has('takenAt') && countedDay(corrected, dayOf) < (corrected.dateOfBirth ?? '')) {
      throw new InputError(`The day of the visit can't be before the date of birth, ${corrected.dateOfBirth}.`);
    }
    return values;
  };
}
