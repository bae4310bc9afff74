import { stringify } from 'csv-stringify/sync';

import { ALL_FIELDS } from '@/lib/domain/form/fields';

import { asJsonList } from '../patients/export/text';
import { recordTable, WHO } from '../patients/shown';
import { CSV_FOR_SPREADSHEETS, escapeFormula, literalText } from '../spreadsheet';
import { printable, table } from '../terminal';
import type { Entry } from './entries';
import { KIND_NAMES } from './wording';

export const REVIEW_FORMATS = ['table', 'csv', 'json'] as const;
export type ReviewFormat = (typeof REVIEW_FORMATS)[number];

type Pages = AsyncIterable<Entry[]>;

const COMMAND_SUFFIXES = ['', '2', '3'];

/** A report can be about any field, so the rest are shown too, under the names that `patients correct` takes. */
function otherValues({ kind, records: [record] }: Entry): string {
  if (!record) return 'The server lacks this record. Its phone has yet to send it.';
  if (kind !== 'reported') return '';
  const given = ALL_FIELDS.filter(({ name, step }) => step !== 'identity' && record[name] !== null);
  return given.map(({ name }) => `${name}=${record[name]}`).join('  ');
}

/** What the clerk needs beside the values: whom to ask about a pair, and what has become of a reported record. */
function background({ kind, records, otherVisits }: Entry): string[] {
  const staff = [...new Set(records.flatMap(({ createdByEmail }) => createdByEmail ?? []))];
  if (kind === 'duplicate' && staff.length > 0) return [`  Registered by ${printable(staff.join(' and '))}`];
  return [
    ...(kind === 'reported' && records[0]?.correctedAt ? ['  The office has already corrected this record.'] : []),
    ...(otherVisits ? ['  It counts as the same person as:', recordTable(otherVisits)] : []),
  ];
}

function asBlock(entry: Entry): string {
  const { kind, summary, records, commands } = entry;
  const lines = [
    `${KIND_NAMES[kind]}: ${printable(summary.replaceAll('\n', ' '))}`,
    records.length > 0 && recordTable(records),
    table([['', otherValues(entry).replaceAll('\n', ' ')]]),
    ...background(entry),
    table(commands.map((command) => ['', `${command.if}:`, command.run])),
  ];
  return `${lines.filter(Boolean).join('\n')}\n\n`;
}

async function* asTable(pages: Pages): AsyncGenerator<string> {
  const counts = new Map<Entry['kind'], number>();
  for await (const page of pages) {
    for (const { kind } of page) counts.set(kind, (counts.get(kind) ?? 0) + 1);
    yield page.map(asBlock).join('');
  }
  const totals = [...counts].map(
    ([kind, count]) => `${count} ${KIND_NAMES[kind].toLowerCase()}${count > 1 ? 's' : ''}`,
  );
  yield totals.length === 0 ? 'Nothing needs review.\n' : `To review: ${totals.join(', ')}.\n`;
}

/** A pair's values lie side by side. */
function csvRow(entry: Entry): string[] {
  const { kind, localIds, summary, records, commands } = entry;
  const both = (cell: (at: number) => string | undefined): string[] => [cell(0) ?? '', cell(1) ?? ''];
  return [
    kind,
    ...both((at) => localIds[at]),
    escapeFormula(summary),
    ...WHO.flatMap(({ of }) => both((at) => records[at] && literalText(of(records[at])))),
    otherValues(entry),
    ...COMMAND_SUFFIXES.flatMap((_, at) => [commands[at]?.if ?? '', commands[at]?.run ?? '']),
  ];
}

async function* asCsv(pages: Pages): AsyncGenerator<string> {
  const ofRecords = WHO.flatMap(({ column }) => [column, `${column}2`]);
  const ofCommands = COMMAND_SUFFIXES.flatMap((suffix) => [`if${suffix}`, `run${suffix}`]);
  const header = ['kind', 'localId', 'localId2', 'summary', ...ofRecords, 'otherValues', ...ofCommands];
  yield stringify([header], CSV_FOR_SPREADSHEETS);
  for await (const page of pages) yield stringify(page.map(csvRow), { ...CSV_FOR_SPREADSHEETS, bom: false });
}

export function reviewText(pages: Pages, format: ReviewFormat): AsyncGenerator<string> {
  if (format === 'json') {
    return asJsonList(pages, ({ facts, commands, records, ...entry }) => ({ ...entry, ...facts, commands, records }));
  }
  return format === 'csv' ? asCsv(pages) : asTable(pages);
}
