import type { ReactNode } from 'react';
import { View } from 'react-native';

import { common } from '@/constants/strings/common';

import { Txt } from './Txt';

/** A label over its value. */
export function LabelledValue({
  label,
  value,
  children,
}: {
  label: string;
  value: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View>
      <Txt variant="hint">{label}</Txt>
      <Txt variant={value ? 'strong' : 'body'}>{value || common.notGiven}</Txt>
      {children}
    </View>
  );
}
