import { defineTask } from 'expo-task-manager';

import { RESULTS, schedule, TIME_ALLOWED } from './backgroundScheduler';

const TASK = 'upload-patients';
const INTERVAL_MINUTES = 15;

/** Call from the entry file: the system may start the app for this alone, with no screen. */
export function defineBackgroundTask(
  upload: (deadline: AbortSignal) => Promise<{ uploaded: number }>,
  report: (error: unknown) => void,
): void {
  defineTask(TASK, async () => {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIME_ALLOWED);
    try {
      // Awaited to its end: the system may stop the app once this returns, and an open transaction would lock the database.
      const { uploaded } = await upload(deadline.signal);
      return uploaded > 0 ? RESULTS.uploaded : RESULTS.idle;
    } catch (error) {
      report(error);
      return RESULTS.failed;
    } finally {
      clearTimeout(timer);
    }
  });
}

export function scheduleBackgroundTask(): Promise<void> {
  return schedule(TASK, INTERVAL_MINUTES);
}
