import type { Api } from '@/lib/api/api';
import type { Answer, FailedReply } from '@/lib/api/reply';
import { OFFLINE_DAYS } from '@/lib/domain/accounts/session';
import { LIMITS } from '@/lib/domain/limits';
import type { Failure } from '@/lib/domain/queue/uploadState';
import { DAY, timestamp, type Clock } from '@/lib/domain/time/moments';
import type { Role } from '@/lib/domain/wire/accounts';
import type { MasterReply } from '@/lib/domain/wire/master';
import { checkWirePatient, type WirePatient } from '@/lib/domain/wire/patient';
import type { BatchReply } from '@/lib/domain/wire/uploads';

import type { Reply } from '../server/harness';

export interface StandInApi extends Api {
  /** With 401, health still answers and one can sign in, as on the real server. */
  mode: 'succeed' | 'slow' | 500 | 401;
  /** How long each call takes when slow, in milliseconds. */
  delay: number;
  master: MasterReply;
  /** What an export would show. */
  stored(): WirePatient[];
}

export interface StandInAccount {
  email: string;
  password: string;
  role: Role;
  disabled?: boolean;
}

function failedReply(code: Failure['code'], status: number): FailedReply {
  return { ok: false, failure: { code, detail: `HTTP ${status}` } };
}

/** The backend as a plain object, for tests. */
export function createStandInApi(accounts: StandInAccount[], master: MasterReply, now: Clock): StandInApi {
  const tokens = new Set<string>();
  const received = new Map<string, WirePatient>();
  const withdrawn = new Set<string>();

  const answer = <Body>(body: Body): Answer<Body> => ({ ok: true, body, serverTime: now() });

  async function respond<Body>(handle: () => Reply<Body>): Promise<Reply<Body>> {
    if (api.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, api.delay));
    return api.mode === 500 ? failedReply('server_error', 500) : handle();
  }

  const respondTo = <Body>(token: string, handle: () => Reply<Body>): Promise<Reply<Body>> =>
    respond(() => (api.mode !== 401 && tokens.has(token) ? handle() : failedReply('unauthorized', 401)));

  function receive(patient: WirePatient): BatchReply['results'][number] {
    const { localId } = patient;
    const checked = checkWirePatient(patient);
    if (!checked.ok) return { localId, ok: false, error: checked.error };
    if (patient.updatedAt > (received.get(localId)?.updatedAt ?? '')) received.set(localId, patient);
    return { localId, ok: true, serverId: `server-${localId}` };
  }

  const api: StandInApi = {
    mode: 'succeed',
    delay: 3000,
    master,
    stored: () => [...received.values()].filter(({ localId }) => !withdrawn.has(localId)),

    login: (typedEmail, password) =>
      respond(() => {
        const account = accounts.find(({ email }) => email === typedEmail.trim().toLowerCase());
        if (account?.password !== password) return failedReply('unauthorized', 401);
        if (account.disabled) return failedReply('forbidden', 403);
        const { email, role } = account;
        const token = `token-${tokens.size}`;
        tokens.add(token);
        return answer({ userId: email, email, role, token, tokenExpiresAt: timestamp(now() + OFFLINE_DAYS * DAY) });
      }),

    // Like any backend with only the spec's calls.
    account: () => respond(() => failedReply('not_found', 404)),
    logout: () => respond(() => failedReply('not_found', 404)),
    disabledAccounts: () => respond(() => failedReply('not_found', 404)),

    health: () => respond(() => answer({ ok: true, lastReceipt: 0 })),

    reportMistakes: () => respond(() => failedReply('not_found', 404)),
    changeHints: () => respond(() => failedReply('not_found', 404)),
    changesTo: () => respond(() => failedReply('not_found', 404)),
    knownAuthors: () => respond(() => failedReply('not_found', 404)),

    pullMaster: (token, since) =>
      respondTo(token, () => {
        const { version, sites, items } = api.master;
        const changed = ({ updatedAt }: { updatedAt: string }): boolean => updatedAt > (since ?? '');
        return answer({ version, sites: sites.filter(changed), items: items.filter(changed) });
      }),

    uploadBatch: (token, patients) =>
      respondTo(token, () =>
        patients.length > LIMITS.batchSize
          ? failedReply('bad_request', 413)
          : answer({ results: patients.map(receive) }),
      ),

    withdraw: (token, localIds) =>
      respondTo(token, () => {
        localIds.forEach((localId) => withdrawn.add(localId));
        return answer({ localIds });
      }),
  };
  return api;
}
