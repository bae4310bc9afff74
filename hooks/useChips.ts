import { useLanguage } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { ListType } from '@/data/fields';
import { itemIn } from '@/lib/domain/text/listLabels';
import type { MasterItem } from '@/lib/domain/wire/master';

import { newQueryKey, useDeviceQuery } from './useDeviceQuery';

/** A list this short is all chips. */
const SHORT_LIST = 6;

export interface Chips {
  /** Whether `items` is the whole list, and not just the user's recent entries. */
  whole: boolean;
  items: MasterItem[];
}

const chipsKey = newQueryKey();

export function useChips(list: ListType): Chips | undefined {
  const { lists, forms } = useServices();
  const { userId } = useSession();
  const language = useLanguage();
  async function read(): Promise<Chips> {
    const { items } = await lists.options(list, '');
    return items.length <= SHORT_LIST
      ? { whole: true, items }
      : { whole: false, items: await forms.recentItems(userId, list) };
  }
  // Kept between patients, so that the chips are there as the step is drawn.
  const chips = useDeviceQuery(chipsKey(userId, list), ['master', `recents:${userId}`], read, { gcTime: Infinity });
  return chips && { ...chips, items: chips.items.map((item) => itemIn(language, item)) };
}
