import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { form } from '@/constants/strings/form';
import { space } from '@/constants/tokens';

import { Txt } from './Txt';

interface FieldProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

export function accessibleName(label: string, suffix?: string): string {
  return suffix ? `${label} ${suffix}` : label;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <Txt variant="error" role="alert" aria-live="polite">
      {message}
    </Txt>
  ) : null;
}

/** A control with its label above, and its error and hint below. */
export function Field({ label, optional, hint, error, ref, children }: FieldProps): ReactNode {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Txt variant="strong">
        {label}
        {optional ? <Txt variant="hint" style={styles.optional}>{` ${form.optional}`}</Txt> : null}
      </Txt>
      {children}
      <FieldError message={error} />
      {hint ? <Txt variant="hint">{hint}</Txt> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  optional: { fontWeight: '400' },
});
