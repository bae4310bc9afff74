// Not expo-background-fetch, which holds no job here: Android 15 cuts an app with no job off the network.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { getRegisteredTasksAsync, unregisterTaskAsync } from 'expo-task-manager';

import { MINUTE } from '@/lib/domain/time/moments';

/** WorkManager stops a job at 10 minutes. */
export const TIME_ALLOWED = 8 * MINUTE;

const { Success, Failed } = BackgroundTaskResult;
export const RESULTS = { uploaded: Success, idle: Success, failed: Failed };

export async function schedule(task: string, minutes: number): Promise<void> {
  // Version 0.1.0 gave the task to the other library, and a name that is taken isn't registered again.
  for (const { taskName, taskType } of await getRegisteredTasksAsync()) {
    if (taskType === 'backgroundFetch') await unregisterTaskAsync(taskName);
  }
  await registerTaskAsync(task, { minimumInterval: minutes });
}
