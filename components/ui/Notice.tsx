import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, stroke } from '@/constants/tokens';

import { Announced } from './Announced';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

const TONES = {
  info: { icon: 'info', borderColor: colors.outline, backgroundColor: colors.blueTint },
  success: { icon: 'check-circle', borderColor: colors.green, backgroundColor: colors.greenTint },
  warning: { icon: 'warning', borderColor: colors.amber, backgroundColor: colors.amberTint },
  error: { icon: 'error', borderColor: colors.error, backgroundColor: colors.redTint },
} satisfies Record<string, { icon: IconName; borderColor: string; backgroundColor: string }>;

interface NoticeProps {
  tone: keyof typeof TONES;
  /** With no message, nothing is shown. */
  message: string | null | undefined;
  children?: ReactNode;
}

export function Notice({ tone, message, children }: NoticeProps): ReactNode {
  if (!message) return null;
  const { icon, ...colours } = TONES[tone];
  return (
    <View style={[styles.notice, colours]}>
      <Announced message={message} urgent={tone === 'error'} style={styles.line}>
        <Icon name={icon} size={20} />
        <Txt variant="small" style={styles.message}>
          {message}
        </Txt>
      </Announced>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.sm, borderWidth: stroke.thin, borderRadius: radius.control },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  message: { fontWeight: '700' },
});
