import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { form } from '@/constants/strings/form';
import { colors, radius, space } from '@/constants/tokens';
import type { Flag } from '@/lib/domain/flags';

export function AmberFlag({ flag }: { flag: Flag | null }): ReactNode {
  return flag ? (
    <Row aria-live="polite" style={styles.flag}>
      <Icon name={flag.level === 'high' ? 'arrow-upward' : 'arrow-downward'} size={16} />
      <Txt variant="small" style={styles.words}>
        {form.flag(flag)}
      </Txt>
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  flag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    columnGap: space.xs,
    padding: space.xs,
    backgroundColor: colors.amber,
    borderRadius: radius.badge,
  },
  words: { fontWeight: '700' },
});
