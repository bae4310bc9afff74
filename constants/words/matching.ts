import type { MatchReason } from '@/lib/domain/matching/duplicates';

import { dotted } from './lines';
import type { Words } from './translator';

/** "Similar name · Same age · Same village" */
export function describeMatch(t: Words, reasons: MatchReason[]): string {
  return dotted(...reasons.map((reason) => t(`matches.${reason}`)));
}
