import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { space } from '@/constants/tokens';

export function Progress({ label, share }: { label: string; share: number }): ReactNode {
  // On the web the bar fills its parent's height.
  return (
    <View>
      <ProgressBar aria-label={label} animatedValue={share} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm },
});
