import type { FastifyInstance } from 'fastify';

import { MINUTE } from '@/lib/domain/time/moments';

import type { Database } from '../database/tables';
import { lastStampMs } from '../database/transactions';
import { CLOCK_SLACK } from '../limits';

const NOTABLE_JUMP = 10 * MINUTE;

/** Logs each jump of the clock while the server runs, and at the start a clock that is behind the last upload. */
export function watchClock(app: FastifyInstance, db: Database, log: (entry: Record<string, unknown>) => void): void {
  const warn = (warning: string, ms: number): void => log({ warning, minutes: Math.round(Math.abs(ms) / MINUTE) });
  // Setting the clock doesn't move `performance.now`.
  const startedAt = (): number => Date.now() - performance.now();
  let lastSeen = startedAt();

  app.addHook('onReady', async () => {
    const behind = (await lastStampMs(db, 'patients')) - Date.now();
    if (behind > CLOCK_SLACK) warn('The clock is behind the last upload', behind);
  });
  app.addHook('onRequest', async () => {
    const jump = startedAt() - lastSeen;
    lastSeen += jump;
    if (Math.abs(jump) > NOTABLE_JUMP) warn(jump > 0 ? 'The clock jumped ahead' : 'The clock jumped back', jump);
  });
}
