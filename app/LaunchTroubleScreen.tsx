import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import en from '@/constants/languages/en.json';
import { useWords } from '@/contexts/LanguageContext';
import { useAction } from '@/hooks/useAction';
import { setDeviceStoreAside } from '@/lib/platform/database';

const isExplained = (code: string): code is keyof typeof en.launchTroubles => code in en.launchTroubles;

export function LaunchTroubleScreen({ code, onRetry }: { code: string; onRetry(): void }): ReactNode {
  const t = useWords();
  const [asking, setAsking] = useState(false);
  const { run, error } = useAction();

  async function setAside(): Promise<void> {
    setAsking(false);
    await setDeviceStoreAside();
    onRetry();
  }

  return (
    <Screen title={t('trouble.launchTitle')}>
      <ScreenBody>
        <Txt>{t(`launchTroubles.${isExplained(code) ? code : 'failed'}`)}</Txt>
        <Notice tone="error" message={error} />
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        {code === 'key_lost' || code === 'damaged' ? (
          <Button variant="danger" label={t('trouble.setAside')} onPress={() => setAsking(true)} />
        ) : null}
      </ScreenBody>
      {asking ? (
        <Prompt
          title={t('trouble.setAsideTitle')}
          body={t('trouble.setAsideBody')}
          onDismiss={() => setAsking(false)}
          actions={[
            { label: t('common.cancel'), onPress: () => setAsking(false) },
            { label: t('trouble.setAsideConfirm'), onPress: () => run(setAside), variant: 'danger' },
          ]}
        />
      ) : null}
    </Screen>
  );
}
