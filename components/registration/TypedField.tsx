import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { Input } from '@/components/ui/Input';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/tokens';
import { labelWithOptional, unitOf } from '@/constants/words/fields';
import { useWords } from '@/contexts/LanguageContext';
import type { FieldRow } from '@/data/fields';
import { fieldOfInput, type FormField } from '@/lib/domain/form/formText';

import { useFormValue, useFormWiring } from './FormContext';

const KEYBOARDS: Record<FieldRow['kind'], TextInputProps> = {
  name: { autoCapitalize: 'words' },
  line: { autoCapitalize: 'characters' },
  paragraphs: { autoCapitalize: 'sentences', multiline: true },
  phone: { inputMode: 'tel' },
  birthDate: { inputMode: 'numeric' },
  number: { inputMode: 'numeric' },
  code: {},
};

interface TypedFieldProps {
  name: FormField;
  /** Called after each keystroke, and for the keyboard's Next key in place of moving on. */
  onTyped?(text: string, before: string): void;
  onNextKey?(): void;
}

/** Keeps exactly what is typed. It has no length limit, since that would cut pasted text without a word. */
export function TypedField({ name, onTyped, onNextKey }: TypedFieldProps): ReactNode {
  const t = useWords();
  const { editor, attach, focusAfter, isAsking } = useFormWiring();
  const value = useFormValue(({ text }) => text[name]);
  const invalid = useFormValue(({ shown }) => shown[name] !== undefined);
  const field = fieldOfInput(name);
  const label = labelWithOptional(t, name);
  const unit = unitOf(t, name);

  function type(text: string): void {
    // The keys after this one would go to the question, and leave part of a number that looks whole.
    if (isAsking()) return;
    editor.type({ [name]: text });
    onTyped?.(text, value);
  }

  return (
    <Input
      ref={(input) => attach(name, input)}
      label={label}
      aria-label={unit ? `${label} (${unit})` : label}
      value={value}
      onChangeText={type}
      // Passing through an empty field is no mistake yet.
      onBlur={() => editor.view().text[name] && editor.reveal([name])}
      invalid={invalid}
      placeholder={field.kind === 'name' && field.mayBeAbsent ? t('form.oneNameHint') : undefined}
      trailing={
        unit ? (
          <Txt variant="hint" style={styles.unit}>
            {name === 'estimatedAgeYears' ? t('form.shortYears') : unit}
          </Txt>
        ) : null
      }
      {...KEYBOARDS[field.kind]}
      {...(field.kind === 'number' && !field.whole && { inputMode: 'decimal' })}
      {...(field.kind !== 'paragraphs' && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        // The web build knows only this older name for `submitBehavior`.
        blurOnSubmit: false,
        onSubmitEditing: onNextKey ?? (() => focusAfter(name)),
      })}
    />
  );
}

const styles = StyleSheet.create({
  unit: { flexShrink: 0, paddingRight: space.sm, pointerEvents: 'none' },
});
