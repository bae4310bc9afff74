import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { space, stroke } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';

import { Button } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';

interface SearchBoxProps extends Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchBox({ label, value, onChange, ...input }: SearchBoxProps): ReactNode {
  const t = useWords();
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" />
        </View>
      }
      trailing={
        value ? (
          <Button
            variant="plain"
            icon="close"
            iconOnly
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
            style={styles.clear}
          />
        ) : null
      }
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: space.xs, marginRight: -space.xs },
  clear: { margin: -stroke.thin },
});
