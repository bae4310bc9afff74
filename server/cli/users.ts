import { Argument, Option, type Command } from 'commander';

import { ROLES, tidyEmail, type Role } from '@/lib/domain/wire/accounts';

import { addUser, listUsers, requireUser, setPassword, setRole, setUserEnabled } from '../accounts/users';
import { readNewPassword } from './password';
import { withDatabase } from './settings';

async function add(email: string, { role }: { role: Role }): Promise<void> {
  const password = await readNewPassword();
  await withDatabase({ create: true }, (db) => addUser(db, { email, role, password }));
  console.log(`Added ${tidyEmail(email)} as ${role}.`);
}

function list(): Promise<void> {
  return withDatabase({ create: false }, async (db) => {
    const users = await listUsers(db);
    if (users.length === 0) console.log('There are no accounts. "user add" makes one.');
    for (const { id, role, enabled, email } of users) {
      console.log([id, role.padEnd(10), (enabled ? 'enabled' : 'disabled').padEnd(8), email].join('  '));
    }
  });
}

async function switchAccount(email: string, enabled: boolean): Promise<void> {
  await withDatabase({ create: false }, (db) => setUserEnabled(db, email, enabled));
  console.log(`${enabled ? 'Enabled' : 'Disabled'} ${tidyEmail(email)}.`);
}

async function changeRole(email: string, role: Role): Promise<void> {
  await withDatabase({ create: false }, (db) => setRole(db, email, role));
  console.log(`${tidyEmail(email)} is now a ${role}. Phones learn it at their next connection.`);
}

function changePassword(typedEmail: string): Promise<void> {
  return withDatabase({ create: false }, async (db) => {
    const { email } = await requireUser(db, typedEmail);
    await setPassword(db, email, await readNewPassword());
    console.log(`Changed the password of ${email}, who must now sign in again.`);
  });
}

export function addUserCommands(program: Command): void {
  const user = program.command('user').description('manage staff accounts');
  user
    .command('add <email>')
    .description('add an account; the password comes from a prompt or standard input')
    .addOption(new Option('--role <role>', 'what the account may do').choices(ROLES).makeOptionMandatory())
    .action(add);
  user.command('list').description('show each account with its id, role and state').action(list);
  user
    .command('role <email>')
    .description("change the account's role")
    .addArgument(new Argument('<role>', 'what the account may do').choices(ROLES))
    .action(changeRole);
  user
    .command('disable <email>')
    .description("end the account's sign-ins for good, and refuse new ones")
    .action((email: string) => switchAccount(email, false));
  user
    .command('enable <email>')
    .description('let a disabled account sign in again')
    .action((email: string) => switchAccount(email, true));
  user.command('password <email>').description('set a new password, and end old sign-ins').action(changePassword);
}
