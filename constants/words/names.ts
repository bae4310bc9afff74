import { fullName } from '@/lib/domain/form/names';

import type { Words } from './translator';

/** A draft may have no name yet. */
export function shownName(t: Words, names: Parameters<typeof fullName>[0]): string {
  return fullName(names) || t('common.noName');
}
