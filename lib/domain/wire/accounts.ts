import * as z from 'zod';

import { reference, timestampSchema } from './common';

export const ROLES = ['registrar', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

/** The one spelling by which the server and the phone know an address. */
export function tidyEmail(typed: string): string {
  return typed.trim().toLowerCase().normalize('NFC');
}

export const accountSchema = z.object({ userId: reference, email: z.string(), role: z.enum(ROLES) });
export type Account = z.infer<typeof accountSchema>;

export const loginReplySchema = accountSchema.extend({
  token: z.string().min(1),
  tokenExpiresAt: timestampSchema,
});
export type LoginReply = z.infer<typeof loginReplySchema>;

export const userIdsSchema = z.object({ userIds: z.array(reference) });

export const disabledQuerySchema = userIdsSchema.extend({ deviceId: reference });
export type DisabledQuery = z.infer<typeof disabledQuerySchema>;
