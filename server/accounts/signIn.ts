import { tidyEmail, type LoginReply } from '@/lib/domain/wire/accounts';

import type { Database } from '../database/tables';
import type { UserRow } from '../database/tables/accounts';
import { inWriteTurn } from '../database/transactions';
import type { SignInLimits } from '../limits';
import { countFailure, forgetAttempts, secondsToWait } from './attempts';
import { hashPassword, passwordMatches, type PasswordCost } from './secrets';
import { issueToken } from './tokens';
import { findUser } from './users';

export interface SignInPolicy {
  limits: SignInLimits;
  passwordCost: PasswordCost;
}

export type SignInResult =
  | { outcome: 'signed_in'; reply: LoginReply }
  | { outcome: 'wrong_credentials' }
  | { outcome: 'disabled' }
  | { outcome: 'too_many_attempts'; waitSeconds: number };

interface Attempt {
  email: string;
  password: string;
  address: string;
}

// Few passwords are checked at once, so that a flood of guesses meets the limit before it has cost many hashes.
const lanes: Promise<unknown>[] = Array(3).fill(Promise.resolve());

function inFreeLane<Result>(job: () => Promise<Result>): Promise<Result> {
  const result = Promise.resolve(lanes.shift()).then(job);
  lanes.push(result.catch(() => undefined));
  return result;
}

async function userWithPassword(
  db: Database,
  { email, password }: Attempt,
  cost: PasswordCost,
): Promise<UserRow | null> {
  const user = await findUser(db, email);
  if (user) return (await passwordMatches(password, user.passwordHash)) ? user : null;
  // Takes as long as a wrong password, so that timing doesn't tell who has an account.
  await hashPassword(password, cost);
  return null;
}

async function judge(db: Database, attempt: Attempt, { limits, passwordCost }: SignInPolicy): Promise<SignInResult> {
  const { email, address } = attempt;
  const overLimit = async (reader: Database): Promise<SignInResult | null> => {
    const waitSeconds = await secondsToWait(reader, email, address, limits);
    return waitSeconds > 0 ? { outcome: 'too_many_attempts', waitSeconds } : null;
  };

  const refusedEarly = await overLimit(db);
  if (refusedEarly) return refusedEarly;
  const checked = await userWithPassword(db, attempt, passwordCost);

  return inWriteTurn(db, 'accounts', async (trx): Promise<SignInResult> => {
    // While the password was being checked, other guesses may have reached the limit, or the office changed it.
    const refused = await overLimit(trx);
    if (refused) return refused;
    const user = await findUser(trx, email);
    if (!user || user.passwordHash !== checked?.passwordHash) {
      await countFailure(trx, email, address, limits);
      return { outcome: 'wrong_credentials' };
    }
    await forgetAttempts(trx, email);
    return user.enabled ? { outcome: 'signed_in', reply: await issueToken(trx, user) } : { outcome: 'disabled' };
  });
}

export function signIn(db: Database, attempt: Attempt, policy: SignInPolicy): Promise<SignInResult> {
  return inFreeLane(() => judge(db, { ...attempt, email: tidyEmail(attempt.email) }, policy));
}
