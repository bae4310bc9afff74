import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, space, stroke, TOUCH_TARGET } from '@/constants/tokens';

import { Icon } from './Icon';
import { Txt } from './Txt';

interface ChoiceProps {
  label: string;
  note?: string;
  chosen: boolean;
  onChoose(): void;
  /** A chip is compact, and shows that it is chosen by its fill. */
  variant?: 'row' | 'chip';
  style?: StyleProp<ViewStyle>;
}

/** One radio of a group. */
export function Choice({ label, note, chosen, onChoose, variant = 'row', style }: ChoiceProps): ReactNode {
  const color = chosen ? colors.textOnFill : colors.text;
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      accessibilityHint={note}
      onPress={() => onChoose()}
      style={({ pressed }) => [
        styles.choice,
        variant === 'chip' && styles.chip,
        pressed && styles.pressed,
        chosen && styles.chosen,
        style,
      ]}
    >
      {variant === 'row' ? (
        <Icon name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'} color={color} />
      ) : null}
      <View style={styles.words}>
        <Txt variant="strong" style={{ color }}>
          {label}
        </Txt>
        {note ? (
          <Txt variant="small" style={{ color }}>
            {note}
          </Txt>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.ground,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  chip: { justifyContent: 'center' },
  words: { flexShrink: 1 },
  pressed: { backgroundColor: colors.blueTint },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
});
