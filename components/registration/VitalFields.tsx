import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLAG_ICONS, FlagPill } from '@/components/patients/FlagPill';
import { Announced } from '@/components/ui/Announced';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { space, TOUCH_TARGET } from '@/constants/tokens';
import { flagAdvice } from '@/constants/words/vitals';
import { useWords } from '@/contexts/LanguageContext';
import type { VitalName } from '@/lib/domain/form/fields';
import { bmiOf } from '@/lib/domain/vitals/bmi';

import { useFormValue } from './FormContext';
import { FormLine } from './FormLine';
import { TypedField } from './TypedField';

function LiveFlag({ name }: { name: VitalName }): ReactNode {
  const t = useWords();
  const level = useFormValue(({ flags }) => flags[name]?.level);
  const forAge = useFormValue(({ flags }) => flags[name]?.forAge === true);
  if (!level) return null;
  const text = flagAdvice(t, { level, forAge });
  return (
    <Announced message={text} style={styles.flag}>
      <FlagPill icon={FLAG_ICONS[level]} text={text} />
    </Announced>
  );
}

function LiveBmi(): ReactNode {
  const t = useWords();
  const bmi = useFormValue(({ measured }) => bmiOf(measured));
  return (
    <View aria-live="polite" style={styles.bmi}>
      <Txt variant="label">{t('form.bmi')}</Txt>
      <Txt variant="name">{bmi === null ? '–' : bmi.toFixed(1)}</Txt>
    </View>
  );
}

/** A vital that has the line to itself shows its flag beside it, and each of a pair below it. */
export function VitalFields({ names }: { names: VitalName[] }): ReactNode {
  const [first, second] = names;
  return (
    <FormLine places={names}>
      <Row style={styles.line}>
        {names.map((name) => (
          <View key={name} style={styles.half}>
            <TypedField name={name} />
            {second ? <LiveFlag name={name} /> : null}
          </View>
        ))}
        {first && !second ? (
          <View style={[styles.half, styles.beside]}>
            <LiveFlag name={first} />
          </View>
        ) : null}
        {second === 'heightCm' ? <LiveBmi /> : null}
      </Row>
    </FormLine>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  half: { flex: 1, gap: space.xs / 2 },
  beside: { alignSelf: 'center', paddingTop: space.sm },
  flag: { alignItems: 'flex-start' },
  bmi: { minWidth: TOUCH_TARGET, paddingTop: space.sm + space.xs },
});
