import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { firstControlCharacter } from '@/lib/domain/text/tidy';

import type { Database } from '../database/tables';
import { SERVER_LIMITS } from '../limits';
import { pullMasterPage } from '../master/pages';
import { pullMaster } from '../master/read';
import { momentSchema } from '../moment';
import { parseOrRefuse } from './errors';

const sinceSchema = z.object({ since: z.union([momentSchema, z.literal('')]).optional() });

const pageSchema = z.object({
  limit: z.coerce.number().int().min(1).max(SERVER_LIMITS.pageEntries).optional(),
  cursor: z
    .string()
    .refine((text) => firstControlCharacter(text) === undefined)
    .default(''),
  labels: z.stringbool().default(false),
});

export function addMasterRoutes(scope: FastifyInstance, db: Database): void {
  scope.get('/master', async ({ query }) => {
    const { since } = parseOrRefuse(sinceSchema, query, 'since as a time like 2027-01-31T08:00:00.000Z');
    const expected = `limit from 1 to ${SERVER_LIMITS.pageEntries}, cursor as the last page gave it, and labels as true or false`;
    const { limit, cursor, labels } = parseOrRefuse(pageSchema, query, expected);
    return limit ? pullMasterPage(db, cursor, limit, labels) : pullMaster(db, since || undefined);
  });
}
