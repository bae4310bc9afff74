import type { ListType } from '@/data/fields';
import type { Language } from '@/data/languages';
import type { Dependencies } from '@/lib/dependencies';
import { keyMatches, listKey, type KeyMatch } from '@/lib/domain/search/listSearch';
import { siteIn } from '@/lib/domain/text/listLabels';
import type { MasterItem, Site } from '@/lib/domain/wire/master';
import type { MasterRepository } from '@/lib/storage/repository/master';

/** A longer list is narrowed by typing. */
const OPTIONS_SHOWN = 100;

/** Active entries, the best match first. */
export interface Options<Entry = MasterItem> {
  items: Entry[];
  /** Whether more match than are given. */
  more: boolean;
}

/**
 * The master data as the screens read it. `site` and `item` find retired entries too, which old records show. A search
 * finds plain labels, and those in `language`.
 */
export interface Lists {
  site(id: string): Promise<Site | null>;
  item(listType: ListType, code: string): Promise<MasterItem | null>;
  siteOptions(search: string, language?: Language): Promise<Options<Site>>;
  options(listType: ListType, search: string, language?: Language): Promise<Options>;
}

/** Only the last match reads the whole list, and it is tried only if the others leave room. */
async function bestMatches<Entry extends { id: string }>(
  search: string,
  labelled: Language | undefined,
  find: (match: KeyMatch, limit: number, language?: Language) => Promise<Entry[]>,
): Promise<Options<Entry>> {
  const found = new Map<string, Entry>();
  for (const match of keyMatches(search)) {
    for (const language of labelled ? [labelled, undefined] : [undefined]) {
      for (const entry of await find(match, OPTIONS_SHOWN + 1, language)) found.set(entry.id, entry);
    }
    if (found.size > OPTIONS_SHOWN) break;
  }
  return { items: [...found.values()].slice(0, OPTIONS_SHOWN), more: found.size > OPTIONS_SHOWN };
}

/** The language, if something is typed and the list has labels in it. */
async function searchedIn(
  master: MasterRepository,
  list: ListType | 'site',
  search: string,
  language: Language | undefined,
): Promise<Language | undefined> {
  return language && search.trim() && (await master.hasLabels(list, language)) ? language : undefined;
}

function byNameIn(language: Language, sites: Site[]): Site[] {
  const keyed = sites.map((site) => ({ site, key: listKey(siteIn(language, site).name, site.region, site.code) }));
  return keyed.sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key)).map(({ site }) => site);
}

export function createLists({ store }: Dependencies): Lists {
  return {
    site: (id) => store.read(({ master }) => master.site(id)),
    item: (listType, code) => store.read(({ master }) => master.item(listType, code)),
    siteOptions: (search, language) =>
      store.read(async ({ master }) => {
        const found = await bestMatches(search, await searchedIn(master, 'site', search, language), master.siteOptions);
        return language && !search.trim() ? { ...found, items: byNameIn(language, found.items) } : found;
      }),
    options: (listType, search, language) =>
      store.read(async ({ master }) =>
        bestMatches(search, await searchedIn(master, listType, search, language), (...query) =>
          master.options(listType, ...query),
        ),
      ),
  };
}
