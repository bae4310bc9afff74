import type { Answer } from '@/lib/api/reply';
import type { Dependencies } from '@/lib/dependencies';
import { FULL_TERM, offlineTerm, termFrom } from '@/lib/domain/accounts/lock';
import type { CheckedAccount, PasswordHash, StaffSession } from '@/lib/domain/accounts/session';
import { timestamp } from '@/lib/domain/time/moments';
import type { LoginReply, Role } from '@/lib/domain/wire/accounts';
import { countNotUploaded } from '@/lib/storage/notUploaded';
import type { Repository } from '@/lib/storage/repository';
import { createSerialQueue } from '@/utils/serialQueue';
import { createSignal, type Signal } from '@/utils/signal';

import { noteServerTime } from './clockReading';
import { revokeSession, sessionOf, startSession } from './currentSession';
import { formerIds, knownAccount, moveWork, offlineAccounts, putKnownAccount } from './knownAccounts';
import { lengthenTerm } from './lock';
import type { Settings } from './settings';
import { createTokens, newestOf, withAllEnding, withEnded, withNewestInUse, type KeptToken } from './tokens';

export interface AccountsState {
  session: StaffSession | null;
  tokens: KeptToken[];
  /** Those whose password the phone can check. */
  known: CheckedAccount[];
  deviceId: string | null;
}

/** What the user who typed a password asked for. */
export interface SignInWish {
  /** False once the user has left the screen, or has been answered by the phone. */
  stillWanted(): boolean;
  handOver: boolean;
}

/** What the server said of a token. A role comes with its acceptance, from a backend that can tell. */
export type TokenNews = { accepted: true; role?: Role } | { accepted: false; disabled: boolean };

/** Every change to who is signed in. Each spans the keystore and the database, so they take turns. */
export interface Accounts {
  state(): Promise<AccountsState>;
  /** Keeps what the server gave for a right password, and signs the user in if that is still wanted. */
  keep(answer: Answer<LoginReply>, password: PasswordHash, wish: SignInWish): Promise<void>;
  /** Resolves to the new sign-in's ID, or to null if the account has just been forgotten. */
  signInOffline(email: string, handOver: boolean): Promise<string | null>;
  /** Resolves to the number of records that stand in the way; with 0, the user is signed out. */
  signOut(): Promise<number>;
  disable(email: string): Promise<void>;
  /** `tokensThen` were kept when the server was asked. A sign-in since then is the newer word. */
  noteDisabled(email: string, tokensThen: KeptToken[]): Promise<void>;
  /** The server refused this password. Also ends the sign-in that `signInId` names, if it still lasts. */
  forgetPassword(email: string, password: PasswordHash, signInId?: string): Promise<void>;
  /** Ignores news of a token that has been replaced. */
  noteToken(token: string, news: TokenNews): Promise<void>;
  noteNoToken(signInId: string): Promise<void>;
  noteEnded(token: string): Promise<void>;
  dropToken(token: string): Promise<void>;
  /** Fires when the server can be called as someone new, or again. */
  signedIn: Signal;
}

export function createAccounts(dependencies: Dependencies, settings: Settings): Accounts {
  const { store, now, report } = dependencies;
  const tokens = createTokens(dependencies);
  const enqueue = createSerialQueue();
  const signedIn = createSignal();

  async function disable(repository: Repository, email: string): Promise<void> {
    await putKnownAccount(repository, email, null);
    const session = await sessionOf(repository, email);
    if (session) await revokeSession(repository, dependencies, session, 'account_disabled');
  }

  async function keep(answer: Answer<LoginReply>, password: PasswordHash, wish: SignInWish): Promise<void> {
    const { token, ...issued } = answer.body;
    const { userId, email } = issued;
    const account = { ...issued, lastOnlineAuthAt: timestamp(now()) };
    const session = await store.read((repository) => sessionOf(repository, email));
    const former = await store.read((repository) => formerIds(repository, userId, email));
    for (const formerId of former) await settings.moveSite(formerId, userId);
    // The token goes first, so that a kill leaves no session without one.
    const ending = !session && !wish.stillWanted();
    await tokens.change((kept) => [{ email, token, ending }, ...withAllEnding(kept, email)]);
    await store.write(async (repository) => {
      const { values } = repository;
      await putKnownAccount(repository, email, { account, password, wrongTries: 0 });
      await values.set('staffEmails', { ...(await values.get('staffEmails')), [userId]: email });
      for (const formerId of former) await moveWork(repository, formerId, userId);
      await noteServerTime(repository, answer, now());
      if (wish.stillWanted()) {
        const term = termFrom(now(), FULL_TERM);
        await startSession(repository, dependencies, { account, term, handOver: wish.handOver });
      } else if (session) {
        await lengthenTerm(repository, session, now());
        // Under a new user ID the screens start afresh.
        const signInId = session.userId === userId ? session.signInId : dependencies.newId();
        await values.set('session', { ...session, ...account, signInId, tokenRefused: false });
      }
    });
    signedIn.emit();
  }

  async function signInOffline(email: string, handOver: boolean): Promise<string | null> {
    const known = await store.read((repository) => knownAccount(repository, email));
    if (!known) return null;
    // After a sign-out that the server hasn't heard of, the token is still good. Registering doesn't need it, though.
    await tokens.change((kept) => withNewestInUse(kept, known.account.email)).catch(report);
    return store.write(async (repository) => {
      await putKnownAccount(repository, email, { ...known, wrongTries: 0 });
      const { account } = known;
      return startSession(repository, dependencies, { account, term: offlineTerm(account, now()), handOver });
    });
  }

  async function signOut(): Promise<number> {
    const notUploaded = await store.read(countNotUploaded);
    const session = await store.read(({ values }) => values.get('session'));
    if (notUploaded > 0 || !session) return notUploaded;
    // The token goes first, so that a kill can't leave it working.
    await tokens.change((kept) => withAllEnding(kept, session.email));
    await store.write(({ values }) => values.set('session', null));
    return 0;
  }

  async function noteToken(token: string, news: TokenNews): Promise<void> {
    const kept = await tokens.all();
    const email = kept.find((each) => each.token === token)?.email;
    if (email === undefined || newestOf(kept, email)?.token !== token) return;
    const resumed = await store.write(async (repository) => {
      if (!news.accepted && news.disabled) return disable(repository, email);
      const role = news.accepted ? news.role : undefined;
      const known = await knownAccount(repository, email);
      if (known && role && role !== known.account.role) {
        await putKnownAccount(repository, email, { ...known, account: { ...known.account, role } });
      }
      const session = await sessionOf(repository, email);
      if (!session) return;
      const next = { ...session, role: role ?? session.role, tokenRefused: !news.accepted };
      if (next.role !== session.role || next.tokenRefused !== session.tokenRefused) {
        await repository.values.set('session', next);
      }
      return session.tokenRefused && news.accepted;
    });
    if (resumed) signedIn.emit();
  }

  const write = (work: (repository: Repository) => Promise<void>): Promise<void> => enqueue(() => store.write(work));

  return {
    signedIn,
    state: () =>
      enqueue(async () => ({
        tokens: await tokens.all(),
        session: await store.read(({ values }) => values.get('session')),
        known: await store.read(offlineAccounts),
        deviceId: await store.read(({ values }) => values.get('deviceId')),
      })),
    keep: (...args) => enqueue(() => keep(...args)),
    signInOffline: (...args) => enqueue(() => signInOffline(...args)),
    signOut: () => enqueue(signOut),
    disable: (email) => write((repository) => disable(repository, email)),
    noteDisabled: (email, tokensThen) =>
      enqueue(async () => {
        const newest = newestOf(await tokens.all(), email);
        if (newest && !tokensThen.some(({ token }) => token === newest.token)) return;
        await store.write((repository) => disable(repository, email));
      }),
    forgetPassword: (email, { hash }, signInId) =>
      write(async (repository) => {
        const known = await knownAccount(repository, email);
        if (known?.password.hash === hash) await putKnownAccount(repository, email, null);
        const session = await sessionOf(repository, email);
        if (session && session.signInId === signInId) {
          await revokeSession(repository, dependencies, session, 'wrong_password');
        }
      }),
    noteToken: (token, news) => enqueue(() => noteToken(token, news)),
    noteNoToken: (signInId) =>
      write(async ({ values }) => {
        const session = await values.get('session');
        if (session?.signInId === signInId) await values.set('session', { ...session, tokenRefused: true });
      }),
    noteEnded: (token) => enqueue(() => tokens.change((kept) => withEnded(kept, token))),
    dropToken: (token) => enqueue(() => tokens.change((kept) => kept.filter((each) => each.token !== token))),
  };
}
