import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { Row } from '@/components/ui/Row';
import { screenStyles } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { formatMoment } from '@/constants/strings/dates';
import { recovery } from '@/constants/strings/form';
import { discarding } from '@/constants/strings/patients';
import { useToday } from '@/hooks/useToday';
import { ALL_FIELDS } from '@/lib/domain/form/fields';
import { fullName } from '@/lib/domain/form/names';
import type { UnsavedForm } from '@/lib/registration/forms';

import { RecordValues } from './RecordValues';

interface UnsavedProps {
  unsaved: UnsavedForm;
  onResume(): void;
  onDiscard(): void;
}

const HEADLINES = { resumable: recovery.resumable, not_sent: recovery.notSent, unreadable: recovery.unreadable };

function NameAndTime({ unsaved }: { unsaved: UnsavedForm }): ReactNode {
  return (
    <View>
      {unsaved.state === 'unreadable' ? null : <Txt variant="name">{fullName(unsaved.text) || common.noName}</Txt>}
      <Txt variant="small">{formatMoment(unsaved.typedAt, useToday())}</Txt>
    </View>
  );
}

/** Stands between the user and a new form until the recovered one is dealt with, or shows text that was not sent. */
export function UnsavedPrompt({
  unsaved,
  onResume,
  onDiscard,
  onDismiss,
}: UnsavedProps & { onDismiss(): void }): ReactNode {
  const resumable = unsaved.state === 'resumable';
  return (
    <Prompt
      title={unsaved.state === 'not_sent' ? recovery.notSent : recovery.resumable}
      body={{ ...HEADLINES, resumable: recovery.finishFirst, not_sent: recovery.notSentBody }[unsaved.state]}
      onDismiss={onDismiss}
      actions={[
        ...(resumable ? [{ label: recovery.resume, onPress: onResume, variant: 'primary' as const }] : []),
        { label: recovery.discard, onPress: onDiscard, variant: 'danger' },
        { label: common.close, onPress: onDismiss },
      ]}
    >
      <NameAndTime unsaved={unsaved} />
      {unsaved.state === 'not_sent' ? <RecordValues fields={ALL_FIELDS} text={unsaved.text} /> : null}
    </Prompt>
  );
}

export function DiscardPrompt({
  unsaved,
  onDiscard,
  onKeep,
}: Omit<UnsavedProps, 'onResume'> & { onKeep(): void }): ReactNode {
  return (
    <Prompt
      title={discarding.title}
      body={discarding.body}
      onDismiss={onKeep}
      actions={[
        { label: discarding.keep, onPress: onKeep, variant: 'primary' },
        { label: recovery.discard, onPress: onDiscard, variant: 'danger' },
      ]}
    >
      <NameAndTime unsaved={unsaved} />
    </Prompt>
  );
}

export function UnsavedNotice({ unsaved, onResume, onDiscard, onView }: UnsavedProps & { onView(): void }): ReactNode {
  return (
    <Notice tone="warning" message={HEADLINES[unsaved.state]}>
      <NameAndTime unsaved={unsaved} />
      <Row>
        {unsaved.state === 'resumable' ? (
          <Button label={recovery.resume} onPress={onResume} style={screenStyles.grow} />
        ) : null}
        {unsaved.state === 'not_sent' ? (
          <Button label={recovery.view} onPress={onView} style={screenStyles.grow} />
        ) : null}
        <Button variant="danger" label={recovery.discard} onPress={onDiscard} style={screenStyles.grow} />
      </Row>
    </Notice>
  );
}
