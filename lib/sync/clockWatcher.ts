import type { Dependencies } from '@/lib/dependencies';
import { clockLooksWrong, watchedAgain, type ClockReading, type ClockWatch } from '@/lib/domain/time/clockCheck';
import { DAY, SECOND } from '@/lib/domain/time/moments';
import type { Repository } from '@/lib/storage/repository';
import { createSerialQueue } from '@/utils/serialQueue';

/** Notices jumps of the device's clock with no server to ask. */
export interface ClockWatcher {
  /** Judges the clock as it stands now, and changes nothing. */
  looksWrong(): Promise<boolean>;
  /** Notes where the clock stands, and stores a jump, so that it outlives a restart. */
  look(): Promise<void>;
  /** Looks on coming to the front, and often, so that sleep seldom hides a jump. Returns the function that stops it. */
  start(): () => void;
  /** The user says that the date is right, as after months in a drawer, or when it was the server that erred. */
  confirm(): Promise<void>;
}

const LOOK_EVERY = 20 * SECOND;

interface StoredClock {
  reading: ClockReading | null;
  stored: ClockWatch | null;
}

async function readStoredClock({ values }: Repository): Promise<StoredClock> {
  return { reading: await values.get('clockReading'), stored: await values.get('clockWatch') };
}

export function createClockWatcher(dependencies: Dependencies): ClockWatcher {
  const { store, network, now, uptime, inFront, leftFront, report } = dependencies;
  const enqueue = createSerialQueue();
  /** The last look of this launch, and the stored watch that it follows from. */
  let last: { watch: ClockWatch; follows: ClockWatch | null } | undefined;
  /** The uptime at that look, while the app has stayed in front. Only then does uptime measure all that passes. */
  let awakeSince: number | null = null;
  leftFront.subscribe(() => (awakeSince = null));

  function watchNow({ reading, stored }: StoredClock): ClockWatch {
    // Contact with the server starts the watch afresh.
    const seen = JSON.stringify(last?.follows) === JSON.stringify(stored) ? last?.watch : undefined;
    const before = seen ?? stored ?? { seenAt: reading?.deviceTime ?? now(), aheadBy: 0 };
    return watchedAgain(before, now(), seen && awakeSince !== null ? uptime() - awakeSince : null);
  }

  async function looksWrong(): Promise<boolean> {
    const clock = await store.read(readStoredClock);
    const watch = watchNow(clock);
    return clockLooksWrong(clock.reading, watch, watch.seenAt);
  }

  async function look(): Promise<void> {
    const { reading, stored } = await store.read(readStoredClock);
    const watch = watchNow({ reading, stored });
    awakeSince = inFront() ? uptime() : null;
    last = { watch, follows: stored };
    if (watch.aheadBy === stored?.aheadBy && watch.seenAt - stored.seenAt <= DAY) return;
    // On a full disk `last` still has the jump, and the next look tries again.
    await store
      .write(({ values }) => values.set('clockWatch', watch))
      .then(() => (last = { watch, follows: watch }))
      .catch(() => undefined);
  }

  async function confirm(): Promise<void> {
    last = undefined;
    await store.write(async ({ values }) => {
      await values.set('clockReading', null);
      await values.set('clockWatch', { seenAt: now(), aheadBy: 0 });
    });
  }

  return {
    looksWrong: () => enqueue(looksWrong),
    look: () => enqueue(look),
    confirm: () => enqueue(confirm),
    start() {
      const lookSoon = (): void => void enqueue(look).catch(report);
      const timer = setInterval(lookSoon, LOOK_EVERY);
      const subscriptions = [
        network.subscribe(lookSoon),
        // The watch has started afresh, and needs a first look to measure from.
        store.changes.subscribe(({ topic }) => {
          if (topic === 'clockReading') lookSoon();
        }),
      ];
      return () => {
        clearInterval(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
