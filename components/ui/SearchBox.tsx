import type { ReactNode } from 'react';

import { list } from '@/constants/strings/patients';

import { Button } from './Button';
import { Input } from './Input';

interface SearchBoxProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange(value: string): void;
}

export function SearchBox({ label, placeholder = label, value, onChange }: SearchBoxProps): ReactNode {
  const clear = <Button variant="plain" icon="close" iconOnly label={list.clearSearch} onPress={() => onChange('')} />;
  return (
    <Input
      aria-label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={value ? clear : null}
    />
  );
}
