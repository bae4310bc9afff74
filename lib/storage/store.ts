import { createSerialQueue, type SerialQueue } from '@/utils/serialQueue';
import { createSignal, type Source } from '@/utils/signal';

import type { Announce, StoreChange } from './change';
import type { Repository } from './repository';

export type Work<Result> = (repository: Repository) => Promise<Result>;

/** Runs all database work, reads too, one job at a time. A job must not wait on another job. */
export interface Store {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction. Once it commits, `changes` says what it touched. */
  write<Result>(work: Work<Result>): Promise<Result>;
  changes: Source<StoreChange>;
}

/** `around` is how an implementation wraps a reading job, and how it makes a writing job atomic. */
export function createStore(
  createRepository: (announce: Announce) => Repository,
  around: { read: SerialQueue; write: SerialQueue },
): Store {
  const enqueue = createSerialQueue();
  const changes = createSignal<StoreChange>();
  let touched: StoreChange[] = [];
  const repository = createRepository((change) => touched.push(change));
  return {
    changes,
    read: (work) => enqueue(() => around.read(() => work(repository))),
    write: (work) =>
      enqueue(async () => {
        touched = [];
        const result = await around.write(() => work(repository));
        touched.forEach(changes.emit);
        return result;
      }),
  };
}
