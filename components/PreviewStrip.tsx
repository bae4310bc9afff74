import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { colors, fontSize } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useCompact } from '@/hooks/useCompact';
import { IS_PREVIEW } from '@/lib/platform/serverAddress';

export function PreviewStrip(): ReactNode {
  const t = useWords();
  const compact = useCompact();
  return IS_PREVIEW && !compact ? <Txt style={styles.strip}>{t('common.preview')}</Txt> : null;
}

const styles = StyleSheet.create({
  strip: {
    flexShrink: 0,
    padding: 1,
    backgroundColor: colors.secondary,
    color: colors.textOnFill,
    fontSize: fontSize.sm,
    fontWeight: '700',
    textAlign: 'center',
  },
});
