import * as BackgroundFetch from 'expo-background-fetch';
import * as TaskManager from 'expo-task-manager';

// expo-background-fetch is deprecated for expo-background-task, so only this file knows of it.

const TASK = 'upload-patients';
const INTERVAL_SECONDS = 15 * 60;
/** iOS ends an app that takes 30 s. A batch cut short is sent again. */
const TIME_ALLOWED = 25_000;

const { NewData, NoData, Failed } = BackgroundFetch.BackgroundFetchResult;

/** Call from the entry file: the system may start the app for this alone, with no screen. */
export function defineBackgroundTask(
  upload: () => Promise<{ uploaded: number }>,
  report: (error: unknown) => void,
): void {
  TaskManager.defineTask(TASK, async () => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const outOfTime = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), TIME_ALLOWED)));
    try {
      const result = await Promise.race([upload(), outOfTime]);
      return result?.uploaded === 0 ? NoData : NewData;
    } catch (error) {
      report(error);
      return Failed;
    } finally {
      clearTimeout(timer);
    }
  });
}

export function scheduleBackgroundTask(): Promise<void> {
  return BackgroundFetch.registerTaskAsync(TASK, {
    minimumInterval: INTERVAL_SECONDS,
    stopOnTerminate: false,
    startOnBoot: true,
  });
}
