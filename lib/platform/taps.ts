import { TextInput, type GestureResponderEvent, type NativeTouchEvent, type ViewProps } from 'react-native';

import { DOUBLE_TAP } from '@/constants/taps';

let pressed: NativeTouchEvent | null = null;
let lastTap: NativeTouchEvent | null = null;

function areNear(a: NativeTouchEvent, b: NativeTouchEvent): boolean {
  return Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) <= DOUBLE_TAP.withinDp;
}

// By the touches' own times, since a slow phone may hand over the second one late.
function isSecondTap({ nativeEvent: touch }: GestureResponderEvent): boolean {
  const second =
    lastTap !== null && touch.timestamp - lastTap.timestamp < DOUBLE_TAP.withinMs && areNear(touch, lastTap);
  pressed = second ? null : touch;
  return second;
}

function noteTap({ nativeEvent: touch, target }: GestureResponderEvent): void {
  // In a text box a double tap selects a word.
  const inTextBox = target === TextInput.State.currentlyFocusedInput();
  lastTap = pressed && areNear(pressed, touch) && !inTextBox ? touch : null;
}

/**
 * Gives the props with which the root view takes the second half of a double tap for itself. The first half may have
 * put another control under the finger.
 */
export function useDoubleTapGuard(): ViewProps {
  return {
    onStartShouldSetResponderCapture: isSecondTap,
    // On Android this keeps the touch from native views too. iOS ignores it, so there a text box may still take focus.
    onResponderGrant: () => true,
    onTouchEnd: noteTap,
  };
}
