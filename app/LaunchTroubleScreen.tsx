import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { launchTroubles, trouble } from '@/constants/strings/trouble';
import { useAction } from '@/hooks/useAction';
import { setDeviceStoreAside } from '@/lib/platform/database';

export function LaunchTroubleScreen({ code, onRetry }: { code: string; onRetry(): void }): ReactNode {
  const [asking, setAsking] = useState(false);
  const { run, error } = useAction();

  async function setAside(): Promise<void> {
    setAsking(false);
    await setDeviceStoreAside();
    onRetry();
  }

  return (
    <Screen title={trouble.launchTitle}>
      <ScreenBody>
        <Txt>{launchTroubles[code] ?? launchTroubles.failed}</Txt>
        <Notice tone="error" message={error} />
        <Button label={common.tryAgain} onPress={onRetry} />
        {code === 'key_lost' || code === 'damaged' ? (
          <Button variant="danger" label={trouble.setAside} onPress={() => setAsking(true)} />
        ) : null}
      </ScreenBody>
      {asking ? (
        <Prompt
          title={trouble.setAsideTitle}
          body={trouble.setAsideBody}
          onDismiss={() => setAsking(false)}
          actions={[
            { label: common.cancel, onPress: () => setAsking(false) },
            { label: trouble.setAsideConfirm, onPress: () => run(setAside), variant: 'danger' },
          ]}
        />
      ) : null}
    </Screen>
  );
}
