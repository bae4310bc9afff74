import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { Change, Topic } from '@/lib/changes';

declare const MADE_HERE: unique symbol;
type DeviceQueryKey = readonly unknown[] & { [MADE_HERE]: true };

let keysMade = 0;

/** Gives one query keys of its own. They begin with a number that no other query has, so two can't share an answer. */
export function newQueryKey(): (...inputs: unknown[]) => DeviceQueryKey {
  const query = (keysMade += 1);
  return (...inputs) => [query, ...inputs] as readonly unknown[] as DeviceQueryKey;
}

/**
 * Gives undefined until the first read ends, and reads again after each change that `follows` names, by its topic
 * or by a test.
 */
export function useDeviceQuery<Read, Shown = Read>(
  queryKey: DeviceQueryKey,
  follows: Topic[] | ((change: Change) => boolean),
  read: () => Promise<Read>,
  options?: Pick<UseQueryOptions<Read, Error, Shown>, 'select' | 'gcTime' | 'placeholderData'>,
): Shown | undefined {
  const isAffectedBy = Array.isArray(follows) ? ({ topic }: Change) => follows.includes(topic) : follows;
  return useQuery({ queryKey, queryFn: () => read(), meta: { isAffectedBy }, ...options }).data;
}
