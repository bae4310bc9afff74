import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';

import { Txt } from './Txt';

/** A label beside its value, as one line of a table. */
export function LabelledValue({
  label,
  value,
  children,
}: {
  label: string;
  value: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.line}>
      <Txt variant="hint" style={styles.label}>
        {label}
      </Txt>
      <View style={styles.value}>
        <Txt>{value}</Txt>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: space.sm },
  label: { flex: 1 },
  value: { flex: 2 },
});
