import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, hardShadow, radius, SHADOW_OFFSET, space, stroke, TOUCH_TARGET } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** Screen readers still get the label. */
  iconOnly?: boolean;
  /** What screen readers get instead of the label. */
  accessibleName?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const INK = { primary: colors.textOnFill, outline: colors.primary, danger: colors.error, plain: colors.primary };

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconOnly,
  accessibleName = label,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const color = disabled ? colors.textSecondary : INK[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variants[variant],
        pressed && (variant === 'primary' ? styles.sunk : styles.tinted),
        disabled && styles.disabled,
        style,
      ]}
    >
      {icon ? <Icon name={icon} color={color} /> : null}
      {iconOnly ? null : (
        <Txt variant="caps" style={[styles.label, { color }]}>
          {label}
        </Txt>
      )}
    </Pressable>
  );
}

const variants = StyleSheet.create({
  primary: { backgroundColor: colors.primary, borderColor: colors.primary, boxShadow: hardShadow },
  outline: { backgroundColor: colors.ground, borderColor: colors.outline },
  danger: { backgroundColor: colors.ground, borderColor: colors.error },
  plain: { borderWidth: 0 },
});

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    flexDirection: 'row',
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: stroke.thick,
    borderRadius: radius.control,
  },
  label: { textAlign: 'center' },
  sunk: { boxShadow: 'none', transform: [{ translateX: SHADOW_OFFSET }, { translateY: SHADOW_OFFSET }] },
  tinted: { backgroundColor: colors.blueTint },
  disabled: { backgroundColor: colors.surface, borderColor: colors.grey, boxShadow: 'none' },
});
