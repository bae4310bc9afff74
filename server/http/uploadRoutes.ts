import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { LIMITS } from '@/lib/domain/limits';
import { wireMistakeSchema } from '@/lib/domain/wire/mistakes';
import { ADDED_FIELDS } from '@/lib/domain/wire/patient';
import {
  authorsSchema,
  receiptRequestSchema,
  withdrawnIdsSchema,
  withdrawnLinksSchema,
  type AuthorsReply,
  type BatchReply,
  type ReceiptRequest,
  type WithdrawalReply,
} from '@/lib/domain/wire/uploads';

import type { StorageProbe } from '../database/storageProbe';
import type { Database } from '../database/tables';
import { SERVER_LIMITS } from '../limits';
import { receiveMistakes } from '../mistakes/receive';
import { receiveBatch, withdraw } from '../patients/receive';
import { knownUsers, registryId } from '../receipts/receipts';
import { parseOrRefuse } from './errors';

// The items are checked one by one later, so that a bad one doesn't fail its batch.
const patients = z.array(z.unknown()).max(LIMITS.batchSize);
const receipt = receiptRequestSchema.optional();

const batchSchema = z.union([
  z.object({ receipt, patients }),
  // Version 0.2.0 of the app sends added fields in this form.
  z
    .object({ receipt, extended: z.object({ patients, fields: z.array(z.enum(ADDED_FIELDS)) }) })
    .transform(({ extended, ...rest }) => ({ ...rest, patients: extended.patients })),
]);
const withdrawalSchema = z.object({
  receipt,
  localIds: withdrawnIdsSchema,
  links: withdrawnLinksSchema,
  seals: z.array(z.string()).max(LIMITS.batchSize).optional(),
});
const mistakesSchema = z.object({ receipt, mistakes: z.array(wireMistakeSchema).max(LIMITS.batchSize) });

export function addUploadRoutes(
  scope: FastifyInstance,
  db: Database,
  storage: StorageProbe,
  purge: () => Promise<void>,
): void {
  /** A full disk is no fault of the records. A phone that asks for a receipt is declined, which costs it no attempt. */
  async function declineIfFull(error: unknown, asked: ReceiptRequest | undefined): Promise<null> {
    storage.suspect();
    const canStore = await storage.check().then(
      () => true,
      () => false,
    );
    if (canStore || !asked) throw error;
    return null;
  }

  async function replyTo(
    storing: Promise<BatchReply['results'] | null>,
    asked: ReceiptRequest | undefined,
  ): Promise<BatchReply> {
    const results = await storing.catch((error: unknown) => declineIfFull(error, asked));
    return results ? { results, receipt: asked?.number } : { results: [], declined: true };
  }

  scope.post('/patients/batch', { bodyLimit: SERVER_LIMITS.batchBytes }, async (request): Promise<BatchReply> => {
    const body = parseOrRefuse(batchSchema, request.body, `{patients} with at most ${LIMITS.batchSize} records`);
    return replyTo(receiveBatch(db, body.patients, request.userId, body.receipt), body.receipt);
  });

  scope.post('/patients/mistakes', { bodyLimit: SERVER_LIMITS.batchBytes }, async (request): Promise<BatchReply> => {
    const expected = `{mistakes} with at most ${LIMITS.batchSize} reports, each of 1 to ${LIMITS.mistakeLength} characters`;
    const body = parseOrRefuse(mistakesSchema, request.body, expected);
    return replyTo(receiveMistakes(db, body.mistakes, body.receipt), body.receipt);
  });

  scope.post('/patients/withdraw', async (request): Promise<WithdrawalReply> => {
    const body = parseOrRefuse(withdrawalSchema, request.body, `{localIds} with at most ${LIMITS.batchSize} UUIDs`);
    const stored = await withdraw(db, body.localIds, request.userId, body);
    if (stored && body.seals) await purge();
    return stored ? { localIds: body.localIds, receipt: body.receipt?.number } : { localIds: [], declined: true };
  });

  scope.post('/patients/authors', async (request): Promise<AuthorsReply> => {
    const { userIds } = parseOrRefuse(authorsSchema, request.body, `{userIds} with at most ${LIMITS.batchSize} IDs`);
    return { registryId: await registryId(db), userIds: await knownUsers(db, userIds) };
  });
}
