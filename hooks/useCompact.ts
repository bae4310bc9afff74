import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Lower than any phone's screen, and higher than most leave above the keyboard. */
const COMPACT_BELOW = 520;

export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}

/** The window's height, less the keyboard's. */
export function useAvailableHeight(): number {
  return useWindowDimensions().height - useKeyboardHeight();
}

/** Whether screens must give up their headings and bars to leave room for the work. */
export function useCompact(): boolean {
  return useAvailableHeight() < COMPACT_BELOW;
}
