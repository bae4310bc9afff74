import type { Count } from '@/lib/domain/people/tally';

import type { Words } from './translator';

export function formatCount(t: Words, { people, visits }: Count): string {
  return `${t('tally.peopleCount', { count: people })}, ${t('tally.visitCount', { count: visits })}`;
}
