import type { Reply } from '@/lib/api/reply';
import type { WriteOptions } from '@/lib/api/uploadsApi';
import type { ReceiptReply, ReceiptRequest, Registry } from '@/lib/domain/wire/uploads';
import type { Repository } from '@/lib/storage/repository';
import type { Store } from '@/lib/storage/store';

/** The registry that answered the last check-in. Null if there was none, or if the server gives no receipts. */
export async function knownRegistry({ values }: Repository): Promise<Registry | null> {
  return (await values.get('server'))?.registry ?? null;
}

/** What a write may use of what the server offers. Its receipt's number is used up here, whatever becomes of it. */
export function prepareWrite(store: Store, signal: AbortSignal): Promise<WriteOptions> {
  return store.unhurried.write(async (repository) => {
    const { values, receipts } = repository;
    const registry = await knownRegistry(repository);
    const deviceId = await values.get('deviceId');
    if (!registry || !deviceId) return { signal };
    const after = await receipts.last(registry.id);
    const number = Math.max(after, (await values.get('receiptCounter')) ?? 0) + 1;
    await values.set('receiptCounter', number);
    return { signal, compress: registry.takesGzip, receipt: { registryId: registry.id, deviceId, after, number } };
  });
}

export function receiptGiven({ receipt }: WriteOptions, reply: Reply<ReceiptReply>): ReceiptRequest | undefined {
  return reply.ok && reply.body.receipt === receipt?.number ? receipt : undefined;
}

/** A later write that didn't know of a receipt doesn't vouch for it. */
export async function isInTurn({ values }: Repository, { number }: ReceiptRequest): Promise<boolean> {
  return number === (await values.get('receiptCounter'));
}

export async function keepReceipts(
  repository: Repository,
  localIds: string[],
  receipt: ReceiptRequest | undefined,
): Promise<void> {
  if (localIds.length === 0) return;
  await repository.receipts.keep(localIds, {
    registryId: receipt?.registryId ?? null,
    number: receipt && (await isInTurn(repository, receipt)) ? receipt.number : null,
  });
}
