import { keepPreviousData } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { ListType } from '@/data/fields';
import { MINUTE } from '@/lib/domain/time';
import type { MasterItem, Site } from '@/lib/domain/wire/master';
import type { Options } from '@/lib/registration/lists';

import { useDeviceQuery } from './useDeviceQuery';

export function useSites(): Site[] | undefined {
  return useDeviceQuery(['sites'], ['master'], useServices().lists.sites);
}

export function useMasterItem(listType: ListType, code: string): MasterItem | null | undefined {
  const { lists } = useServices();
  const read = async (): Promise<MasterItem | null> => (code ? lists.item(listType, code) : null);
  // Kept a while, so that a label doesn't blink each time its row or step comes back.
  return useDeviceQuery(['item', listType, code], ['master'], read, { gcTime: 10 * MINUTE });
}

export function useOptions(listType: ListType, search = ''): Options | undefined {
  const { lists } = useServices();
  return useDeviceQuery(['options', listType, search], ['master'], () => lists.options(listType, search), {
    placeholderData: keepPreviousData,
  });
}
