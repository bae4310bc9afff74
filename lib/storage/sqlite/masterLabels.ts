import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';

import type { Language } from '@/data/languages';
import { listKey } from '@/lib/domain/search/listSearch';
import type { Labels, MasterItem, Site } from '@/lib/domain/wire/master';

import type { Database } from './connection';
import { masterLabels } from './schema/master';

/** For an entry's own columns: its labels, or null if it has none. */
export function labelsOf(list: SQL, code: SQL): SQL<Labels | null> {
  return sql`(SELECT nullif(json_group_object(language, label), '{}') FROM master_labels
    WHERE list = ${list} AND code = ${code})`.mapWith(JSON.parse);
}

export function labelIn(language: Language, list: string, code?: Column): SQL | undefined {
  return and(eq(masterLabels.list, list), eq(masterLabels.language, language), code && eq(masterLabels.code, code));
}

export function labelRows(entries: (Site | MasterItem)[]): (typeof masterLabels.$inferInsert)[] {
  return entries
    .filter(({ labels }) => labels)
    .flatMap((entry) =>
      Object.entries(entry.labels ?? {}).map(([language, label]) => ({
        ...('listType' in entry ? { list: entry.listType, code: entry.code } : { list: 'site', code: entry.id }),
        language,
        label,
        updatedAt: entry.updatedAt,
        searchText: listKey(label, entry.region, entry.code),
      })),
    );
}

/** Run it after the entries are applied. A label that didn't come with its entry's latest version has been removed. */
export async function applyStagedLabels(db: Database): Promise<void> {
  await db.run(sql`
    INSERT OR REPLACE INTO master_labels (list, code, language, label, updated_at, search_text)
    SELECT value->>'list', value->>'code', value->>'language', value->>'label', value->>'updatedAt', value->>'searchText'
    FROM master_pages, json_each(master_pages.labels) ORDER BY seq`);
  await db.run(sql`
    DELETE FROM master_labels WHERE updated_at IS NOT iif(list = 'site',
      (SELECT updated_at FROM sites WHERE id = master_labels.code),
      (SELECT updated_at FROM master_items WHERE list_type = list AND code = master_labels.code))`);
}
