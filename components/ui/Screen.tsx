import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { common } from '@/constants/strings/common';
import { colors, space, stroke, TOUCH_TARGET } from '@/constants/tokens';

import { Button } from './Button';
import { Row } from './Row';
import { Txt } from './Txt';

interface ScreenProps {
  title: string;
  onBack?(): void;
  /** Shown at the far end of the title's row. */
  aside?: ReactNode;
  /** In a tab, the tab bar keeps clear of the home bar. */
  inTab?: boolean;
  children: ReactNode;
}

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

export function Screen({ title, onBack, aside, inTab, children }: ScreenProps): ReactNode {
  return (
    <SafeAreaView edges={inTab ? TAB_EDGES : undefined} style={styles.screen}>
      <Row style={[styles.header, onBack && styles.headerWithBack]}>
        {onBack ? <Button variant="plain" icon="arrow-back" iconOnly label={common.back} onPress={onBack} /> : null}
        <Txt variant="title" style={styles.title}>
          {title}
        </Txt>
        {aside}
      </Row>
      {children}
    </SafeAreaView>
  );
}

export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  return (
    // Focusable, so that a keyboard can scroll a screen that holds only text.
    <ScrollView focusable contentContainerStyle={screenStyles.body}>
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

export const screenStyles = StyleSheet.create({
  body: { gap: space.md, padding: space.md, paddingTop: space.sm },
  grow: { flexGrow: 1 },
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  headerWithBack: { paddingLeft: space.xs },
  title: { flexGrow: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.sm + space.xs,
    backgroundColor: colors.ground,
    borderTopWidth: stroke.thick,
    borderColor: colors.outline,
  },
});
