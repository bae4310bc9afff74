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
  /** Chips are compact, and show that they are chosen by their fill. A filter's label is smaller, and its note a count. */
  variant?: 'row' | 'chip' | 'filter';
  style?: StyleProp<ViewStyle>;
}

/** One radio of a group. */
export function Choice({ label, note, chosen, onChoose, variant = 'row', style }: ChoiceProps): ReactNode {
  const color = chosen ? colors.textOnFill : colors.text;
  const centred = variant !== 'row' && styles.centred;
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
        <Txt variant="strong" style={[labels[variant], centred, { color }]}>
          {label}
        </Txt>
        {note ? <Txt style={[notes[variant], centred, { color }]}>{note}</Txt> : null}
      </View>
    </Pressable>
  );
}

const frames = StyleSheet.create({
  row: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  chip: { justifyContent: 'center', paddingHorizontal: space.xs },
  filter: { justifyContent: 'center', paddingHorizontal: space.xs / 2 },
});

const labels = StyleSheet.create({ row: {}, chip: { fontSize: fontSize.sm }, filter: { fontSize: fontSize.xs } });

const notes = StyleSheet.create({
  row: { fontSize: fontSize.sm },
  chip: { fontSize: fontSize.xs },
  filter: { fontSize: fontSize.md, fontWeight: '800' },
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
  centred: { textAlign: 'center' },
  pressed: { backgroundColor: colors.blueTint },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
});
