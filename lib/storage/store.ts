import { createSerialQueue } from '@/utils/serialQueue';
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

export type Runner = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** How an implementation runs jobs. It may run one again, so a job should change nothing but the store. */
interface Around {
  read: Runner;
  /** Makes the job atomic. */
  write: Runner;
  /** Follows a write that announced 'erased'. That write stands even if this fails. */
  erase?(): Promise<void>;
}

export function createStore(
  createRepository: (announce: Announce) => Repository,
  around: Around,
  changes = createSignal<StoreChange>(),
): Store {
  const enqueue = createSerialQueue();
  let touched: StoreChange[] = [];
  const repository = createRepository((change) => touched.push(change));
  return {
    changes,
    read: (work) => enqueue(() => around.read(() => work(repository))),
    write: (work) =>
      enqueue(async () => {
        const result = await around.write(() => {
          touched = [];
          return work(repository);
        });
        if (touched.some(({ topic }) => topic === 'erased')) await around.erase?.().catch(() => undefined);
        touched.forEach(changes.emit);
        return result;
      }),
  };
}
