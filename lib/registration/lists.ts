import type { ListType } from '@/lib/domain/master';
import { searchWords } from '@/lib/domain/search';
import type { MasterItem, Site } from '@/lib/domain/wire';
import type { Dependencies } from '@/lib/platform/dependencies';

import { recentVillages } from './habits';

/** A longer list is narrowed by typing. */
const OPTIONS_SHOWN = 100;

export interface Options {
  /** The user's recent villages, then the rest in the office's order. */
  items: (MasterItem & { recent: boolean })[];
  /** Whether more match than are given. */
  more: boolean;
}

/** The master data as the screens read it. */
export interface Lists {
  sites(): Promise<Site[]>;
  /** Finds retired items too, so that old records still show them. */
  item(listType: ListType, code: string): Promise<MasterItem | null>;
  options(userId: string, listType: ListType, search: string): Promise<Options>;
}

export function createLists({ store }: Dependencies): Lists {
  return {
    sites: () => store.read(({ master }) => master.sites()),

    item: (listType, code) => store.read(({ master }) => master.item(listType, code)),

    options: (userId, listType, search) =>
      store.read(async (repository) => {
        const words = searchWords(search);
        const recentCodes =
          listType === 'village' && words.length === 0 ? await recentVillages(repository, userId) : [];
        const items: Options['items'] = [];
        for (const code of recentCodes) {
          const item = await repository.master.item(listType, code);
          if (item?.active) items.push({ ...item, recent: true });
        }
        const found = await repository.master.options(listType, words, OPTIONS_SHOWN + 1);
        const others = found.slice(0, OPTIONS_SHOWN).filter(({ code }) => !recentCodes.includes(code));
        return {
          items: [...items, ...others.map((item) => ({ ...item, recent: false }))],
          more: found.length > OPTIONS_SHOWN,
        };
      }),
  };
}
