// For iOS. Android has a twin.
import { BackgroundFetchResult, registerTaskAsync } from 'expo-background-fetch';

import { SECOND } from '@/lib/domain/time/moments';

/** iOS ends an app that takes 30 s. */
export const TIME_ALLOWED = 25 * SECOND;

const { NewData, NoData, Failed } = BackgroundFetchResult;
export const RESULTS = { uploaded: NewData, idle: NoData, failed: Failed };

export function schedule(task: string, minutes: number): Promise<void> {
  return registerTaskAsync(task, { minimumInterval: minutes * 60 });
}
