import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors, radius, space, stroke, TOUCH_TARGET } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useVisitsOn } from '@/hooks/recordQueries';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/lib/domain/time/calendar';

export function TodayButton({ onPress }: { onPress(today: CalendarDate): void }): ReactNode {
  const t = useWords();
  const today = useToday();
  const visits = useVisitsOn(today);
  return (
    <Pressable
      role="button"
      aria-label={t('tally.today')}
      accessibilityValue={{ text: visits === undefined ? '' : t('tally.visitCount', { count: visits }) }}
      onPress={() => onPress(today)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Txt variant="name">{visits ?? ' '}</Txt>
      <Txt variant="label">{t('tally.today')}</Txt>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: stroke.thin,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.blueTint },
});
