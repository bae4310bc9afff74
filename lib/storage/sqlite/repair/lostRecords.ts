import type { SqlConnection, SqlValue } from '../connection';
import type { DatabaseFile } from '../files';
import type { losses } from '../schema/damage';
import { tryRead } from './tryRead';

export type Loss = typeof losses.$inferInsert;

/** Search text is the folded name, then the phone number, then "#" and the ID number. */
function nameIn(searchText: string): string {
  return searchText
    .split(' ')
    .filter((word) => !/[\d#]/.test(word))
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

/** What the old file's indexes and counts still say of the records that its copy lacks. */
export async function lostRecords(old: DatabaseFile, copy: SqlConnection): Promise<Loss[]> {
  const kept = (await copy.query('SELECT seq FROM patients', [])).flat();
  const known = new Map<SqlValue | undefined, Record<string, string>>();
  const indexes = await copy.query(
    `SELECT list.name, group_concat(quote(info.name) || ', ' || info.name)
     FROM pragma_index_list('patients') AS list, pragma_index_info(list.name) AS info
     WHERE NOT list.partial GROUP BY list.name`,
    [],
  );
  for (const [index, columns] of indexes) {
    const rows = await tryRead<[number, string]>(
      old,
      `SELECT seq, json_object(${columns}) FROM patients INDEXED BY "${index}"
       WHERE +seq NOT IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(kept)],
    );
    for (const [seq, json] of rows ?? []) known.set(seq, { ...known.get(seq), ...JSON.parse(json) });
  }
  const identified = [...known.values()].map((values): Loss => ({
    localId: values.local_id,
    name: nameIn(values.search_text ?? '') || null,
    createdBy: values.created_by,
    status: values.status as Loss['status'],
  }));

  const total = (await tryRead<[number]>(old, 'SELECT sum(total) FROM status_counts'))?.[0]?.[0];
  if (total === undefined) return identified.length > 0 ? identified : [{ part: 'records' }];
  return [...identified, ...Array.from({ length: total - kept.length - identified.length }, () => ({}))];
}
