import { createSerialQueue, type SerialQueue } from './serialQueue';

export interface TwoSpeedQueue {
  prompt: SerialQueue;
  /** Its jobs start only when no prompt job is waiting. */
  unhurried: SerialQueue;
}

/**
 * Runs jobs one at a time. `pause` comes before each unhurried job, so that the caller of a prompt job that has just
 * ended can ask for its next one.
 */
export function createTwoSpeedQueue(pause: () => Promise<unknown>): TwoSpeedQueue {
  const enqueue = createSerialQueue();
  const inOrder = createSerialQueue();
  let waiting = 0;

  async function whenNoneWaits<Result>(job: () => Promise<Result>): Promise<Result> {
    for (;;) {
      const done = await enqueue(async () => {
        if (waiting === 0) await pause();
        return waiting === 0 && { result: await job() };
      });
      if (done) return done.result;
    }
  }

  return {
    prompt(job) {
      waiting += 1;
      return enqueue(() => {
        waiting -= 1;
        return job();
      });
    },
    unhurried: (job) => inOrder(() => whenNoneWaits(job)),
  };
}
