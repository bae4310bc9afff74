import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, space, stroke } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useCompact } from '@/hooks/useCompact';

import { Button } from './Button';
import { Overlay } from './OverlayHost';
import { Row } from './Row';
import { Txt } from './Txt';

interface SheetProps {
  title: string;
  tall: boolean;
  onClose(): void;
  children: ReactNode;
}

// Not 100%: the library ignores a move to position 0, and the sheet would stay off the screen.
const SNAP_POINTS = { whole: ['99.9%'], tall: ['92%'], short: ['62%'] };

function Background({ style }: { style?: View['props']['style'] }): ReactNode {
  return <View style={[style, styles.background]} />;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, tall, onClose, children }: SheetProps): ReactNode {
  const t = useWords();
  const compact = useCompact();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Overlay>
      {/* The library's backdrop takes its taps natively, out of the double-tap guard's sight. */}
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <BottomSheet
        snapPoints={SNAP_POINTS[compact ? 'whole' : tall ? 'tall' : 'short']}
        topInset={top}
        enableDynamicSizing={false}
        // What it holds scrolls by itself, and its search box takes the focus at once.
        enableContentPanningGesture={false}
        // Otherwise it is padded below the screen, and a browser that brings the focus into view scrolls Close away.
        overDragResistanceFactor={0}
        animateOnMount={false}
        overrideReduceMotion={ReduceMotion.Always}
        backgroundComponent={Background}
        handleComponent={null}
        // Left as it comes, the sheet is one "slider" to a screen reader, and hides its options.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <View role="dialog" aria-modal accessibilityViewIsModal aria-label={title} style={styles.content}>
          <Row spread style={styles.header}>
            <Txt variant="heading">{title}</Txt>
            <Button variant="plain" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.ground,
    borderTopWidth: stroke.thick,
    borderColor: colors.outline,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  content: { flex: 1 },
  header: { flexWrap: 'nowrap', paddingTop: space.xs, paddingLeft: space.md, paddingRight: space.sm },
});
