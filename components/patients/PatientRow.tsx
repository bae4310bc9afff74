import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { formatMomentBriefly } from '@/constants/strings/dates';
import { list } from '@/constants/strings/patients';
import { whatIsLacking } from '@/constants/strings/problems';
import { colors, fontSize, space } from '@/constants/tokens';
import { useToday } from '@/hooks/useToday';
import { fullName } from '@/lib/domain/form/names';
import { readForm } from '@/lib/domain/form/readForm';
import type { PatientSummary } from '@/lib/domain/people/patient';

import { FlagPill } from './FlagPill';
import { PersonLine } from './PersonLine';

const TEXT_HEIGHT = 48;
/** A longer name gets two lines of smaller type. */
const LONG_NAME = 22;

/** Every row has one height, so the list never has to measure one, which it can't while it is hidden. */
export function useRowHeight(): number {
  return Math.round(TEXT_HEIGHT * useWindowDimensions().fontScale) + space.sm;
}

export const PatientRow = memo(function PatientRow({
  patient,
  onOpen,
}: {
  patient: PatientSummary;
  onOpen(localId: string): void;
}): ReactNode {
  const today = useToday();
  const height = useRowHeight();
  const { localId, status, flagCount, draftText, createdAt } = patient;
  const name = fullName(patient) || common.noName;
  const lacking = draftText && (whatIsLacking(readForm(draftText, today).problems, 2) ?? list.readyToSubmit);
  return (
    <Pressable
      role="button"
      testID={`row-${localId}`}
      onPress={() => onOpen(localId)}
      style={({ pressed }) => [styles.row, { height }, pressed && styles.pressed]}
    >
      <Row>
        <Txt
          variant="strong"
          numberOfLines={name.length > LONG_NAME ? 2 : 1}
          style={name.length > LONG_NAME && styles.longName}
        >
          {name}
        </Txt>
        {flagCount > 0 ? <FlagPill icon="warning" text={String(flagCount)} label={list.flags(flagCount)} /> : null}
        <View style={styles.badge}>
          <Badge status={status} />
        </View>
      </Row>
      <Row>
        <PersonLine patient={patient} instead={lacking} numberOfLines={1} style={styles.person} />
        <Txt variant="hint" style={styles.time}>
          {formatMomentBriefly(createdAt, today)}
        </Txt>
      </Row>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: space.xs / 2,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  pressed: { backgroundColor: colors.blueTint },
  longName: { fontSize: fontSize.sm, lineHeight: fontSize.md },
  badge: { marginLeft: 'auto' },
  person: { flex: 1 },
  time: { flexShrink: 0 },
});
