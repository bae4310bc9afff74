import { keepPreviousData } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { ListType } from '@/data/fields';
import { MINUTE } from '@/lib/domain/time/moments';
import type { MasterItem, Site } from '@/lib/domain/wire/master';
import type { Options } from '@/lib/registration/lists';

import { newQueryKey, useDeviceQuery } from './useDeviceQuery';

// So that a name doesn't blink each time its row or step comes back.
const KEPT_A_WHILE = { gcTime: 10 * MINUTE };

const siteKey = newQueryKey();

export function useSite(id: string): Site | null | undefined {
  const { lists } = useServices();
  return useDeviceQuery(siteKey(id), ['master'], () => lists.site(id), KEPT_A_WHILE);
}

const siteOptionsKey = newQueryKey();

export function useSiteOptions(search = ''): Options<Site> | undefined {
  const { lists } = useServices();
  return useDeviceQuery(siteOptionsKey(search), ['master'], () => lists.siteOptions(search), {
    placeholderData: keepPreviousData,
  });
}

const itemKey = newQueryKey();

export function useMasterItem(listType: ListType, code: string): MasterItem | null | undefined {
  const { lists } = useServices();
  const read = async (): Promise<MasterItem | null> => (code ? lists.item(listType, code) : null);
  return useDeviceQuery(itemKey(listType, code), ['master'], read, KEPT_A_WHILE);
}

const optionsKey = newQueryKey();

export function useOptions(listType: ListType, search = ''): Options | undefined {
  const { lists } = useServices();
  return useDeviceQuery(optionsKey(listType, search), ['master'], () => lists.options(listType, search), {
    placeholderData: keepPreviousData,
  });
}
