import * as z from 'zod';

import { detailsProblems } from './details';
import { LIMITS } from './limits';
import { LIST_TYPES } from './master';
import { firstControlCharacter } from './text';
import { mapVitals, vitalsProblems } from './vitals';

export const timestampSchema = z.iso.datetime({ precision: 3 });

const reference = z
  .string()
  .min(1)
  .max(LIMITS.codeLength)
  .refine((text) => firstControlCharacter(text) === undefined);

/** On the wire an absent value is null or left out; here it is always null. */
function optional<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}

export const errorReplySchema = z.object({ error: z.string() });

export const healthReplySchema = z.object({ ok: z.literal(true) });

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

export const localIdSchema = z.guid();

const wirePatientSchema = z.object({
  localId: localIdSchema,
  siteId: reference,
  givenName: z.string(),
  familyName: z.string(),
  sexCode: reference,
  dateOfBirth: optional(z.string()),
  estimatedAgeYears: optional(z.number()),
  phone: optional(z.string()),
  villageCode: optional(reference),
  idDocTypeCode: optional(reference),
  idDocNumber: optional(z.string()),
  visitTypeCode: reference,
  programCode: optional(reference),
  payerCode: optional(reference),
  notes: optional(z.string()),
  masterVersion: z.int32().min(0),
  createdBy: reference,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  vitals: z.object({
    id: z.guid(),
    ...mapVitals(() => optional(z.number())),
    bmi: optional(z.number()),
    takenAt: timestampSchema,
  }),
});
export type WirePatient = z.infer<typeof wirePatientSchema>;

/** Checks one uploaded record by the fixed rules. An error names fields and codes, never values. */
export function checkWirePatient(item: unknown): { ok: true; patient: WirePatient } | { ok: false; error: string } {
  const shape = wirePatientSchema.safeParse(item);
  const faults = shape.success
    ? Object.entries({ ...detailsProblems(shape.data), ...vitalsProblems(shape.data.vitals) }).map(
        ([field, problem]) => `${field}: ${problem.code}`,
      )
    : shape.error.issues.map((issue) => `${issue.path.join('.') || 'record'}: ${issue.code}`);
  return shape.success && faults.length === 0
    ? { ok: true, patient: shape.data }
    : { ok: false, error: faults.join('; ') };
}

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
