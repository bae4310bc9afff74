import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@/lib/domain/time/moments';
import { inChunks } from '@/utils/inChunks';

import type { Database } from '../database/tables';
import type { MasterList, MasterRow } from '../database/tables/master';
import { inWriteTurn } from '../database/transactions';
import { quoted } from '../terminal';
import { storedLabels } from './labels';
import { entryId, type MasterChange } from './lists';
import { masterVersion } from './read';
import { importError } from './rowFaults';

const EDITABLE_FIELDS = ['label', 'sortOrder', 'active', 'region', 'labels'] as const;
const ROWS_PER_STATEMENT = 500;

export interface Difference {
  /** Undefined for a new entry. */
  before: MasterRow | undefined;
  after: MasterRow;
  fields: (typeof EDITABLE_FIELDS)[number][];
}

export interface ImportResult {
  version: number;
  differences: Difference[];
  unchanged: number;
}

/** A spreadsheet turns 007 into 7, and 1.10 into 1.1. Importing that would add a second entry and split its patients between the two. */
function refuseMangledCodes(changes: MasterChange[], stored: Map<string, MasterRow>): void {
  const looseId = (list: MasterList, code: string): string => entryId(list, code.toLowerCase().replace(/^0+/, ''));
  const named = new Set(changes.map(({ list, code }) => entryId(list, code)));
  const leftOut = [...stored.values()].filter(({ id }) => !named.has(id));
  const lookalikes = new Map<string, string>();
  for (const { list, code } of leftOut) {
    lookalikes.set(looseId(list, code), code);
    if (Number.isFinite(Number(code))) lookalikes.set(looseId(list, String(Number(code))), code);
  }
  const faults = changes.flatMap(({ sheet, row, list, code }) => {
    const existing = stored.has(entryId(list, code)) ? undefined : lookalikes.get(looseId(list, code));
    if (existing === undefined) return [];
    const cause = `${list} ${quoted(code)} may be the existing ${quoted(existing)}, in another case or as a spreadsheet rewrote it. Write the existing code, in a column formatted as text.`;
    return [{ sheet, row, cause }];
  });
  if (faults.length > 0) throw importError(faults);
}

function differencesFrom(stored: Map<string, MasterRow>, changes: MasterChange[], updatedAt: Timestamp): Difference[] {
  const lastPlace = new Map<MasterList, number>();
  const notePlace = ({ list, sortOrder }: MasterRow): void => {
    lastPlace.set(list, Math.max(sortOrder, lastPlace.get(list) ?? 0));
  };
  stored.forEach(notePlace);

  return changes.flatMap(({ list, code, label, sortOrder, active, region, labels }) => {
    const id = entryId(list, code);
    const before = stored.get(id);
    const after: MasterRow = {
      id,
      list,
      code,
      label,
      sortOrder: sortOrder ?? before?.sortOrder ?? (lastPlace.get(list) ?? 0) + 1,
      active: (active ?? before?.active ?? true) ? 1 : 0,
      region: region ?? before?.region ?? '',
      labels: storedLabels(before, labels),
      updatedAt,
    };
    notePlace(after);
    const fields = EDITABLE_FIELDS.filter((field) => before?.[field] !== after[field]);
    return fields.length > 0 ? [{ before, after, fields }] : [];
  });
}

async function upsert(trx: Database, rows: MasterRow[]): Promise<void> {
  for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) {
    await trx
      .insertInto('masterEntries')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((eb) =>
            Object.fromEntries(
              [...EDITABLE_FIELDS, 'updatedAt' as const].map((field) => [field, eb.ref(`excluded.${field}`)]),
            ),
          ),
      )
      .execute();
  }
}

async function raiseVersion(trx: Database): Promise<void> {
  const version = (await masterVersion(trx)) + 1;
  await trx.updateTable('registry').set({ masterVersion: version }).execute();
  await trx.insertInto('masterMarks').values({ version, mark: randomUUID() }).execute();
}

/** All or nothing. Only the rows that differ get a new stamp, so phones pull only those. */
export function applyChanges(db: Database, changes: MasterChange[]): Promise<ImportResult> {
  return inWriteTurn(db, 'master', async (trx, stamp) => {
    const rows = await trx.selectFrom('masterEntries').selectAll().execute();
    const stored = new Map(rows.map((row) => [row.id, row]));
    refuseMangledCodes(changes, stored);
    const differences = differencesFrom(stored, changes, stamp);
    if (differences.length > 0) {
      await upsert(
        trx,
        differences.map(({ after }) => after),
      );
      await raiseVersion(trx);
    }
    return { version: await masterVersion(trx), differences, unchanged: changes.length - differences.length };
  });
}
