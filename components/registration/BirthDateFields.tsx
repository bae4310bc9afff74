import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { formatAge, formatDate } from '@/constants/strings/dates';
import { form } from '@/constants/strings/form';
import { colors, space } from '@/constants/tokens';
import { useToday } from '@/hooks/useToday';
import { ageOn } from '@/lib/domain/age';
import { readBirthDate } from '@/lib/domain/birthDate';
import { BIRTH_FIELDS, type FormField } from '@/lib/domain/formText';

import { useFormWiring } from './FormContext';
import { TypedField } from './TypedField';

function PartError({ name }: { name: FormField }): ReactNode {
  const { control } = useFormWiring();
  return <FieldError message={useController({ control, name }).fieldState.error?.message} />;
}

/** The month in words shows at once if day and month were swapped. */
function Echo(): ReactNode {
  const { control } = useFormWiring();
  const [birthDay, birthMonth, birthYear] = useWatch({ control, name: BIRTH_FIELDS });
  const today = useToday();
  const { date } = readBirthDate({ birthDay, birthMonth, birthYear }, today);
  const age = date && ageOn({ bornOn: date, estimated: false }, today);
  return date && age ? (
    <Txt variant="strong" aria-live="polite" style={styles.echo}>{`${formatDate(date)} · ${formatAge(age)}`}</Txt>
  ) : null;
}

export function BirthDateFields(): ReactNode {
  return (
    <View role="group" aria-label={form.dateOfBirth} style={styles.group}>
      <Txt variant="caps">{form.dateOfBirth}</Txt>
      <Row>
        {BIRTH_FIELDS.map((name) => (
          <View key={name} style={name === 'birthYear' ? styles.wide : styles.narrow}>
            <TypedField name={name} inputMode="numeric" errorElsewhere />
          </View>
        ))}
      </Row>
      {BIRTH_FIELDS.map((name) => (
        <PartError key={name} name={name} />
      ))}
      <Echo />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  narrow: { flex: 2 },
  wide: { flex: 3 },
  echo: { color: colors.primary },
});
