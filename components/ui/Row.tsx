import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/tokens';

/** Lays its children side by side. With `wrap` they wrap if they must; with `spread` they also go to the two ends. */
export function Row({ wrap, spread, style, ...props }: ViewProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return <View {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrap: { flexWrap: 'wrap', rowGap: space.sm },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
