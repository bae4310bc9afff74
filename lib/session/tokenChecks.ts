import { wasAnswered, type Reply } from '@/lib/api/reply';
import type { Dependencies } from '@/lib/dependencies';
import { MINUTE } from '@/lib/domain/time/moments';
import { createSerialQueue } from '@/utils/serialQueue';

import type { Accounts } from './accounts';
import type { SignIns } from './signIn';

export interface TokenChecks {
  /**
   * Asks the server about every token on the phone. That ends those of people who have signed out, tries a refused
   * one again, and brings news of a disabled account or a changed role. Never rejects.
   */
  checkTokens(): Promise<void>;
  /** Checks now, on each change of network, and from time to time. Returns the function that stops it. */
  startTokenChecks(): () => void;
}

const TICK = 1 * MINUTE;
const TICKS_WHEN_SETTLED = 15;

const codeOf = (reply: Reply<unknown>): string => (reply.ok ? 'ok' : reply.failure.code);

export function createTokenChecks(
  { api, network, report }: Dependencies,
  accounts: Accounts,
  signIns: SignIns,
): TokenChecks {
  const enqueue = createSerialQueue();
  let waiting: Promise<void> | undefined;

  async function ask(token: string): Promise<Reply<unknown>> {
    const reply = await api.account(token);
    // With a backend that lacks this call, the next upload tries the token.
    if (reply.ok || codeOf(reply) === 'not_found') {
      await accounts.noteToken(token, { accepted: true, role: reply.ok ? reply.body.role : undefined });
    }
    return reply;
  }

  async function run(): Promise<void> {
    if (!(await network.current()).connected) return;
    await signIns.confirm();
    const { session, tokens, offlineEmails } = await accounts.state();
    for (const { email, token, ending } of tokens) {
      const needed = !ending && (email === session?.email || offlineEmails.includes(email));
      const reply = await (needed ? ask(token) : api.logout(token));
      if (!wasAnswered(reply)) return;
      if (codeOf(reply) === 'forbidden') await accounts.noteToken(token, { accepted: false, disabled: true });
      if (!needed && (await hasEnded(token, reply))) await accounts.dropToken(token);
    }
  }

  async function hasEnded(token: string, reply: Reply<unknown>): Promise<boolean> {
    // A backend may lack the call. Health tells its 404 from a Wi-Fi login page's.
    if (codeOf(reply) === 'not_found') return (await api.health(token)).ok;
    return ['ok', 'unauthorized', 'forbidden'].includes(codeOf(reply));
  }

  async function isSettled(): Promise<boolean> {
    const { session, tokens } = await accounts.state();
    return !signIns.isUnconfirmed() && !session?.tokenRefused && !tokens.some(({ ending }) => ending);
  }

  // Calls that arrive during a check share the one that follows it.
  const checkTokens = (): Promise<void> =>
    (waiting ??= enqueue(() => {
      waiting = undefined;
      return run().catch(report);
    }));

  return {
    checkTokens,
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
