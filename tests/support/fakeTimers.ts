import { setImmediate as idle } from 'node:timers/promises';

import { onTestFinished, vi } from 'vitest';

/** Takes over timers for this test, and returns the function that moves them on. */
export function fakeTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  return async (ms: number) => {
    await idle();
    await vi.advanceTimersByTimeAsync(ms);
    await idle();
  };
}
