import { useId, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { fieldLabels, form } from '@/constants/strings/form';
import { problemMessage } from '@/constants/strings/problems';
import { colors, fontSize, space } from '@/constants/tokens';
import { useMasterItem, useOptions } from '@/hooks/listQueries';
import { LIST_OF_FIELD, type CodedField } from '@/lib/domain/fields';

import { useFormWiring } from './FormContext';
import { OptionSheet } from './OptionSheet';

/** A list this short is quicker to read than to search. */
const SHORT_LIST = 8;

export function PickField({ name, optional }: { name: CodedField; optional?: boolean }): ReactNode {
  const { control } = useFormWiring();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const valueId = useId();
  const listType = LIST_OF_FIELD[name];
  const item = useMasterItem(listType, value);
  const options = useOptions(listType);
  const label = fieldLabels[name];
  const shown = value ? (item === null ? value : item?.label) : form.choose;
  const error = item?.active === false ? problemMessage(name, { code: 'retired' }) : fieldState.error?.message;

  return (
    <Field label={label} error={error}>
      <Pressable
        role="button"
        aria-label={label}
        aria-describedby={valueId}
        accessibilityValue={{ text: shown }}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.box, pressed && styles.pressed]}
      >
        <Txt id={valueId} style={[styles.value, !value && styles.placeholder]}>
          {shown}
        </Txt>
        <Icon name="expand-more" color={colors.primary} />
      </Pressable>
      {open && options ? (
        <OptionSheet
          title={label}
          listType={listType}
          searchable={options.items.length > SHORT_LIST}
          chosen={value}
          allowNone={optional === true}
          onChoose={(code) => {
            onChange(code);
            setOpen(false);
          }}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  pressed: { backgroundColor: colors.blueTint },
  value: { flex: 1, fontSize: fontSize.lg },
  placeholder: { color: colors.textSecondary },
});
