import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { LIMITS } from '@/lib/domain/limits';
import { withdrawalSchema } from '@/lib/domain/wire/uploads';

import type { Database } from '../database/tables';
import { SERVER_LIMITS } from '../limits';
import { receiveBatch, withdraw } from '../patients/receive';
import { parseOrRefuse } from './errors';

// The items are checked one by one later, so that a bad one doesn't fail its batch.
const batchSchema = z.object({ patients: z.array(z.unknown()).max(LIMITS.batchSize) });

export function addHealthRoute(app: FastifyInstance, db: Database): void {
  app.get('/health', async () => ({ ok: true }));
}

export function addUploadRoutes(scope: FastifyInstance, db: Database): void {
  scope.post('/patients/batch', { bodyLimit: SERVER_LIMITS.batchBytes }, async (request) => {
    const { patients } = parseOrRefuse(
      batchSchema,
      request.body,
      `{patients} with at most ${LIMITS.batchSize} records`,
    );
    return receiveBatch(db, patients, request.userId);
  });

  scope.post('/patients/withdraw', async (request) => {
    const expected = `{localIds} with at most ${LIMITS.batchSize} UUIDs`;
    const withdrawal = parseOrRefuse(withdrawalSchema, request.body, expected);
    await withdraw(db, withdrawal.localIds, request.userId);
    return withdrawal;
  });
}
