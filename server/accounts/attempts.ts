import { SECOND, timestamp } from '@/lib/domain/time';

import type { Database } from '../database/tables';
import { inWriteTurn } from '../database/transactions';
import type { SignInLimits } from '../limits';
import { fingerprint } from './secrets';

/**
 * Counts an attempt as failed before its password is checked, so that parallel guesses can't pass the limit.
 * Resolves to the seconds to wait, or 0 to go ahead. A refused attempt isn't counted: one person who keeps trying
 * must not use up the allowance of a whole clinic's address.
 */
export function countAttempt(db: Database, email: string, address: string, limits: SignInLimits): Promise<number> {
  // Hashed, because people sometimes type a password into the e-mail field.
  const emailHash = fingerprint(email);
  return inWriteTurn(db, 'accounts', async (trx) => {
    const now = Date.now();
    const windowStart = now - limits.windowMs;
    await trx
      .deleteFrom('signInAttempts')
      .where((eb) => eb.or([eb('at', '<=', timestamp(windowStart)), eb('at', '>', timestamp(now + limits.windowMs))]))
      .execute();

    const waitMs = async (column: 'emailHash' | 'address', value: string, limit: number): Promise<number> => {
      const nextToLapse = await trx
        .selectFrom('signInAttempts')
        .select('at')
        .where(column, '=', value)
        .orderBy('at', 'desc')
        .limit(1)
        .offset(limit - 1)
        .executeTakeFirst();
      return nextToLapse ? Date.parse(nextToLapse.at) - windowStart : 0;
    };
    const longestWait = Math.max(
      await waitMs('emailHash', emailHash, limits.perAccount),
      await waitMs('address', address, limits.perAddress),
    );

    if (longestWait === 0) {
      await trx
        .insertInto('signInAttempts')
        .values({ emailHash, address, at: timestamp(now) })
        .execute();
    }
    return Math.ceil(longestWait / SECOND);
  });
}

export async function forgetAttempts(trx: Database, email: string): Promise<void> {
  await trx.deleteFrom('signInAttempts').where('emailHash', '=', fingerprint(email)).execute();
}
