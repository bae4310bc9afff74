import { shortId } from '@/lib/domain/people/patient';
import { citesUnknownCode } from '@/lib/domain/queue/rejection';
import { timestamp } from '@/lib/domain/time/moments';
import type { Repository } from '@/lib/storage/repository';
import type { UploadLogEntry } from '@/lib/storage/repository/uploadLog';
import type { Store } from '@/lib/storage/store';

import type { Verdict } from './verdicts';

type LogCode = UploadLogEntry['code'];

export function logRecords({ log }: Repository, now: number, code: LogCode, localIds: string[]): Promise<void> {
  return log.add({ at: timestamp(now), code, shortIds: localIds.map(shortId) });
}

/** One entry for each outcome. */
export async function logVerdicts(
  repository: Repository,
  now: number,
  verdicts: Verdict[],
  success: LogCode,
): Promise<void> {
  function codeOf(verdict: Verdict): LogCode | undefined {
    if (verdict.kind === 'uploaded') return success;
    return verdict.failure && citesUnknownCode(verdict.failure) ? 'unknown_code' : verdict.failure?.code;
  }
  for (const code of new Set(verdicts.map(codeOf))) {
    const localIds = verdicts.filter((verdict) => codeOf(verdict) === code).map(({ localId }) => localId);
    if (code) await logRecords(repository, now, code, localIds);
  }
}

/** Logs trouble that touched no record. Retries repeat it, so it is logged once in a row. */
export async function logTrouble(store: Store, now: number, code: LogCode): Promise<void> {
  const [last] = await store.read(({ log }) => log.latest(1));
  if (last?.code !== code) await store.write((repository) => logRecords(repository, now, code, []));
}
