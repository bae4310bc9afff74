import * as z from 'zod';

import { LIST_TYPES } from '@/data/fields';

import { reference, timestampSchema } from './common';

const siteSchema = z.object({
  id: reference,
  code: reference,
  name: z.string(),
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
});
export type MasterReply = z.infer<typeof masterReplySchema>;
export type WireMasterReply = z.input<typeof masterReplySchema>;
