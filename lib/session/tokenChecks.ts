import { wasAnswered, type Reply } from '@/lib/api/reply';
import type { Dependencies } from '@/lib/dependencies';
import { hasExpired } from '@/lib/domain/accounts/session';
import { MINUTE } from '@/lib/domain/time/moments';
import type { Account } from '@/lib/domain/wire/accounts';
import { createSerialQueue } from '@/utils/serialQueue';

import type { Accounts, AccountsState } from './accounts';
import type { SignIns } from './signIn';
import { newestOf, type KeptToken } from './tokens';

export interface TokenChecks {
  /**
   * Asks the server about every account that the phone knows. That ends the tokens of people who have signed out,
   * tries a refused one again, and brings news of a disabled account or a changed role. Never rejects.
   */
  checkTokens(): Promise<void>;
  /** The same for the background task. It waits for no other check, and its requests end at the deadline. */
  checkTokensBefore(deadline: AbortSignal): Promise<void>;
  /** Checks now, on each change of network, and from time to time. Returns the function that stops it. */
  startTokenChecks(): () => void;
}

const TICK = 1 * MINUTE;
const TICKS_WHEN_SETTLED = 15;

const codeOf = (reply: Reply<unknown>): string => (reply.ok ? 'ok' : reply.failure.code);

export function createTokenChecks(
  { api, network, now, report }: Dependencies,
  accounts: Accounts,
  signIns: SignIns,
): TokenChecks {
  const enqueue = createSerialQueue();
  let waiting: Promise<void> | undefined;

  /** Resolves to whether the server takes the token, or to null if it didn't answer. */
  async function ask(token: string, signal?: AbortSignal): Promise<boolean | null> {
    const reply = await api.account(token, signal);
    if (!wasAnswered(reply)) return null;
    // With a backend that lacks this call, the next upload tries the token.
    const accepted = reply.ok || codeOf(reply) === 'not_found';
    if (accepted) await accounts.noteToken(token, { accepted, role: reply.ok ? reply.body.role : undefined });
    if (codeOf(reply) === 'forbidden') await accounts.noteToken(token, { accepted: false, disabled: true });
    return accepted;
  }

  /** Resolves to whether the server answered. */
  async function end({ token, ended }: KeptToken, worthKeeping: boolean, signal?: AbortSignal): Promise<boolean> {
    const reply = await api.logout(token, signal);
    const code = codeOf(reply);
    if (code === 'forbidden') await accounts.noteToken(token, { accepted: false, disabled: true });
    const hasEnded = code === 'ok' || code === 'unauthorized';
    // A backend may lack the call. Health tells its 404 from a Wi-Fi login page's.
    const cannotEnd = code === 'not_found' && (await api.health(token, { signal })).ok;
    if (code === 'forbidden' || cannotEnd || (hasEnded && !worthKeeping)) await accounts.dropToken(token);
    else if (hasEnded && !ended) await accounts.noteEnded(token);
    return wasAnswered(reply);
  }

  /** For accounts that have no token which the server takes. The device's own ID vouches for the question. */
  async function askWhoIsDisabled(unheardOf: Account[], state: AccountsState, signal?: AbortSignal): Promise<void> {
    const { deviceId, tokens } = state;
    if (!deviceId || unheardOf.length === 0) return;
    const userIds = [...new Set(unheardOf.map(({ userId }) => userId))];
    const reply = await api.disabledAccounts({ deviceId, userIds }, signal);
    if (!reply.ok) return;
    for (const { userId, email } of unheardOf) {
      if (reply.body.userIds.includes(userId)) await accounts.noteDisabled(email, tokens);
    }
  }

  async function run(signal?: AbortSignal): Promise<void> {
    if (signal?.aborted || !(await network.current()).connected) return;
    await signIns.confirm();
    const state = await accounts.state();
    const { session, tokens, known } = state;
    const signedIn = session ? [session] : [];
    const recent = [...signedIn, ...known.filter((account) => !hasExpired(account, now()))];
    let unheardOf = [...signedIn, ...known];
    for (const kept of tokens) {
      const isCurrent = kept === newestOf(tokens, kept.email) && recent.some(({ email }) => email === kept.email);
      if (isCurrent && !kept.ending) {
        const accepted = await ask(kept.token, signal);
        if (accepted === null) return;
        if (accepted) unheardOf = unheardOf.filter(({ email }) => email !== kept.email);
      } else if (!(await end(kept, isCurrent, signal))) return;
    }
    await askWhoIsDisabled(unheardOf, state, signal);
  }

  async function isSettled(): Promise<boolean> {
    const { session, tokens } = await accounts.state();
    return !signIns.isUnconfirmed() && !session?.tokenRefused && !tokens.some(({ ending, ended }) => ending && !ended);
  }

  // Calls that arrive during a check share the one that follows it.
  const checkTokens = (): Promise<void> =>
    (waiting ??= enqueue(() => {
      waiting = undefined;
      return run().catch(report);
    }));

  return {
    checkTokens,
    checkTokensBefore: (deadline) => run(deadline).catch(report),
    startTokenChecks() {
      let ticks = 0;
      async function tick(): Promise<void> {
        ticks += 1;
        if (ticks % TICKS_WHEN_SETTLED === 0 || !(await isSettled())) await checkTokens();
      }
      const timer = setInterval(() => void tick().catch(report), TICK);
      const unsubscribe = network.subscribe(() => void checkTokens());
      void checkTokens();
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
