import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { GRACE_PERIOD, type UploadState } from '@/lib/domain/queue/uploadState';

/** Whether a record is still in the grace period that follows a Submit. */
export function useInGracePeriod({ graceEndsAt }: UploadState): boolean {
  const { now } = useServices();
  const [ended, setEnded] = useState<number | null>(null);
  useEffect(() => {
    if (graceEndsAt === null) return;
    const timer = setTimeout(() => setEnded(graceEndsAt), Math.min(graceEndsAt - now(), GRACE_PERIOD));
    return () => clearTimeout(timer);
  }, [graceEndsAt, now]);
  return graceEndsAt !== null && graceEndsAt !== ended && graceEndsAt > now();
}
