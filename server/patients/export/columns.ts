import { ALL_FIELDS, DETAIL_FIELDS, VITAL_FIELDS, type Field } from '@/lib/domain/form/fields';

import type { Database } from '../../database/tables';
import { looseName } from '../../master/lists';

/** How a spreadsheet should treat a cell: `typed` text came from a keyboard, and `listed` text from the master lists. */
export type CellKind = 'id' | 'typed' | 'listed' | 'number' | 'day' | 'time';

export interface Column {
  name: string;
  kind: CellKind;
}

const CELL_KINDS: Record<Field['kind'], CellKind> = {
  name: 'typed',
  line: 'typed',
  paragraphs: 'typed',
  phone: 'typed',
  birthDate: 'day',
  code: 'listed',
  number: 'number',
};

/** `villageCode` has its label in `villageLabel`. */
export function labelColumnOf(name: string): string {
  return `${name.replace(/Code$/, '')}Label`;
}

function columns(kinds: Record<string, CellKind>): Column[] {
  return Object.entries(kinds).map(([name, kind]) => ({ name, kind }));
}

function valueColumn({ name, kind }: Field): Column {
  return { name, kind: CELL_KINDS[kind] };
}

function labelColumns({ name, kind }: Field): Column[] {
  return kind === 'code' ? [{ name: labelColumnOf(name), kind: 'listed' }] : [];
}

const SPEC_FIELDS = [...DETAIL_FIELDS, ...VITAL_FIELDS].filter((field: Field) => field.everyBackend);

// Other programs read these by position, so none may move.
const FIXED_COLUMNS: Column[] = [
  ...columns({ localId: 'id', serverId: 'id', siteId: 'listed' }),
  ...SPEC_FIELDS.map(valueColumn),
  ...columns({ bmi: 'number', takenAt: 'time', masterVersion: 'number' }),
  ...columns({ createdBy: 'id', createdAt: 'time', updatedAt: 'time', uploadedBy: 'id', storedAt: 'time' }),
  ...columns({ siteLabel: 'listed' }),
  ...SPEC_FIELDS.flatMap(labelColumns),
  ...columns({ createdByEmail: 'id', uploadedByEmail: 'id', ageYears: 'number', ageMonths: 'number', flags: 'typed' }),
  ...columns({ personId: 'id', estimatedAgeMonths: 'number', localDay: 'day' }),
  ...columns({ withdrawnAt: 'time', correctedAt: 'time', disputed: 'typed', person: 'id' }),
];

/** Later fields follow in the order that the database gained them, wherever the form asks for them. */
export async function exportColumns(db: Database): Promise<Column[]> {
  const tables = await db.introspection.getTables();
  const stored = tables.find(({ name }) => name === 'patients')?.columns.map(({ name }) => looseName(name)) ?? [];
  const later = ALL_FIELDS.filter((field) => !FIXED_COLUMNS.some(({ name }) => name === field.name)).sort(
    (a, b) => stored.indexOf(looseName(a.name)) - stored.indexOf(looseName(b.name)),
  );
  return [...FIXED_COLUMNS, ...later.flatMap((field) => [valueColumn(field), ...labelColumns(field)])];
}
