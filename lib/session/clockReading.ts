import type { Answer } from '@/lib/api/reply';
import { watchFrom } from '@/lib/domain/clockCheck';
import type { Repository } from '@/lib/storage/repository';

export async function noteServerTime(
  { values }: Repository,
  { serverTime }: Answer<unknown>,
  phoneTime: number,
): Promise<void> {
  if (serverTime === null) return;
  const reading = { serverTime, phoneTime };
  await values.set('clockReading', reading);
  await values.set('clockWatch', watchFrom(reading));
}
