import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { signIn } from '@/constants/strings/account';
import { common } from '@/constants/strings/common';
import { formatMoment } from '@/constants/strings/dates';
import { banner, queueStateMessages } from '@/constants/strings/sync';
import { colors, radius, space, stroke } from '@/constants/tokens';
import { useSyncStatus } from '@/hooks/syncQueries';
import { useToday } from '@/hooks/useToday';
import type { QueueState, SyncStatus } from '@/lib/sync/syncStatus';

const NEEDS_THE_USER: QueueState[] = ['sign_in', 'account_disabled', 'stalled', 'device_error'];

function Progress({ done, total }: NonNullable<SyncStatus['progress']>): ReactNode {
  return (
    <>
      <Txt variant="small">{banner.progress(done, total)}</Txt>
      <View style={styles.bar}>
        <ProgressBar aria-label={banner.progressBar} animatedValue={total ? done / total : 0} style={styles.bar} />
      </View>
    </>
  );
}

/** Says whether the work is safe, and what to do if it isn't moving. */
export function SyncBanner({ onSignIn }: { onSignIn(): void }): ReactNode {
  const status = useSyncStatus();
  const today = useToday();
  if (!status) return null;
  const { online, queued, queueState, progress, held, withdrawals, master, clockWrong } = status;
  const paused = queueState === 'sign_in' || queueState === 'account_disabled';
  const urgent = NEEDS_THE_USER.includes(queueState);

  return (
    <>
      <View testID="banner" style={[styles.banner, urgent && styles.urgent]}>
        <Row spread>
          <Row>
            <Icon name={online ? 'cloud-queue' : 'cloud-off'} size={20} />
            <Txt variant="strong">{online ? banner.online : banner.offline}</Txt>
          </Row>
          <Txt variant="strong">{banner.pending(queued)}</Txt>
        </Row>
        {progress && queueState === 'uploading' ? (
          <Progress {...progress} />
        ) : (
          <Txt variant={urgent ? 'strong' : 'small'} aria-live="polite">
            {queueStateMessages[queueState]}
          </Txt>
        )}
        {paused ? <Txt variant="small">{banner.pausedAdvice[queueState]}</Txt> : null}
        {held > 0 ? <Txt variant="small">{banner.held(held)}</Txt> : null}
        {withdrawals > 0 ? <Txt variant="small">{banner.withdrawals(withdrawals)}</Txt> : null}
        <Txt variant="hint">
          {banner.listsSynced(master.lastSyncedAt ? formatMoment(master.lastSyncedAt, today) : banner.never)}
        </Txt>
        {paused ? <Button variant="outline" label={signIn.title} onPress={onSignIn} /> : null}
      </View>
      <Notice tone="warning" message={clockWrong ? common.clockWrong : null} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: space.xs / 2,
    padding: space.sm,
    backgroundColor: colors.surface,
    borderWidth: stroke.thin,
    borderColor: colors.secondary,
    borderRadius: radius.control,
  },
  urgent: { backgroundColor: colors.amberTint, borderColor: colors.amber },
  bar: { height: space.sm, backgroundColor: colors.grey },
});
