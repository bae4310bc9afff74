import { createContext, use, useEffect, useId, useLayoutEffect, useState } from 'react';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { CoveredContext, useIsCovered } from './overlays';

/** The IDs of a host's open overlays, the topmost last. */
const OpenContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], () => undefined]);

/** `inert` keeps a browser's Tab key out. */
const HIDDEN = { 'aria-hidden': true, inert: true };

/** A plain `View` that is never flattened away, since other native views ignore `aria-hidden`. */
function Layer({ covered, children }: { covered: boolean; children: ReactNode }): ReactNode {
  const coveredByOuterHost = useIsCovered();
  return (
    <View {...(covered && HIDDEN)} collapsable={false} style={styles.layer}>
      <CoveredContext value={covered || coveredByOuterHost}>{children}</CoveredContext>
    </View>
  );
}

/** Draws its children's dialogs and sheets over them. A screen reader can reach only what is on top. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState<string[]>([]);
  return (
    <OpenContext value={[open, setOpen]}>
      <Portal.Host>
        <Layer covered={open.length > 0}>{children}</Layer>
      </Portal.Host>
    </OpenContext>
  );
}

/** Puts a dialog or a sheet over all that the nearest host holds, while it is mounted. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const [open, setOpen] = use(OpenContext);
  useEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    setOpen((ids) => [...ids, id]);
    return () => setOpen((ids) => ids.filter((other) => other !== id));
  }, [id, setOpen]);
  return (
    <Portal>
      <Layer covered={open.slice(0, -1).includes(id)}>{children}</Layer>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
