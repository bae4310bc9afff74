import type { Dependencies } from '@/lib/dependencies';
import { timestamp, type Timestamp } from '@/lib/domain/time/moments';
import type { MasterReply } from '@/lib/domain/wire/master';
import type { Repository } from '@/lib/storage/repository';
import { ENTRIES_AT_ONCE } from '@/lib/storage/repository/master';
import type { StoredValues } from '@/lib/storage/repository/values';
import type { Store } from '@/lib/storage/store';
import { inChunks } from '@/utils/inChunks';

import { retryRefused } from './retryRefused';

export type StoredState = StoredValues['masterState'];
type Download = StoredValues['masterDownload'];

/** What the next request asks from. A server with pages goes by the cursor, and any other by `since`. */
export interface Position {
  since: Timestamp | null;
  cursor: string | undefined;
}

const NEVER_PULLED: StoredState = { version: 0, lastPulledAt: null, lastSyncedAt: null, lastError: null };

export async function storedMasterState({ values }: Repository): Promise<StoredState> {
  return (await values.get('masterState')) ?? NEVER_PULLED;
}

export async function nextPosition(repository: Repository): Promise<Position> {
  const { lastPulledAt, cursor } = await storedMasterState(repository);
  return { since: lastPulledAt, cursor: (await repository.values.get('masterDownload'))?.cursor ?? cursor };
}

/** Makes pulls fetch everything until one succeeds. A download of everything that is under way goes on. */
export async function forgetPosition(repository: Repository): Promise<void> {
  const { values } = repository;
  await values.set('masterState', { ...(await storedMasterState(repository)), lastPulledAt: null, cursor: undefined });
  if (!(await values.get('masterDownload'))?.whole) await values.set('masterDownload', null);
}

async function tidy({ unhurried }: Store): Promise<void> {
  for (let from: number | null = 0; from !== null;) {
    const start: number = from;
    from = await unhurried.write(({ master }) => master.tidy(start));
  }
}

/** Makes way for the page's download, unless that is under way. Resolves to false if the page is of no use. */
async function prepare(store: Store, asked: Position, { version, page }: MasterReply): Promise<boolean> {
  const fromStart = page?.fromStart ?? asked.since === null;
  const { state, download } = await store.read(async (repository) => ({
    state: await storedMasterState(repository),
    download: await repository.values.get('masterDownload'),
  }));
  // A server without pages can't say that it was restored or replaced. A lower version shows it, as does our cursor.
  if (!page && !fromStart && (asked.cursor || version < state.version)) {
    await store.write(forgetPosition);
    return false;
  }
  if (download?.cursor !== undefined && !fromStart) return true;

  if (download) await store.write(({ values }) => values.set('masterDownload', null));
  await tidy(store);
  return store.write(async (repository) => {
    // A repair has meanwhile asked for everything.
    const { since, cursor } = await nextPosition(repository);
    if (!fromStart && (since !== asked.since || cursor !== asked.cursor)) return false;
    const newest = fromStart ? null : asked.since;
    await repository.values.set('masterDownload', { whole: fromStart, newest, received: 0, remaining: 0 });
    return true;
  });
}

async function finish(repository: Repository, download: Download, version: number, now: number): Promise<void> {
  const { master, values } = repository;
  if (download.whole || download.received > 0) await master.showStaged(download.whole);
  if (download.received > 0) await retryRefused(repository, now);
  await values.set('masterDownload', null);
  await values.set('masterState', {
    version,
    lastPulledAt: download.newest,
    cursor: download.cursor,
    lastSyncedAt: timestamp(now),
    lastError: null,
  });
}

/**
 * Stages a page, and with the last one changes the lists. Resolves to how many entries have yet to come, or to
 * Infinity if the pull must start over.
 */
export async function keepPage(
  { store, now, report }: Pick<Dependencies, 'store' | 'now' | 'report'>,
  asked: Position,
  reply: MasterReply,
): Promise<number> {
  const { version, sites, items, page } = reply;
  if (!(await prepare(store, asked, reply))) return Infinity;
  const entries = [...sites, ...items];
  for (const chunk of inChunks(entries, ENTRIES_AT_ONCE)) {
    await store.unhurried.write(({ master }) => master.stage(chunk));
  }
  const remaining = await store.write(async (repository) => {
    const earlier = await repository.values.get('masterDownload');
    // A repair ends a download, since what was staged may be gone.
    if (!earlier) return Infinity;
    const download: Download = {
      cursor: page?.cursor,
      whole: earlier.whole,
      newest: entries.reduce(
        (newest, { updatedAt }) => (updatedAt > (newest ?? '') ? updatedAt : newest),
        earlier.newest,
      ),
      received: earlier.received + entries.length,
      remaining: page?.remaining ?? 0,
    };
    if (download.remaining > 0) await repository.values.set('masterDownload', download);
    else await finish(repository, download, version, now());
    return download.remaining;
  });
  // The lists are current even if this fails, and the next pull tidies first.
  if (remaining === 0) await tidy(store).catch(report);
  return remaining;
}
