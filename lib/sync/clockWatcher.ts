import type { Dependencies } from '@/lib/dependencies';
import { clockLooksWrong, watchedAgain, type ClockWatch } from '@/lib/domain/time/clockCheck';
import { DAY } from '@/lib/domain/time/moments';
import { createSerialQueue } from '@/utils/serialQueue';

/** Notices jumps of the phone's clock with no server to ask. */
export interface ClockWatcher {
  /** Each call is a look at the clock. The more often, the smaller the chance that sleep hides a jump. */
  looksWrong(): Promise<boolean>;
  /** The user says that the date is right, as after months in a drawer, or when it was the server that erred. */
  confirm(): Promise<void>;
}

export function createClockWatcher({ store, now, uptime, inFront, leftFront }: Dependencies): ClockWatcher {
  const enqueue = createSerialQueue();
  /** The last look of this launch, and the stored watch that it follows from. */
  let last: { watch: ClockWatch; follows: ClockWatch | null } | undefined;
  /** The uptime at that look, while the app has stayed in front. Only then does uptime measure all that passes. */
  let awakeSince: number | null = null;
  leftFront.subscribe(() => (awakeSince = null));

  async function look(): Promise<boolean> {
    const [reading, stored] = await store.read(
      async ({ values }) => [await values.get('clockReading'), await values.get('clockWatch')] as const,
    );
    // Contact with the server starts the watch afresh.
    const seen = JSON.stringify(last?.follows) === JSON.stringify(stored) ? last?.watch : undefined;
    const before = seen ?? stored ?? { seenAt: reading?.deviceTime ?? now(), aheadBy: 0 };
    const watch = watchedAgain(before, now(), seen && awakeSince !== null ? uptime() - awakeSince : null);
    awakeSince = inFront() ? uptime() : null;
    last = { watch, follows: stored };
    if (watch.aheadBy !== stored?.aheadBy || watch.seenAt - stored.seenAt > DAY) {
      // On a full disk the screens must still get their answer. The next look tries again.
      await store
        .write(({ values }) => values.set('clockWatch', watch))
        .then(() => (last = { watch, follows: watch }))
        .catch(() => undefined);
    }
    return clockLooksWrong(reading, watch, watch.seenAt);
  }

  return {
    looksWrong: () => enqueue(look),
    confirm: () =>
      enqueue(async () => {
        last = undefined;
        await store.write(async ({ values }) => {
          await values.set('clockReading', null);
          await values.set('clockWatch', { seenAt: now(), aheadBy: 0 });
        });
      }),
  };
}
