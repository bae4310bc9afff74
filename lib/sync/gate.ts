import type { FailedReply } from '@/lib/api/reply';
import type { Dependencies } from '@/lib/dependencies';
import { pauseOf, type Pause } from '@/lib/domain/accounts/session';
import { MINUTE } from '@/lib/domain/time/moments';
import type { Credentials, Sessions } from '@/lib/session/sessions';
import type { Settings } from '@/lib/session/settings';

import type { Mode } from './batches';

export type Obstacle = Pause | 'offline' | 'needs_wifi' | 'server_busy';

/** Decides whether anything may be sent just now. */
export interface Gate {
  obstacle(mode: Mode): Promise<Obstacle | null>;
  enter(mode: Mode): Promise<Credentials | Obstacle>;
  /** Asks the server about a token that it refused, in case it now takes it. */
  retryToken(): Promise<void>;
  /** Closes the gate if the server's refusal calls for it. */
  noteFailedReply(used: Credentials, failed: FailedReply): Promise<void>;
}

const USUAL_WAIT = 1 * MINUTE;
const LONGEST_WAIT = 15 * MINUTE;

export function createGate({ network, now }: Dependencies, sessions: Sessions, settings: Settings): Gate {
  // A span, not a deadline, so that a clock set back doesn't stretch the wait.
  let wait: { signInId: string; from: number; until: number } | null = null;

  async function obstacle(mode: Mode): Promise<Obstacle | null> {
    const session = await sessions.current();
    const pause = pauseOf(session, now());
    if (pause) return pause;
    const { connected, wifi } = await network.current();
    if (!connected) return 'offline';
    if (mode !== 'manual' && !wifi && (await settings.wifiOnly())) return 'needs_wifi';
    return wait && wait.signInId === session?.signInId && now() >= wait.from && now() < wait.until
      ? 'server_busy'
      : null;
  }

  return {
    obstacle,
    enter: async (mode) => (await obstacle(mode)) ?? sessions.credentials(),
    async retryToken() {
      if ((await sessions.current())?.tokenRefused) await sessions.checkTokens();
    },
    async noteFailedReply(used, { failure, retryAfter = USUAL_WAIT }) {
      if (failure.code === 'rate_limited') {
        wait = { signInId: used.signInId, from: now(), until: now() + Math.min(retryAfter, LONGEST_WAIT) };
      }
      await sessions.noteFailure(used, failure);
    },
  };
}
