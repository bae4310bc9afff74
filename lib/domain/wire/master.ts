import * as z from 'zod';

import { LIST_TYPES } from '@/data/fields';

import { reference, timestampSchema } from './common';

/** By language code. A later server may know more languages than this app does. */
const labelsSchema = z.record(z.string(), z.string());
export type Labels = z.infer<typeof labelsSchema>;

const siteSchema = z.object({
  id: reference,
  code: reference,
  name: z.string(),
  labels: labelsSchema.nullish(),
  region: z.string(),
  active: z.boolean(),
  updatedAt: timestampSchema,
});
export type Site = z.infer<typeof siteSchema>;

const masterItemSchema = z.object({
  id: z.string(),
  listType: z.enum(LIST_TYPES),
  code: reference,
  label: z.string(),
  labels: labelsSchema.nullish(),
  region: z.string().default(''),
  sortOrder: z.int(),
  active: z.boolean(),
  updatedAt: timestampSchema,
});
export type MasterItem = z.infer<typeof masterItemSchema>;

export const masterReplySchema = z.object({
  version: z.int(),
  sites: z.array(siteSchema),
  items: z.array(masterItemSchema),
  /** A backend without pages leaves this out, and answers by `since` in one piece. */
  page: z
    .object({
      /** Where the next page, or the next pull, goes on from. */
      cursor: z.string(),
      /** How many entries the later pages hold. */
      remaining: z.int().nonnegative(),
      /** The request's cursor was absent or not this server's, so everything follows. */
      fromStart: z.boolean(),
    })
    .optional(),
});
export type MasterReply = z.infer<typeof masterReplySchema>;
export type WireMasterReply = z.input<typeof masterReplySchema>;
