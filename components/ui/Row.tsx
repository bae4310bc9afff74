import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/tokens';

/** Lays its children side by side. With `spread` they go to the two ends, and wrap if they must. */
export function Row({ spread, style, ...props }: ViewProps & { spread?: boolean }): ReactNode {
  return <View {...props} style={[styles.row, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
