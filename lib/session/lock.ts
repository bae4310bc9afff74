import type { Dependencies } from '@/lib/dependencies';
import { FULL_TERM, isOver, SHORT_TERM, termAt, termFrom, type OpenTerm } from '@/lib/domain/accounts/lock';
import type { StaffSession } from '@/lib/domain/accounts/session';
import { MINUTE } from '@/lib/domain/time/moments';
import type { Repository } from '@/lib/storage/repository';

/** The last is for a session from before the phone kept hashes, whose password it can't check. */
export type LockState = 'open' | 'needs_password' | 'may_continue_offline';

/** Says when the signed-in user must give the password again. Signing in opens it. */
export interface Lock {
  /** Each call is a look at the clock. */
  lockState(): Promise<LockState>;
  /** Does nothing unless the state allows it. */
  continueOffline(): Promise<void>;
}

/** A smaller move of the clock is counted at the next look, which saves a write at each one. */
const WORTH_STORING = 60 * MINUTE;

/** A session that an earlier release began has no stored term. */
async function termOf({ values }: Repository, session: StaffSession): Promise<OpenTerm> {
  return (await values.get('openTerm')) ?? termFrom(Date.parse(session.lastOnlineAuthAt), FULL_TERM);
}

async function predatesHashes({ values }: Repository): Promise<boolean> {
  const session = await values.get('session');
  return session !== null && session.signInId === (await values.get('signInWithoutHash'));
}

/** For when the server accepts a password some time after it was typed. The term still counts from the typing. */
export async function lengthenTerm(repository: Repository, session: StaffSession, now: number): Promise<void> {
  const term = termAt(await termOf(repository, session), now);
  await repository.values.set('openTerm', isOver(term) ? term : { ...term, length: FULL_TERM });
  await repository.values.set('signInWithoutHash', null);
}

export function createLock({ store, now, report }: Dependencies): Lock {
  async function look(repository: Repository): Promise<{ state: LockState; toStore: OpenTerm | null }> {
    const session = await repository.values.get('session');
    if (!session) return { state: 'needs_password', toStore: null };
    const stored = await termOf(repository, session);
    const term = termAt(stored, now());
    const toStore = !isOver(stored) && (isOver(term) || Math.abs(term.seenAt - stored.seenAt) > WORTH_STORING);
    const locked = (await predatesHashes(repository)) ? 'may_continue_offline' : 'needs_password';
    return { state: isOver(term) ? locked : 'open', toStore: toStore ? term : null };
  }

  // It looks again, since someone may have signed in meanwhile.
  async function storeTerm(repository: Repository): Promise<void> {
    const { toStore } = await look(repository);
    if (toStore) await repository.values.set('openTerm', toStore);
  }

  return {
    async lockState() {
      const { state, toStore } = await store.read(look);
      // On a full disk the screens must still get their answer.
      if (toStore) await store.write(storeTerm).catch(report);
      return state;
    },
    continueOffline: () =>
      store.write(async (repository) => {
        if (await predatesHashes(repository)) await repository.values.set('openTerm', termFrom(now(), SHORT_TERM));
      }),
  };
}
