import { and, asc, between, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';

import { listKey, type KeyMatch } from '@/lib/domain/search/listSearch';

import type { Announce } from '../change';
import type { MasterRepository } from '../repository/master';
import type { Database } from './connection';
import { applyStagedLabels, labelIn, labelRows, labelsOf } from './masterLabels';
import { masterItems, masterLabels, masterPages, sites } from './schema/master';

const { searchText: siteKey, ...siteRow } = getTableColumns(sites);
const { searchText: itemKey, ...itemRow } = getTableColumns(masterItems);
const siteColumns = { ...siteRow, labels: labelsOf(sql`'site'`, sql`sites.id`) };
const itemColumns = { ...itemRow, labels: labelsOf(sql`list_type`, sql`master_items.code`) };
const labelKey = masterLabels.searchText;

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
        labels: labelRows([...newSites, ...items]),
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
      await applyStagedLabels(db);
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

    async hasLabels(list, language) {
      return (await db.select({ labelKey }).from(masterLabels).where(labelIn(language, list)).limit(1)).length > 0;
    },

    // A cross join makes SQLite start from the labels' index.
    siteOptions(match, limit, language) {
      const key = language ? labelKey : siteKey;
      const select = db.select(siteColumns);
      return (language ? select.from(masterLabels).crossJoin(sites) : select.from(sites))
        .where(and(eq(sites.active, true), language && labelIn(language, 'site', sites.id), matching(key, match)))
        .orderBy(asc(key))
        .limit(limit);
    },

    options(listType, match, limit, language) {
      const key = language ? labelKey : itemKey;
      const select = db.select(itemColumns);
      const offered = and(eq(masterItems.listType, listType), eq(masterItems.active, true));
      return (language ? select.from(masterLabels).crossJoin(masterItems) : select.from(masterItems))
        .where(and(offered, language && labelIn(language, listType, masterItems.code), matching(key, match)))
        .orderBy(...('start' in match ? [key] : [masterItems.sortOrder, key]))
        .limit(limit);
    },
  };
}
