import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

interface Exit {
  /** Does what the phone's own Back does. */
  back(): void;
  /** Runs a navigation that leaves the screen, without being asked about it. */
  leave(navigate: () => void): void;
}

/**
 * Sends every Back (the button, the gesture, the phone's key) to `onBack`, which may call `leave` to let it through.
 * `onSkipped` runs first when a screen above this one closes them both.
 */
export function useBackInterception(onBack: (leave: () => void) => void, onSkipped: () => Promise<void>): Exit {
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(true, ({ data }) => {
    const letThrough = (): void => navigation.dispatch(data.action);
    if (leaving.current) letThrough();
    else if (navigation.isFocused()) onBack(letThrough);
    else void onSkipped().then(letThrough);
  });

  return {
    back: () => navigation.goBack(),
    leave(navigate) {
      if (leaving.current) return;
      leaving.current = true;
      navigate();
    },
  };
}
