import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { damage as words } from '@/constants/strings/trouble';
import { space } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/useAction';
import { newQueryKey, useDeviceQuery } from '@/hooks/useDeviceQuery';
import { fullName } from '@/lib/domain/form/names';
import type { DamageReport, LostRecord } from '@/lib/storage/repository/damage';

function Names({ records, heading }: { records: LostRecord[]; heading(count: number): string }): ReactNode {
  if (records.length === 0) return null;
  const names = records.flatMap(({ name }) => name ?? []);
  const unnamed = records.length - names.length;
  return (
    <>
      <Txt variant="strong">{heading(records.length)}</Txt>
      <Txt>{[...names, ...(unnamed > 0 ? [words.unnamed(unnamed)] : [])].join('\n')}</Txt>
    </>
  );
}

function Losses({ lost, parts }: DamageReport): ReactNode {
  const { damage } = useServices();
  const viewer = useSession();
  const [viewing, setViewing] = useState(false);
  const { run, error } = useAction();
  const notUploaded = lost.filter(({ uploaded }) => !uploaded);
  const close = (): void => setViewing(false);
  return (
    <Notice tone={notUploaded.length > 0 ? 'error' : 'warning'} message={words.headline(notUploaded.length)}>
      <Button variant="outline" label={words.view} onPress={() => setViewing(true)} />
      {viewing ? (
        <Prompt
          title={words.title}
          onDismiss={close}
          actions={[
            { label: words.dismiss, onPress: () => run(() => damage.dismiss(viewer)) },
            { label: common.close, onPress: close },
          ]}
        >
          <Notice tone="error" message={error} />
          <Names records={notUploaded} heading={words.lost} />
          {parts.map((part) => (
            <Txt key={part}>{words.lostParts[part]}</Txt>
          ))}
          <Names records={lost.filter(({ uploaded }) => uploaded)} heading={words.lostButUploaded} />
        </Prompt>
      ) : null}
    </Notice>
  );
}

const damageKey = newQueryKey();

/** What damage to the file cost, until it is noted, and the records that need repair, one at a time. */
export function DamageNotice({ onOpen }: { onOpen(localId: string): void }): ReactNode {
  const { damage } = useServices();
  const viewer = useSession();
  const report = useDeviceQuery(damageKey(viewer.userId, viewer.role), ['damage', 'records'], () =>
    damage.report(viewer),
  );
  if (!report) return null;
  const [next] = report.toRepair;
  const anyLoss = report.lost.length + report.parts.length > 0;
  if (!anyLoss && !next) return null;
  return (
    <View style={styles.notices}>
      {anyLoss ? <Losses {...report} /> : null}
      {next ? (
        <Notice tone="warning" message={words.toRepair(report.toRepair.length)}>
          <Button
            variant="outline"
            label={words.open(fullName(next) || common.noName)}
            onPress={() => onOpen(next.localId)}
          />
        </Notice>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.xs, paddingHorizontal: space.sm, paddingBottom: space.xs },
});
