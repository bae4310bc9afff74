import type { Dependencies } from '@/lib/dependencies';
import { pauseOf, type Pause, type SignOutReason, type StaffSession } from '@/lib/domain/accounts/session';
import type { Failure } from '@/lib/domain/queue/uploadState';
import type { Signal } from '@/utils/signal';

import { createAccounts } from './accounts';
import { createHandovers, type Handovers } from './handovers';
import { offlineAccounts } from './knownAccounts';
import { createLock, type Lock } from './lock';
import type { Settings } from './settings';
import { createSignIns, type SignIns } from './signIn';
import { createTokenChecks, type TokenChecks } from './tokenChecks';
import { newestOf } from './tokens';

export interface Credentials {
  token: string;
  signInId: string;
}

export interface Sessions extends TokenChecks, Lock, Handovers, Pick<SignIns, 'signIn'> {
  current(): Promise<StaffSession | null>;
  /** Why nobody is signed in, if that wasn't the user's choice. */
  signOutReason(): Promise<SignOutReason | null>;
  /** The e-mail of anyone who has ever signed in on this phone. */
  emailOf(userId: string): Promise<string | null>;
  /** The e-mails of those who can sign in with no connection. */
  offlineEmails(): Promise<string[]>;
  /** Resolves to the number of records that stand in the way; with 0, the user is signed out. */
  signOut(): Promise<number>;
  /** What to call the server with, or why not. */
  credentials(): Promise<Credentials | Pause>;
  /** If the token is still in use, a 401 pauses uploads, and a 403 signs its user out. */
  noteFailure(used: Credentials, failure: Failure): Promise<void>;
  /** Fires at a sign-in, and when a refused token works again. */
  signedIn: Signal;
}

export function createSessions(dependencies: Dependencies, settings: Settings): Sessions {
  const { store, now } = dependencies;
  const accounts = createAccounts(dependencies, settings);
  const signIns = createSignIns(dependencies, accounts);
  const tokenChecks = createTokenChecks(dependencies, accounts, signIns);

  return {
    ...tokenChecks,
    ...createLock(dependencies),
    ...createHandovers(dependencies),
    signedIn: accounts.signedIn,
    signIn: signIns.signIn,
    current: () => store.read(({ values }) => values.get('session')),
    signOutReason: () => store.read(({ values }) => values.get('signOutReason')),
    emailOf: (userId) => store.read(async ({ values }) => (await values.get('staffEmails'))?.[userId] ?? null),
    offlineEmails: async () => (await store.read(offlineAccounts)).map(({ email }) => email).sort(),

    async signOut() {
      const notUploaded = await accounts.signOut();
      if (notUploaded > 0) return notUploaded;
      signIns.dropPassword();
      void tokenChecks.checkTokens();
      return 0;
    },

    async credentials() {
      await signIns.confirm();
      const { session, tokens } = await accounts.state();
      if (!session || pauseOf(session, now())) return 'sign_in';
      const newest = newestOf(tokens, session.email);
      if (newest && !newest.ending) return { token: newest.token, signInId: session.signInId };
      if (!signIns.isUnconfirmed()) await accounts.noteNoToken(session.signInId);
      return 'sign_in';
    },

    async noteFailure({ token }, { code }) {
      if (code !== 'unauthorized' && code !== 'forbidden') return;
      await accounts.noteToken(token, { accepted: false, disabled: code === 'forbidden' });
    },
  };
}
