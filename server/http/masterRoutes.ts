import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import type { Database } from '../database/tables';
import { pullMaster } from '../master/read';
import { momentSchema } from '../moment';
import { parseOrRefuse } from './errors';

const masterQuerySchema = z.object({ since: z.union([momentSchema, z.literal('')]).optional() });

export function addMasterRoutes(scope: FastifyInstance, db: Database): void {
  scope.get('/master', async (request) => {
    const { since } = parseOrRefuse(masterQuerySchema, request.query, 'since as a time like 2027-01-31T08:00:00.000Z');
    return pullMaster(db, since || undefined);
  });
}
