import { pauseOf, type Pause, type StaffSession } from '@/lib/domain/session';
import { timestamp } from '@/lib/domain/time';
import { queuedCount, type Failure } from '@/lib/domain/uploadState';
import type { Dependencies } from '@/lib/platform/dependencies';
import { createSignal, type Signal } from '@/utils/signal';

import { noteServerTime } from './clockReading';
import type { Settings } from './settings';

export interface Credentials {
  token: string;
  signInId: string;
}

export interface Sessions {
  current(): Promise<StaffSession | null>;
  /** The e-mail of anyone who has ever signed in on this phone. */
  emailOf(userId: string): Promise<string | null>;
  /** Replaces whoever is signed in. Resolves to the failure, or null on success. */
  signIn(email: string, password: string): Promise<Failure | null>;
  /** Resolves to the number of records that stand in the way; with 0, the user is signed out. */
  signOut(): Promise<number>;
  /** What to call the server with, or why not. */
  credentials(): Promise<Credentials | Pause>;
  /** Pauses uploads if the failure is the server refusing the token that is still in use. */
  noteFailure(used: Credentials, failure: Failure): Promise<void>;
  signedIn: Signal;
}

const PAUSE_AFTER: Partial<Record<Failure['code'], Pause>> = { unauthorized: 'sign_in', forbidden: 'account_disabled' };

export function createSessions({ store, api, secret, now, newId }: Dependencies, settings: Settings): Sessions {
  const token = secret('token');
  const signedIn = createSignal();
  const current = (): Promise<StaffSession | null> => store.read(({ values }) => values.get('session'));

  const pause = (signInId: string, refusal: Pause): Promise<void> =>
    store.write(async ({ values }) => {
      const session = await values.get('session');
      if (session?.signInId === signInId) await values.set('session', { ...session, refusal });
    });

  return {
    signedIn,
    current,
    emailOf: (userId) => store.read(async ({ values }) => (await values.get('staffEmails'))?.[userId] ?? null),

    async signIn(email, password) {
      const reply = await api.login(email.trim(), password);
      if (!reply.ok) return reply.failure;
      const { token: issued, ...account } = reply.body;
      // The token goes first, so a session never exists without one.
      await token.write(issued);
      await store.write(async (repository) => {
        const { values, unsaved } = repository;
        const deviceId = (await values.get('deviceId')) ?? newId();
        await values.set('deviceId', deviceId);
        const lastOnlineAuthAt = timestamp(now());
        await values.set('session', { ...account, signInId: newId(), lastOnlineAuthAt, deviceId, refusal: null });
        await values.set('staffEmails', { ...(await values.get('staffEmails')), [account.userId]: account.email });
        await unsaved.endHoldsOfOthers(account.userId);
        await noteServerTime(repository, reply, now());
      });
      signedIn.emit();
      return null;
    },

    async signOut() {
      const { queued, session } = await store.write(async ({ queue, values }) => {
        const found = { queued: queuedCount(await queue.counts()), session: await values.get('session') };
        if (found.queued === 0) await values.set('session', null);
        return found;
      });
      if (queued === 0 && session) await Promise.all([token.clear(), settings.forgetSite(session.userId)]);
      return queued;
    },

    async credentials() {
      const session = await current();
      const paused = pauseOf(session, now());
      if (paused || !session) return paused ?? 'sign_in';
      const stored = await token.read();
      if (stored !== null) return { token: stored, signInId: session.signInId };
      await pause(session.signInId, 'sign_in');
      return 'sign_in';
    },

    async noteFailure({ signInId }, { code }) {
      const refusal = PAUSE_AFTER[code];
      if (refusal) await pause(signInId, refusal);
    },
  };
}
