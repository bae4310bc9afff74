import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, fontSize, radius, space, stroke, TOUCH_TARGET } from '@/constants/tokens';

import { Icon } from './Icon';
import { Txt } from './Txt';

interface ChoiceProps {
  label: string;
  note?: string;
  chosen: boolean;
  onChoose(): void;
  /** Chips are compact, and show that they are chosen by their fill. A filter's note is a count. */
  variant?: 'row' | 'chip' | 'filter';
  style?: StyleProp<ViewStyle>;
}

/** One radio of a group. */
export function Choice({ label, note, chosen, onChoose, variant = 'row', style }: ChoiceProps): ReactNode {
  const color = chosen ? colors.textOnFill : colors.text;
  const onChip = variant !== 'row' && styles.onChip;
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      accessibilityHint={note}
      onPress={() => onChoose()}
      style={({ pressed }) => [
        styles.choice,
        frames[variant],
        pressed && styles.pressed,
        chosen && styles.chosen,
        style,
      ]}
    >
      {variant === 'row' ? (
        <Icon name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'} color={color} />
      ) : null}
      <View style={styles.words}>
        <Txt variant="strong" style={[onChip, { color }]}>
          {label}
        </Txt>
        {note ? (
          <Txt variant="small" style={[onChip, variant === 'filter' && styles.count, { color }]}>
            {note}
          </Txt>
        ) : null}
      </View>
    </Pressable>
  );
}

const frames = StyleSheet.create({
  row: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  chip: { justifyContent: 'center', paddingHorizontal: space.xs },
  // Filters share their outlines, to leave the room to their words.
  filter: { justifyContent: 'center', paddingHorizontal: space.xs / 2, marginRight: -stroke.thin, borderRadius: 0 },
});

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    backgroundColor: colors.ground,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  words: { flexShrink: 1 },
  onChip: { fontSize: fontSize.sm, textAlign: 'center' },
  count: { fontSize: fontSize.md, fontWeight: '800' },
  pressed: { backgroundColor: colors.blueTint },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
});
