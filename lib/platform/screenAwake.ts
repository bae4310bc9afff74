import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'registration-form';

/** Returns the function that lets the screen sleep again. If the system refuses, the form still works. */
export function keepScreenAwake(): () => void {
  const active = activateKeepAwakeAsync(TAG).catch(() => undefined);
  return () => void active.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
}
