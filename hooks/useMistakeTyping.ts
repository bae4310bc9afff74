import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { Mistake } from '@/lib/domain/queue/mistake';
import type { MistakeTyping } from '@/lib/registration/mistakes';

/** Keeps what is typed on disk, also if the app leaves the front or the box is closed from outside. */
export function useMistakeTyping(mistake: Mistake, onErased: () => void): { typing: MistakeTyping; failing: boolean } {
  const { mistakes, changes } = useServices();
  const [typing] = useState(() => mistakes.typingOn(mistake));
  useEffect(() => {
    const leaving = AppState.addEventListener('change', () => void typing.flush());
    return () => {
      leaving.remove();
      void typing.flush();
    };
  }, [typing]);
  useEffect(
    () =>
      changes.subscribe(
        (change) => change.topic === 'erasedByOffice' && change.localId === mistake.patientLocalId && onErased(),
      ),
    [changes, mistake, onErased],
  );
  return { typing, failing: useSyncExternalStore(typing.failingChanged.subscribe, typing.failing) };
}
