import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/ui/Announced';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ScrollWithArrow } from '@/components/ui/ScrollWithArrow';
import { Txt } from '@/components/ui/Txt';
import { colors, space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { shownName } from '@/constants/words/names';
import { spokenReading } from '@/constants/words/vitals';
import { useWords } from '@/contexts/LanguageContext';
import { useRecord } from '@/hooks/recordQueries';
import { useUploadOutlook } from '@/hooks/useUploadOutlook';
import { flaggedReadingsOf, type Patient } from '@/lib/domain/people/patient';
import { householdOf } from '@/lib/domain/people/returnVisit';
import { isEditable } from '@/lib/domain/queue/uploadState';
import type { Editor } from '@/lib/registration/editor';
import type { NewPatient } from '@/lib/registration/forms';

import { FlaggedReadings } from './FlaggedReadings';

/** The form that has just closed. */
export interface SavedForm {
  localId: string;
  subject: Editor['subject'];
}

interface SavedBarProps {
  saved: SavedForm;
  onEdit(): void;
  onRegister(patient?: NewPatient): void;
}

function SavedRecord({
  patient,
  saved: { subject },
  onEdit,
  onRegister,
}: SavedBarProps & { patient: Patient }): ReactNode {
  const t = useWords();
  const { upload } = patient;
  const outlook = useUploadOutlook(upload);
  const kind = upload.status === 'draft' ? 'draft' : subject === 'submitted' ? 'edited' : 'new';
  const message = t(`saved.headlines.${kind}`, { name: shownName(t, patient.details) });
  const readings = flaggedReadingsOf(patient);
  const spoken = [message, ...readings.map((reading) => spokenReading(t, reading))];
  return (
    <View testID="saved-bar" style={[styles.bar, readings.length > 0 && styles.flagged]}>
      <ScrollWithArrow keyboardShouldPersistTaps="handled">
        <Row style={styles.top}>
          <Icon name="check-circle" size={20} />
          <Announced message={spoken.join('. ')} style={styles.words}>
            <Txt variant="small" testID="may-be-shortened" numberOfLines={2} style={styles.headline}>
              {message}
            </Txt>
          </Announced>
          {isEditable(upload.status) ? <Button variant="plain" label={t('detail.edit')} onPress={onEdit} /> : null}
        </Row>
        <FlaggedReadings readings={readings} />
        {outlook ? (
          <Txt variant="small" style={styles.outlook}>
            {outlook}
          </Txt>
        ) : null}
      </ScrollWithArrow>
      <Row>
        <Button
          variant="outline"
          label={t('saved.sameHousehold')}
          onPress={() => onRegister({ filled: householdOf(patient), sameHousehold: true })}
          style={styles.button}
        />
        <Button label={t('saved.registerNext')} onPress={() => onRegister()} style={styles.button} />
      </Row>
    </View>
  );
}

/** Names the patient who was just saved and any flagged readings, and offers what usually comes next. */
export function SavedBar(props: SavedBarProps): ReactNode {
  const record = useRecord(props.saved.localId);
  return record ? <SavedRecord {...props} patient={record.patient} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    // In a low window its words scroll, and its buttons stay.
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    backgroundColor: colors.greenTint,
    borderTopWidth: stroke.thin,
    borderColor: colors.green,
  },
  flagged: { backgroundColor: colors.amberTint, borderColor: colors.amber },
  top: { minHeight: TOUCH_TARGET },
  words: { flex: 1, paddingVertical: space.xs },
  headline: { fontWeight: '700' },
  outlook: { paddingBottom: space.xs },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs / 2 },
});
