import { MINUTE, SECOND } from '@/lib/domain/time';
import type { Dependencies } from '@/lib/platform/dependencies';
import type { Signal, Source } from '@/utils/signal';

import type { MasterSync } from './masterSync';
import type { Uploader } from './uploader';

const TICK = 20 * SECOND;
const PULL_EVERY = 15 * MINUTE;

export interface AutoSyncParts {
  uploader: Uploader;
  masterSync: MasterSync;
  signedIn: Signal;
  uploadTriggers: Source[];
}

/** Starts uploads and master pulls whenever they may have become possible. Returns the function that stops it. */
export function startAutoSync(
  { network, store, report }: Dependencies,
  { uploader, masterSync, signedIn, uploadTriggers }: AutoSyncParts,
): () => void {
  // Counted in ticks, so that a jump of the clock changes nothing. A failed pull is retried sooner.
  let ticksToPull = 0;

  const upload = (): void => void uploader.run('automatic');

  async function pull(): Promise<void> {
    ticksToPull = PULL_EVERY / TICK;
    const session = await store.read(({ values }) => values.get('session'));
    if (!session || !(await network.current()).connected) return;
    if (!(await masterSync.pull('changes'))) ticksToPull = MINUTE / TICK;
  }

  function syncAll(): void {
    pull().catch(report);
    upload();
  }

  const timer = setInterval(() => {
    ticksToPull -= 1;
    if (ticksToPull <= 0) syncAll();
    else upload();
  }, TICK);
  const subscriptions = [
    network.subscribe(syncAll),
    signedIn.subscribe(syncAll),
    ...uploadTriggers.map((trigger) => trigger.subscribe(upload)),
  ];
  syncAll();

  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
