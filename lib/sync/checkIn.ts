import { wasAnswered } from '@/lib/api/reply';
import type { Dependencies } from '@/lib/dependencies';
import { LIMITS } from '@/lib/domain/limits';
import { queuedCount } from '@/lib/domain/queue/uploadState';
import type { CheckInHeaders, HealthReply } from '@/lib/domain/wire/uploads';
import { noteServerTime } from '@/lib/session/clockReading';
import type { Repository } from '@/lib/storage/repository';

import { logRecords } from './log';

export interface CheckIn {
  /** The API's own 200. */
  healthy: boolean;
  /** Anything at all, even an error page. */
  answered: boolean;
  /** The server is not as the phone last knew it: restored, replaced, upgraded or downgraded. */
  changed: boolean;
}

/** Stands for the registry of old records whose authors this server doesn't know. */
const SOME_OTHER_REGISTRY = '';

async function headersFrom({ values, queue }: Repository, appVersion: string): Promise<CheckInHeaders | undefined> {
  const deviceId = await values.get('deviceId');
  const waiting = String(queuedCount(await queue.counts()));
  return deviceId ? { 'device-id': deviceId, 'app-version': appVersion, 'records-waiting': waiting } : undefined;
}

async function noteUpheaval(
  repository: Repository,
  now: number,
  code: 'server_restored' | 'other_registry',
): Promise<void> {
  await repository.values.set('listsStale', true);
  await logRecords(repository, now, code, []);
}

/** Resolves to whether the server has changed. */
async function compareWithServer(repository: Repository, reply: HealthReply, now: number): Promise<boolean> {
  const { values, receipts } = repository;
  const { registry = null, lastReceipt } = reply;
  const known = await values.get('server');
  const server = { registry, lastRegistryId: registry?.id ?? known?.lastRegistryId ?? null };
  const differs = JSON.stringify(server) !== JSON.stringify(known);
  if (differs) await values.set('server', server);
  if (!registry) return differs;

  if (known?.lastRegistryId && known.lastRegistryId !== registry.id)
    await noteUpheaval(repository, now, 'other_registry');
  const restored = (await receipts.last(registry.id)) > lastReceipt;
  if (restored) await noteUpheaval(repository, now, 'server_restored');
  await receipts.voidAfter(registry.id, lastReceipt);
  // Only a phone that has lost its own count is behind.
  if (lastReceipt > ((await values.get('receiptCounter')) ?? 0)) await values.set('receiptCounter', lastReceipt);
  return differs || restored;
}

/**
 * Records that were uploaded with no receipt may have gone to this registry, or to another. User IDs differ between
 * registries, so they belong here if their authors do. They are then sent once more, to get a receipt.
 */
async function placeOldRecords({ store, api, now }: Dependencies, token: string, signal: AbortSignal): Promise<void> {
  const authors = await store.read(({ receipts }) => receipts.unplacedAuthors(LIMITS.batchSize));
  if (authors.length === 0) return;
  const reply = await api.knownAuthors(token, authors, { signal });
  if (!reply.ok) return;
  const { userIds, registryId } = reply.body;
  const strangers = authors.filter((author) => !userIds.includes(author));
  await store.write(async (repository) => {
    await repository.receipts.place(userIds, registryId);
    await repository.receipts.place(strangers, SOME_OTHER_REGISTRY);
    if (strangers.length > 0) await noteUpheaval(repository, now(), 'other_registry');
  });
}

/** The health check. It also tells the office of this phone, and finds out what the server has lost. */
export async function checkIn(dependencies: Dependencies, token: string, signal: AbortSignal): Promise<CheckIn> {
  const { store, api, now, appVersion } = dependencies;
  const headers = await store.read((repository) => headersFrom(repository, appVersion));
  const reply = await api.health(token, { checkIn: headers, signal });
  if (!reply.ok) return { healthy: false, answered: wasAnswered(reply), changed: false };
  const changed = await store.write(async (repository) => {
    await noteServerTime(repository, reply, now());
    return compareWithServer(repository, reply.body, now());
  });
  if (reply.body.registry) await placeOldRecords(dependencies, token, signal);
  return { healthy: true, answered: true, changed };
}
