import { setTimeout as sleep } from 'node:timers/promises';

const TICK_MS = 20;
/** 15 seconds of the app's time. */
const PATIENCE_TICKS = 750;

let nextTick;

/**
 * Moves the app's clock on in small steps until the returned function is called. The clock stands still while SQLite
 * or the server is at work, so a busy machine sets off none of the app's timeouts, and uses up no test's patience.
 */
export function runClock(device, advance) {
  let running = true;
  async function step() {
    do await sleep(TICK_MS);
    while (running && device.busy);
    if (!running) return;
    nextTick = step();
    advance(TICK_MS);
  }
  nextTick = step();
  return () => void (running = false);
}

/** Waits until the native side has nothing to do, and the app has had its turn. */
export const tick = () => nextTick;

/** Waits for `check` to stop throwing, and gives its result. */
export async function until(check) {
  for (let ticks = 0; ticks < PATIENCE_TICKS; ticks++) {
    try {
      return await check();
    } catch {
      await tick();
    }
  }
  return check();
}
