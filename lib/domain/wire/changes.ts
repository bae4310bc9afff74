import * as z from 'zod';

import { LIMITS } from '../limits';
import { reference } from './common';
import { localIdSchema, wirePatientSchema } from './patient';
import { receiptReplySchema, receiptRequestSchema } from './uploads';

/** The cursor before the office's first change. */
export const NO_CHANGES = '0';

/** An ID that begins with a hint may be that of a changed record. One hint fits one record in a million. */
export function hintOf(localId: string): string {
  return localId.slice(0, 5);
}

/** The first half of the first visit's ID. With the whole of it, one device could change or withdraw another's record. */
export function personKeyOf(localId: string): string {
  return localId.slice(0, 18);
}

export const hintsRequestSchema = z.object({ cursor: reference });

/** `fromStart` says that the server didn't know the device's cursor, as after a restore. */
export const hintsReplySchema = z.object({
  hints: z.array(reference),
  cursor: reference,
  more: z.boolean(),
  fromStart: z.boolean(),
});
export type HintsReply = z.infer<typeof hintsReplySchema>;

/** Only the office and the device that holds a record know the ID of its vitals. */
const proofSchema = z.object({ localId: localIdSchema, vitalsId: z.guid() });
export type Proof = z.infer<typeof proofSchema>;

/** `cursor` is the one that came with the hints. */
export const changesRequestSchema = z.object({
  receipt: receiptRequestSchema,
  cursor: reference,
  records: z.array(proofSchema).max(LIMITS.batchSize),
});
export type ChangesRequest = z.infer<typeof changesRequestSchema>;

/** How a record now stands at the office. A seal is what the device gives back if a restore undoes the change. */
const recordChangeSchema = z.object({
  localId: localIdSchema,
  person: reference,
  corrected: z.object({ record: wirePatientSchema, seal: z.string() }).optional(),
  erased: z.object({ seal: z.string() }).optional(),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

export const changesReplySchema = receiptReplySchema.extend({ changes: z.array(recordChangeSchema) });
export type ChangesReply = z.infer<typeof changesReplySchema>;
