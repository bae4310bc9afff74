import type { ListType } from '@/data/fields';
import { searchWords } from '@/lib/domain/search';
import type { MasterItem, Site } from '@/lib/domain/wire/master';
import type { Dependencies } from '@/lib/platform/dependencies';

/** A longer list is narrowed by typing. */
const OPTIONS_SHOWN = 100;

export interface Options {
  items: MasterItem[];
  /** Whether more match than are given. */
  more: boolean;
}

/** The master data as the screens read it. */
export interface Lists {
  sites(): Promise<Site[]>;
  /** Finds retired items too, so that old records still show them. */
  item(listType: ListType, code: string): Promise<MasterItem | null>;
  options(listType: ListType, search: string): Promise<Options>;
}

export function createLists({ store }: Dependencies): Lists {
  return {
    sites: () => store.read(({ master }) => master.sites()),

    item: (listType, code) => store.read(({ master }) => master.item(listType, code)),

    options: (listType, search) =>
      store.read(async ({ master }) => {
        const found = await master.options(listType, searchWords(search), OPTIONS_SHOWN + 1);
        return { items: found.slice(0, OPTIONS_SHOWN), more: found.length > OPTIONS_SHOWN };
      }),
  };
}
