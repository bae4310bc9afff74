import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { formatMoment } from '@/constants/strings/dates';
import { detail } from '@/constants/strings/patients';
import { whatIsLacking } from '@/constants/strings/problems';
import { awaitsUpgradeMessage, failureMessage } from '@/constants/strings/sync';
import { useAwaitsUpgrade } from '@/hooks/syncQueries';
import { useInGracePeriod } from '@/hooks/useInGracePeriod';
import { useToday } from '@/hooks/useToday';
import { readForm } from '@/lib/domain/form/readForm';
import type { Patient } from '@/lib/domain/people/patient';
import { rejectedFields } from '@/lib/domain/queue/rejection';
import type { UploadState } from '@/lib/domain/queue/uploadState';
import { timestamp } from '@/lib/domain/time/moments';

function LastError({ upload: { lastError, attemptCount, retryAt, status } }: { upload: UploadState }): ReactNode {
  const today = useToday();
  if (!lastError) return null;
  const next = retryAt === null ? detail.stalled : detail.nextTry(formatMoment(timestamp(retryAt), today));
  // Trying again won't help a record that needs an edit.
  const saysWhenNext = status === 'failed' && rejectedFields(lastError).length === 0;
  return (
    <Notice tone={status === 'failed' ? 'error' : 'info'} message={`${detail.lastError}: ${failureMessage(lastError)}`}>
      <Txt variant="small">{detail.attempts(attemptCount)}</Txt>
      {saysWhenNext ? <Txt variant="small">{next}</Txt> : null}
    </Notice>
  );
}

/** What a record lacks, waits for or ran into. */
export function RecordNotices({ patient }: { patient: Patient }): ReactNode {
  const { draftText, upload } = patient;
  const awaitsUpgrade = useAwaitsUpgrade(patient);
  const today = useToday();
  const waits = useInGracePeriod(upload);
  return (
    <>
      <Notice tone="warning" message={draftText && whatIsLacking(readForm(draftText, today).problems, Infinity)} />
      <Notice tone="info" message={waits ? detail.waits : null} />
      <Notice tone="warning" message={awaitsUpgrade ? awaitsUpgradeMessage : null} />
      <LastError upload={upload} />
    </>
  );
}
