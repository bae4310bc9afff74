import { randomUUID } from 'node:crypto';

import * as z from 'zod';

import { characterCount, firstControlCharacter } from '@/lib/domain/text';
import type { Role } from '@/lib/domain/wire/accounts';

import type { Database } from '../database/tables';
import type { UserRow } from '../database/tables/accounts';
import { inWriteTurn } from '../database/transactions';
import { InputError } from '../inputError';
import { SERVER_LIMITS } from '../limits';
import { forgetAttempts } from './attempts';
import { hashPassword, PASSWORD_COST, type PasswordCost } from './secrets';

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).max(SERVER_LIMITS.emailLength);

export function tidyEmail(typed: string): string {
  return typed.trim().toLowerCase().normalize('NFC');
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
    await trx
      .insertInto('users')
      .values({ id: randomUUID(), email, role: account.role, passwordHash, enabled: 1, createdAt })
      .execute();
  });
}

export function listUsers(db: Database): Promise<Pick<UserRow, 'id' | 'email' | 'role' | 'enabled'>[]> {
  return db.selectFrom('users').select(['id', 'email', 'role', 'enabled']).orderBy('email').execute();
}

export function setUserEnabled(db: Database, email: string, enabled: boolean): Promise<void> {
  return inWriteTurn(db, 'accounts', async (trx) => {
    const { id } = await requireUser(trx, email);
    await trx
      .updateTable('users')
      .set({ enabled: enabled ? 1 : 0 })
      .where('id', '=', id)
      .execute();
  });
}

/** Also ends the account's tokens, and any wait after too many wrong passwords. */
export async function setPassword(db: Database, email: string, password: string, cost = PASSWORD_COST): Promise<void> {
  const passwordHash = await hashNewPassword(password, cost);
  await inWriteTurn(db, 'accounts', async (trx) => {
    const user = await requireUser(trx, email);
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await trx.deleteFrom('tokens').where('userId', '=', user.id).execute();
    await forgetAttempts(trx, user.email);
  });
}
