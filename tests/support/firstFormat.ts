import { copyFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { toCamelCase } from 'drizzle-orm/casing';

import type { Patient } from '@/lib/domain/people/patient';
import { databaseOver } from '@/lib/storage/sqlite/connection';
import { createGrams } from '@/lib/storage/sqlite/grams';
import { keyColumnsOf } from '@/lib/storage/sqlite/patientKeys';
import { addToSearchIndex, gatherGrams } from '@/lib/storage/sqlite/searchIndex';

import { CHECKOUT } from './processes';
import { nodeConnection } from './sqlite';

/** Gives each of the table's columns the value of that name. */
function inserter(database: Sqlite.Database, table: string) {
  const names = database.prepare<[], string>(`SELECT name FROM pragma_table_info('${table}')`).pluck().all();
  const insert = database.prepare(`INSERT INTO ${table} VALUES (${names.map(() => '?')})`);
  const stored = (value: unknown) => (typeof value === 'boolean' ? Number(value) : (value ?? null));
  return (row: Record<string, unknown>) =>
    Number(insert.run(names.map((name) => stored(row[toCamelCase(name)]))).lastInsertRowid);
}

/** The first release's own database, with more records. Their keys are today's, which an upgrade throws away too. */
export async function writeFirstFormat(file: string, records: Patient[]): Promise<void> {
  copyFileSync(path.join(CHECKOUT, 'tests/released/1/device.db'), file);
  const database = new Sqlite(file).exec('BEGIN');
  const [addPatient, addVitals] = [inserter(database, 'patients'), inserter(database, 'vital_signs')];
  const indexed = records.map((record) => {
    const { details, upload, birth, vitals, draftText } = record;
    const row = { ...record, ...details, ...upload, ...birth, ...keyColumnsOf(record) };
    const seq = addPatient({
      ...row,
      bornEstimated: birth?.estimated,
      draftText: draftText && JSON.stringify(draftText),
    });
    addVitals({ ...vitals, patientSeq: seq });
    return { ...row, seq };
  });
  await addToSearchIndex(databaseOver(nodeConnection(database)), indexed.reduce(gatherGrams, createGrams()));
  database.exec('COMMIT').close();
}
