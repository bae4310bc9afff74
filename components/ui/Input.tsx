import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fontSize, radius, SMALL_LINE, space, stroke, TOUCH_TARGET } from '@/constants/tokens';

import { FieldFocusContext } from './Field';
import { Txt } from './Txt';

export interface InputProps extends TextInputProps {
  /** Drawn in the outline, where it stays as one types. It is the accessible name, unless `aria-label` is given. */
  label?: string;
  invalid?: boolean;
  /** Shown inside the box, before and after the text: an icon, a unit or a button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({ label, invalid, leading, trailing, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const tellField = use(FieldFocusContext);
  const color = invalid ? colors.error : focused ? colors.primary : colors.text;

  function noteFocus(now: boolean): void {
    setFocused(now);
    tellField?.(now);
  }

  return (
    <View>
      {label ? (
        <Txt variant="label" aria-hidden style={[styles.label, { color }]}>
          {label}
        </Txt>
      ) : null}
      <View style={[styles.box, { borderColor: color }, focused && { boxShadow: `0 0 0 1px ${color}` }]}>
        {leading}
        <TextInput
          aria-label={label}
          // The keyboard must not rewrite a name. plugins/withPrivateKeyboard.js asks Android's not to learn one.
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          importantForAutofill="no"
          placeholderTextColor={colors.textSecondary}
          aria-invalid={invalid}
          {...props}
          onFocus={(event) => {
            noteFocus(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            noteFocus(false);
            onBlur?.(event);
          }}
          style={[styles.text, props.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginLeft: space.xs,
    // Fixed, so that two boxes line up when their labels are in different scripts.
    lineHeight: SMALL_LINE,
    marginBottom: -(SMALL_LINE + stroke.thin) / 2,
    paddingHorizontal: space.xs / 2,
    backgroundColor: colors.ground,
    pointerEvents: 'none',
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.ground,
    borderWidth: stroke.thin,
    borderRadius: radius.control,
  },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    // The outline is part of the target.
    margin: -stroke.thin,
    paddingHorizontal: space.sm + stroke.thin,
    fontSize: fontSize.lg,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 1.5 * TOUCH_TARGET, paddingVertical: space.sm + space.xs, textAlignVertical: 'top' },
});
