import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { queueStateMessages, syncCenter } from '@/constants/strings/sync';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import type { PassResult } from '@/lib/sync/uploader';

function ResultNotice({ result: { end, uploaded, failed } }: { result: PassResult }): ReactNode {
  const ranThrough = end === 'finished' || end === 'nothing_due' || end === 'batch_failed' || end === 'interrupted';
  const tally = uploaded + failed > 0 ? syncCenter.passTally(uploaded, failed) : null;
  const message = ranThrough
    ? (tally ?? syncCenter.nothingToUpload)
    : [tally, syncCenter.stopped(queueStateMessages[end])].filter(Boolean).join(' ');
  return <Notice tone={ranThrough && failed === 0 ? 'success' : 'warning'} message={message} />;
}

export function UploadNowButton({ online }: { online: boolean }): ReactNode {
  const { uploader } = useServices();
  const [result, setResult] = useState<PassResult | null>(null);
  const { run, busy } = useAction();

  async function upload(): Promise<void> {
    setResult(null);
    setResult(await uploader.run('manual'));
  }

  return (
    <>
      <Button label={syncCenter.uploadNow} disabled={!online || busy} onPress={() => run(upload)} />
      {online ? null : <Txt variant="hint">{common.needsInternet}</Txt>}
      {result ? <ResultNotice result={result} /> : null}
    </>
  );
}
