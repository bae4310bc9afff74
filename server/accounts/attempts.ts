import { SECOND, timestamp } from '@/lib/domain/time/moments';

import type { Database } from '../database/tables';
import type { SignInLimits } from '../limits';
import { fingerprint } from './secrets';

/** The failures that count. One far ahead was made while the clock was wrong. */
function countedSpan({ windowMs }: SignInLimits): { after: string; until: string } {
  const now = Date.now();
  return { after: timestamp(now - windowMs), until: timestamp(now + windowMs) };
}

/** 0 means go ahead. */
export async function secondsToWait(
  db: Database,
  email: string,
  address: string,
  limits: SignInLimits,
): Promise<number> {
  const { after, until } = countedSpan(limits);
  const waitMs = async (column: 'emailHash' | 'address', value: string, limit: number): Promise<number> => {
    const nextToLapse = await db
      .selectFrom('signInAttempts')
      .select('at')
      .where(column, '=', value)
      .where('at', '>', after)
      .where('at', '<=', until)
      .orderBy('at', 'desc')
      .limit(1)
      .offset(limit - 1)
      .executeTakeFirst();
    return nextToLapse ? Date.parse(nextToLapse.at) - Date.parse(after) : 0;
  };
  const longestWait = Math.max(
    await waitMs('emailHash', fingerprint(email), limits.perAccount),
    await waitMs('address', address, limits.perAddress),
  );
  return Math.ceil(longestWait / SECOND);
}

/** Only a wrong password counts: one person who keeps trying while refused must not use up a clinic's allowance. */
export async function countFailure(trx: Database, email: string, address: string, limits: SignInLimits): Promise<void> {
  const { after, until } = countedSpan(limits);
  await trx
    .deleteFrom('signInAttempts')
    .where((eb) => eb.or([eb('at', '<=', after), eb('at', '>', until)]))
    .execute();
  // Hashed, because people sometimes type a password into the e-mail field.
  await trx
    .insertInto('signInAttempts')
    .values({ emailHash: fingerprint(email), address, at: timestamp(Date.now()) })
    .execute();
}

export async function forgetAttempts(trx: Database, email: string): Promise<void> {
  await trx.deleteFrom('signInAttempts').where('emailHash', '=', fingerprint(email)).execute();
}
