import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { Txt } from '@/components/ui/Txt';
import { fieldLabels, fieldUnits, form } from '@/constants/strings/form';
import { space } from '@/constants/tokens';
import type { FormField } from '@/lib/domain/formText';

import { useFormWiring } from './FormContext';

interface TypedFieldProps extends Pick<
  TextInputProps,
  'inputMode' | 'autoCapitalize' | 'autoFocus' | 'multiline' | 'placeholder'
> {
  name: FormField;
  optional?: boolean;
  hint?: string;
  /** For a narrow field, whose error the row around it shows. */
  errorElsewhere?: boolean;
  children?: ReactNode;
}

/** Keeps exactly what is typed. It has no length limit, since that would cut pasted text without a word. */
export function TypedField({ name, optional, errorElsewhere, children, ...input }: TypedFieldProps): ReactNode {
  const { control, reveal, focusAfter } = useFormWiring();
  const {
    field: { value, onChange, ref: inputRef },
    fieldState: { error },
  } = useController({ control, name });
  const unit = fieldUnits[name];
  const suffix = unit ? `(${unit})` : optional ? form.optional : undefined;
  const next: TextInputProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => focusAfter(name),
  };

  return (
    <Field error={errorElsewhere ? undefined : error?.message}>
      <Input
        ref={inputRef}
        label={fieldLabels[name]}
        aria-label={`${fieldLabels[name]} ${suffix ?? ''}`}
        value={value}
        onChangeText={onChange}
        // Passing through an empty field is no mistake yet.
        onBlur={() => value && reveal([name])}
        invalid={error !== undefined}
        trailing={unit ? <Txt style={styles.unit}>{unit}</Txt> : null}
        // The web build knows only the older name for `submitBehavior`.
        blurOnSubmit={false}
        {...(input.multiline ? null : next)}
        {...input}
      />
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  unit: { flexShrink: 0, paddingRight: space.sm },
});
