import type { BrowserContext, Page } from '@playwright/test';

type Watched = typeof globalThis & { untilQuiet?(ms: number): Promise<void> };

/** Runs in the page before the app. */
function installWatch() {
  let events = 0;
  let unanswered = 0;
  const note = () => void (events += 1);

  // The database is in a worker, which answers each message once.
  globalThis.Worker = class extends Worker {
    constructor(...args: ConstructorParameters<typeof Worker>) {
      super(...args);
      this.addEventListener('message', () => ((unanswered -= 1), note()));
    }
    postMessage(message: unknown, options?: any) {
      unanswered += 1;
      super.postMessage(message, options);
    }
  };
  // Lists draw more rows when the page is idle, which one that is polled on a busy machine may never be. Without this
  // function react-native-web uses a timer.
  Reflect.deleteProperty(globalThis, 'requestIdleCallback');
  // Attributes are left out, since a spinner changes its style for ever.
  new MutationObserver(note).observe(document, { subtree: true, childList: true, characterData: true });
  for (const type of ['scroll', 'focusin', 'resize']) addEventListener(type, note, { capture: true });

  (globalThis as Watched).untilQuiet = async (ms) => {
    for (let before = -1; before !== events || unanswered > 0;) {
      before = events;
      await new Promise(requestAnimationFrame);
      // Timers fire in order, so this one comes after the app's, however busy the machine.
      await new Promise((resolve) => setTimeout(resolve, ms));
    }
  };
}

/** The benchmarks go without this, and `untilQuiet` then returns at once. */
export function watchActivity(context: BrowserContext) {
  return context.addInitScript(installWatch);
}

/** Waits until the database is idle, the screen has stopped changing, and no timer of up to `ms` is left to fire. */
export function untilQuiet(page: Page, ms: number) {
  return page.evaluate((within) => (globalThis as Watched).untilQuiet?.(within), ms);
}

/** Stops the database between two jobs. A close between the two files' commits would have the next launch repair one. */
export function haltDatabase(page: Page) {
  return page.evaluate(async () => {
    await (globalThis as Watched).untilQuiet?.(0);
    Worker.prototype.postMessage = () => undefined;
  });
}
