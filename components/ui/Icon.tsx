import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';

import { colors } from '@/constants/tokens';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

export const ICON_FONT = MaterialIcons.font;

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export function Icon({
  name,
  size = 24,
  color = colors.text,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} />;
}
