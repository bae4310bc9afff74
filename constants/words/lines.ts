import { isolated } from './direction';
import type { Words } from './translator';

/** The parts that are there, on one line. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? isolated(part) : [])).join(' · ');
}

/** Labels or names, and a count of those that there is no room for. */
export function firstFew(t: Words, all: string[], most: number): string {
  const items = all.slice(0, most).map(isolated).join(', ');
  return all.length > most ? t('common.andMore', { items, count: all.length - most }) : items;
}
