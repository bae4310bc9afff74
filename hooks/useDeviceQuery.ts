import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import type { Change, Topic } from '@/lib/changes';

/**
 * Gives undefined until the first read ends, and reads again after each change that `follows` names, by its topic
 * or by a test.
 */
export function useDeviceQuery<Read, Shown = Read>(
  queryKey: QueryKey,
  follows: Topic[] | ((change: Change) => boolean),
  read: () => Promise<Read>,
  options?: Pick<UseQueryOptions<Read, Error, Shown>, 'select' | 'gcTime' | 'placeholderData'>,
): Shown | undefined {
  const isAffectedBy = Array.isArray(follows) ? ({ topic }: Change) => follows.includes(topic) : follows;
  return useQuery({ queryKey, queryFn: () => read(), meta: { isAffectedBy }, ...options }).data;
}
