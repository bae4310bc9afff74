import { timestamp } from '@/lib/domain/time';
import type { LoginReply } from '@/lib/domain/wire/accounts';

import type { Database } from '../database/tables';
import type { UserRow } from '../database/tables/accounts';
import { inWriteTurn } from '../database/transactions';
import { SERVER_LIMITS, type SignInLimits } from '../limits';
import { countAttempt, forgetAttempts } from './attempts';
import { fingerprint, hashPassword, passwordMatches, randomSecret, type PasswordCost } from './secrets';
import { findUser, requireUser, tidyEmail } from './users';

export interface SignInPolicy {
  limits: SignInLimits;
  passwordCost: PasswordCost;
}

export type SignInResult =
  | { outcome: 'signed_in'; reply: LoginReply }
  | { outcome: 'wrong_credentials' }
  | { outcome: 'disabled' }
  | { outcome: 'too_many_attempts'; waitSeconds: number };

async function issueToken(trx: Database, user: UserRow): Promise<LoginReply> {
  const token = randomSecret();
  const now = Date.now();
  const expiresAt = timestamp(now + SERVER_LIMITS.tokenMs);
  await trx.deleteFrom('tokens').where('expiresAt', '<=', timestamp(now)).execute();
  await trx
    .insertInto('tokens')
    .values({ tokenHash: fingerprint(token), userId: user.id, expiresAt })
    .execute();
  return { userId: user.id, email: user.email, role: user.role, token, tokenExpiresAt: expiresAt };
}

export async function signIn(
  db: Database,
  attempt: { email: string; password: string; address: string },
  policy: SignInPolicy,
): Promise<SignInResult> {
  const email = tidyEmail(attempt.email);
  const waitSeconds = await countAttempt(db, email, attempt.address, policy.limits);
  if (waitSeconds > 0) return { outcome: 'too_many_attempts', waitSeconds };

  const checked = await findUser(db, email);
  if (!checked) {
    // Takes as long as a wrong password, so that timing doesn't tell who has an account.
    await hashPassword(attempt.password, policy.passwordCost);
    return { outcome: 'wrong_credentials' };
  }
  if (!(await passwordMatches(attempt.password, checked.passwordHash))) return { outcome: 'wrong_credentials' };

  return inWriteTurn(db, 'accounts', async (trx): Promise<SignInResult> => {
    // The office may have changed the password while it was being checked.
    const user = await requireUser(trx, email);
    if (user.passwordHash !== checked.passwordHash) return { outcome: 'wrong_credentials' };
    await forgetAttempts(trx, email);
    return user.enabled ? { outcome: 'signed_in', reply: await issueToken(trx, user) } : { outcome: 'disabled' };
  });
}

/** Read on every request and never cached, so that disabling an account takes effect at once. */
export function holderOfToken(db: Database, token: string): Promise<Pick<UserRow, 'id' | 'enabled'> | undefined> {
  return db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['users.id', 'users.enabled'])
    .where('tokenHash', '=', fingerprint(token))
    .where('expiresAt', '>', timestamp(Date.now()))
    .executeTakeFirst();
}
