import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { PatientSummary } from '@/lib/domain/patient';
import { PAGE_SIZE, type ListFilter } from '@/lib/registration/records';

interface PatientList {
  rows: PatientSummary[] | undefined;
  /** While true, `rows` are still those of the filter before. */
  outdated: boolean;
  loadMore(): void;
}

export function usePatientList(filter: ListFilter): PatientList {
  const { records } = useServices();
  const viewer = useSession();
  const { data, isPlaceholderData, fetchNextPage } = useInfiniteQuery({
    queryKey: ['patients', viewer.userId, filter],
    queryFn: ({ pageParam }) => records.page(viewer, filter, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.seq,
    meta: { isAffectedBy: ({ topic }) => topic === 'records' },
    placeholderData: keepPreviousData,
  });

  async function loadMore(): Promise<void> {
    // Asked during a re-query, the first call only waits for it: cancelling would leave stale rows.
    const before = data?.pages.length;
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.hasNextPage && result.data?.pages.length === before) await fetchNextPage({ cancelRefetch: false });
  }

  return { rows: data?.pages.flat(), outdated: isPlaceholderData, loadMore };
}
