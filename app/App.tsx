import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/CrashBoundary';
import { PreviewStrip } from '@/components/PreviewStrip';
import { paperTheme } from '@/constants/theme';

import { Launch } from './Launch';

/** A tablet or a desktop browser gets a phone's column. */
const WIDEST = 600;

export function App(): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      <PreviewStrip />
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <CrashBoundary>
              <Launch />
            </CrashBoundary>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, width: '100%', maxWidth: WIDEST, marginHorizontal: 'auto' },
});
