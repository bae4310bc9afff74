import { freeTextProblem } from '../form/fieldRules';
import type { Problem } from '../form/problems';
import { LIMITS } from '../limits';
import { withoutInvisibles } from '../text/tidy';
import type { Timestamp } from '../time/moments';

/** What staff say is wrong with an uploaded record. */
export interface Mistake {
  localId: string;
  patientLocalId: string;
  createdBy: string;
  /** Rises with each Send, and when the report is taken back. */
  updatedAt: Timestamp;
  /** The words of the last Send. Null before the first, and once the report is taken back. */
  text: string | null;
  /** Words that were left in the box, or taken back. They never leave the device. */
  typing: string | null;
  /** One that was taken back after a claim is Pending, with no text, until the server has heard. */
  status: 'draft' | 'pending' | 'uploaded';
  /** Once true, the server may hold a copy even if it never said so. */
  everClaimed: boolean;
  attemptCount: number;
  retryAt: number | null;
  graceEndsAt: number | null;
  /** Where an uploaded report went, and the number of its receipt. */
  registryId: string | null;
  receipt: number | null;
}

export const DUE_AT_ONCE = {
  status: 'pending',
  attemptCount: 0,
  retryAt: null,
  graceEndsAt: null,
  registryId: null,
  receipt: null,
} as const satisfies Partial<Mistake>;

export function mistakeProblem(text: string): Problem | undefined {
  return withoutInvisibles(text).trim() ? freeTextProblem(text, LIMITS.mistakeLength) : { code: 'required' };
}
