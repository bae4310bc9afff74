import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { common } from '@/constants/strings/common';
import { colors, radius, space, stroke } from '@/constants/tokens';

import { Button } from './Button';
import { Row } from './Row';
import { Txt } from './Txt';

interface SheetProps {
  title: string;
  tall: boolean;
  onClose(): void;
  children: ReactNode;
}

const SNAP_POINTS = { tall: ['88%'], short: ['62%'] };
const QUICK = { duration: 150 };

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

function Background({ style }: { style?: View['props']['style'] }): ReactNode {
  return <View style={[style, styles.background]} />;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, tall, onClose, children }: SheetProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Portal>
      <BottomSheet
        snapPoints={tall ? SNAP_POINTS.tall : SNAP_POINTS.short}
        enableDynamicSizing={false}
        enablePanDownToClose
        animationConfigs={QUICK}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={null}
        // Left as it comes, the sheet is one "slider" to a screen reader, and hides its options.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.content}>
          <Row spread style={styles.header}>
            <Txt variant="heading">{title}</Txt>
            <Button variant="plain" label={common.close} onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.ground,
    borderTopWidth: stroke.thick,
    borderColor: colors.outline,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  content: { flex: 1 },
  header: { paddingTop: space.sm, paddingLeft: space.md, paddingRight: space.sm },
});
