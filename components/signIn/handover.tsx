import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { handover as words } from '@/constants/strings/account';
import { common } from '@/constants/strings/common';
import { colors, radius, space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useHandedOverDrafts, useOwnDrafts } from '@/hooks/accountQueries';
import { useAction } from '@/hooks/useAction';
import { fullName } from '@/lib/domain/form/names';
import type { PatientSummary } from '@/lib/domain/people/patient';

interface DraftsLeftProps {
  handOver: boolean;
  disabled: boolean;
  onChange(handOver: boolean): void;
}

function DraftNames({ heading, drafts }: { heading: string; drafts: PatientSummary[] }): ReactNode {
  return (
    <View>
      <Txt variant="strong">{heading}</Txt>
      <Txt variant="small">{words.names(drafts.map((draft) => fullName(draft) || common.noName))}</Txt>
    </View>
  );
}

/** On Switch user: the drafts of the user who is leaving, and the offer to hand them over. */
export function DraftsLeft({ handOver, disabled, onChange }: DraftsLeftProps): ReactNode {
  const drafts = useOwnDrafts();
  if (!drafts?.length) return null;
  return (
    <View style={styles.left}>
      <DraftNames heading={(handOver ? words.going : words.staying)(drafts.length)} drafts={drafts} />
      <Pressable
        role="checkbox"
        aria-checked={handOver}
        aria-label={words.handOver}
        accessibilityHint={words.canUndo}
        disabled={disabled}
        onPress={() => onChange(!handOver)}
        style={({ pressed }) => [styles.checkbox, (pressed || handOver) && styles.tinted]}
      >
        <Icon name={handOver ? 'check-box' : 'check-box-outline-blank'} color={colors.primary} />
        <View style={styles.words}>
          <Txt variant="strong">{words.handOver}</Txt>
          <Txt variant="small">{words.canUndo}</Txt>
        </View>
      </Pressable>
    </View>
  );
}

/** In Settings, while drafts that the user handed over are unfinished. */
export function HandedOverCard(): ReactNode {
  const { sessions } = useServices();
  const { userId } = useSession();
  const drafts = useHandedOverDrafts();
  const [takenBack, setTakenBack] = useState(false);
  const { run, error } = useAction();
  if (!drafts?.length) return <Notice tone="success" message={takenBack ? words.takenBack : null} />;

  async function takeBack(): Promise<void> {
    await sessions.takeBackDrafts(userId);
    setTakenBack(true);
  }

  return (
    <Card title={words.title}>
      <DraftNames heading={words.unfinished(drafts.length)} drafts={drafts} />
      <Button variant="outline" label={words.takeBack} onPress={() => run(takeBack)} />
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
