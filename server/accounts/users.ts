import { createHash } from 'node:crypto';

import * as z from 'zod';

import { characterCount, firstControlCharacter } from '@/lib/domain/text/tidy';
import { timestamp } from '@/lib/domain/time/moments';
import { tidyEmail, type Role } from '@/lib/domain/wire/accounts';

import type { Database } from '../database/tables';
import type { UserRow } from '../database/tables/accounts';
import { inWriteTurn } from '../database/transactions';
import { InputError } from '../inputError';
import { SERVER_LIMITS } from '../limits';
import { registryId } from '../receipts/receipts';
import { forgetAttempts } from './attempts';
import { hashPassword, PASSWORD_COST, type PasswordCost } from './secrets';
import { endTokensOf } from './tokens';

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).max(SERVER_LIMITS.emailLength);

/**
 * A version 8 UUID made from the address and the registry. An account that a restore lost gets the same ID when it is
 * added again, so the records that carry that ID still lead to it.
 */
async function userIdFor(db: Database, email: string): Promise<string> {
  const hex = createHash('sha256')
    .update(await registryId(db))
    .update(email)
    .digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function isEmail(email: string): boolean {
  return emailSchema.safeParse(email).success && firstControlCharacter(email) === undefined;
}

export async function findUser(db: Database, typedEmail: string): Promise<UserRow | undefined> {
  const email = tidyEmail(typedEmail);
  if (!isEmail(email)) return undefined;
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function requireUser(db: Database, typedEmail: string): Promise<UserRow> {
  const user = await findUser(db, typedEmail);
  if (!user) throw new InputError('No account has that e-mail address. "user list" shows them all.');
  return user;
}

function hashNewPassword(password: string, cost: PasswordCost): Promise<string> {
  const { passwordLengthMin: min, passwordLengthMax: max } = SERVER_LIMITS;
  const length = characterCount(password);
  if (length < min || length > max) throw new InputError(`A password needs ${min} to ${max} characters.`);
  return hashPassword(password, cost);
}

export async function addUser(
  db: Database,
  account: { email: string; role: Role; password: string },
  cost = PASSWORD_COST,
): Promise<void> {
  const email = tidyEmail(account.email);
  if (!isEmail(email)) throw new InputError('That is not an e-mail address. One looks like name@example.org.');
  const passwordHash = await hashNewPassword(account.password, cost);
  await inWriteTurn(db, 'accounts', async (trx, createdAt) => {
    if (await findUser(trx, email)) throw new InputError(`${email} already has an account.`);
    const id = await userIdFor(trx, email);
    await trx
      .insertInto('users')
      .values({ id, email, role: account.role, passwordHash, enabled: 1, createdAt, tokensEndedAt: timestamp(0) })
      .execute();
  });
}

export function listUsers(db: Database): Promise<Pick<UserRow, 'id' | 'email' | 'role' | 'enabled'>[]> {
  return db.selectFrom('users').select(['id', 'email', 'role', 'enabled']).orderBy('email').execute();
}

/** Disabling also ends the account's tokens. */
export function setUserEnabled(db: Database, email: string, enabled: boolean): Promise<void> {
  return inWriteTurn(db, 'accounts', async (trx) => {
    const user = await requireUser(trx, email);
    if (!enabled) await endTokensOf(trx, user);
    await trx
      .updateTable('users')
      .set({ enabled: enabled ? 1 : 0 })
      .where('id', '=', user.id)
      .execute();
  });
}

export function setRole(db: Database, email: string, role: Role): Promise<void> {
  return inWriteTurn(db, 'accounts', async (trx) => {
    const { id } = await requireUser(trx, email);
    await trx.updateTable('users').set({ role }).where('id', '=', id).execute();
  });
}

/** Also ends the account's tokens, and any wait after too many wrong passwords. */
export async function setPassword(db: Database, email: string, password: string, cost = PASSWORD_COST): Promise<void> {
  const passwordHash = await hashNewPassword(password, cost);
  await inWriteTurn(db, 'accounts', async (trx) => {
    const user = await requireUser(trx, email);
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await endTokensOf(trx, user);
    await forgetAttempts(trx, user.email);
  });
}
