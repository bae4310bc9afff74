import type { Answer } from '@/lib/api/reply';
import { watchFrom } from '@/lib/domain/time/clockCheck';
import type { Repository } from '@/lib/storage/repository';

export async function noteServerTime(
  { values }: Repository,
  { serverTime }: Answer<unknown>,
  deviceTime: number,
): Promise<void> {
  if (serverTime === null) return;
  const reading = { serverTime, deviceTime };
  await values.set('clockReading', reading);
  await values.set('clockWatch', watchFrom(reading));
}
