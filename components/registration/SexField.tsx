import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { fieldLabels } from '@/constants/strings/form';
import { space, TOUCH_TARGET } from '@/constants/tokens';
import { useOptions } from '@/hooks/listQueries';

import { useFormWiring } from './FormContext';

/** Radios in place of a sheet: it is asked of every patient, and this saves a tap. */
export function SexField(): ReactNode {
  const { control } = useFormWiring();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'sexCode' });
  const options = useOptions('sex');

  return (
    <Field label={fieldLabels.sexCode} error={error?.message}>
      <View role="radiogroup" aria-label={fieldLabels.sexCode} style={styles.group}>
        {options?.items.map(({ code, label }) => (
          <Choice
            key={code}
            variant="chip"
            label={label}
            chosen={code === value}
            onChoose={() => onChange(code)}
            style={styles.choice}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, minHeight: TOUCH_TARGET },
  choice: { flexGrow: 1, maxWidth: '100%' },
});
