import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/tokens';

import { Announced } from './Announced';
import { KeepInViewContext } from './ScrollArea';
import { Txt } from './Txt';

/** An input tells the field around it when it gains and loses the focus. */
export const FieldFocusContext = createContext<((focused: boolean) => void) | null>(null);

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <Announced urgent message={message}>
      <Txt variant="error">{message}</Txt>
    </Announced>
  ) : null;
}

interface FieldProps {
  /** For controls other than `Input`, which draws its own. */
  label?: string;
  error?: string;
  /** Each new value brings the field into view, as the focus does. */
  showNow?: object;
  children: ReactNode;
}

/** A line of controls with its error below. While it is active, all of it is kept in view. */
export function Field({ label, error, showNow, children }: FieldProps): ReactNode {
  const view = useRef<View>(null);
  const keepInView = use(KeepInViewContext);
  const [onFocusChange] = useState(
    () => (focused: boolean) => keepInView?.[focused ? 'follow' : 'release'](view.current),
  );

  useEffect(() => {
    if (!showNow) return;
    const shown = view.current;
    keepInView?.follow(shown);
    return () => keepInView?.release(shown);
  }, [showNow, keepInView]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {label ? <Txt variant="label">{label}</Txt> : null}
      <FieldFocusContext value={onFocusChange}>{children}</FieldFocusContext>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs / 2 },
});
