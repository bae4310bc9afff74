import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AmberFlag } from '@/components/patients/AmberFlag';
import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { form } from '@/constants/strings/form';
import { problemMessage } from '@/constants/strings/problems';
import { colors, radius, space } from '@/constants/tokens';
import { useToday } from '@/hooks/useToday';
import { ageOn, birthFrom } from '@/lib/domain/age';
import { VITAL_FIELDS, type VitalName } from '@/lib/domain/fields';
import { flagFor } from '@/lib/domain/flags';
import { BIRTH_FIELDS, BLANK_FORM } from '@/lib/domain/formText';
import { readForm } from '@/lib/domain/readForm';
import { bmiOf } from '@/lib/domain/vitals';

import { useFormWiring } from './FormContext';
import { TypedField } from './TypedField';

function LiveFlag({ name }: { name: VitalName }): ReactNode {
  const { control, measuredOn } = useFormWiring();
  const today = useToday();
  const [typed, estimatedAgeYears, birthDay, birthMonth, birthYear] = useWatch({
    control,
    name: [name, 'estimatedAgeYears', ...BIRTH_FIELDS],
  });
  const text = { ...BLANK_FORM, estimatedAgeYears, birthDay, birthMonth, birthYear, [name]: typed };
  const { details, measured } = readForm(text, today);
  const day = measuredOn ?? today;
  return <AmberFlag flag={flagFor(name, measured[name], ageOn(birthFrom(details, day), day))} />;
}

function LiveBmi(): ReactNode {
  const { control } = useFormWiring();
  const [weightKg, heightCm] = useWatch({ control, name: ['weightKg', 'heightCm'] });
  const bmi = bmiOf(readForm({ ...BLANK_FORM, weightKg, heightCm }, useToday()).measured);
  return (
    <Row aria-live="polite" style={styles.bmi}>
      <Txt variant="strong">{form.bmi}</Txt>
      <Txt variant={bmi === null ? 'hint' : 'strong'}>{bmi === null ? form.bmiNeeds : bmi.toFixed(1)}</Txt>
    </Row>
  );
}

function Pair({ names }: { names: VitalName[] }): ReactNode {
  return (
    <Row style={styles.pair}>
      {names.map((name) => (
        <View key={name} style={styles.half}>
          <TypedField
            name={name}
            inputMode={VITAL_FIELDS.some((field) => field.name === name && field.whole) ? 'numeric' : 'decimal'}
          >
            <LiveFlag name={name} />
          </TypedField>
        </View>
      ))}
    </Row>
  );
}

export function VitalsStep({ noneEntered }: { noneEntered: boolean }): ReactNode {
  return (
    <>
      {noneEntered ? (
        <FieldError message={problemMessage('vitals', { code: 'no_vitals' })} />
      ) : (
        <Txt variant="hint">{form.vitalsHint}</Txt>
      )}
      <Pair names={['weightKg', 'heightCm']} />
      <LiveBmi />
      <Pair names={['temperatureC']} />
      <Pair names={['systolic', 'diastolic']} />
      <Pair names={['pulseBpm', 'spo2Pct']} />
      <Pair names={['respRate']} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
  bmi: { marginTop: -space.sm, padding: space.sm, backgroundColor: colors.surface, borderRadius: radius.control },
});
