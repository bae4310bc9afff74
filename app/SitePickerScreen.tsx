import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SiteList } from '@/components/SiteList';
import { PullProgress } from '@/components/sync/PullProgress';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/tokens';
import { failureMessage } from '@/constants/words/uploads';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentSite } from '@/hooks/accountQueries';
import { useSiteOptions } from '@/hooks/listQueries';
import { useSyncStatus } from '@/hooks/syncQueries';
import { useAction } from '@/hooks/useAction';

function NoSites({ onSignIn }: { onSignIn(): void }): ReactNode {
  const t = useWords();
  const { masterSync } = useServices();
  const master = useSyncStatus()?.master;
  if (!master || master.status === 'pulling') {
    return (
      <>
        <Notice tone="info" message={t('sitePicker.downloading')} />
        <PullProgress />
      </>
    );
  }
  return (
    <>
      <Notice tone="warning" message={master.lastSyncedAt ? t('sitePicker.noOpenSite') : t('sitePicker.notDownloaded')}>
        {master.lastError ? <Txt variant="small">{failureMessage(t, master.lastError)}</Txt> : null}
      </Notice>
      <Button label={t('common.tryAgain')} onPress={() => void masterSync.pull('everything')} />
      <Button variant="outline" label={t('settings.switchUser')} onPress={onSignIn} />
    </>
  );
}

export function SitePickerScreen({ onDone, onSignIn }: { onDone?(): void; onSignIn(): void }): ReactNode {
  const t = useWords();
  const { settings } = useServices();
  const { userId } = useSession();
  const current = useCurrentSite();
  const sites = useSiteOptions();
  const { run, error } = useAction();

  async function choose(siteId: string): Promise<void> {
    await settings.chooseSite(userId, siteId);
    onDone?.();
  }

  return (
    <Screen title={t('sitePicker.title')} onBack={onDone}>
      {sites?.items.length === 0 ? (
        <ScreenBody>
          <NoSites onSignIn={onSignIn} />
        </ScreenBody>
      ) : (
        <>
          <View style={styles.notices}>
            <Notice
              tone="warning"
              message={current?.active === false ? t('sitePicker.closed', { site: current.name }) : null}
            />
            <Notice tone="error" message={error} />
          </View>
          <SiteList chosen={current?.id} onChoose={(siteId) => run(() => choose(siteId))} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
});
