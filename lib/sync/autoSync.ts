import type { Dependencies } from '@/lib/dependencies';
import { GRACE_PERIOD } from '@/lib/domain/queue/uploadState';
import { MINUTE, SECOND } from '@/lib/domain/time/moments';
import type { Source } from '@/utils/signal';

import type { Claims } from './claims';
import type { MasterSync } from './masterSync';
import type { MistakeQueue } from './mistakeQueue';
import type { Uploader } from './uploader';

const TICK = 20 * SECOND;
const SYNC_EVERY = 15 * MINUTE;

export interface AutoSyncParts {
  uploader: Uploader;
  masterSync: MasterSync;
  claims: Claims;
  mistakes: MistakeQueue;
  signedIn: Source;
  /** Fires when a form ends, by a save or otherwise. */
  released: Source;
  settingsChanged: Source;
}

/** Starts uploads and master pulls whenever they may have become possible. Returns the function that stops it. */
export function startAutoSync(
  { network, leftFront, store, now, report }: Dependencies,
  { uploader, masterSync, claims, mistakes, signedIn, released, settingsChanged }: AutoSyncParts,
): () => void {
  // Counted in ticks, so that a jump of the clock changes nothing.
  let ticksToSync = 0;
  let pullFailed = false;
  const waits = new Set<ReturnType<typeof setTimeout>>();

  const upload = (): void => void uploader.run('automatic', { onlyIfDue: true });

  /** The timer ends the grace period and not the clock, which may be set back meanwhile. */
  function uploadAfterGrace(): void {
    const end = now() + GRACE_PERIOD;
    const wait = setTimeout(() => {
      waits.delete(wait);
      Promise.all([claims.endGracePeriods(end), mistakes.endGracePeriods(end)]).then(upload, report);
    }, GRACE_PERIOD);
    waits.add(wait);
  }

  async function pull(): Promise<void> {
    pullFailed = false;
    const session = await store.read(({ values }) => values.get('session'));
    if (session && (await network.current()).connected) pullFailed = !(await masterSync.pull('changes'));
  }

  /** Asks once: if a pull of everything fails, later pulls finish it. */
  async function pullIfStale(): Promise<void> {
    const stale = await store.write(async ({ values }) => {
      const found = await values.get('listsStale');
      if (found) await values.set('listsStale', null);
      return found;
    });
    if (stale) pullFailed = !(await masterSync.pull('everything'));
  }

  function syncAll(): void {
    ticksToSync = SYNC_EVERY / TICK;
    pull().catch(report);
    void uploader.run('automatic');
  }

  const timer = setInterval(() => {
    ticksToSync -= 1;
    if (ticksToSync <= 0) return syncAll();
    if (pullFailed) pull().catch(report);
    upload();
  }, TICK);
  const subscriptions = [
    network.subscribe(syncAll),
    signedIn.subscribe(syncAll),
    settingsChanged.subscribe(upload),
    released.subscribe(upload),
    released.subscribe(uploadAfterGrace),
    leftFront.subscribe(() => void uploader.run('background', { onlyIfDue: true })),
    store.changes.subscribe(({ topic }) => {
      if (topic === 'listsStale') pullIfStale().catch(report);
      // New lists make due the records that were refused for a missing entry.
      if (topic === 'master') upload();
      if (topic === 'repaired') syncAll();
    }),
  ];
  // A background pass may have found the server changed.
  pullIfStale().catch(report);
  syncAll();
  uploadAfterGrace();

  return () => {
    clearInterval(timer);
    waits.forEach(clearTimeout);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
