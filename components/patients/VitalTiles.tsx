import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { colors, fontSize, radius, space } from '@/constants/tokens';
import { unitOf } from '@/constants/words/fields';
import { flagAdvice } from '@/constants/words/vitals';
import { useWords } from '@/contexts/LanguageContext';
import { VITAL_NAMES } from '@/lib/domain/form/fields';
import { hasTypedVital, isTyped } from '@/lib/domain/form/formText';
import type { Patient } from '@/lib/domain/people/patient';
import { textOf } from '@/lib/domain/people/returnVisit';
import { visitDay } from '@/lib/domain/people/visitDay';
import { flagsOf, type Flag } from '@/lib/domain/vitals/flags';

function Tile({ label, value, unit, flag }: { label: string; value: string; unit?: string; flag?: Flag }): ReactNode {
  const t = useWords();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[styles.tile, { minWidth: `${Math.min(100, (flag ? 45 : 30) * fontScale)}%` }, flag && styles.flagged]}
    >
      <Txt style={styles.small}>{label}</Txt>
      <Txt variant="name">
        {value}
        {unit ? <Txt style={styles.small}>{` ${unit}`}</Txt> : null}
      </Txt>
      {flag ? (
        <Row>
          <Txt variant="label" style={styles.advice}>
            {flagAdvice(t, flag)}
          </Txt>
        </Row>
      ) : null}
    </View>
  );
}

/** The vitals that were typed, with their flags. */
export function VitalTiles({ patient }: { patient: Patient }): ReactNode {
  const t = useWords();
  const { details, vitals } = patient;
  const text = textOf(patient);
  const flags = flagsOf(details, vitals, visitDay(vitals));
  if (!hasTypedVital(text)) return null;
  return (
    <Card dense>
      <Row wrap style={styles.tiles}>
        {VITAL_NAMES.filter((name) => isTyped(text[name])).map((name) => (
          <Tile key={name} label={t(`fields.${name}`)} value={text[name]} unit={unitOf(t, name)} flag={flags[name]} />
        ))}
        {vitals.bmi === null ? null : <Tile label={t('form.bmi')} value={vitals.bmi.toFixed(1)} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', columnGap: space.xs, rowGap: space.xs },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.xs,
    backgroundColor: colors.surface,
    borderRadius: radius.control,
  },
  // It wraps, and leaves the tile's width to the label and the value.
  advice: { width: 0, flexGrow: 1 },
  flagged: { backgroundColor: colors.flag },
  small: { fontSize: fontSize.sm, fontWeight: '400' },
});
