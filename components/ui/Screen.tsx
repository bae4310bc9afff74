import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { colors, space, TOUCH_TARGET } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';

import { Button } from './Button';
import { Row } from './Row';
import { ScrollArea } from './ScrollArea';
import { Txt } from './Txt';

interface ScreenProps {
  /** A title, or anything else to fill the header. With neither this nor `onBack` there is no header. */
  title?: ReactNode;
  onBack?(): void;
  /** Shown at the far end of the header. */
  aside?: ReactNode;
  /** In a tab, the tab bar keeps clear of the home bar. */
  inTab?: boolean;
  children: ReactNode;
}

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

export function Screen({ title, onBack, aside, inTab, children }: ScreenProps): ReactNode {
  const t = useWords();
  return (
    <SafeAreaView edges={inTab ? TAB_EDGES : undefined} style={styles.screen}>
      {title || onBack ? (
        <Row style={[styles.header, onBack && styles.headerWithBack]}>
          {onBack ? (
            <Button variant="plain" icon="arrow-back" iconOnly label={t('common.back')} onPress={onBack} />
          ) : null}
          <View style={styles.title}>{typeof title === 'string' ? <Txt variant="title">{title}</Txt> : title}</View>
          {aside}
        </Row>
      ) : null}
      {children}
    </SafeAreaView>
  );
}

export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  return <ScrollArea style={screenStyles.body}>{children}</ScrollArea>;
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
  headerWithBack: { paddingLeft: space.xs, columnGap: space.xs },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs / 2 },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    backgroundColor: colors.ground,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
