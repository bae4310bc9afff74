import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PersonLine } from '@/components/patients/PersonLine';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { common, dotted } from '@/constants/strings/common';
import { formatDate, formatMoment } from '@/constants/strings/dates';
import { questions } from '@/constants/strings/form';
import { describeMatch } from '@/constants/strings/matching';
import { colors, radius, space } from '@/constants/tokens';
import { useSite } from '@/hooks/listQueries';
import { useToday } from '@/hooks/useToday';
import { fullName } from '@/lib/domain/form/names';
import type { MatchReason } from '@/lib/domain/matching/duplicates';
import { summaryOf, type Patient } from '@/lib/domain/people/patient';
import type { ShownMatch } from '@/lib/registration/findDuplicates';

function Match({ patient, reasons, onSame }: { patient: Patient; reasons: MatchReason[]; onSame(): void }): ReactNode {
  const today = useToday();
  const site = useSite(patient.siteId);
  const { dateOfBirth, phone } = patient.details;
  const more = dotted(dateOfBirth && formatDate(dateOfBirth), phone);
  return (
    <View style={styles.match}>
      <Row>
        <Txt variant="name" style={styles.name}>
          {fullName(patient.details) || common.noName}
        </Txt>
        <Badge status={patient.upload.status} />
      </Row>
      <PersonLine patient={summaryOf(patient)} />
      {more ? <Txt variant="small">{more}</Txt> : null}
      <Txt variant="small">{questions.seen(formatMoment(patient.createdAt, today), site?.name ?? '')}</Txt>
      <Txt variant="small" style={styles.reasons}>
        {describeMatch(reasons)}
      </Txt>
      <Button label={questions.samePerson} onPress={onSame} />
    </View>
  );
}

interface DuplicatePromptProps {
  matches: ShownMatch[];
  onSame(match: Patient): void;
  onSomeoneElse(): void;
  onDismiss(): void;
}

export function DuplicatePrompt({ matches, onSame, onSomeoneElse, onDismiss }: DuplicatePromptProps): ReactNode {
  const canCompare = matches.some(({ patient }) => patient);
  return (
    <Prompt
      title={questions.duplicate}
      onDismiss={onDismiss}
      actions={[
        { label: questions.keepEditing, onPress: onDismiss, variant: canCompare ? 'plain' : 'primary' },
        { label: canCompare ? questions.someoneElse : questions.carryOn, onPress: onSomeoneElse },
      ]}
    >
      {matches.map((match, index) =>
        match.patient ? (
          <Match key={index} patient={match.patient} reasons={match.reasons} onSame={() => onSame(match.patient)} />
        ) : (
          <Txt key={index}>{questions.colleagueMatch}</Txt>
        ),
      )}
    </Prompt>
  );
}

const styles = StyleSheet.create({
  match: {
    gap: space.xs / 2,
    padding: space.sm,
    paddingBottom: space.sm + space.xs,
    backgroundColor: colors.surface,
    borderRadius: radius.control,
  },
  name: { flex: 1 },
  reasons: { fontWeight: '700', marginBottom: space.xs },
});
