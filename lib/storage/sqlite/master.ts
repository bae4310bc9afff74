import { and, asc, eq, getTableColumns, sql } from 'drizzle-orm';

import { optionSearchText } from '@/lib/domain/search';

import type { Announce } from '../change';
import type { MasterRepository } from '../repository/master';
import type { Database } from './connection';
import { masterItems, sites } from './schema/master';

const { searchText: _searchText, ...itemColumns } = getTableColumns(masterItems);

export function sqliteMaster(db: Database, announce: Announce): MasterRepository {
  return {
    // Each list goes in as one JSON value: a call for every village would keep the form waiting.
    async merge(newSites, items) {
      await db.run(sql`
        INSERT OR REPLACE INTO sites (id, code, name, region, active, updated_at)
        SELECT value->>'id', value->>'code', value->>'name', value->>'region', value->>'active', value->>'updatedAt'
        FROM json_each(${JSON.stringify(newSites)})`);
      const rows = items.map((item) => ({ ...item, searchText: optionSearchText(item) }));
      await db.run(sql`
        INSERT OR REPLACE INTO master_items (id, list_type, code, label, sort_order, active, updated_at, search_text)
        SELECT value->>'id', value->>'listType', value->>'code', value->>'label', value->>'sortOrder',
          value->>'active', value->>'updatedAt', value->>'searchText'
        FROM json_each(${JSON.stringify(rows)})`);
      if (newSites.length + items.length > 0) announce({ topic: 'master' });
    },

    sites: () => db.select().from(sites).orderBy(asc(sites.name)),

    async item(listType, code) {
      const [item] = await db
        .select(itemColumns)
        .from(masterItems)
        .where(and(eq(masterItems.listType, listType), eq(masterItems.code, code)));
      return item ?? null;
    },

    options: (listType, words, limit) =>
      db
        .select(itemColumns)
        .from(masterItems)
        .where(
          and(
            eq(masterItems.listType, listType),
            eq(masterItems.active, true),
            ...words.map((word) => sql`instr(${masterItems.searchText}, ${word})`),
          ),
        )
        .orderBy(asc(masterItems.sortOrder), asc(masterItems.searchText))
        .limit(limit),
  };
}
