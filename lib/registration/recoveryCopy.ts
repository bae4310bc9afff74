import { createSignal, type Source } from '@/utils/signal';

/** Counted from the first keystroke, not the last, so steady typing can't put the copy off. */
const RECOVERY_DELAY = 200;

/** Keeps an open form's text on disk, to be offered back after a kill. */
export interface RecoveryCopy {
  /** Writes the copy soon. */
  schedule(): void;
  /** Writes the copy without waiting for the delay. */
  flush(): Promise<void>;
  stop(): void;
  /** Whether the last copy could not be written; `failingChanged` fires when that changes. */
  failing(): boolean;
  failingChanged: Source;
}

export function createRecoveryCopy(write: () => Promise<void>, report: (error: unknown) => void): RecoveryCopy {
  const failingChanged = createSignal();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failing = false;

  function stop(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function flush(): Promise<void> {
    stop();
    const failed = await write().then(
      () => false,
      (error: unknown) => {
        if (!failing) report(error);
        return true;
      },
    );
    if (failed === failing) return;
    failing = failed;
    failingChanged.emit();
  }

  return {
    flush,
    stop,
    failingChanged,
    failing: () => failing,
    schedule: () => void (timer ??= setTimeout(flush, RECOVERY_DELAY)),
  };
}
