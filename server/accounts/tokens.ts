import { timestamp } from '@/lib/domain/time/moments';
import type { Account, LoginReply } from '@/lib/domain/wire/accounts';

import type { Database } from '../database/tables';
import type { UserRow } from '../database/tables/accounts';
import { inWriteTurn } from '../database/transactions';
import { CLOCK_SLACK, SERVER_LIMITS } from '../limits';
import { fingerprint, randomSecret } from './secrets';

export interface TokenHolder {
  account: Account;
  enabled: boolean;
  inDate: boolean;
}

// No token is deleted for its age: a clock that jumped ahead for a moment would sign out every phone.
export async function issueToken(trx: Database, { id: userId, email, role }: UserRow): Promise<LoginReply> {
  const token = randomSecret();
  const expiresAt = timestamp(Date.now() + SERVER_LIMITS.tokenMs);
  await trx
    .insertInto('tokens')
    .values({ tokenHash: fingerprint(token), userId, expiresAt })
    .execute();
  return { userId, email, role, token, tokenExpiresAt: expiresAt };
}

/** Read on every request and never cached, so that disabling an account takes effect at once. */
export async function holderOfToken(db: Database, token: string): Promise<TokenHolder | null> {
  const row = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['userId', 'email', 'role', 'enabled', 'expiresAt'])
    .where('tokenHash', '=', fingerprint(token))
    .executeTakeFirst();
  if (!row) return null;
  const { enabled, expiresAt, ...account } = row;
  // One with more time left than any token gets was issued while the clock ran ahead.
  const left = Date.parse(expiresAt) - Date.now();
  return { account, enabled: enabled === 1, inDate: left > 0 && left <= SERVER_LIMITS.tokenMs + CLOCK_SLACK };
}

export function endToken(db: Database, token: string): Promise<void> {
  return inWriteTurn(db, 'accounts', async (trx) => {
    await trx.deleteFrom('tokens').where('tokenHash', '=', fingerprint(token)).execute();
  });
}

/** They are kept, as expired, so that their phones can still be told if the account is disabled. */
export async function endTokensOf(trx: Database, userId: string): Promise<void> {
  await trx
    .updateTable('tokens')
    .set({ expiresAt: timestamp(0) })
    .where('userId', '=', userId)
    .execute();
}
