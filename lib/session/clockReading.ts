import type { Answer } from '@/lib/api/reply';
import type { Repository } from '@/lib/storage/repository';

export async function noteServerTime(
  { values }: Repository,
  { serverTime }: Answer<unknown>,
  phoneTime: number,
): Promise<void> {
  if (serverTime !== null) await values.set('clockReading', { serverTime, phoneTime });
}
