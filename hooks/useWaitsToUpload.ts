import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { TIME_TO_MEND, type UploadState } from '@/lib/domain/uploadState';

/** Whether a record is still in the wait that follows a Submit. */
export function useWaitsToUpload({ status, retryAt }: UploadState): boolean {
  const { now } = useServices();
  const [ended, setEnded] = useState<number | null>(null);
  useEffect(() => {
    if (retryAt === null) return;
    const timer = setTimeout(() => setEnded(retryAt), Math.min(retryAt - now(), TIME_TO_MEND));
    return () => clearTimeout(timer);
  }, [retryAt, now]);
  return status === 'pending' && retryAt !== null && retryAt !== ended && retryAt > now();
}
