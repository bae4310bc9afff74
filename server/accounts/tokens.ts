import { timestamp, type Timestamp } from '@/lib/domain/time/moments';
import type { Account, LoginReply } from '@/lib/domain/wire/accounts';

import { compiledOnce } from '../database/compiledOnce';
import type { Database } from '../database/tables';
import type { UserRow } from '../database/tables/accounts';
import { inWriteTurn } from '../database/transactions';
import { CLOCK_SLACK, SERVER_LIMITS } from '../limits';
import { fingerprint } from './secrets';
import { claimsOf, isSignedWith, signToken, type TokenClaims } from './signedToken';

export interface TokenHolder {
  account: Account;
  enabled: boolean;
  inDate: boolean;
}

type FoundToken = UserRow & { expiresAt: Timestamp };

/** An ended token is kept with this expiry, so that its phone can still be told if the account is disabled. */
const ENDED = timestamp(0);

// No token is deleted for its age: a clock that jumped ahead for a moment would sign out every phone.
export async function issueToken(trx: Database, user: UserRow): Promise<LoginReply> {
  const { id: userId, email, role } = user;
  const now = Date.now();
  const token = signToken(user, now);
  const expiresAt = timestamp(now + SERVER_LIMITS.tokenMs);
  await trx
    .insertInto('tokens')
    .values({ tokenHash: fingerprint(token), userId, expiresAt })
    .execute();
  return { userId, email, role, token, tokenExpiresAt: expiresAt };
}

const storedTokens = compiledOnce((db, tokenHash: string) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .selectAll('users')
    .select('expiresAt')
    .where('tokenHash', '=', tokenHash),
);

function followsLastEnding({ lastEnding, issuedAt }: TokenClaims, { tokensEndedAt }: UserRow): boolean {
  const known = Date.parse(tokensEndedAt);
  // A later ending is one that the restore undid. If a wrong clock dated it, newer endings would not seem newer.
  return lastEnding === known || (lastEnding > known && lastEnding <= issuedAt);
}

/** A token that was issued after the backup has no row once that is restored, and goes by its signature. */
async function tokenLostInRestore(db: Database, token: string): Promise<FoundToken | undefined> {
  const claims = claimsOf(token);
  if (!claims) return undefined;
  const user = await db.selectFrom('users').selectAll().where('id', '=', claims.userId).executeTakeFirst();
  // Checked even with no account, so that timing doesn't tell who has one.
  if (!isSignedWith(token, user?.passwordHash ?? '') || !user) return undefined;
  const expiresAt = followsLastEnding(claims, user) ? timestamp(claims.issuedAt + SERVER_LIMITS.tokenMs) : ENDED;
  return { ...user, expiresAt };
}

/** Read on every request and never cached, so that disabling an account takes effect at once. */
export async function holderOfToken(db: Database, token: string): Promise<TokenHolder | null> {
  const [stored] = await storedTokens(db, fingerprint(token));
  const found = stored ?? (await tokenLostInRestore(db, token));
  if (!found) return null;
  const { id: userId, email, role, enabled, expiresAt } = found;
  // One with more time left than any token gets was issued while the clock ran ahead.
  const left = Date.parse(expiresAt) - Date.now();
  const inDate = left > 0 && left <= SERVER_LIMITS.tokenMs + CLOCK_SLACK;
  return { account: { userId, email, role }, enabled: enabled === 1, inDate };
}

export function endToken(db: Database, token: string, userId: string): Promise<void> {
  return inWriteTurn(db, 'accounts', async (trx) => {
    await trx
      .insertInto('tokens')
      .values({ tokenHash: fingerprint(token), userId, expiresAt: ENDED })
      .onConflict((conflict) => conflict.column('tokenHash').doUpdateSet({ expiresAt: ENDED }))
      .execute();
  });
}

/** Also ends those whose rows a restore has lost. */
export async function endTokensOf(trx: Database, { id, tokensEndedAt }: UserRow): Promise<void> {
  const ending = timestamp(Math.max(Date.now(), Date.parse(tokensEndedAt) + 1));
  await trx.updateTable('users').set({ tokensEndedAt: ending }).where('id', '=', id).execute();
  await trx.updateTable('tokens').set({ expiresAt: ENDED }).where('userId', '=', id).execute();
}
