import type { Language } from '@/data/languages';
import { DEMO_LISTS } from '@/server/demo/lists';

/** A demo list's entry, by its plain label. */
export function labelIn(language: Language, label: string): string {
  return DEMO_LISTS.find((entry) => entry.label === label)!.labels?.[language] ?? label;
}
