import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PatientLines } from '@/components/patients/PatientLines';
import { Prompt } from '@/components/ui/Prompt';
import { Txt } from '@/components/ui/Txt';
import { formatDate } from '@/constants/strings/dates';
import { form } from '@/constants/strings/form';
import { describeMatch } from '@/constants/strings/matching';
import { colors, radius, space } from '@/constants/tokens';
import { summaryOf } from '@/lib/domain/patient';
import type { ShownMatch } from '@/lib/registration/findDuplicates';

function Match({ match }: { match: ShownMatch }): ReactNode {
  if (!match.patient) return <Txt variant="strong">{form.colleagueMatch}</Txt>;
  const { dateOfBirth, phone } = match.patient.details;
  const more = [dateOfBirth && formatDate(dateOfBirth), phone].filter(Boolean).join(' · ');
  return (
    <>
      <PatientLines patient={summaryOf(match.patient)} />
      {more ? <Txt variant="small">{more}</Txt> : null}
      <Txt variant="strong">{describeMatch(match.reasons)}</Txt>
    </>
  );
}

interface DuplicatePromptProps {
  matches: ShownMatch[];
  onContinue(): void;
  onDismiss(): void;
}

export function DuplicatePrompt({ matches, onContinue, onDismiss }: DuplicatePromptProps): ReactNode {
  return (
    <Prompt
      title={form.duplicateTitle}
      body={form.duplicateBody}
      onDismiss={onDismiss}
      actions={[
        { label: form.continue, onPress: onContinue, variant: 'primary' },
        { label: form.keepEditing, onPress: onDismiss },
      ]}
    >
      {matches.map((match, index) => (
        <View key={index} style={styles.match}>
          <Match match={match} />
        </View>
      ))}
    </Prompt>
  );
}

interface LeavePromptProps {
  /** Absent for a submitted record, which can't become a draft. */
  onKeepDraft?(): void;
  onDiscard(): void;
  onDismiss(): void;
}

export function LeavePrompt({ onKeepDraft, onDiscard, onDismiss }: LeavePromptProps): ReactNode {
  return (
    <Prompt
      title={onKeepDraft ? form.keepDraftTitle : form.dropChangesTitle}
      body={onKeepDraft ? form.keepDraftBody : form.dropChangesBody}
      onDismiss={onDismiss}
      actions={[
        ...(onKeepDraft ? [{ label: form.keepDraft, onPress: onKeepDraft, variant: 'primary' as const }] : []),
        { label: form.keepEditing, onPress: onDismiss },
        { label: form.discard, onPress: onDiscard, variant: 'danger' },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  match: { gap: space.xs, padding: space.sm, backgroundColor: colors.amberTint, borderRadius: radius.control },
});
