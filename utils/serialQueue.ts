export type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in the order given. A job that fails doesn't stop the next. */
export function createSerialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
