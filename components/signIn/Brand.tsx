import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors, fontSize, hardShadow, radius, space, stroke } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';

const EMBLEM = 112;

/** The emblem, a patient's card with a cross for "add", above the app's name. */
export function Brand(): ReactNode {
  const t = useWords();
  return (
    <View style={styles.brand}>
      <View aria-hidden style={styles.disc}>
        <View style={styles.card}>
          <View style={styles.head} />
          <View style={styles.shoulders} />
        </View>
        <View style={styles.badge}>
          <View style={styles.bar} />
          <View style={[styles.bar, styles.upright]} />
        </View>
      </View>
      <Txt variant="title" style={styles.wordmark}>
        {t('common.appName')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.md },
  disc: {
    width: EMBLEM,
    height: EMBLEM,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: stroke.thick,
    borderColor: colors.outline,
    borderRadius: EMBLEM / 2,
    boxShadow: hardShadow,
  },
  card: {
    width: 48,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.primary,
    borderRadius: radius.control,
  },
  head: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.ground },
  shoulders: {
    width: 32,
    height: 16,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.ground,
  },
  badge: {
    position: 'absolute',
    top: 12,
    right: 14,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.secondary,
    borderWidth: stroke.thin,
    borderColor: colors.surface,
    borderRadius: 15,
  },
  bar: { position: 'absolute', width: 16, height: stroke.thick, backgroundColor: colors.ground },
  upright: { transform: [{ rotate: '90deg' }] },
  wordmark: { fontSize: fontSize.xl + space.xs, textAlign: 'center' },
});
