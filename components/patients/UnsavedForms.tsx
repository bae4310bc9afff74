import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DiscardPrompt } from '@/components/DiscardPrompt';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { Row } from '@/components/ui/Row';
import { screenStyles } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { formatMoment } from '@/constants/words/dates';
import { shownName } from '@/constants/words/names';
import { useWords } from '@/contexts/LanguageContext';
import { useToday } from '@/hooks/useToday';
import { ALL_FIELDS } from '@/lib/domain/form/fields';
import type { UnsavedForm } from '@/lib/registration/forms';

import { RecordValues } from './RecordValues';

interface UnsavedProps {
  unsaved: UnsavedForm;
  onResume(): void;
  onDiscard(): void;
}

const HEADLINES = {
  resumable: 'recovery.resumable',
  not_sent: 'recovery.notSent',
  unreadable: 'recovery.unreadable',
} as const;
const BODIES = { ...HEADLINES, resumable: 'recovery.finishFirst', not_sent: 'recovery.notSentBody' } as const;

function NameAndTime({ unsaved }: { unsaved: UnsavedForm }): ReactNode {
  const t = useWords();
  return (
    <View>
      {unsaved.state === 'unreadable' ? null : <Txt variant="name">{shownName(t, unsaved.text)}</Txt>}
      <Txt variant="small">{formatMoment(t, unsaved.typedAt, useToday())}</Txt>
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
  const t = useWords();
  const resumable = unsaved.state === 'resumable';
  return (
    <Prompt
      title={unsaved.state === 'not_sent' ? t('recovery.notSent') : t('recovery.resumable')}
      body={t(BODIES[unsaved.state])}
      onDismiss={onDismiss}
      actions={[
        ...(resumable ? [{ label: t('recovery.resume'), onPress: onResume, variant: 'primary' as const }] : []),
        { label: t('recovery.discard'), onPress: onDiscard, variant: 'danger' },
        { label: t('common.close'), onPress: onDismiss },
      ]}
    >
      <NameAndTime unsaved={unsaved} />
      {unsaved.state === 'not_sent' ? <RecordValues fields={ALL_FIELDS} text={unsaved.text} /> : null}
    </Prompt>
  );
}

export function DiscardFormPrompt({
  unsaved,
  ...answers
}: Omit<UnsavedProps, 'onResume'> & { onKeep(): void }): ReactNode {
  const t = useWords();
  return (
    <DiscardPrompt title={t('discarding.title')} {...answers}>
      <NameAndTime unsaved={unsaved} />
    </DiscardPrompt>
  );
}

export function UnsavedNotice({ unsaved, onResume, onDiscard, onView }: UnsavedProps & { onView(): void }): ReactNode {
  const t = useWords();
  return (
    <Notice tone="warning" message={t(HEADLINES[unsaved.state])}>
      <NameAndTime unsaved={unsaved} />
      <Row>
        {unsaved.state === 'resumable' ? (
          <Button label={t('recovery.resume')} onPress={onResume} style={screenStyles.grow} />
        ) : null}
        {unsaved.state === 'not_sent' ? (
          <Button label={t('recovery.view')} onPress={onView} style={screenStyles.grow} />
        ) : null}
        <Button variant="danger" label={t('recovery.discard')} onPress={onDiscard} style={screenStyles.grow} />
      </Row>
    </Notice>
  );
}
