import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { statusNames } from '@/constants/strings/common';
import { formatMoment } from '@/constants/strings/dates';
import { detail } from '@/constants/strings/patients';
import { eventNames, failureMessage } from '@/constants/strings/sync';
import { useToday } from '@/hooks/useToday';
import type { StatusEvent } from '@/lib/domain/patient';
import { timestamp } from '@/lib/domain/time';
import type { UploadState } from '@/lib/domain/uploadState';

export function LastError({
  upload: { lastError, attemptCount, retryAt, status },
}: {
  upload: UploadState;
}): ReactNode {
  const today = useToday();
  if (!lastError) return null;
  const next = retryAt === null ? detail.stalled : detail.nextTry(formatMoment(timestamp(retryAt), today));
  return (
    <Notice tone={status === 'failed' ? 'error' : 'info'} message={`${detail.lastError}: ${failureMessage(lastError)}`}>
      <Txt variant="small">{detail.attempts(attemptCount)}</Txt>
      {status === 'failed' ? <Txt variant="small">{next}</Txt> : null}
    </Notice>
  );
}

export function History({ events }: { events: StatusEvent[] }): ReactNode {
  const today = useToday();
  return (
    <Card title={detail.history}>
      {events.map(({ id, at, toStatus, message }) => (
        <LabelledValue
          key={id}
          label={formatMoment(at, today)}
          value={statusNames[toStatus] + (message ? ` – ${eventNames[message]}` : '')}
        />
      ))}
    </Card>
  );
}
