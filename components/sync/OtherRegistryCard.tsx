import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { Txt } from '@/components/ui/Txt';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/useAction';

/** For records that went to another registry. `decided` says that a supervisor chose not to send them. */
export function OtherRegistryCard({ count, decided }: { count: number; decided: boolean }): ReactNode {
  const t = useWords();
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
    <Card title={t('syncCenter.otherRegistry')}>
      <Txt>{t('syncCenter.wentElsewhere', { count })}</Txt>
      {supervisor ? (
        <Button variant="outline" label={t('syncCenter.sendEverythingAgain')} onPress={() => setAsking(true)} />
      ) : null}
      {supervisor && !decided ? (
        <Button
          variant="outline"
          label={t('syncCenter.keepThemBack')}
          onPress={() => run(() => otherRegistry.keepThemBack(viewer))}
        />
      ) : null}
      <Notice tone="error" message={error} />
      {asking ? (
        <Prompt
          title={t('syncCenter.sendEverythingTitle')}
          body={t('syncCenter.sendEverythingBody')}
          onDismiss={() => setAsking(false)}
          actions={[
            { label: t('common.cancel'), onPress: () => setAsking(false) },
            { label: t('syncCenter.send'), onPress: () => run(send), variant: 'primary' },
          ]}
        />
      ) : null}
    </Card>
  );
}
