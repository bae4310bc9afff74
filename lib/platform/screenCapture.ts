import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import { inFront } from './leftFront';

const FULL_BLUR = 1;

/** Keeps a release build out of screenshots, screen recordings and the app switcher. */
export function preventScreenCapture(report: (error: unknown) => void): void {
  if (__DEV__) return;
  // On Android the flag against screenshots blanks the switcher too.
  if (Platform.OS === 'ios') enableAppSwitcherProtectionAsync(FULL_BLUR).catch(report);

  // This holds for one window. A background launch has none, and Android may make a new one, so it is asked for
  // on each return to the front, under a new key, since the library ignores a key that it knows.
  let returns = 0;
  function protectWindow(): void {
    if (inFront()) preventScreenCaptureAsync(String(returns++)).catch(report);
  }
  AppState.addEventListener('change', protectWindow);
  protectWindow();
}
