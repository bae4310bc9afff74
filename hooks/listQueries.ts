// Each entry's label, and each site's name, is given in the user's language.
import { keepPreviousData } from '@tanstack/react-query';

import { useLanguage } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import type { ListType } from '@/data/fields';
import { itemIn, siteIn } from '@/lib/domain/text/listLabels';
import { MINUTE } from '@/lib/domain/time/moments';
import type { MasterItem, Site } from '@/lib/domain/wire/master';
import type { Options } from '@/lib/registration/lists';

import { newQueryKey, useDeviceQuery } from './useDeviceQuery';

// So that a name doesn't blink each time its row or step comes back.
const KEPT_A_WHILE = { gcTime: 10 * MINUTE };

const siteKey = newQueryKey();

export function useSite(id: string): Site | null | undefined {
  const { lists } = useServices();
  const language = useLanguage();
  const site = useDeviceQuery(siteKey(id), ['master'], () => lists.site(id), KEPT_A_WHILE);
  return site && siteIn(language, site);
}

const siteOptionsKey = newQueryKey();

export function useSiteOptions(search = ''): Options<Site> | undefined {
  const { lists } = useServices();
  const language = useLanguage();
  const found = useDeviceQuery(
    siteOptionsKey(search, language),
    ['master'],
    () => lists.siteOptions(search, language),
    {
      placeholderData: keepPreviousData,
    },
  );
  return found && { ...found, items: found.items.map((site) => siteIn(language, site)) };
}

const itemKey = newQueryKey();

export function useMasterItem(listType: ListType, code: string): MasterItem | null | undefined {
  const { lists } = useServices();
  const language = useLanguage();
  const read = async (): Promise<MasterItem | null> => (code ? lists.item(listType, code) : null);
  const item = useDeviceQuery(itemKey(listType, code), ['master'], read, KEPT_A_WHILE);
  return item && itemIn(language, item);
}

const optionsKey = newQueryKey();

export function useOptions(listType: ListType, search = ''): Options | undefined {
  const { lists } = useServices();
  const language = useLanguage();
  const read = (): Promise<Options> => lists.options(listType, search, language);
  const found = useDeviceQuery(optionsKey(listType, search, language), ['master'], read, {
    placeholderData: keepPreviousData,
  });
  return found && { ...found, items: found.items.map((item) => itemIn(language, item)) };
}
