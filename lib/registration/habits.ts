import { LIST_OF_FIELD, type PatientDetails } from '@/lib/domain/fields';
import type { FormText } from '@/lib/domain/formText';
import type { Repository } from '@/lib/storage/repository';

const RECENT_VILLAGES = 5;

/** A camp runs one kind of visit all day. Identity and vitals are never carried over. */
export const CARRIED_FIELDS = ['visitTypeCode', 'programCode'] as const;
export type CarriedOver = Partial<Pick<FormText, (typeof CARRIED_FIELDS)[number]>>;

export async function recentVillages({ values }: Repository, userId: string): Promise<string[]> {
  return (await values.get(`habits:${userId}`))?.recentVillages ?? [];
}

export async function rememberHabits(repository: Repository, userId: string, details: PatientDetails): Promise<void> {
  const villages = new Set([details.villageCode ?? [], await recentVillages(repository, userId)].flat());
  await repository.values.set(`habits:${userId}`, {
    visitTypeCode: details.visitTypeCode,
    programCode: details.programCode ?? '',
    recentVillages: [...villages].slice(0, RECENT_VILLAGES),
  });
}

export async function carriedOver({ values, master }: Repository, userId: string): Promise<CarriedOver> {
  const habits = await values.get(`habits:${userId}`);
  const carried: CarriedOver = {};
  for (const field of CARRIED_FIELDS) {
    const item = habits?.[field] ? await master.item(LIST_OF_FIELD[field], habits[field]) : null;
    if (item?.active) carried[field] = item.code;
  }
  return carried;
}
