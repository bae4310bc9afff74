import { stringify } from 'csv-stringify/sync';

import { LANGUAGES } from '@/data/languages';
import type { Timestamp } from '@/lib/domain/time/moments';
import type { WireMasterReply } from '@/lib/domain/wire/master';

import { compiledOnce } from '../database/compiledOnce';
import type { Database } from '../database/tables';
import type { MasterRow } from '../database/tables/master';
import { inSnapshot, lastStampMs } from '../database/transactions';
import { CLOCK_SLACK } from '../limits';
import { CSV_FOR_SPREADSHEETS, listText } from '../spreadsheet';
import { labelColumn, labelsOf } from './labels';
import { MASTER_COLUMNS } from './lists';

export async function masterVersion(db: Database): Promise<number> {
  return (await db.selectFrom('registry').select('masterVersion').executeTakeFirstOrThrow()).masterVersion;
}

function entriesChangedAfter(db: Database, since: Timestamp | undefined): Promise<MasterRow[]> {
  const all = db.selectFrom('masterEntries').selectAll().orderBy('list').orderBy('sortOrder').orderBy('code');
  return (since === undefined ? all : all.where('updatedAt', '>', since)).execute();
}

export function onTheWire(entries: MasterRow[], withLabels = false): Pick<WireMasterReply, 'sites' | 'items'> {
  const lists: ReturnType<typeof onTheWire> = { sites: [], items: [] };
  for (const entry of entries) {
    const { id, list, code, label, sortOrder, region, updatedAt } = entry;
    const active = entry.active === 1;
    const labels = withLabels && entry.labels ? labelsOf(entry) : undefined;
    // A site's id is its code, so that an export's siteId can be read without a lookup.
    if (list === 'site') lists.sites.push({ id: code, code, name: label, region, active, updatedAt, labels });
    else
      lists.items.push({
        id,
        listType: list,
        code,
        label,
        ...(region && { region }),
        sortOrder,
        active,
        updatedAt,
        labels,
      });
  }
  return lists;
}

/** Such a time came from a clock that ran ahead before this registry was restored. Nothing would come after it. */
async function isBeyondEveryStamp(db: Database, since: Timestamp): Promise<boolean> {
  return Date.parse(since) > Math.max(await lastStampMs(db, 'master'), Date.now() + CLOCK_SLACK);
}

/** The reply in one piece, whose items have no region. */
export function pullMaster(db: Database, since?: Timestamp): Promise<WireMasterReply> {
  return inSnapshot(db, async (trx) => {
    const after = since && (await isBeyondEveryStamp(trx, since)) ? undefined : since;
    const { sites, items } = onTheWire(await entriesChangedAfter(trx, after));
    return { version: await masterVersion(trx), sites, items: items.map(({ region: _region, ...item }) => item) };
  });
}

/** In the form that an import reads, with a column for each language that has a label. */
export async function masterCsv(db: Database): Promise<string> {
  const entries = await entriesChangedAfter(db, undefined);
  const rows = entries.map((entry) => ({ ...entry, active: entry.active ? 'yes' : 'no', labels: labelsOf(entry) }));
  const languages = LANGUAGES.filter((language) => rows.some(({ labels }) => labels[language]));
  const columns = [
    ...MASTER_COLUMNS.map((key) => ({ key })),
    ...languages.map((language) => ({ key: `labels.${language}`, header: labelColumn(language) })),
  ];
  return stringify(rows, { ...CSV_FOR_SPREADSHEETS, header: true, columns, cast: { string: listText } });
}

const entriesAmong = compiledOnce((db, ids: string[]) =>
  db.selectFrom('masterEntries').select('id').where('id', 'in', ids),
);

/** Those of `ids` that name an entry, active or not. */
export async function existingEntryIds(db: Database, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  return new Set((await entriesAmong(db, ids)).map(({ id }) => id));
}
