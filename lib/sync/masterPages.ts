import { timestamp, type Timestamp } from '@/lib/domain/time/moments';
import type { MasterReply } from '@/lib/domain/wire/master';
import type { Repository } from '@/lib/storage/repository';
import type { StoredValues } from '@/lib/storage/repository/values';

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

async function apply(repository: Repository, download: Download, version: number, now: number): Promise<void> {
  const { master, values } = repository;
  if (download.whole) await master.deactivateAll();
  if (download.received > 0) {
    await master.applyStaged();
    await retryRefused(repository, now);
  }
  await master.dropStaged();
  await values.set('masterDownload', null);
  await values.set('masterState', {
    version,
    lastPulledAt: download.newest,
    cursor: download.cursor,
    lastSyncedAt: timestamp(now),
    lastError: null,
  });
}

/** Stages a page, and with the last one changes the lists. Resolves to how many entries have yet to come. */
export async function keepPage(
  repository: Repository,
  asked: Position,
  reply: MasterReply,
  now: number,
): Promise<number> {
  const { master, values } = repository;
  const { version, sites, items, page } = reply;
  // A server without pages can't say that it was restored or replaced. A lower version shows it, as does our cursor.
  if (!page && asked.since !== null && (asked.cursor || version < (await storedMasterState(repository)).version)) {
    await forgetPosition(repository);
    return Infinity;
  }

  const fromStart = page?.fromStart ?? asked.since === null;
  const earlier = fromStart ? null : await values.get('masterDownload');
  if (!earlier) await master.dropStaged();
  await master.stage(sites, items);
  const entries = [...sites, ...items];
  const download: Download = {
    cursor: page?.cursor,
    whole: earlier?.whole ?? fromStart,
    newest: entries.reduce(
      (newest, { updatedAt }) => (updatedAt > (newest ?? '') ? updatedAt : newest),
      earlier?.newest ?? (fromStart ? null : asked.since),
    ),
    received: (earlier?.received ?? 0) + entries.length,
    remaining: page?.remaining ?? 0,
  };
  if (download.remaining > 0) await values.set('masterDownload', download);
  else await apply(repository, download, version, now);
  return download.remaining;
}
