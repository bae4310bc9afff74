import { useEffect, useSyncExternalStore } from 'react';
import { Keyboard, type ViewProps } from 'react-native';

import { createSignal } from '@/utils/signal';

const changed = createSignal();
let openCount = 0;

/** A sheet or a dialog calls this while it is mounted. */
export function useOverlay(): void {
  useEffect(() => {
    Keyboard.dismiss();
    openCount += 1;
    changed.emit();
    return () => {
      openCount -= 1;
      changed.emit();
    };
  }, []);
}

export function useIsCovered(): boolean {
  return useSyncExternalStore(changed.subscribe, () => openCount > 0);
}

/** Props that keep screen readers and the Tab key out of what a sheet or a dialog covers. */
export function useCoveredProps(): ViewProps & { inert?: boolean } {
  return useIsCovered() ? { 'aria-hidden': true, inert: true } : {};
}
