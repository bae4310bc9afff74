import { and, asc, between, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';

import { listKey, type KeyMatch } from '@/lib/domain/search/listSearch';

import type { Announce } from '../change';
import type { MasterRepository } from '../repository/master';
import type { Database } from './connection';
import { masterItems, masterPages, sites } from './schema/master';

const { searchText: siteKey, ...siteColumns } = getTableColumns(sites);
const { searchText: itemKey, ...itemColumns } = getTableColumns(masterItems);

const LAST_CHARACTER = '\u{10FFFF}';

function matching(key: Column, match: KeyMatch): SQL | undefined {
  return 'start' in match
    ? between(key, match.start, match.start + LAST_CHARACTER)
    : and(...match.words.map((word) => sql`instr(${key}, ${word})`));
}

export function sqliteMaster(db: Database, announce: Announce): MasterRepository {
  return {
    // The keys are made here, a page at a time, so that applying the pages keeps the form waiting only for SQLite.
    async stage(newSites, items) {
      await db.insert(masterPages).values({
        sites: newSites.map((site) => ({ ...site, key: listKey(site.name, site.region, site.code) })),
        items: items.map((item) => ({ ...item, key: listKey(item.label, item.region, item.code) })),
      });
    },

    async applyStaged() {
      await db.run(sql`
        INSERT OR REPLACE INTO sites (id, code, name, region, active, updated_at, search_text)
        SELECT value->>'id', value->>'code', value->>'name', value->>'region', value->>'active', value->>'updatedAt',
          value->>'key'
        FROM master_pages, json_each(master_pages.sites) ORDER BY seq`);
      await db.run(sql`
        INSERT OR REPLACE INTO master_items (id, list_type, code, label, region, sort_order, active, updated_at, search_text)
        SELECT value->>'id', value->>'listType', value->>'code', value->>'label', value->>'region', value->>'sortOrder',
          value->>'active', value->>'updatedAt', value->>'key'
        FROM master_pages, json_each(master_pages.items) ORDER BY seq`);
      announce({ topic: 'master' });
    },

    async dropStaged() {
      await db.delete(masterPages);
    },

    async deactivateAll() {
      await db.update(sites).set({ active: false });
      await db.update(masterItems).set({ active: false });
      announce({ topic: 'master' });
    },

    async site(id) {
      const [site] = await db.select(siteColumns).from(sites).where(eq(sites.id, id));
      return site ?? null;
    },

    async item(listType, code) {
      const [item] = await db
        .select(itemColumns)
        .from(masterItems)
        .where(and(eq(masterItems.listType, listType), eq(masterItems.code, code)));
      return item ?? null;
    },

    siteOptions: (match, limit) =>
      db
        .select(siteColumns)
        .from(sites)
        .where(and(eq(sites.active, true), matching(siteKey, match)))
        .orderBy(asc(siteKey))
        .limit(limit),

    options: (listType, match, limit) =>
      db
        .select(itemColumns)
        .from(masterItems)
        .where(and(eq(masterItems.listType, listType), eq(masterItems.active, true), matching(itemKey, match)))
        .orderBy(...('start' in match ? [itemKey] : [masterItems.sortOrder, itemKey]))
        .limit(limit),
  };
}
