import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { settings as settingsWords, sitePicker } from '@/constants/strings/account';
import { common } from '@/constants/strings/common';
import { failureMessage } from '@/constants/strings/sync';
import { space } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentSite } from '@/hooks/accountQueries';
import { useSites } from '@/hooks/listQueries';
import { useSyncStatus } from '@/hooks/syncQueries';
import { useAction } from '@/hooks/useAction';

function NoSites({ onSignIn }: { onSignIn(): void }): ReactNode {
  const { masterSync } = useServices();
  const master = useSyncStatus()?.master;
  if (!master || master.status === 'pulling') return <Notice tone="info" message={sitePicker.downloading} />;
  return (
    <>
      <Notice tone="warning" message={master.lastSyncedAt ? sitePicker.noSites : sitePicker.notDownloaded}>
        {master.lastError ? <Txt variant="small">{failureMessage(master.lastError)}</Txt> : null}
      </Notice>
      <Button label={common.tryAgain} onPress={() => void masterSync.pull('everything')} />
      <Button variant="outline" label={settingsWords.signInAgain} onPress={onSignIn} />
    </>
  );
}

export function SitePickerScreen({ onDone, onSignIn }: { onDone?(): void; onSignIn(): void }): ReactNode {
  const { settings } = useServices();
  const { userId } = useSession();
  const current = useCurrentSite();
  const sites = useSites()?.filter(({ active }) => active);
  const { run, error } = useAction();

  async function choose(siteId: string): Promise<void> {
    await settings.chooseSite(userId, siteId);
    onDone?.();
  }

  return (
    <Screen title={sitePicker.title} onBack={onDone}>
      <ScreenBody>
        <Notice tone="warning" message={current?.active === false ? sitePicker.closed(current.name) : null} />
        <Notice tone="error" message={error} />
        {sites?.length === 0 ? (
          <NoSites onSignIn={onSignIn} />
        ) : (
          <View role="radiogroup" aria-label={sitePicker.sites} style={styles.sites}>
            {sites?.map(({ id, name, region }) => (
              <Choice
                key={id}
                label={name}
                note={region}
                chosen={id === current?.id}
                onChoose={() => run(() => choose(id))}
              />
            ))}
          </View>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sites: { gap: space.sm },
});
