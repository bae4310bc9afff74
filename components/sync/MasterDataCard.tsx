import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { formatMoment } from '@/constants/strings/dates';
import { banner, failureMessage, syncCenter } from '@/constants/strings/sync';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import type { MasterSyncState } from '@/lib/sync/masterSync';

import { PullProgress } from './PullProgress';

export function MasterDataCard({ master, online }: { master: MasterSyncState; online: boolean }): ReactNode {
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
    <Card title={syncCenter.master}>
      <Txt variant="strong">{`${syncCenter.version} ${version}`}</Txt>
      <Txt>{`${syncCenter.lastSynced}: ${lastSyncedAt ? formatMoment(lastSyncedAt, today) : banner.never}`}</Txt>
      <PullProgress />
      <Button
        variant="outline"
        label={syncCenter.refresh}
        disabled={!online || !supervisor || busy}
        onPress={() => run(refresh)}
      />
      {online ? null : <Txt variant="hint">{common.needsInternet}</Txt>}
      {supervisor ? null : <Txt variant="hint">{syncCenter.supervisorOnly}</Txt>}
      {lastError && status === 'failed' ? (
        <Notice tone="warning" message={syncCenter.pullFailed(failureMessage(lastError))} />
      ) : (
        <Notice tone="success" message={refreshed ? syncCenter.refreshed : null} />
      )}
    </Card>
  );
}
