import { SECOND } from '@/lib/domain/time/moments';

type OnProgress = (done: number, total: number) => void;

const REDRAW_MS = SECOND / 4;
const CLEAR_LINE = '\r\u001B[K';

/** On a terminal, shows a count of records from when the work has taken long enough to need one. */
export function withProgress<Result>(
  doing: string,
  run: (onProgress?: OnProgress) => Promise<Result>,
): Promise<Result> {
  if (!process.stderr.isTTY) return run();
  let drawnAt = performance.now();
  return run((done, total) => {
    if (performance.now() - drawnAt < REDRAW_MS) return;
    drawnAt = performance.now();
    process.stderr.write(`${CLEAR_LINE}${doing}: ${done} of ${total} records`);
  }).finally(() => process.stderr.write(CLEAR_LINE));
}
