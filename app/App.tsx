import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/CrashBoundary';
import { PreviewStrip } from '@/components/PreviewStrip';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { paperTheme } from '@/constants/theme';
import { LanguageProvider } from '@/contexts/LanguageContext';
import { useKeyboardHeight } from '@/hooks/useCompact';
import { useDoubleTapGuard } from '@/lib/platform/taps';

import { Launch } from './Launch';

/** A tablet or a desktop browser gets a phone's column. */
const WIDEST = 600;

/** Ends at the keyboard's top, so that every screen, sheet and dialog simply has a lower window. */
function Frame({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useKeyboardHeight();
  return (
    <View {...useDoubleTapGuard()} style={[styles.frame, { paddingBottom }]}>
      {children}
    </View>
  );
}

export function App(): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      <KeyboardProvider>
        <LanguageProvider>
          <Frame>
            <PreviewStrip />
            <SafeAreaProvider>
              <PaperProvider theme={paperTheme}>
                <OverlayHost>
                  <CrashBoundary>
                    <Launch />
                  </CrashBoundary>
                </OverlayHost>
              </PaperProvider>
            </SafeAreaProvider>
          </Frame>
        </LanguageProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, width: '100%', maxWidth: WIDEST, marginHorizontal: 'auto' },
  frame: { flex: 1 },
});
