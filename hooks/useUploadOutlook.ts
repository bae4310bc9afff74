import { useWords } from '@/contexts/LanguageContext';
import { GRACE_PERIOD, type UploadState } from '@/lib/domain/queue/uploadState';
import { SECOND } from '@/lib/domain/time/moments';

import { useQueueState } from './syncQueries';
import { useInGracePeriod } from './useInGracePeriod';

/** What a Pending record waits for, in words for staff. Null if it is simply next. */
export function useUploadOutlook(upload: UploadState): string | null {
  const t = useWords();
  const queueState = useQueueState();
  const inGrace = useInGracePeriod(upload);
  if (upload.status !== 'pending') return null;
  switch (queueState) {
    // The queue has not been read since this record joined it.
    case undefined:
    case 'all_sent':
      return null;
    case 'offline':
      return t('saved.waitsForSignal');
    case 'needs_wifi':
      return t('saved.waitsForWifi');
    case 'sign_in':
      return t('saved.waitsForSignIn');
    case 'unreachable':
    case 'server_busy':
      return t('saved.waitsForServer');
    default:
      return inGrace ? t('saved.canStillEdit', { count: GRACE_PERIOD / SECOND }) : null;
  }
}
