import { AppState } from 'react-native';

import type { Source } from '@/utils/signal';

export const inFront = (): boolean => AppState.currentState === 'active';

export const leftFront: Source = {
  subscribe(listener) {
    // Not 'inactive', which on iOS a glance at the notifications gives too.
    const changes = AppState.addEventListener('change', (state) => state === 'background' && listener());
    return () => changes.remove();
  },
};
