import type { ListType } from '@/data/fields';
import { CODED_FIELDS, type PatientDetails } from '@/lib/domain/form/fields';
import type { Repository } from '@/lib/storage/repository';

/** As many as fit on one line. */
const RECENT_CHIPS = 3;

/** The codes in the order of their chips. */
export async function recentCodes({ values }: Repository, userId: string, list: ListType): Promise<string[]> {
  return (await values.get(`recents:${userId}`))?.[list]?.chips.slice(0, RECENT_CHIPS) ?? [];
}

/** A new entry takes the place of the one unused for longest, so that no other chip moves. */
export async function rememberChoices({ values }: Repository, userId: string, details: PatientDetails): Promise<void> {
  const recents = { ...(await values.get(`recents:${userId}`)) };
  for (const { name, list } of CODED_FIELDS) {
    const code = details[name];
    if (!code) continue;
    const before = recents[list]?.chips.slice(0, RECENT_CHIPS) ?? [];
    const byUse = [...new Set([code, ...(recents[list]?.byUse ?? [])])].slice(0, RECENT_CHIPS);
    const chips = [...new Set([...before.map((chip) => (byUse.includes(chip) ? chip : code)), code])];
    recents[list] = { chips, byUse };
  }
  await values.set(`recents:${userId}`, recents);
}
