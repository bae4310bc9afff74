import * as z from 'zod';

const originsSchema = z.object({
  /** By input: the value that the linked visit lent, and what staff had typed there. */
  borrowed: z.record(z.string(), z.object({ lent: z.string(), typed: z.string() })),
  /** Records from which "Not the same" has unlinked this one. */
  notSame: z.array(z.string()),
  /** Whether staff have answered that this is somebody else, which they may want to take back. */
  saidNo: z.boolean(),
  /** Whether the form began with "Same household". */
  sameHousehold: z.boolean(),
  /** A record whose values were taken out of the form, because the office erased it. */
  erased: z.string().optional(),
});

/** How a form came to hold what it does. It stays with the record on the device, and is never uploaded. */
export type Origins = z.infer<typeof originsSchema>;

export const ALL_TYPED: Origins = { borrowed: {}, notSame: [], saidNo: false, sameHousehold: false };

/** Null for most records, which have nothing to note. */
export function storedOrigins(origins: Origins): string | null {
  const json = JSON.stringify({ ...ALL_TYPED, ...origins });
  return json === JSON.stringify(ALL_TYPED) ? null : json;
}

/** Damaged text must not keep a record from opening or uploading, so it reads as nothing noted. */
export function parseOrigins(json: string | null): Origins {
  try {
    return json === null ? ALL_TYPED : originsSchema.parse(JSON.parse(json));
  } catch {
    return ALL_TYPED;
  }
}
