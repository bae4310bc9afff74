import type { FastifyInstance } from 'fastify';

import { LIMITS } from '@/lib/domain/limits';
import {
  changesRequestSchema,
  hintsRequestSchema,
  type ChangesReply,
  type HintsReply,
} from '@/lib/domain/wire/changes';

import { answerHolder } from '../changes/answer';
import { hintsAfter } from '../changes/log';
import type { Database } from '../database/tables';
import { parseOrRefuse } from './errors';

export function addChangeRoutes(scope: FastifyInstance, db: Database): void {
  scope.get('/patients/hints', async ({ query }): Promise<HintsReply> => {
    const { cursor } = parseOrRefuse(hintsRequestSchema, query, 'cursor as the last reply gave it, or 0');
    return hintsAfter(db, cursor);
  });

  scope.post('/patients/changes', async ({ body }): Promise<ChangesReply> => {
    const expected = `{receipt, cursor, records} with at most ${LIMITS.batchSize} of {localId, vitalsId}`;
    const request = parseOrRefuse(changesRequestSchema, body, expected);
    const changes = await answerHolder(db, request);
    return changes ? { changes, receipt: request.receipt.number } : { changes: [], declined: true };
  });
}
