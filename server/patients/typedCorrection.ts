import { english } from '@/constants/words/english';
import { problemMessage } from '@/constants/words/problems';
import { valueProblems } from '@/lib/domain/form/fieldRules';
import { detailsIn, isCodedField, LIST_OF_FIELD, measurementsIn } from '@/lib/domain/form/fields';
import { formTextOf, inputsOf, type FormText } from '@/lib/domain/form/formText';
import type { Problem } from '@/lib/domain/form/problems';
import { readForm, type ProblemPlace } from '@/lib/domain/form/readForm';
import { LIMITS } from '@/lib/domain/limits';
import { tidyLine, tidyNumeral } from '@/lib/domain/text/tidy';
import type { CalendarDate } from '@/lib/domain/time/calendar';

import type { Database } from '../database/tables';
import type { MasterList } from '../database/tables/master';
import type { PatientRow } from '../database/tables/patients';
import { InputError } from '../inputError';
import { looseName } from '../master/lists';
import { unmarkedText } from '../spreadsheet';
import { quoted } from '../terminal';
import { CORRECTABLE, valuesOf, type Correctable, type CorrectableValues } from './corrections';

// The form's own words for a date speak of its three inputs and of the phone's clock.
const BAD_BIRTH_DATE = `Give a day of the Gregorian calendar, within the last ${LIMITS.ageYears} years`;

/** "villageCode", "Village" and "village_label" are one field. */
function fieldNamed(typed: string): Correctable {
  const stem = (name: string): string => looseName(name).replace(/(code|id|label)$/, '');
  const field = CORRECTABLE.find((name) => stem(name) === stem(typed));
  if (!field) throw new InputError(`${quoted(typed)} is not one of the fields ${CORRECTABLE.join(', ')}.`);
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

/** Like the form, it takes only an active entry, unless the record has that one already. */
async function codeFor(db: Database, list: MasterList, typed: string, current: string | null): Promise<string> {
  const entries = await db.selectFrom('masterEntries').selectAll().where('list', '=', list).execute();
  const isTyped = (text: string): boolean => text.toLowerCase() === typed.toLowerCase();
  const byCode = entries.find(({ code }) => code === typed) ?? entries.find(({ code }) => isTyped(code));
  const named = byCode ? [byCode] : entries.filter(({ label }) => isTyped(label));
  const [entry, ...others] = named.filter(({ active, code }) => active || code === current);
  if (!entry) {
    const cause = named.length > 0 ? 'is retired' : 'is not in the lists';
    throw new InputError(`The ${list} ${quoted(typed)} ${cause}. "master export" shows them all.`);
  }
  if (others.length > 0) {
    const codes = [entry, ...others].map(({ code }) => code).join(', ');
    throw new InputError(`More than one ${list} is called ${quoted(typed)}. Give its code: ${codes}.`);
  }
  return entry.code;
}

/** The year must come first: 01/03/1988 is January in some countries and March in others. */
function birthText(typed: string): Partial<FormText> {
  const parts = /^(?:(\d{4})[-/. ](\d\d?)[-/. ](\d\d?))?$/.exec(tidyNumeral(typed));
  if (!parts) throw new InputError(`dateOfBirth ${quoted(typed)} must be year, month and day, like 1988-03-01.`);
  const [, birthYear = '', birthMonth = '', birthDay = ''] = parts;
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
    throw new InputError(['Nothing was changed.', ...lines, 'To clear a field, give FIELD= with no value.'].join('\n'));
  }
}

/** Reads FIELD=VALUE arguments as the form reads typing. Fields that aren't named are not read again. */
export async function readCorrection(
  db: Database,
  row: PatientRow,
  assignments: string[],
  today: CalendarDate,
): Promise<CorrectableValues> {
  const typed = readAssignments(assignments);
  const text = formTextOf(detailsIn(row), measurementsIn(row));
  let { siteId } = row;
  for (const [field, value] of typed) {
    const line = tidyLine(value);
    if (field === 'siteId') siteId = await codeFor(db, 'site', line, siteId);
    else if (field === 'dateOfBirth') Object.assign(text, birthText(value));
    else if (isCodedField(field)) text[field] = line && (await codeFor(db, LIST_OF_FIELD[field], line, row[field]));
    else text[field] = value;
  }

  const fields = [...typed.keys()];
  const { details, measured, problems } = readForm(text, today);
  refuse(
    fields
      .filter((field) => field !== 'siteId')
      .flatMap((field) => inputsOf(field).map((input): [string, Problem | undefined] => [field, problems[input]])),
  );
  const values = valuesOf({ siteId, ...details, ...measured }, fields);
  // A new value can also break a rule with one that stays.
  refuse(Object.entries(valueProblems({ ...row, ...values })));
  return values;
}
