import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MasterDataCard } from '@/components/sync/MasterDataCard';
import { OtherRegistryCard } from '@/components/sync/OtherRegistryCard';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { UploadLogCard } from '@/components/sync/UploadLogCard';
import { UploadNowButton } from '@/components/sync/UploadNowButton';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { useWords } from '@/contexts/LanguageContext';
import { useSession } from '@/contexts/SessionContext';
import { useSyncStatus } from '@/hooks/syncQueries';
import { STATUSES } from '@/lib/domain/queue/uploadState';

import type { TabProps } from '../routes';

export function SyncScreen({ navigation }: TabProps<'Sync'>): ReactNode {
  const t = useWords();
  const status = useSyncStatus();
  const { email } = useSession();
  // Leaving the tab drops its messages, which would be out of date on return.
  const focused = useIsFocused();
  if (!status || !focused) return null;
  return (
    <Screen inTab title={t('syncCenter.title')}>
      <SyncBanner onSignIn={() => navigation.navigate('SwitchUser', { email })} />
      <ScreenBody>
        <UploadNowButton online={status.online} />
        {status.elsewhere > 0 ? <OtherRegistryCard count={status.elsewhere} decided={status.keptBack} /> : null}
        <Card title={t('syncCenter.records')}>
          {STATUSES.map((name) => (
            <Row key={name} spread testID={`count-${name}`}>
              <Badge status={name} />
              <Txt variant="name">{status.counts[name]}</Txt>
            </Row>
          ))}
        </Card>
        <MasterDataCard master={status.master} online={status.online} />
        <UploadLogCard />
      </ScreenBody>
    </Screen>
  );
}
