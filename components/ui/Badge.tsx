import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, statusColors, stroke } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import type { Status } from '@/lib/domain/queue/uploadState';

import { Txt } from './Txt';

export function Badge({ status }: { status: Status }): ReactNode {
  const t = useWords();
  return (
    <View style={[styles.badge, { backgroundColor: statusColors[status] }]}>
      <Txt variant="caps">{t(`statuses.${status}`)}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.xs,
    borderWidth: stroke.thin,
    borderColor: colors.text,
    borderRadius: radius.badge,
  },
});
