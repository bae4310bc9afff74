import type { CheckedAccount, KnownAccount } from '@/lib/domain/accounts/session';
import { tidyEmail } from '@/lib/domain/wire/accounts';
import type { Repository } from '@/lib/storage/repository';

export function isSameEmail(a: string, b: string | undefined): boolean {
  return b !== undefined && tidyEmail(a) === tidyEmail(b);
}

async function knownAccounts({ values }: Repository): Promise<KnownAccount[]> {
  return (await values.get('knownAccounts')) ?? [];
}

export async function knownAccount(repository: Repository, email: string): Promise<KnownAccount | undefined> {
  return (await knownAccounts(repository)).find(({ account }) => isSameEmail(email, account.email));
}

/** Those who can sign in with no connection. */
export async function offlineAccounts(repository: Repository): Promise<CheckedAccount[]> {
  return (await knownAccounts(repository)).map(({ account }) => account);
}

/** With null, forgets the account. */
export async function putKnownAccount(
  repository: Repository,
  email: string,
  known: KnownAccount | null,
): Promise<void> {
  const others = (await knownAccounts(repository)).filter(({ account }) => !isSameEmail(email, account.email));
  await repository.values.set('knownAccounts', known ? [known, ...others] : others);
}

/** The other IDs that this e-mail has had on the phone. The office may add an account again after a restore. */
export async function formerIds({ values }: Repository, userId: string, email: string): Promise<string[]> {
  const emails = Object.entries((await values.get('staffEmails')) ?? {});
  return emails.filter(([id, other]) => id !== userId && isSameEmail(email, other)).map(([id]) => id);
}

export async function moveWork(
  { patients, mistakes, unsaved, values }: Repository,
  from: string,
  to: string,
): Promise<void> {
  await patients.changeOwner(from, to);
  for (const mistake of await mistakes.unsent()) {
    if (mistake.createdBy === from) await mistakes.put({ ...mistake, createdBy: to });
  }
  for (const form of (await unsaved.ofUser(from)).reverse()) {
    await unsaved.put({ ...form, userId: to });
    await unsaved.remove(form.localId, from);
  }
  const handovers = await values.get('handovers');
  await values.set('handovers', handovers?.map((each) => (each.from === from ? { ...each, from: to } : each)) ?? null);
  await values.set(`recents:${to}`, (await values.get(`recents:${to}`)) ?? (await values.get(`recents:${from}`)));
}
