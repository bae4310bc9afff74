import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import type { Command } from 'commander';

import { LANGUAGES } from '@/data/languages';

import type { MasterRow } from '../database/tables/master';
import { SERVER_LIMITS } from '../limits';
import { applyChanges, type Difference, type ImportResult } from '../master/applyChanges';
import { labelColumn, labelsOf } from '../master/labels';
import { MASTER_COLUMNS } from '../master/lists';
import { masterCsv } from '../master/read';
import { readChanges } from '../master/readChanges';
import { quoted } from '../terminal';
import { standardOutput } from './output';
import { typedPath, withDatabase } from './settings';

function shown(entry: MasterRow, field: Difference['fields'][number]): string {
  if (field !== 'active') return JSON.stringify(entry[field]);
  return entry.active ? 'yes' : 'no';
}

/** A label that stays while the plain one changes is named too, since it may now be wrong. */
function describeLabels({ before, after, fields }: Difference): string[] {
  const [old, now] = [labelsOf(before), labelsOf(after)];
  return LANGUAGES.filter((language) => old[language] ?? now[language]).flatMap((language) => {
    const [from, to] = [old, now].map((labels) => JSON.stringify(labels[language]) ?? 'none');
    const column = labelColumn(language);
    if (!before) return `${column} ${to}`;
    if (from !== to) return `${column} ${from} -> ${to}`;
    return fields.includes('label') ? `${column} is still ${to}` : [];
  });
}

function describeDifference(difference: Difference): string {
  const { before, after, fields } = difference;
  const labels = describeLabels(difference);
  const name = `${after.list} ${after.code}`;
  if (!before)
    return `Added ${name}: ${[shown(after, 'label'), ...labels].join(', ')}${after.active ? '' : ', inactive'}`;
  const edits = fields
    .filter((field) => field !== 'labels')
    .map((field) => `${field} ${shown(before, field)} -> ${shown(after, field)}`);
  return `Changed ${name}: ${[...edits, ...labels].join(', ')}`;
}

function describeImport({ version, differences, unchanged }: ImportResult): string {
  const changed = differences.filter(({ before }) => before).length;
  const added = differences.length - changed;
  const totals = `${added} added, ${changed} changed, ${unchanged} unchanged. The master version is ${version}.`;
  return [...differences.map(describeDifference), totals].join('\n');
}

async function importFile(file: string): Promise<void> {
  // One byte past the limit is enough to refuse the file.
  const bytes = await buffer(createReadStream(typedPath(file), { end: SERVER_LIMITS.importBytes }));
  const { changes, otherColumns, otherSheets } = await readChanges(bytes);
  await withDatabase({ create: true }, async (db) => console.log(describeImport(await applyChanges(db, changes))));
  if (otherColumns.length > 0) console.log(`Columns not imported: ${otherColumns.map(quoted).join(', ')}.`);
  if (otherSheets.length > 0) {
    console.log(`Sheets not imported, being hidden or without the header row: ${otherSheets.map(quoted).join(', ')}.`);
  }
}

export function addMasterCommands(program: Command): void {
  const master = program.command('master').description('manage the sites and lists that phones offer');
  master
    .command('import <file>')
    .description(
      `add and change entries from an xlsx or CSV file with the columns ${MASTER_COLUMNS.join(', ')}, and label_fr and the like`,
    )
    .action(importFile);
  master
    .command('export')
    .description('print every entry as CSV')
    .action(() => withDatabase({ create: false }, async (db) => pipeline([await masterCsv(db)], standardOutput())));
}
