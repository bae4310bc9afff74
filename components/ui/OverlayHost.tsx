import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useCoveredProps } from './overlays';

/** Draws its children's dialogs and sheets over them, and hides the children from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <Portal.Host>
      <View {...useCoveredProps()} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
