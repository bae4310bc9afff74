import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SeenLine } from '@/components/patients/LinkedTo';
import { PersonLine } from '@/components/patients/PersonLine';
import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { colors, radius, space } from '@/constants/tokens';
import { formatDate } from '@/constants/words/dates';
import { dotted } from '@/constants/words/lines';
import { describeMatch } from '@/constants/words/matching';
import { shownName } from '@/constants/words/names';
import { useWords } from '@/contexts/LanguageContext';
import { summaryOf, type Patient } from '@/lib/domain/people/patient';
import type { ShownMatch } from '@/lib/registration/shownMatches';

function OwnRecord({ patient }: { patient: Patient }): ReactNode {
  const t = useWords();
  const { dateOfBirth, phone } = patient.details;
  const more = dotted(dateOfBirth && formatDate(t, dateOfBirth), phone);
  return (
    <>
      <Row>
        <Txt variant="name" style={styles.name}>
          {shownName(t, patient.details)}
        </Txt>
        <Badge status={patient.upload.status} />
      </Row>
      <PersonLine patient={summaryOf(patient)} />
      {more ? <Txt variant="small">{more}</Txt> : null}
    </>
  );
}

interface MatchChoices {
  onSame(match: ShownMatch): void;
  onOpen(match: ShownMatch): void;
}

function Match({ match, onSame, onOpen }: MatchChoices & { match: ShownMatch }): ReactNode {
  const t = useWords();
  const { patient, seen, reasons, opens } = match;
  return (
    <View style={styles.match}>
      {patient ? <OwnRecord patient={patient} /> : <Txt variant="name">{t('questions.colleagues')}</Txt>}
      <SeenLine seen={seen} />
      <Txt variant="small" style={styles.reasons}>
        {describeMatch(t, reasons)}
      </Txt>
      {opens ? (
        <>
          <Row style={styles.choices}>
            <Button label={t('questions.openRecord')} onPress={() => onOpen(match)} style={styles.choice} />
            <Button
              variant="outline"
              label={t('questions.samePerson')}
              onPress={() => onSame(match)}
              style={styles.choice}
            />
          </Row>
          <Txt variant="small" style={styles.note}>
            {t('questions.openRecordNote')}
          </Txt>
        </>
      ) : (
        <Button label={t('questions.samePerson')} onPress={() => onSame(match)} />
      )}
    </View>
  );
}

interface DuplicatePromptProps extends MatchChoices {
  matches: ShownMatch[];
  onSomeoneElse(): void;
  onDismiss(): void;
}

export function DuplicatePrompt({ matches, onSomeoneElse, onDismiss, ...choices }: DuplicatePromptProps): ReactNode {
  const t = useWords();
  const answers: ButtonProps[] = [
    { label: t('questions.keepEditing'), onPress: onDismiss, variant: 'plain', style: styles.choice },
    { label: t('questions.someoneElse'), onPress: onSomeoneElse, variant: 'outline', style: styles.choice },
  ];
  return (
    <Prompt title={t('questions.duplicate')} onDismiss={onDismiss} actions={answers}>
      {matches.map((match) => (
        <Match key={match.localId} match={match} {...choices} />
      ))}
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
  choices: { alignItems: 'stretch' },
  choice: { flex: 1, paddingHorizontal: space.xs / 2 },
  note: { marginTop: space.xs },
  reasons: { fontWeight: '700', marginBottom: space.xs },
});
