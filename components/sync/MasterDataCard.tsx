import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { formatMoment } from '@/constants/words/dates';
import { failureMessage } from '@/constants/words/uploads';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import type { MasterSyncState } from '@/lib/sync/masterSync';

import { PullProgress } from './PullProgress';

export function MasterDataCard({ master, online }: { master: MasterSyncState; online: boolean }): ReactNode {
  const t = useWords();
  const { masterSync } = useServices();
  const supervisor = useSession().role === 'supervisor';
  const today = useToday();
  const [refreshed, setRefreshed] = useState(false);
  const { run, busy } = useAction();
  const { version, lastSyncedAt, lastError, status } = master;

  async function refresh(): Promise<void> {
    setRefreshed(false);
    setRefreshed(await masterSync.pull('everything'));
  }

  return (
    <Card title={t('syncCenter.master')}>
      <Txt variant="strong">{t('syncCenter.version', { version })}</Txt>
      <Txt>
        {lastSyncedAt
          ? t('syncCenter.lastSynced', { when: formatMoment(t, lastSyncedAt, today) })
          : t('syncCenter.neverSynced')}
      </Txt>
      <PullProgress />
      <Button
        variant="outline"
        label={t('syncCenter.refresh')}
        disabled={!online || !supervisor || busy}
        onPress={() => run(refresh)}
      />
      {online ? null : <Txt variant="hint">{t('common.needsInternet')}</Txt>}
      {supervisor ? null : <Txt variant="hint">{t('syncCenter.supervisorOnly')}</Txt>}
      {lastError && status === 'failed' ? (
        <Notice tone="warning" message={t('syncCenter.pullFailed', { cause: failureMessage(t, lastError) })} />
      ) : (
        <Notice tone="success" message={refreshed ? t('syncCenter.refreshed') : null} />
      )}
    </Card>
  );
}
