import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { capitals, colors, fontSize, trackingOf } from '@/constants/tokens';

type Variant = keyof typeof variants;

export function Txt({ variant = 'body', style, ...props }: TextProps & { variant?: Variant }): ReactNode {
  const role = variant === 'title' || variant === 'heading' ? 'heading' : undefined;
  const tracking = role || variant === 'caps' ? trackingOf(String(props.children)) : null;
  return <Text role={role} {...props} style={[styles.base, variants[variant], tracking, style]} />;
}

const styles = StyleSheet.create({
  // Left, so that a right-to-left name lines up with its neighbours.
  base: { color: colors.text, textAlign: 'left', flexShrink: 1, minWidth: 0 },
});

const variants = StyleSheet.create({
  title: { ...capitals, fontSize: fontSize.xl, fontWeight: '900' },
  heading: { ...capitals, fontSize: fontSize.lg },
  caps: { ...capitals, fontSize: fontSize.sm },
  label: { fontSize: fontSize.sm, fontWeight: '700' },
  name: { fontSize: fontSize.lg, fontWeight: '800' },
  strong: { fontSize: fontSize.md, fontWeight: '700' },
  body: { fontSize: fontSize.md },
  small: { fontSize: fontSize.sm },
  hint: { fontSize: fontSize.sm, color: colors.textSecondary },
  error: { fontSize: fontSize.sm, fontWeight: '700', color: colors.error },
});
