import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscardPrompt } from '@/components/DiscardPrompt';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { screenStyles } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useHalfTypedMistakes } from '@/hooks/mistakeQueries';
import { useAction } from '@/hooks/useAction';
import type { Mistake } from '@/lib/domain/queue/mistake';
import type { NamedMistake } from '@/lib/registration/mistakes';

import { MistakeSheet } from './MistakeSheet';

/** Offers back the words that the user typed and didn't send. `localId` narrows them to those about one record. */
export function UnfinishedReports({ localId }: { localId?: string }): ReactNode {
  const t = useWords();
  const { mistakes } = useServices();
  const unfinished = useHalfTypedMistakes().filter(({ mistake }) => !localId || mistake.patientLocalId === localId);
  const [resumed, setResumed] = useState<NamedMistake | null>(null);
  const [discarding, setDiscarding] = useState<Mistake | null>(null);
  const { run, error } = useAction();

  function discard(mistake: Mistake): void {
    setDiscarding(null);
    run(() => mistakes.keepTyping(mistake, ''));
  }

  return (
    <View style={error || unfinished.length > 0 ? [styles.notices, !localId && styles.inList] : styles.none}>
      <Notice tone="error" message={error} />
      {unfinished.map(({ mistake, name }) => (
        <Notice key={mistake.localId} tone="warning" message={t('mistakes.unfinished')}>
          {localId ? null : <Txt variant="name">{name}</Txt>}
          <Txt numberOfLines={2}>{mistake.typing}</Txt>
          <Row wrap>
            <Button
              label={t('recovery.resume')}
              onPress={() => setResumed({ mistake, name })}
              style={screenStyles.grow}
            />
            <Button
              variant="danger"
              label={t('recovery.discard')}
              onPress={() => setDiscarding(mistake)}
              style={screenStyles.grow}
            />
          </Row>
        </Notice>
      ))}
      {resumed ? <MistakeSheet {...resumed} onClose={() => setResumed(null)} /> : null}
      {discarding ? (
        <DiscardPrompt
          title={t('mistakes.discardTitle')}
          onKeep={() => setDiscarding(null)}
          onDiscard={() => discard(discarding)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm },
  inList: { padding: space.sm },
  none: { display: 'none' },
});
