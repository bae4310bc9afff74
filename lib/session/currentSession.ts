import type { Dependencies } from '@/lib/dependencies';
import type { OpenTerm } from '@/lib/domain/accounts/lock';
import type { CheckedAccount, SignOutReason, StaffSession } from '@/lib/domain/accounts/session';
import type { Repository } from '@/lib/storage/repository';

import { handOverDrafts, undoHandovers } from './handovers';
import { isSameEmail } from './knownAccounts';

interface SessionStart {
  account: CheckedAccount;
  term: OpenTerm;
  /** Whether the user who is leaving gives her drafts to this one. */
  handOver: boolean;
}

/** Null unless it is this user who is signed in. */
export async function sessionOf({ values }: Repository, email: string): Promise<StaffSession | null> {
  const session = await values.get('session');
  return isSameEmail(email, session?.email) ? session : null;
}

/** Resolves to the new sign-in's ID. */
export async function startSession(
  repository: Repository,
  dependencies: Dependencies,
  { account, term, handOver }: SessionStart,
): Promise<string> {
  const { values, unsaved } = repository;
  const leaving = await values.get('session');
  const deviceId = (await values.get('deviceId')) ?? dependencies.newId();
  const signInId = dependencies.newId();
  await values.set('deviceId', deviceId);
  await values.set('session', { ...account, signInId, deviceId, tokenRefused: false });
  await values.set('openTerm', term);
  await values.set('signOutReason', null);
  if (handOver && leaving && !isSameEmail(leaving.email, account.email)) {
    await handOverDrafts(repository, dependencies, { from: leaving.userId, to: account.userId, signInId });
  }
  await unsaved.endHoldsOfOthers(account.userId);
  return signInId;
}

/** For a sign-in that the server has refused. Drafts that came with it go back. */
export async function revokeSession(
  repository: Repository,
  dependencies: Dependencies,
  session: StaffSession,
  reason: SignOutReason,
): Promise<void> {
  await undoHandovers(repository, dependencies, ({ signInId }) => signInId === session.signInId);
  await repository.values.set('session', null);
  await repository.values.set('signOutReason', reason);
}
