import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';

import { colors, hardShadow, radius, SHADOW_OFFSET, space, stroke } from '@/constants/tokens';

import { Txt } from './Txt';

export function Card({ title, dense, children }: { title?: string; dense?: boolean; children: ReactNode }): ReactNode {
  return (
    <Surface mode="flat" elevation={0} style={[styles.card, dense && styles.dense]}>
      {title ? <Txt variant="heading">{title}</Txt> : null}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    marginRight: SHADOW_OFFSET,
    backgroundColor: colors.ground,
    borderWidth: stroke.thick,
    borderColor: colors.outline,
    borderRadius: radius.card,
    boxShadow: hardShadow,
  },
  dense: { gap: space.xs / 2, padding: space.sm, marginBottom: SHADOW_OFFSET },
});
