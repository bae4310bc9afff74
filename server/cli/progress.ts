import { SECOND } from '@/lib/domain/time/moments';

import type { OnProgress } from '../onProgress';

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

/** For output that may share the terminal with the count. It goes out in whole lines, or the count would wipe part of one. */
export async function* clearingProgress(output: AsyncIterable<string>): AsyncGenerator<string> {
  let unsent = '';
  for await (const text of output) {
    unsent += text;
    const end = unsent.lastIndexOf('\n') + 1;
    process.stderr.write(CLEAR_LINE);
    yield unsent.slice(0, end);
    unsent = unsent.slice(end);
  }
  yield unsent;
}
