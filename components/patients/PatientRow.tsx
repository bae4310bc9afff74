import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { colors, fontSize, SMALL_LINE, space } from '@/constants/tokens';
import { formatMomentBriefly } from '@/constants/words/dates';
import { dotted } from '@/constants/words/lines';
import { shownName } from '@/constants/words/names';
import { whatIsLacking } from '@/constants/words/problems';
import { useWords } from '@/contexts/LanguageContext';
import { useSession } from '@/contexts/SessionContext';
import { useSite } from '@/hooks/listQueries';
import { useStaffName } from '@/hooks/useStaffName';
import { useToday } from '@/hooks/useToday';
import { ownerShownTo } from '@/lib/domain/accounts/session';
import { readForm } from '@/lib/domain/form/readForm';
import { flaggedReadingsOf, summaryOf, type Patient, type PatientSummary } from '@/lib/domain/people/patient';
import type { Timestamp } from '@/lib/domain/time/moments';

import { FlaggedReadings } from './FlaggedReadings';
import { FlagPill } from './FlagPill';
import { PersonLine } from './PersonLine';

const TEXT_HEIGHT = 50;
const OWNER_LINE_HEIGHT = 20;
/** A longer name gets two lines of smaller type. */
const LONG_NAME = 22;

interface RowProps<Shown> {
  patient: Shown;
  onOpen(localId: string): void;
}

function useSeesEveryone(): boolean {
  return ownerShownTo(useSession()) === null;
}

/** Every row has one height, so the list never has to measure one, which it can't while it is hidden. */
export function useRowHeight(): number {
  const textHeight = TEXT_HEIGHT + (useSeesEveryone() ? OWNER_LINE_HEIGHT : 0);
  return Math.round(textHeight * useWindowDimensions().fontScale) + space.sm;
}

function WhoseAndWhere({ patient }: { patient: PatientSummary }): ReactNode {
  const owner = useStaffName(patient.createdBy);
  const site = useSite(patient.siteId);
  return (
    <Txt variant="hint" numberOfLines={1} style={styles.owner}>
      {dotted(owner, site?.name) || ' '}
    </Txt>
  );
}

function RowText({ patient, at, pill }: { patient: PatientSummary; at: Timestamp; pill?: ReactNode }): ReactNode {
  const t = useWords();
  const today = useToday();
  const seesEveryone = useSeesEveryone();
  const { status, draftText } = patient;
  const name = shownName(t, patient);
  const lacking = draftText && (whatIsLacking(t, readForm(draftText, today).problems, 2) ?? t('list.readyToSubmit'));
  return (
    <>
      <Row>
        <Txt
          variant="strong"
          numberOfLines={name.length > LONG_NAME ? 2 : 1}
          style={name.length > LONG_NAME && styles.longName}
        >
          {name}
        </Txt>
        {pill}
        <View style={styles.badge}>
          <Badge status={status} />
        </View>
      </Row>
      <Row>
        <PersonLine patient={patient} instead={lacking} numberOfLines={1} style={styles.person} />
        <Txt variant="hint" style={styles.time}>
          {formatMomentBriefly(t, at, today)}
        </Txt>
      </Row>
      {seesEveryone ? <WhoseAndWhere patient={patient} /> : null}
    </>
  );
}

export const PatientRow = memo(function PatientRow({ patient, onOpen }: RowProps<PatientSummary>): ReactNode {
  const t = useWords();
  const height = useRowHeight();
  const { localId, flagCount, createdAt } = patient;
  const pill = flagCount > 0 && (
    <FlagPill icon="warning" text={String(flagCount)} label={t('list.flags', { count: flagCount })} />
  );
  return (
    <Pressable
      role="button"
      testID={`row-${localId}`}
      onPress={() => onOpen(localId)}
      style={({ pressed }) => [styles.row, { height }, pressed && styles.pressed]}
    >
      <RowText patient={patient} at={createdAt} pill={pill} />
    </Pressable>
  );
});

/** A row that names the flagged readings, and says when they were taken. */
export function FlaggedRow({ patient, onOpen }: RowProps<Patient>): ReactNode {
  return (
    <Pressable
      role="button"
      testID="may-be-shortened"
      onPress={() => onOpen(patient.localId)}
      style={({ pressed }) => [styles.row, styles.roomy, pressed && styles.pressed]}
    >
      <RowText patient={summaryOf(patient)} at={patient.vitals.takenAt} />
      <FlaggedReadings readings={flaggedReadingsOf(patient)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: space.xs / 2,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  roomy: { paddingTop: space.sm, paddingBottom: space.xs },
  pressed: { backgroundColor: colors.blueTint },
  longName: { fontSize: fontSize.sm, lineHeight: SMALL_LINE },
  badge: { marginLeft: 'auto' },
  person: { flex: 1 },
  owner: { flexShrink: 0 },
  time: { flexShrink: 0 },
});
