import type { ReceiptRequest } from '@/lib/domain/wire/uploads';

import type { Database } from '../database/tables';

/** The same after a restore, and different in any other registry. */
export async function registryId(db: Database): Promise<string> {
  return (await db.selectFrom('registryIdentity').select('id').executeTakeFirstOrThrow()).id;
}

export async function lastReceipt(db: Database, deviceId: string): Promise<number> {
  const row = await db.selectFrom('receipts').select('number').where('deviceId', '=', deviceId).executeTakeFirst();
  return row?.number ?? 0;
}

/** Call in the write turn that stores what the receipt is for. False if this isn't the registry as the phone knows it. */
export async function giveReceipt(trx: Database, request: ReceiptRequest): Promise<boolean> {
  const { deviceId, after, number } = request;
  const last = await lastReceipt(trx, deviceId);
  if (last < after || request.registryId !== (await registryId(trx))) return false;
  if (number > last) {
    await trx
      .insertInto('receipts')
      .values({ deviceId, number })
      .onConflict((conflict) => conflict.column('deviceId').doUpdateSet({ number }))
      .execute();
  }
  return true;
}

export async function knownUsers(db: Database, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  return (await db.selectFrom('users').select('id').where('id', 'in', userIds).execute()).map(({ id }) => id);
}
