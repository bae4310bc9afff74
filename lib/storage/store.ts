import type { SerialQueue } from '@/utils/serialQueue';
import { createSignal, type Source } from '@/utils/signal';
import { createTwoSpeedQueue } from '@/utils/twoSpeedQueue';

import type { Announce, StoreChange } from './change';
import type { Repository } from './repository';

export type Work<Result> = (repository: Repository) => Promise<Result>;

export interface Jobs {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction. Once it commits, `changes` says what it touched. */
  write<Result>(work: Work<Result>): Promise<Result>;
}

/** Runs all database work, reads too, one job at a time. A job must not wait on another job. */
export interface Store extends Jobs {
  /** For long jobs that no user is waiting for. They keep their own order, and let every other job go first. */
  unhurried: Jobs;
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

/** Asks the database for nothing. */
const emptyTrip: Work<unknown> = ({ links }) => links.ofDeleted([]);

export function createStore(
  createRepository: (announce: Announce) => Repository,
  around: Around,
  changes = createSignal<StoreChange>(),
): Store {
  let touched: StoreChange[] = [];
  const repository = createRepository((change) => touched.push(change));

  function read<Result>(work: Work<Result>): Promise<Result> {
    return around.read(() => work(repository));
  }

  async function write<Result>(work: Work<Result>): Promise<Result> {
    const result = await around.write(() => {
      touched = [];
      return work(repository);
    });
    if (touched.some(({ topic }) => topic === 'erased')) await around.erase?.().catch(() => undefined);
    touched.forEach(changes.emit);
    return result;
  }

  const jobsIn = (enqueue: SerialQueue): Jobs => ({
    read: (work) => enqueue(() => read(work)),
    write: (work) => enqueue(() => write(work)),
  });
  // The pause is not a timer, since Android stops timers while the app is in the background.
  const { prompt, unhurried } = createTwoSpeedQueue(() => read(emptyTrip));
  return { changes, ...jobsIn(prompt), unhurried: jobsIn(unhurried) };
}
