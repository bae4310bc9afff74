import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { formatMoment } from '@/constants/words/dates';
import { whatIsLacking } from '@/constants/words/problems';
import { failureMessage } from '@/constants/words/uploads';
import { useWords } from '@/contexts/LanguageContext';
import { useAwaitsUpgrade } from '@/hooks/syncQueries';
import { useToday } from '@/hooks/useToday';
import { useUploadOutlook } from '@/hooks/useUploadOutlook';
import { readForm } from '@/lib/domain/form/readForm';
import type { Patient } from '@/lib/domain/people/patient';
import { rejectedFields } from '@/lib/domain/queue/rejection';
import type { UploadState } from '@/lib/domain/queue/uploadState';
import { timestamp } from '@/lib/domain/time/moments';

function LastError({ upload: { lastError, attemptCount, retryAt, status } }: { upload: UploadState }): ReactNode {
  const t = useWords();
  const today = useToday();
  if (!lastError) return null;
  const next =
    retryAt === null ? t('detail.stalled') : t('detail.nextTry', { when: formatMoment(t, timestamp(retryAt), today) });
  // Trying again won't help a record that needs an edit.
  const saysWhenNext = status === 'failed' && rejectedFields(lastError).length === 0;
  return (
    <Notice
      tone={status === 'failed' ? 'error' : 'info'}
      message={t('detail.lastError', { cause: failureMessage(t, lastError) })}
    >
      <Txt variant="small">{t('detail.attempts', { tries: attemptCount })}</Txt>
      {saysWhenNext ? <Txt variant="small">{next}</Txt> : null}
    </Notice>
  );
}

/** What a record lacks, waits for or ran into. */
export function RecordNotices({ patient }: { patient: Patient }): ReactNode {
  const t = useWords();
  const { draftText, upload } = patient;
  const awaitsUpgrade = useAwaitsUpgrade(patient);
  const today = useToday();
  const outlook = useUploadOutlook(upload);
  return (
    <>
      <Notice tone="warning" message={draftText && whatIsLacking(t, readForm(draftText, today).problems, Infinity)} />
      <Notice tone="info" message={outlook} />
      <Notice tone="warning" message={awaitsUpgrade ? t('detail.awaitsUpgrade') : null} />
      <LastError upload={upload} />
    </>
  );
}
