import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Many cheap phones have no motor, which is no error. */
export function lightBuzz(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
