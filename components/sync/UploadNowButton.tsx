import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSyncStatus } from '@/hooks/syncQueries';
import { useAction } from '@/hooks/useAction';
import type { PassResult } from '@/lib/sync/uploader';

import { uploadOutcome } from './statusWords';

export function UploadNowButton({ online }: { online: boolean }): ReactNode {
  const t = useWords();
  const { uploader } = useServices();
  const status = useSyncStatus();
  const [result, setResult] = useState<PassResult | null>(null);
  const { run, busy } = useAction();
  const outcome = result && status && uploadOutcome(t, result, status);

  async function upload(): Promise<void> {
    setResult(null);
    setResult(await uploader.run('manual'));
  }

  return (
    <>
      <Button label={t('syncCenter.uploadNow')} disabled={!online || busy} onPress={() => run(upload)} />
      {online ? null : <Txt variant="hint">{t('common.needsInternet')}</Txt>}
      <Notice tone={outcome?.allSent ? 'success' : 'warning'} message={outcome?.message} />
    </>
  );
}
