import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fontSize, radius, space, stroke, TOUCH_TARGET } from '@/constants/tokens';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  invalid?: boolean;
  /** Shown inside the box, after the text: a unit or a button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({ invalid, trailing, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputBox.box, focused && styles.focused, invalid && inputBox.invalid]}>
      <TextInput
        // On a shared phone the keyboard must neither rewrite a name nor offer it to the next user.
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        importantForAutofill="no"
        placeholderTextColor={colors.textSecondary}
        aria-invalid={invalid}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, props.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export const inputBox = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + 2 * stroke.thin,
    backgroundColor: colors.ground,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  invalid: { borderColor: colors.error },
});

const styles = StyleSheet.create({
  focused: { borderColor: colors.text, backgroundColor: colors.blueTint },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    fontSize: fontSize.lg,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * TOUCH_TARGET, paddingVertical: space.sm, textAlignVertical: 'top' },
});
