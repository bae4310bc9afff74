import * as z from 'zod';

import { mistakeProblem } from '../queue/mistake';
import { reference, timestampSchema } from './common';
import { localIdSchema } from './patient';

export const wireMistakeSchema = z.object({
  localId: localIdSchema,
  patientLocalId: localIdSchema,
  /** Null takes the report back. */
  text: z
    .string()
    .refine((text) => !mistakeProblem(text))
    .nullable(),
  createdBy: reference,
  updatedAt: timestampSchema,
});
export type WireMistake = z.infer<typeof wireMistakeSchema>;
