import * as z from 'zod';

import { LIMITS } from '../limits';
import { firstControlCharacter } from '../text/tidy';

export const timestampSchema = z.iso.datetime({ precision: 3 });

/** A code, or the id of a site or a user. */
export const reference = z
  .string()
  .min(1)
  .max(LIMITS.codeLength)
  .refine((text) => firstControlCharacter(text) === undefined);

/** On the wire an absent value is null or left out; here it is always null. */
export function optional<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}

export const errorReplySchema = z.object({ error: z.string() });
