import * as z from 'zod';

import { LIMITS } from '../limits';
import { reference } from './common';
import { localIdSchema } from './patient';

/** What a device says of itself in the headers of a health check. */
export interface CheckInHeaders {
  'device-id': string;
  'app-version': string;
  /** Submitted records that the office lacks. */
  'records-waiting': string;
  /** Released apps don't send it. */
  'drafts-held'?: string;
}

const registrySchema = z.object({
  /** The same after a restore, and different in any other registry. */
  id: reference,
  /** Which of `ADDED_FIELDS` it stores. */
  fields: z.array(z.string()),
  takesGzip: z.boolean(),
  takesMistakes: z.boolean().optional(),
});
export type Registry = z.infer<typeof registrySchema>;

/** Only a server that gives receipts adds more than `ok`. `lastReceipt` is the highest that it holds for this device. */
export const healthReplySchema = z.object({
  ok: z.literal(true),
  registry: registrySchema.optional().catch(undefined),
  lastReceipt: z.int().default(0),
  /** The cursor of the office's latest change, from a server that tells devices of them. */
  lastChange: reference.optional().catch(undefined),
});
export type HealthReply = z.infer<typeof healthReplySchema>;

/**
 * A device numbers its writes, and never uses a number twice. The server takes one only if it holds receipt `after`,
 * the device's last. So a server that holds one receipt holds all that came before it.
 */
export const receiptRequestSchema = z.object({
  registryId: reference,
  deviceId: reference,
  after: z.int32().min(0),
  number: z.int32().min(1),
});
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;

/** Only a request that asks for a receipt gets either. `declined` means that nothing was stored: check in again. */
export const receiptReplySchema = z.object({ receipt: z.int().optional(), declined: z.boolean().optional() });
export type ReceiptReply = z.infer<typeof receiptReplySchema>;

export const batchReplySchema = receiptReplySchema.extend({
  results: z.array(
    z.object({
      localId: z.string().nullish(),
      serverId: z.string().nullish(),
      ok: z.boolean(),
      error: z.string().nullish(),
    }),
  ),
});
export type BatchReply = z.infer<typeof batchReplySchema>;

export const withdrawnIdsSchema = z.array(localIdSchema).max(LIMITS.batchSize);
/** The `personId` of each withdrawn record that other visits are joined through, by its `localId`. */
export const withdrawnLinksSchema = z.record(localIdSchema, localIdSchema).optional();
export const withdrawalReplySchema = receiptReplySchema.extend({ localIds: withdrawnIdsSchema });
export type WithdrawalReply = z.infer<typeof withdrawalReplySchema>;

export const authorsSchema = z.object({ userIds: z.array(reference).max(LIMITS.batchSize) });
/** Those of the users that have an account in the registry. */
export const authorsReplySchema = authorsSchema.extend({ registryId: reference });
export type AuthorsReply = z.infer<typeof authorsReplySchema>;
