import * as z from 'zod';

import { LIMITS } from '../limits';
import { localIdSchema } from './patient';

export const healthReplySchema = z.object({ ok: z.literal(true) });

export const batchReplySchema = z.object({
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

/** The body of a withdrawal, and of its reply. */
export const withdrawalSchema = z.object({ localIds: z.array(localIdSchema).max(LIMITS.batchSize) });
export type Withdrawal = z.infer<typeof withdrawalSchema>;
