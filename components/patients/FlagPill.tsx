import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { colors, radius, space, stroke } from '@/constants/tokens';

export const FLAG_ICONS = { high: 'arrow-upward', low: 'arrow-downward' } as const;

/** Rounded and yellow, so that it is never taken for a status. */
export function FlagPill({ icon, text, label }: { icon: IconName; text: string; label?: string }): ReactNode {
  return (
    <View {...(label && { role: 'img', accessible: true, 'aria-label': label })} style={styles.pill}>
      <Icon name={icon} size={14} />
      <Txt variant="label">{text}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    columnGap: space.xs / 2,
    paddingLeft: space.xs,
    paddingRight: space.xs + stroke.thin,
    paddingVertical: space.xs / 2,
    backgroundColor: colors.flag,
    borderRadius: radius.pill,
  },
});
