import type { ReceiptRequest } from '@/lib/domain/wire/uploads';

import { compiledOnce } from '../database/compiledOnce';
import type { Database } from '../database/tables';

/** The same after a restore, and different in any other registry. */
export async function registryId(db: Database): Promise<string> {
  return (await db.selectFrom('registryIdentity').select('id').executeTakeFirstOrThrow()).id;
}

const standingOf = compiledOnce((db, deviceId: string) =>
  db
    .selectFrom('registryIdentity')
    .leftJoin('receipts', (join) => join.on('deviceId', '=', deviceId))
    .select(['id', 'number']),
);

const storeReceipt = compiledOnce((db, deviceId: string, number: number) =>
  db
    .insertInto('receipts')
    .values({ deviceId, number })
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet({ number })),
);

export async function lastReceipt(db: Database, deviceId: string): Promise<number> {
  const [standing] = await standingOf(db, deviceId);
  return standing?.number ?? 0;
}

/** Call in the write turn that stores what the receipt is for. False if this isn't the registry as the phone knows it. */
export async function giveReceipt(trx: Database, request: ReceiptRequest): Promise<boolean> {
  const { deviceId, after, number } = request;
  const [standing] = await standingOf(trx, deviceId);
  const last = standing?.number ?? 0;
  if (last < after || request.registryId !== standing?.id) return false;
  if (number > last) await storeReceipt(trx, deviceId, number);
  return true;
}

export async function knownUsers(db: Database, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  return (await db.selectFrom('users').select('id').where('id', 'in', userIds).execute()).map(({ id }) => id);
}
