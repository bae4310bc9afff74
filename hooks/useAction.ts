import { useRef, useState } from 'react';

import { common } from '@/constants/strings/common';
import { trouble } from '@/constants/strings/trouble';
import { reportError } from '@/lib/platform/crashReports';
import { isDamage, isDiskFull } from '@/lib/storage/storeError';

export interface Action {
  /** Ignored while another job runs, so a double tap acts once. */
  run(job: () => Promise<unknown>): void;
  busy: boolean;
  /** Why the last job failed, in words for staff. */
  error: string | null;
}

function messageFor(error: unknown): string {
  if (isDamage(error)) return trouble.notRepaired;
  return isDiskFull(error) ? common.diskFull : common.deviceError;
}

/** Runs what a tap asks for, and shows a failure instead of dropping it. */
export function useAction(): Action {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function run(job: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    job()
      .catch((thrown: unknown) => {
        setError(messageFor(thrown));
        reportError(thrown);
      })
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy, error };
}
