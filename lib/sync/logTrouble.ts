import { timestamp } from '@/lib/domain/time';
import type { Dependencies } from '@/lib/platform/dependencies';
import type { UploadLogEntry } from '@/lib/storage/repository/uploadLog';

/** Logs trouble that touched no record. Retries repeat it, so it is logged once in a row. */
export async function logTrouble({ store, now }: Dependencies, code: UploadLogEntry['code']): Promise<void> {
  const [last] = await store.read(({ log }) => log.latest(1));
  if (last?.code !== code) await store.write(({ log }) => log.add({ at: timestamp(now()), code, shortIds: [] }));
}
