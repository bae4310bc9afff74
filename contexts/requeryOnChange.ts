import type { Query, QueryClient } from '@tanstack/react-query';

import type { Change } from '@/lib/changes';
import type { Source } from '@/utils/signal';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isAffectedBy(change: Change): boolean };
  }
}

const REST_IN_A_BURST = 250;

const isBatch = (change: Change): boolean => change.topic === 'records' && change.localIds.length > 1;

/** Re-reads the queries that a change affects. A burst, as in a long upload, is answered by one round at a time. */
export function requeryOnChange(changes: Source<Change>, client: QueryClient): () => void {
  let unanswered: Change[] = [];
  let running = false;
  return changes.subscribe(async (change) => {
    unanswered.push(change);
    if (running) return;
    running = true;
    // The rest of a transaction's changes follow at once.
    await Promise.resolve();
    while (unanswered.length > 0) {
      const round = unanswered;
      unanswered = [];
      const predicate = ({ meta }: Query): boolean =>
        round.some((each) => each.topic === 'repaired' || meta?.isAffectedBy(each));
      // A query under way may have read before the change, and invalidating doesn't restart a first load.
      await client.refetchQueries({ predicate, fetchStatus: 'fetching' }, { cancelRefetch: false });
      await client.invalidateQueries({ predicate });
      // An upload changes the counts faster than anyone reads them, and each round keeps a search or a save waiting.
      if (unanswered.some(isBatch)) await new Promise((resolve) => setTimeout(resolve, REST_IN_A_BURST));
    }
    running = false;
  });
}
