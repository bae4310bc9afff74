import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { colors, fontSize, space } from '@/constants/tokens';
import { IS_PREVIEW } from '@/lib/platform/serverAddress';

export function PreviewStrip(): ReactNode {
  return IS_PREVIEW ? <Txt style={styles.strip}>{common.preview}</Txt> : null;
}

const styles = StyleSheet.create({
  strip: {
    flexShrink: 0,
    padding: space.xs / 2,
    backgroundColor: colors.secondary,
    color: colors.textOnFill,
    fontSize: fontSize.xs,
    fontWeight: '700',
    textAlign: 'center',
  },
});
