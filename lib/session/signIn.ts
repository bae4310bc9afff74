import { bytesToHex } from '@noble/hashes/utils.js';

import type { Reply } from '@/lib/api/reply';
import type { Dependencies } from '@/lib/dependencies';
import { waitAfter, type PasswordHash } from '@/lib/domain/accounts/session';
import type { Failure } from '@/lib/domain/queue/uploadState';
import { SECOND } from '@/lib/domain/time/moments';
import type { LoginReply } from '@/lib/domain/wire/accounts';

import type { Accounts, SignInWish } from './accounts';
import { knownAccount, putKnownAccount } from './knownAccounts';

export interface SignInFailure extends Failure {
  /** Milliseconds until a password is checked again. */
  wait?: number;
  /** The phone refused the password by itself, so it may be a new one. */
  checkedOffline?: true;
}

export interface SignInOptions {
  abandoned?: AbortSignal;
  /** Gives the drafts of whoever is signed in to the new user, along with the sign-in. */
  handOver?: boolean;
}

export interface SignIns {
  /** Replaces whoever is signed in, unless it is abandoned first. Resolves to the failure, or null on success. */
  signIn(email: string, password: string, options?: SignInOptions): Promise<SignInFailure | null>;
  /** Shows the server the password of a sign-in that it hasn't seen, and waits a moment for its answer. */
  confirm(): Promise<void>;
  isUnconfirmed(): boolean;
  /** For when the session has ended. */
  dropPassword(): void;
}

interface Attempt {
  email: string;
  password: string;
  hashed: Promise<PasswordHash>;
}

/** An offline sign-in whose password the server hasn't judged. */
interface Unconfirmed {
  attempt: Attempt;
  /** Set while a request is under way, so that callers share it. */
  asking?: Promise<void>;
}

/** How long a known user waits for the server. A password that the phone refuses may be a new one, and gets longer. */
const PATIENCE = { right: 3 * SECOND, wrong: 10 * SECOND };
const SALT_BYTES = 16;

/** Anything else, such as a Wi-Fi login page or a server's error, says nothing about the password. */
const REFUSALS: Failure['code'][] = ['unauthorized', 'forbidden', 'rate_limited'];

/** For an answer that nobody is waiting for. */
const NO_WISH: SignInWish = { stillWanted: () => false, handOver: false };

function within<Result>(ms: number, work: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), ms);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function createSignIns(dependencies: Dependencies, accounts: Accounts): SignIns {
  const { store, api, uptime, slowHash, randomBytes, report } = dependencies;
  // Waits go by uptime, and begin again at a launch, so that neither a restart nor setting the clock shortens one.
  const launchedAt = uptime();
  const lastTryAt = new Map<string, number>();
  // In memory only. Someone who has signed out has no token, and gets a new one with this at the next connection.
  let unconfirmed: Unconfirmed | null = null;

  /** Counts the try as wrong before it is checked, so that killing the app doesn't undo it. */
  function beginOfflineCheck(email: string): Promise<{ password: PasswordHash; wait: number } | null> {
    return store.write(async (repository) => {
      const known = await knownAccount(repository, email);
      if (!known) return null;
      const { account, password, wrongTries } = known;
      const waited = Math.max(uptime() - (lastTryAt.get(account.userId) ?? launchedAt), 0);
      const wait = waitAfter(wrongTries) - waited;
      if (wait <= 0) {
        lastTryAt.set(account.userId, uptime());
        await putKnownAccount(repository, email, { ...known, wrongTries: wrongTries + 1 });
      }
      return { password, wait };
    });
  }

  /** Acts on the server's answer. `signInId` names an offline sign-in that a refusal takes back. */
  async function obey(reply: Reply<LoginReply>, attempt: Attempt, wish = NO_WISH, signInId?: string): Promise<void> {
    const { email, hashed } = attempt;
    if (reply.ok) await accounts.keep(reply, await hashed, wish);
    else if (reply.failure.code === 'forbidden') await accounts.disable(email);
    else if (reply.failure.code === 'unauthorized') await accounts.forgetPassword(email, await hashed, signInId);
    else return;
    if (unconfirmed?.attempt === attempt) unconfirmed = null;
  }

  async function signIn(typed: string, password: string, options: SignInOptions = {}): Promise<SignInFailure | null> {
    const { abandoned, handOver = false } = options;
    const email = typed.trim();
    const stillWanted = (): boolean => !abandoned?.aborted;
    const check = await beginOfflineCheck(email);
    const asked = api.login(email, password);
    const salt = check?.password.salt ?? bytesToHex(randomBytes(SALT_BYTES));
    // Keyboards differ in how they compose accented letters.
    const hashed = slowHash(password.normalize('NFC'), salt).then((hash) => ({ salt, hash }));
    const attempt = { email, password, hashed };

    const right = check !== null && check.wait <= 0 && (await hashed).hash === check.password.hash;
    const reply = await (check ? within(right ? PATIENCE.right : PATIENCE.wrong, asked) : asked);
    if (reply && (reply.ok || !check || REFUSALS.includes(reply.failure.code))) {
      if (reply.ok && stillWanted()) unconfirmed = null;
      await obey(reply, attempt, { stillWanted, handOver });
      return reply.ok ? null : { ...reply.failure, wait: reply.retryAfter };
    }

    const signInId = right && stillWanted() ? await accounts.signInOffline(email, handOver) : null;
    // An answer that comes late still counts, and a refusal takes the sign-in back.
    const late = asked.then((answer) => obey(answer, attempt, NO_WISH, signInId ?? undefined)).catch(report);
    if (check && check.wait > 0) return { code: 'rate_limited', wait: check.wait };
    if (signInId === null) return { code: 'unauthorized', checkedOffline: true };
    unconfirmed = { attempt };
    follow(unconfirmed, late);
    accounts.signedIn.emit();
    return null;
  }

  function follow(pending: Unconfirmed, asking: Promise<void>): Promise<void> {
    pending.asking = asking.finally(() => delete pending.asking);
    return pending.asking;
  }

  return {
    signIn,
    isUnconfirmed: () => unconfirmed !== null,
    dropPassword: () => void (unconfirmed = null),
    async confirm() {
      if (!unconfirmed) return;
      const { attempt, asking } = unconfirmed;
      // A refusal by now takes no screen away: like any 401, it leaves the user working and the uploads paused.
      const ask = (): Promise<void> =>
        api
          .login(attempt.email, attempt.password)
          .then((reply) => obey(reply, attempt))
          .catch(report);
      await within(PATIENCE.right, asking ?? follow(unconfirmed, ask()));
    },
  };
}
