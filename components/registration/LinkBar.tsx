import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkedTo, SeenLine } from '@/components/patients/LinkedTo';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { colors, radius, space } from '@/constants/tokens';
import { formatMoment } from '@/constants/words/dates';
import { dotted } from '@/constants/words/lines';
import { formatReading } from '@/constants/words/vitals';
import { useWords } from '@/contexts/LanguageContext';
import type { Step } from '@/data/fields';
import { useCompact } from '@/hooks/useCompact';
import { useToday } from '@/hooks/useToday';
import { VITAL_NAMES } from '@/lib/domain/form/fields';

import { useFormValue, useFormWiring, useLinkedTo } from './FormContext';

/** On a linked form, the vitals of the visit before. */
export function LastReadings(): ReactNode {
  const readings = useLinkedTo()?.readings ?? [];
  const t = useWords();
  const { editor } = useFormWiring();
  const today = useToday();
  // An older visit that is being corrected may have later ones.
  const before = useFormValue(({ takenAt }) => (editor.subject === 'submitted' ? takenAt : null));
  const last = readings.findLast(({ takenAt }) => before === null || takenAt <= before);
  if (!last) return null;
  const taken = VITAL_NAMES.filter((name) => last[name] !== null).map((name) => formatReading(t, name, last[name]));
  return (
    <Txt variant="small" style={styles.note}>
      {t('returnVisit.lastReadings', { when: formatMoment(t, last.takenAt, today), readings: dotted(...taken) })}
    </Txt>
  );
}

/** Says what staff answered about a match, and lets them take it back. */
export function LinkBar({ step }: { step: Step }): ReactNode {
  const t = useWords();
  const { unlink, checkAgain } = useFormWiring();
  const person = useLinkedTo();
  const compact = useCompact();
  const erased = useFormValue(({ personId, origins }) => personId === origins.erased);
  const saidNo = useFormValue(({ personId, origins }) => personId === null && origins.saidNo);

  if (person) {
    return (
      <View style={[styles.bar, compact && styles.compact]}>
        <Row wrap style={styles.line}>
          <View style={styles.words}>
            <LinkedTo person={person} brief />
          </View>
          <Button variant="plain" label={t('returnVisit.notSame')} onPress={unlink} />
        </Row>
        {step === 'identity' && !compact && person.seen ? (
          <View style={styles.note}>
            <SeenLine seen={person.seen} />
          </View>
        ) : null}
        {erased ? (
          <Txt variant="small" style={styles.note}>
            {t('returnVisit.erased')}
          </Txt>
        ) : null}
        {step === 'vitals' && !compact ? <LastReadings /> : null}
      </View>
    );
  }
  return saidNo && step === 'identity' ? (
    <Row wrap style={[styles.bar, styles.line, compact && styles.compact]}>
      <Txt variant="small" style={styles.words}>
        {t('returnVisit.saidNo')}
      </Txt>
      <Button variant="plain" label={t('returnVisit.checkAgain')} onPress={checkAgain} />
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.sm, backgroundColor: colors.blueTint, borderRadius: radius.control },
  // Leaves room for three lines of inputs above the keyboard, in a tall script too.
  compact: { marginBottom: -space.xs, marginTop: -space.xs / 2 },
  line: { columnGap: 0, rowGap: 0 },
  words: { flexGrow: 1, flexBasis: '40%', paddingVertical: space.xs },
  note: { paddingRight: space.sm, paddingBottom: space.sm },
});
