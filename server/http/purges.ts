import type { FastifyInstance } from 'fastify';

import { MINUTE } from '@/lib/domain/time/moments';

import { purgeGivenBack } from '../changes/givenBack';
import type { Database } from '../database/tables';

const RETRY_EVERY = 15 * MINUTE;
const WARNING = 'The files may still hold an erased record. Check the free disk space, and end any export or backup';

/** Gives the function that purges erasures that were given back. What it leaves undone is tried again, after a restart too. */
export function startPurges(
  app: FastifyInstance,
  db: Database,
  log?: (entry: Record<string, unknown>) => void,
): () => Promise<void> {
  let last = Promise.resolve();
  let retries: ReturnType<typeof setInterval> | undefined;
  const purge = (): Promise<void> =>
    (last = last.then(() => purgeGivenBack(db)).catch(() => log?.({ warning: WARNING })));

  app.addHook('onListen', async () => {
    retries = setInterval(purge, RETRY_EVERY);
    void purge();
  });
  app.addHook('onClose', async () => {
    clearInterval(retries);
    await last;
  });
  return purge;
}
