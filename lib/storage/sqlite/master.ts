import { and, between, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';

import type { ListType } from '@/data/fields';
import type { Language } from '@/data/languages';
import type { KeyMatch } from '@/lib/domain/search/listSearch';
import type { Labels, MasterItem, Site } from '@/lib/domain/wire/master';

import type { Announce } from '../change';
import type { MasterRepository } from '../repository/master';
import type { Database } from './connection';
import { IS_LACKED, IS_SHOWN, SHOWN_PULL, sqliteMasterChanges } from './masterVersions';
import { masterItems, masterLabels } from './schema/master';

type List = ListType | 'site';
type Row = Omit<MasterItem, 'listType'> & { siteCode: string | null };

const LAST_CHARACTER = '\u{10FFFF}';
const LABEL_OF_ITEM = sql.raw(`master_labels.list_type = master_items.list_type
  AND master_labels.code = master_items.code AND master_labels.pull = master_items.pull`);

const { id, code, siteCode, label, region, sortOrder, updatedAt } = getTableColumns(masterItems);
const columns = {
  ...{ id, code, siteCode, label, region, sortOrder, updatedAt },
  active: sql.raw(`master_items.active AND NOT ${IS_LACKED}`).mapWith(Boolean),
  labels:
    sql`(SELECT nullif(json_group_object(language, label), '{}') FROM master_labels WHERE ${LABEL_OF_ITEM})`.mapWith(
      (json): Labels | null => JSON.parse(json),
    ),
};

function toSite({ siteCode, label, sortOrder: _sortOrder, ...rest }: Row): Site {
  return { ...rest, code: siteCode ?? rest.code, name: label };
}

function toItem(listType: ListType, { siteCode: _siteCode, ...rest }: Row): MasterItem {
  return { ...rest, listType };
}

const shownIn = (list: List): SQL | undefined => and(eq(masterItems.listType, list), sql.raw(IS_SHOWN));

/** The third condition spares a look at the entry of each staged label. */
const labelIn = (list: List, language: Language): SQL | undefined =>
  and(
    eq(masterLabels.listType, list),
    eq(masterLabels.language, language),
    sql.raw(`master_labels.pull <= ${SHOWN_PULL}`),
    LABEL_OF_ITEM,
  );

function matching(key: Column, match: KeyMatch): SQL | undefined {
  return 'start' in match
    ? between(key, match.start, match.start + LAST_CHARACTER)
    : and(...match.words.map((word) => sql`instr(${key}, ${word})`));
}

export function sqliteMaster(db: Database, announce: Announce): MasterRepository {
  async function entry(list: List, wanted: string): Promise<Row | undefined> {
    return (
      await db
        .select(columns)
        .from(masterItems)
        .where(and(shownIn(list), eq(code, wanted)))
    )[0];
  }

  // A cross join makes SQLite start from the labels' index.
  function offered(list: List, match: KeyMatch, limit: number, language?: Language): Promise<Row[]> {
    const key = (language ? masterLabels : masterItems).searchText;
    const select = db.select(columns);
    const isOffered = and(eq(masterItems.active, true), sql.raw(`NOT ${IS_LACKED}`), shownIn(list));
    return (language ? select.from(masterLabels).crossJoin(masterItems) : select.from(masterItems))
      .where(and(matching(key, match), language && labelIn(list, language), isOffered))
      .orderBy(...('start' in match ? [key] : [sortOrder, key]))
      .limit(limit);
  }

  return {
    ...sqliteMasterChanges(db, announce),
    site: (id) => entry('site', id).then((row) => (row ? toSite(row) : null)),
    item: (list, code) => entry(list, code).then((row) => (row ? toItem(list, row) : null)),
    siteOptions: async (...query) => (await offered('site', ...query)).map(toSite),
    options: async (list, ...query) => (await offered(list, ...query)).map((row) => toItem(list, row)),

    async hasLabels(list, language) {
      const labelled = db.select({ id }).from(masterLabels).crossJoin(masterItems);
      return (await labelled.where(and(labelIn(list, language), shownIn(list))).limit(1)).length > 0;
    },
  };
}
