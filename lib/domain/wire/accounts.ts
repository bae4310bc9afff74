import * as z from 'zod';

import { reference, timestampSchema } from './common';

export const ROLES = ['registrar', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

export const loginReplySchema = z.object({
  userId: reference,
  email: z.string(),
  role: z.enum(ROLES),
  token: z.string().min(1),
  tokenExpiresAt: timestampSchema,
});
export type LoginReply = z.infer<typeof loginReplySchema>;
