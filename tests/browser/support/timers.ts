import type { BrowserContext, Page } from '@playwright/test';

type Held = typeof globalThis & { holding: Promise<void>; holdAfterClick(ms: number): void; release: Promise<void> };

/** Runs in the page before the app. */
function installHold() {
  const [start, cancel] = [setTimeout.bind(window), clearTimeout.bind(window)];
  const nextClick = () => new Promise((resolve) => addEventListener('click', resolve, { capture: true, once: true }));
  let due: Map<unknown, () => void> | null = null;
  const page = globalThis as Held;

  Object.assign(globalThis, {
    setTimeout(job: (...args: unknown[]) => void, ms?: number, ...args: unknown[]) {
      const id = start(() => (due ? due.set(id, () => job(...args)) : job(...args)), ms);
      return id;
    },
    clearTimeout(id: number) {
      due?.delete(id);
      cancel(id);
    },
  });

  page.holdAfterClick = (ms) => {
    page.holding = nextClick().then(() => new Promise((held) => start(() => ((due = new Map()), held()), ms)));
    page.release = page.holding.then(nextClick).then(async () => {
      // The click is handed round first.
      await new Promise((resolve) => start(resolve));
      for (const job of due!.values()) job();
      due = null;
    });
  };
}

export function allowTimersToBeHeld(context: BrowserContext) {
  return context.addInitScript(installHold);
}

/**
 * Taps twice, `gap` ms apart by the page's timers. They stand still from then until the second tap arrives, so a busy
 * machine can't turn it into a tap of its own.
 */
export async function twice(page: Page, gap: number, tap: () => Promise<unknown>) {
  await page.evaluate((ms) => (globalThis as Held).holdAfterClick(ms), gap);
  await tap();
  await page.evaluate(() => (globalThis as Held).holding);
  await tap();
  await page.evaluate(() => (globalThis as Held).release);
}

/** No timeout, retry or periodic pass comes however long the test takes. Every wait of `skipping` ms ends at once. */
export function withoutLongWaits(context: BrowserContext, { skipping }: { skipping?: number } = {}) {
  return context.addInitScript((skipped) => {
    const LONG = 3000;
    for (const name of ['setTimeout', 'setInterval'] as const) {
      const start = window[name].bind(window);
      const shortOnly = (job: () => void, ms = 0, ...args: unknown[]) =>
        name === 'setTimeout' && ms === skipped ? start(job) : start(ms < LONG ? job : () => {}, ms, ...args);
      Object.assign(window, { [name]: shortOnly });
    }
  }, skipping);
}
