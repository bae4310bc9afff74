import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { colors, radius, space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { firstFew } from '@/constants/words/lines';
import { shownName } from '@/constants/words/names';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useHandedOverDrafts, useOwnDrafts } from '@/hooks/accountQueries';
import { useAction } from '@/hooks/useAction';
import type { PatientSummary } from '@/lib/domain/people/patient';

const NAMES_SHOWN = 5;

interface DraftsLeftProps {
  handOver: boolean;
  disabled: boolean;
  onChange(handOver: boolean): void;
}

function DraftNames({ heading, drafts }: { heading: string; drafts: PatientSummary[] }): ReactNode {
  const t = useWords();
  const names = drafts.map((draft) => shownName(t, draft));
  return (
    <View>
      <Txt variant="strong">{heading}</Txt>
      <Txt variant="small">{firstFew(t, names, NAMES_SHOWN)}</Txt>
    </View>
  );
}

/** On Switch user: the drafts of the user who is leaving, and the offer to hand them over. */
export function DraftsLeft({ handOver, disabled, onChange }: DraftsLeftProps): ReactNode {
  const t = useWords();
  const drafts = useOwnDrafts();
  if (!drafts?.length) return null;
  return (
    <View style={styles.left}>
      <DraftNames
        heading={t(handOver ? 'handover.going' : 'handover.staying', { count: drafts.length })}
        drafts={drafts}
      />
      <Pressable
        role="checkbox"
        aria-checked={handOver}
        aria-label={t('handover.handOver')}
        accessibilityHint={t('handover.canUndo')}
        disabled={disabled}
        onPress={() => onChange(!handOver)}
        style={({ pressed }) => [styles.checkbox, (pressed || handOver) && styles.tinted]}
      >
        <Icon name={handOver ? 'check-box' : 'check-box-outline-blank'} color={colors.primary} />
        <View style={styles.words}>
          <Txt variant="strong">{t('handover.handOver')}</Txt>
          <Txt variant="small">{t('handover.canUndo')}</Txt>
        </View>
      </Pressable>
    </View>
  );
}

/** In Settings, while drafts that the user handed over are unfinished. */
export function HandedOverCard(): ReactNode {
  const t = useWords();
  const { sessions } = useServices();
  const { userId } = useSession();
  const drafts = useHandedOverDrafts();
  const [takenBack, setTakenBack] = useState(false);
  const { run, error } = useAction();
  if (!drafts?.length) return <Notice tone="success" message={takenBack ? t('handover.takenBack') : null} />;

  async function takeBack(): Promise<void> {
    await sessions.takeBackDrafts(userId);
    setTakenBack(true);
  }

  return (
    <Card title={t('handover.title')}>
      <DraftNames heading={t('handover.unfinished', { count: drafts.length })} drafts={drafts} />
      <Button variant="outline" label={t('handover.takeBack')} onPress={() => run(takeBack)} />
      <Notice tone="error" message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  left: { gap: space.sm },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  tinted: { backgroundColor: colors.blueTint },
  words: { flexShrink: 1 },
});
