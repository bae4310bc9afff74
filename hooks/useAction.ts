import { useRef, useState } from 'react';

import type { Words } from '@/constants/words/translator';
import { useWords } from '@/contexts/LanguageContext';
import { reportError } from '@/lib/platform/crashReports';
import { isDamage, isDiskFull } from '@/lib/storage/storeError';

export interface Action {
  /** Ignored while another job runs, so a double tap acts once. */
  run(job: () => Promise<unknown>): void;
  busy: boolean;
  /** Why the last job failed, in words for staff. */
  error: string | null;
}

function messageFor(t: Words, error: unknown): string {
  if (isDamage(error)) return t('trouble.notRepaired');
  return isDiskFull(error) ? t('common.diskFull') : t('common.deviceError');
}

/** Runs what a tap asks for, and shows a failure instead of dropping it. */
export function useAction(): Action {
  const t = useWords();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ thrown: unknown } | null>(null);

  function run(job: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    job()
      .catch((thrown: unknown) => {
        setFailure({ thrown });
        reportError(thrown);
      })
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy, error: failure && messageFor(t, failure.thrown) };
}
