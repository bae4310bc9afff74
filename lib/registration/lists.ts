import type { ListType } from '@/data/fields';
import type { Dependencies } from '@/lib/dependencies';
import { keyMatches, type KeyMatch } from '@/lib/domain/search/listSearch';
import type { MasterItem, Site } from '@/lib/domain/wire/master';

/** A longer list is narrowed by typing. */
const OPTIONS_SHOWN = 100;

/** Active entries, the best match first. */
export interface Options<Entry = MasterItem> {
  items: Entry[];
  /** Whether more match than are given. */
  more: boolean;
}

/** The master data as the screens read it. `site` and `item` find retired entries too, which old records show. */
export interface Lists {
  site(id: string): Promise<Site | null>;
  item(listType: ListType, code: string): Promise<MasterItem | null>;
  siteOptions(search: string): Promise<Options<Site>>;
  options(listType: ListType, search: string): Promise<Options>;
}

/** Only the last match reads the whole list, and it is tried only if the others leave room. */
async function bestMatches<Entry extends { id: string }>(
  search: string,
  find: (match: KeyMatch, limit: number) => Promise<Entry[]>,
): Promise<Options<Entry>> {
  const found = new Map<string, Entry>();
  for (const match of keyMatches(search)) {
    for (const entry of await find(match, OPTIONS_SHOWN + 1)) found.set(entry.id, entry);
    if (found.size > OPTIONS_SHOWN) break;
  }
  return { items: [...found.values()].slice(0, OPTIONS_SHOWN), more: found.size > OPTIONS_SHOWN };
}

export function createLists({ store }: Dependencies): Lists {
  return {
    site: (id) => store.read(({ master }) => master.site(id)),
    item: (listType, code) => store.read(({ master }) => master.item(listType, code)),
    siteOptions: (search) => store.read(({ master }) => bestMatches(search, master.siteOptions)),
    options: (listType, search) =>
      store.read(({ master }) => bestMatches(search, (match, limit) => master.options(listType, match, limit))),
  };
}
