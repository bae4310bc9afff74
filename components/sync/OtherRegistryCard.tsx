import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { syncCenter } from '@/constants/strings/sync';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/useAction';

/** For records that went to another registry. `decided` says that a supervisor chose not to send them. */
export function OtherRegistryCard({ count, decided }: { count: number; decided: boolean }): ReactNode {
  const { otherRegistry, uploader } = useServices();
  const viewer = useSession();
  const [asking, setAsking] = useState(false);
  const { run, error } = useAction();
  const supervisor = viewer.role === 'supervisor';

  async function send(): Promise<void> {
    setAsking(false);
    await otherRegistry.sendEverythingAgain(viewer);
    void uploader.run('automatic');
  }

  return (
    <Card title={syncCenter.otherRegistry}>
      <Txt>{syncCenter.wentElsewhere(count)}</Txt>
      {supervisor ? (
        <Button variant="outline" label={syncCenter.sendEverythingAgain} onPress={() => setAsking(true)} />
      ) : null}
      {supervisor && !decided ? (
        <Button
          variant="outline"
          label={syncCenter.keepThemBack}
          onPress={() => run(() => otherRegistry.keepThemBack(viewer))}
        />
      ) : null}
      <Notice tone="error" message={error} />
      {asking ? (
        <Prompt
          title={`${syncCenter.sendEverythingAgain}?`}
          body={syncCenter.sendEverythingBody}
          onDismiss={() => setAsking(false)}
          actions={[
            { label: common.cancel, onPress: () => setAsking(false) },
            { label: syncCenter.send, onPress: () => run(send), variant: 'primary' },
          ]}
        />
      ) : null}
    </Card>
  );
}
